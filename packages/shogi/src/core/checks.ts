// The legal moves that give check, found without listing the others.
import { SQUARES, type Square } from '../square';
import { isInCheck, reaches, shieldedLine } from './attacks';
import type { Board } from './board';
import { addKingMoves, isPawnDropMate, listEvasions } from './evasions';
import { LINE_STEP, NO_SQUARE, PAIR_SHIFT, SLIDES, STEPS } from './geometry';
import { addPieceMoves } from './legal-moves';
import { ORIGIN_SHIFT, PROMOTES, SQUARE_MASK, type MoveCode } from './move-code';
import { EMPTY, GOLD, PAWN, PROMOTED } from './piece-code';
import { sharesFileWithPawn } from './placement';

export function listChecks(board: Board): MoveCode[] {
  const { cells, hands, side, ownKing, enemyKing } = board;
  if (enemyKing === NO_SQUARE) return [];
  if (isInCheck(board)) return listEvasions(board).filter((move) => givesCheck(board, move));
  const moves: MoveCode[] = [];
  for (let index = 0; index < 81; index++) {
    const from: Square = SQUARES[index];
    if (from === ownKing) addKingMoves(moves, board);
    else if (cells[from] & side) addPieceMoves(moves, board, from);
  }
  const checks = moves.filter((move) => givesCheck(board, move));
  for (let kind = GOLD; kind >= PAWN; kind--) {
    if (hands[side | kind] > 0) addCheckingDrops(checks, board, kind);
  }
  return checks;
}

function givesCheck({ cells, side, enemyKing }: Board, move: MoveCode): boolean {
  const origin = (move >> ORIGIN_SHIFT) & SQUARE_MASK;
  const to = move & SQUARE_MASK;
  if (origin <= GOLD) return reaches(cells, side | origin, to, enemyKing);
  const piece = move & PROMOTES ? cells[origin] + PROMOTED : cells[origin];
  if (reaches(cells, piece, to, enemyKing)) return true;
  const opened = shieldedLine(cells, enemyKing, origin, side);
  return opened !== 0 && opened !== LINE_STEP[(enemyKing << PAIR_SHIFT) | to];
}

function addCheckingDrops(checks: MoveCode[], board: Board, kind: number): void {
  const { cells, side, enemyKing } = board;
  const drop = kind << ORIGIN_SHIFT;
  const steps = STEPS[side | kind];
  for (let index = 0; index < steps.length; index++) {
    const to = enemyKing - steps[index];
    if (cells[to] !== EMPTY) continue;
    if (kind === PAWN && (sharesFileWithPawn(cells, side, to) || isPawnDropMate(board, to))) return;
    checks.push(drop | to);
  }
  const slides = SLIDES[side | kind];
  for (let index = 0; index < slides.length; index++) {
    const step = slides[index];
    for (let to = enemyKing - step; cells[to] === EMPTY; to -= step) checks.push(drop | to);
  }
}
