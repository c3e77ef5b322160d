// A rough count of material, thousands of times cheaper than asking an engine.
import {
  isCheck,
  legalMoves,
  movedRole,
  playMove,
  type Move,
  type Position,
} from '@atamakin/shogi';
import { isMajor } from '../../board';
import { gainOf, valueOn } from '../material';
import { playOf } from '../techniques/detect';
import { findDoubleAttack } from '../techniques/double-attacks';
import type { Play } from '../techniques/technique';

/** What a new tokin, horse or dragon is worth, in pawns. */
export const PROMOTION_VALUE = 2;

function promotionValue(position: Position, move: Move): number {
  if (move.kind === 'drop' || !move.promote) return 0;
  const role = movedRole(position, move);
  return role === 'pawn' || isMajor(role) ? PROMOTION_VALUE : 0;
}

/** Whether the move wins this many pawns' worth on its own square. */
export function winsAtOnce(position: Position, move: Move, amount: number): boolean {
  const promotion = promotionValue(position, move);
  return (
    valueOn(position, move.to) + promotion >= amount && gainOf(position, move) + promotion >= amount
  );
}

export function winsByDoubleAttack(position: Position, move: Move, amount: number): boolean {
  const play = playOf({ position }, move);
  return (
    findDoubleAttack(play) !== undefined &&
    winsAgainst(play, legalMoves(play.after), amount, [winsAtOnce])
  );
}

type Way = typeof winsAtOnce;

/** Whether, after each of the replies, one of the ways brings the play's takings to the amount. */
export function winsAgainst(
  { position, move, after }: Play,
  replies: Move[],
  amount: number,
  ways: Way[],
): boolean {
  const lacking = amount - valueOn(position, move.to) - promotionValue(position, move);
  const capturesFirst = replies.toSorted(
    (first, second) => valueOn(after, second.to) - valueOn(after, first.to),
  );
  return capturesFirst.every((reply) => {
    const next = playMove(after, reply);
    const onlyDelays = isCheck(next) && gainOf(after, reply) < 0;
    const owed = lacking + valueOn(after, reply.to);
    const moves = legalMoves(next);
    return onlyDelays || ways.some((wins) => moves.some((sequel) => wins(next, sequel, owed)));
  });
}
