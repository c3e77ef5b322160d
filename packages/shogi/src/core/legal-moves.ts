import { squareAt, SQUARES, type Square } from '../square';
import { isInCheck, shieldedLine } from './attacks';
import type { Board } from './board';
import { addKingMoves, isPawnDropMate, listEvasions } from './evasions';
import { RANKS_AHEAD, RANKS_NEEDED, SLIDES, STEPS } from './geometry';
import { ORIGIN_SHIFT, type MoveCode } from './move-code';
import { BOTH_SIDES, EMPTY, GOLD, PAWN } from './piece-code';
import { addBoardMove, sharesFileWithPawn } from './placement';

export function listLegalMoves(board: Board): MoveCode[] {
  if (isInCheck(board)) return listEvasions(board);
  const { cells, hands, side, ownKing } = board;
  const moves: MoveCode[] = [];
  for (let index = 0; index < 81; index++) {
    const from = SQUARES[index];
    if (from === ownKing) addKingMoves(moves, board);
    else if (cells[from] & side) addPieceMoves(moves, board, from);
  }
  for (let kind = PAWN; kind <= GOLD; kind++) {
    if (hands[side | kind] > 0) addDrops(moves, board, kind);
  }
  return moves;
}

/** The legal moves of a piece other than the king, for a side that is not in check. */
export function addPieceMoves(
  moves: MoveCode[],
  { cells, side, ownKing }: Board,
  from: Square,
): void {
  const piece = cells[from];
  const pin = shieldedLine(cells, ownKing, from, side ^ BOTH_SIDES);
  const steps = STEPS[piece];
  for (let index = 0; index < steps.length; index++) {
    const step = steps[index];
    if (pin !== 0 && step !== pin && step !== -pin) continue;
    if (!(cells[from + step] & side)) addBoardMove(moves, piece, from, from + step);
  }
  const slides = SLIDES[piece];
  for (let index = 0; index < slides.length; index++) {
    const step = slides[index];
    if (pin !== 0 && step !== pin && step !== -pin) continue;
    for (let to = from + step; !(cells[to] & side); to += step) {
      addBoardMove(moves, piece, from, to);
      if (cells[to] !== EMPTY) break;
    }
  }
}

function addDrops(moves: MoveCode[], board: Board, kind: number): void {
  const { cells, side } = board;
  const ranksAhead = RANKS_AHEAD[side | kind];
  const ranksNeeded = RANKS_NEEDED[side | kind];
  for (let file = 1; file <= 9; file++) {
    const top = squareAt(file, 1);
    if (kind === PAWN && (cells[top] === (side | PAWN) || sharesFileWithPawn(cells, side, top)))
      continue;
    for (let to = top; to < top + 9; to++) {
      if (cells[to] !== EMPTY || ranksAhead[to] < ranksNeeded) continue;
      if (kind !== PAWN || !isPawnDropMate(board, to)) moves.push((kind << ORIGIN_SHIFT) | to);
    }
  }
}
