import {
  HAND_ROLES,
  handCount,
  placedPieces,
  playMove,
  unpromotedRole,
  type HandRole,
  type Position,
} from '@atamakin/shogi';
import { capturesOn, gainOn, VALUES } from '../material';
import type { Play } from '../techniques/technique';

/** The pieces that change hands in a line, strongest first. Like for like cancels out. */
export interface Balance {
  won: HandRole[];
  lost: HandRole[];
}

/** Counts from the start to the finish, and on through any trades that the finish invites. */
export function balanceOf(start: Position, finish: Play): Balance {
  let end = finish.after;
  while (gainOn(end, finish.move.to) > 0) end = playMove(end, capturesOn(end, finish.move.to)[0]);
  const surplus = (more: Position, fewer: Position): HandRole[] =>
    HAND_ROLES.flatMap((role) =>
      Array.from({ length: owned(more, role) - owned(fewer, role) }, () => role),
    );
  return { won: surplus(end, start), lost: surplus(start, end) };
}

function owned(position: Position, role: HandRole): number {
  const onBoard = placedPieces(position).filter(
    (piece) => piece.color === 'sente' && unpromotedRole(piece.role) === role,
  );
  return onBoard.length + handCount(position, 'sente', role);
}

/** In pawns. */
export function profitOf({ won, lost }: Balance): number {
  const total = (roles: HandRole[]): number => roles.reduce((sum, role) => sum + VALUES[role], 0);
  return total(won) - total(lost);
}
