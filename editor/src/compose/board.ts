// In our own tsume sente always attacks, so the defender's camp is at the top.
import {
  attackersOf,
  fileOf,
  HAND_ROLES,
  handCount,
  kingSquare,
  MOVEMENTS,
  pieceAt,
  rankOf,
  squareName,
  unpromotedRole,
  type HandRole,
  type Move,
  type Position,
  type Role,
  type Square,
} from '@atamakin/shogi';

export const ATTACKER = 'sente';
export const DEFENDER = 'gote';

export function kingOf(position: Position): Square {
  const king = kingSquare(position, DEFENDER);
  if (king === undefined) throw new Error('The defender has no king');
  return king;
}

export function roleAt(position: Position, square: Square): Role {
  const piece = pieceAt(position, square);
  if (!piece) throw new Error(`There is no piece on ${squareName(square)}`);
  return piece.role;
}

/** The attacker's hand, a piece at a time. */
export function heldRoles(position: Position): HandRole[] {
  return HAND_ROLES.flatMap((role) =>
    Array<HandRole>(handCount(position, ATTACKER, role)).fill(role),
  );
}

/** In king's steps. */
export function distance(first: Square, second: Square): number {
  return Math.max(
    Math.abs(fileOf(first) - fileOf(second)),
    Math.abs(rankOf(first) - rankOf(second)),
  );
}

export function checkersOf(position: Position): Square[] {
  return attackersOf(position, kingOf(position), ATTACKER);
}

/** Undefined for a drop. */
export function originOf(move: Move): Square | undefined {
  return move.kind === 'board' ? move.from : undefined;
}

export function isMajor(role: Role): boolean {
  return ['rook', 'bishop'].includes(unpromotedRole(role));
}

export function isRanging(role: Role): boolean {
  return MOVEMENTS[role].slides.length > 0;
}
