// What each sacrifice is for, found by playing the line again as if it had changed nothing.
import {
  attackersOf,
  findMate,
  findMateWith,
  isCheck,
  isLegalMove,
  legalMoves,
  movedRole,
  playMove,
  whyIllegalMove,
  whyIllegalPosition,
  withPiece,
  type BoardMove,
  type Move,
  type Position,
  type Role,
} from '@atamakin/shogi';
import { isAttack, type Step } from '../../../soundness/steps';
import { withoutPiece } from '../../../soundness/tsume-flaws';
import { DEFENDER, kingOf, originOf } from '../../board';

type EffectKind =
  /** The captor now stands where the king would have run. */
  | 'blocksEscape'
  /** The captor no longer guards the square of a later check. */
  | 'dropsGuard'
  /** The captor still reaches that square, but is now pinned. */
  | 'pinsCaptor'
  /** A later check lands on the square that the captor left. */
  | 'vacatesSquare'
  /** The captor had been standing in the line of an attacking piece. */
  | 'opensLine'
  /** The captor now stands in the line of another defender. */
  | 'cutsLine'
  /** A later pawn drop would otherwise have been an illegal mate. */
  | 'allowsPawnDrop';

interface Effect {
  kind: EffectKind;
  /** The later check that would fail without the sacrifice. */
  check: Step;
}

export interface Sacrifice {
  offer: Step;
  capture: Step & { move: BoardMove };
  /** The offered piece, before any promotion. */
  role: Role;
  captor: Role;
  /** Empty when the king captures. */
  effects: Effect[];
  /** If the offered piece was only in the way: the later check that works at once without it. */
  freedMove?: { before: Position; move: Move };
}

/** The attacker's moves whose piece the very next move takes. */
export function offersIn(steps: Step[]): Step[] {
  return steps.filter((step) => isAttack(step) && steps[step.number]?.move.to === step.move.to);
}

export function findSacrifices(steps: Step[]): Sacrifice[] {
  return offersIn(steps).flatMap((offer) => {
    const [reply, ...rest] = steps.slice(offer.number);
    const { move } = reply;
    if (move.kind === 'drop') return [];
    const capture = { ...reply, move };
    const captor = movedRole(capture.before, move);
    const effects = captor === 'king' ? [] : effectsOf(capture, rest);
    const role = movedRole(offer.before, offer.move);
    return { offer, capture, role, captor, effects, freedMove: freedMoveOf(offer, rest) };
  });
}

function freedMoveOf(offer: Step, rest: Step[]): Sacrifice['freedMove'] {
  if (offer.move.kind === 'drop') return undefined;
  const before = withoutPiece(offer.before, offer.move.from);
  if (whyIllegalPosition(before)) return undefined;
  const options = { maxLength: offer.left - 2, strict: true };
  const freed = rest
    .filter(isAttack)
    .find(({ move }) => findMateWith(before, move, options).status === 'mate');
  return freed && { before, move: freed.move };
}

/** Plays on with the captor put back where it came from, and notes what goes wrong first. */
function effectsOf(capture: Sacrifice['capture'], rest: Step[]): Effect[] {
  const { from, to } = capture.move;
  const captor = { color: DEFENDER, role: movedRole(capture.before, capture.move) } as const;
  let position = withPiece(withPiece(capture.after, to, undefined), from, captor);
  if (whyIllegalPosition(position)) return [];
  for (const step of rest) {
    const kinds = isAttack(step) ? whyCheckFails(position, step, capture.move) : [];
    if (kinds.length > 0) return [...new Set(kinds)].map((kind) => ({ kind, check: step }));
    if (!isLegalMove(position, step.move)) return [];
    position = playMove(position, step.move);
  }
  return [];
}

function whyCheckFails(position: Position, check: Step, capture: BoardMove): EffectKind[] {
  const rule = whyIllegalMove(position, check.move);
  if (rule === 'pawnDropMate') return ['allowsPawnDrop'];
  if (rule === 'occupied') return ['vacatesSquare'];
  if (rule) return rule === 'unreachable' ? ['opensLine'] : [];
  const checked = playMove(position, check.move);
  if (!isCheck(checked)) return ['opensLine'];
  return legalMoves(checked)
    .filter((reply) => !isLegalMove(check.after, reply))
    .filter(
      (reply) =>
        findMate(playMove(checked, reply), { maxLength: check.left - 2 }).status === 'none',
    )
    .flatMap((reply) => effectThatStops(reply, check, capture) ?? []);
}

function effectThatStops(escape: Move, check: Step, capture: BoardMove): EffectKind | undefined {
  const origin = originOf(escape);
  if (origin === kingOf(check.after))
    return escape.to === capture.to ? 'blocksEscape' : 'opensLine';
  if (escape.to !== check.move.to) return undefined;
  if (origin !== capture.from) return 'cutsLine';
  const isPinned = attackersOf(check.after, escape.to, DEFENDER).includes(capture.to);
  const canTake = legalMoves(check.after).some((reply) => originOf(reply) === capture.to);
  if (canTake) return undefined;
  return isPinned ? 'pinsCaptor' : 'dropsGuard';
}
