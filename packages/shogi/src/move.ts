import type { HandRole } from './piece';
import type { Square } from './square';

export interface BoardMove {
  readonly kind: 'board';
  readonly from: Square;
  readonly to: Square;
  readonly promote: boolean;
}

export interface Drop {
  readonly kind: 'drop';
  readonly role: HandRole;
  readonly to: Square;
}

export type Move = BoardMove | Drop;

export function boardMove(from: Square, to: Square, promote: boolean = false): BoardMove {
  return { kind: 'board', from, to, promote };
}

export function dropMove(role: HandRole, to: Square): Drop {
  return { kind: 'drop', role, to };
}

export function isSameMove(first: Move, second: Move): boolean {
  if (first.to !== second.to) return false;
  if (first.kind === 'drop') return second.kind === 'drop' && first.role === second.role;
  return second.kind === 'board' && first.from === second.from && first.promote === second.promote;
}
