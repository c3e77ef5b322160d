import { isInCheck, listAttackers, reaches } from './core/attacks';
import { listChecks } from './core/checks';
import { hasEvasion } from './core/evasions';
import { listLegalMoves } from './core/legal-moves';
import { decodeMove } from './core/move-code';
import { SIDES } from './core/piece-code';
import { isDeadOn, mayPromote } from './core/placement';
import { tryMove } from './legality';
import type { Move } from './move';
import type { Color, HandRole } from './piece';
import { positionOf, type Position } from './position';
import { SQUARES, type Square } from './square';
import { toUsi } from './usi';

export type PromotionChoice = 'impossible' | 'optional' | 'forced';

/** Every legal move and drop. Where promotion is optional, both moves are listed. */
export function legalMoves(position: Position): Move[] {
  return listLegalMoves(position.board).map(decodeMove);
}

/** The legal moves that give check. */
export function checkingMoves(position: Position): Move[] {
  return listChecks(position.board).map(decodeMove);
}

/** The position after the move. Throws if the move is illegal: ask `whyIllegalMove` first. */
export function playMove(position: Position, move: Move): Position {
  const outcome = tryMove(position.board, move);
  if (typeof outcome === 'string') throw new Error(`Illegal move ${toUsi(move)}: ${outcome}`);
  return positionOf(outcome, position.moveNumber + 1);
}

/** Where the side to move may put the piece on this square, or this piece from its hand. */
export function legalTargets(position: Position, origin: Square | HandRole): Square[] {
  const targets = legalMoves(position)
    .filter((move) => (move.kind === 'drop' ? move.role : move.from) === origin)
    .map((move) => move.to);
  return Array.from(new Set(targets));
}

export function promotionChoice(position: Position, from: Square, to: Square): PromotionChoice {
  const piece = position.board.cells[from];
  if (!mayPromote(piece, from, to)) return 'impossible';
  return isDeadOn(piece, to) ? 'forced' : 'optional';
}

/** Whether the side to move is in check. */
export function isCheck(position: Position): boolean {
  return isInCheck(position.board);
}

/** Whether the side to move is in check with no legal move at all. */
export function isCheckmate(position: Position): boolean {
  return isInCheck(position.board) && !hasEvasion(position.board);
}

/** The squares of the colour's pieces that attack or guard the square, pinned ones included. */
export function attackersOf(position: Position, square: Square, color: Color): Square[] {
  return listAttackers(position.board.cells, square, SIDES[color]);
}

/** The squares that the piece on `from` attacks or guards, whether or not it is pinned. */
export function attacksFrom(position: Position, from: Square): Square[] {
  const { cells } = position.board;
  return SQUARES.filter((to) => reaches(cells, cells[from], from, to));
}
