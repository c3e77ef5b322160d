// Where a piece may be put, and with which face up.
import { fileOf, squareAt, type Square } from '../square';
import { PROMOTION_RANKS, RANKS_AHEAD, RANKS_NEEDED } from './geometry';
import { ORIGIN_SHIFT, PROMOTES, type MoveCode } from './move-code';
import { PAWN, type PieceCode, type Side } from './piece-code';

export function mayPromote(piece: PieceCode, from: Square, to: Square): boolean {
  const ranksAhead = RANKS_AHEAD[piece];
  const zone = PROMOTION_RANKS[piece];
  return ranksAhead[to] < zone || ranksAhead[from] < zone;
}

/** Whether the piece could never move again from this square. */
export function isDeadOn(piece: PieceCode, square: Square): boolean {
  return RANKS_AHEAD[piece][square] < RANKS_NEEDED[piece];
}

/** Whether the side has an unpromoted pawn on another square of this square's file. */
export function sharesFileWithPawn(
  cells: readonly PieceCode[],
  side: Side,
  square: Square,
): boolean {
  const top = squareAt(fileOf(square), 1);
  const pawn = side | PAWN;
  for (let other = top + 8; other >= top; other--) {
    if (cells[other] === pawn && other !== square) return true;
  }
  return false;
}

/** Adds the move with promotion, without it, or both, as the rules allow. */
export function addBoardMove(moves: MoveCode[], piece: PieceCode, from: Square, to: Square): void {
  const move = (from << ORIGIN_SHIFT) | to;
  if (mayPromote(piece, from, to)) {
    moves.push(move | PROMOTES);
    if (isDeadOn(piece, to)) return;
  }
  moves.push(move);
}
