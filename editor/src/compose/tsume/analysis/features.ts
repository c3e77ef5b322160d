// What is notable about one check.
import {
  attackersOf,
  dropMove,
  fileOf,
  isOnBoard,
  legalMoves,
  pieceAt,
  promotionChoice,
  rankOf,
  squareAt,
  whyIllegalMove,
  withPiece,
  type Drop,
  type Position,
  type Square,
} from '@atamakin/shogi';
import type { Step } from '../../../soundness/steps';
import { ATTACKER, checkersOf, DEFENDER, distance, isRanging, kingOf, originOf } from '../../board';

interface Pin {
  pinned: Square;
  pinner: Square;
}

/** The piece that the move uncovers a check from. */
export function uncoveredChecker({ after, move }: Step): Square | undefined {
  return checkersOf(after).find((square) => square !== move.to);
}

export function isDoubleCheck({ after }: Step): boolean {
  return checkersOf(after).length > 1;
}

export function isCapture({ before, move }: Pick<Step, 'before' | 'move'>): boolean {
  return pieceAt(before, move.to) !== undefined;
}

export function promotes({ move }: Step): boolean {
  return move.kind === 'board' && move.promote;
}

export function declinesPromotion({ before, move }: Step): boolean {
  return (
    move.kind === 'board' &&
    !move.promote &&
    promotionChoice(before, move.from, move.to) === 'optional'
  );
}

export function isDistantDrop({ before, move }: Step): boolean {
  return move.kind === 'drop' && isRanging(move.role) && distance(move.to, kingOf(before)) > 1;
}

/** A defender that reaches the one checking piece but may not take it. */
export function pinAfter({ after }: Step): Pin | undefined {
  const [checker, second] = checkersOf(after);
  const takers = attackersOf(after, checker, DEFENDER).filter((square) => square !== kingOf(after));
  if (second !== undefined || takers.length === 0) return undefined;
  const free = legalMoves(after).map(originOf);
  const pinned = takers.find((square) => !free.includes(square));
  if (pinned === undefined) return undefined;
  const pinner = checkersOf(withPiece(after, pinned, undefined)).find(
    (square) => square !== checker,
  );
  return pinner === undefined ? undefined : { pinned, pinner };
}

/** The piece that keeps the king from taking a checker beside it. */
export function supporterOf({ after, move }: Step): Square | undefined {
  const isContactCheck =
    checkersOf(after).includes(move.to) && distance(move.to, kingOf(after)) === 1;
  return isContactCheck ? attackersOf(after, move.to, ATTACKER)[0] : undefined;
}

/** A dragon two squares from the king in a straight line, where the piece between is pinned. */
export function usesOneGapDragon(step: Step): boolean {
  const pin = pinAfter(step);
  if (!pin || pieceAt(step.after, pin.pinner)?.role !== 'dragon') return false;
  return distance(pin.pinner, kingOf(step.after)) === 2;
}

/** The pawn drop that would mate if the rules allowed it (打ち歩詰め). */
export function forbiddenPawnDrop(position: Position): Drop | undefined {
  const king = kingOf(position);
  if (!isOnBoard(fileOf(king), rankOf(king) + 1)) return undefined;
  const drop = dropMove('pawn', squareAt(fileOf(king), rankOf(king) + 1));
  return whyIllegalMove(position, drop) === 'pawnDropMate' ? drop : undefined;
}
