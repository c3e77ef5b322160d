// What can be seen by setting up the position and playing the line through.
import {
  HAND_ROLES,
  handOf,
  isCheck,
  isCheckmate,
  isMateByConvention,
  kingSquare,
  opposite,
  playMove,
  remainingPieces,
  squareName,
  toUsi,
  whyIllegalMove,
  whyIllegalPosition,
  type IllegalMoveReason,
  type IllegalPositionReason,
  type Move,
  type Position,
} from '@atamakin/shogi';
import { flaw, type Flaw } from './flaw';
import { isAttack, type Step } from './steps';

const BROKEN_RULES: Record<IllegalMoveReason, string> = {
  noPiece: 'the side to move has no such piece',
  unreachable: 'the piece cannot reach that square',
  occupied: 'the square is occupied',
  cannotPromote: 'the piece cannot promote there',
  deadPiece: 'the piece could never move again',
  twoPawns: 'it puts a second pawn on the file',
  pawnDropMate: 'it mates by a pawn drop',
  kingInCheck: 'it leaves the king in check',
};

function describePosition(reason: IllegalPositionReason): string {
  switch (reason.kind) {
    case 'twoPawns':
      return `The pawn on ${squareName(reason.square)} shares its file with another.`;
    case 'deadPiece':
      return `The piece on ${squareName(reason.square)} could never move.`;
    case 'tooManyPieces':
      return `There are more ${reason.role}s than a set holds.`;
    case 'waitingSideInCheck':
      return 'The side not to move is already in check.';
  }
}

/** The first rule of shogi that the position or the line breaks. It suits tesuji as well. */
export function legalityFlaw(start: Position, line: readonly Move[]): Flaw | undefined {
  const reason = whyIllegalPosition(start);
  if (reason) return flaw('illegalPosition', describePosition(reason));
  let position = start;
  for (const [index, move] of line.entries()) {
    const rule = whyIllegalMove(position, move);
    if (rule) {
      return flaw(
        'illegalMove',
        `Move ${index + 1}, ${toUsi(move)}, is illegal: ${BROKEN_RULES[rule]}.`,
      );
    }
    position = playMove(position, move);
  }
  return undefined;
}

export function* setupFlaws(start: Position): Generator<Flaw> {
  if (kingSquare(start, opposite(start.turn)) === undefined) {
    yield flaw('illegalPosition', 'The defender has no king.');
  }
  const remaining = remainingPieces(start);
  if (HAND_ROLES.some((role) => remaining[role] > 0)) {
    yield flaw('defenderHand', 'The defender does not hold every piece that is not in play.');
  }
}

export function* replayFlaws(steps: Step[]): Generator<Flaw> {
  for (const { move, after, number } of steps.filter(isAttack)) {
    if (!isCheck(after)) yield flaw('notCheck', `Move ${number}, ${toUsi(move)}, is not a check.`);
  }
  const end = steps[steps.length - 1].after;
  if (!isCheckmate(end)) {
    yield isMateByConvention(end)
      ? flaw('futileInterposition', 'The line ends while futile interpositions are still legal.')
      : flaw('notCheckmate', 'The line does not end in checkmate.');
  }
  const leftovers = Object.keys(handOf(end, opposite(end.turn)));
  if (leftovers.length > 0) {
    yield flaw('leftoverPiece', `The attacker ends with a ${leftovers.join(' and a ')} in hand.`);
  }
}
