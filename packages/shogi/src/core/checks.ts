// The legal moves that give check, found without listing the others.
import { SQUARES, type Square } from '../square';
import { isInCheck, reaches, shieldedLine } from './attacks';
import { emptyBoard, type Board } from './board';
import { addKingMoves, isPawnDropMate, listEvasions } from './evasions';
import { LINE_STEP, NO_SQUARE, PAIR_SHIFT, SLIDES, STEPS } from './geometry';
import { addPieceMoves } from './legal-moves';
import { ORIGIN_SHIFT, PROMOTES, SQUARE_MASK, type MoveCode } from './move-code';
import { BOTH_SIDES, EMPTY, GOLD, PAWN, PROMOTED, WALL, type PieceCode } from './piece-code';
import { sharesFileWithPawn } from './placement';

export function listChecks(board: Board): MoveCode[] {
  const { cells, hands, side, enemyKing } = board;
  const checks: MoveCode[] = [];
  if (enemyKing === NO_SQUARE) return checks;
  if (isInCheck(board)) {
    addThoseThatCheck(checks, board, listEvasions(board));
    return checks;
  }
  for (let index = 0; index < 81; index++) {
    const from = SQUARES[index];
    if (!(cells[from] & side)) continue;
    if (shieldedLine(cells, enemyKing, from, side)) addChecksAmongAllMoves(checks, board, from);
    else addDirectChecks(checks, board, from);
  }
  for (let kind = GOLD; kind >= PAWN; kind--) {
    if (hands[side | kind] > 0) addCheckingDrops(checks, board, kind);
  }
  return checks;
}

/** The slow way, needed for a piece that masks a line to the king and checks by leaving it. */
function addChecksAmongAllMoves(checks: MoveCode[], board: Board, from: Square): void {
  const moves: MoveCode[] = [];
  if (from === board.ownKing) addKingMoves(moves, board);
  else addPieceMoves(moves, board, from);
  addThoseThatCheck(checks, board, moves);
}

function addDirectChecks(checks: MoveCode[], board: Board, from: Square): void {
  const { cells, side, ownKing, enemyKing } = board;
  if (from === ownKing) return;
  const piece = cells[from];
  const candidates = checksOnEmptyBoard(piece, from, enemyKing);
  if (candidates.length === 0) return;
  const pin = shieldedLine(cells, ownKing, from, side ^ BOTH_SIDES);
  for (let index = 0; index < candidates.length; index++) {
    const move = candidates[index];
    const to = move & SQUARE_MASK;
    if (cells[to] & side || !reaches(cells, piece, from, to)) continue;
    if (pin !== 0 && pin !== LINE_STEP[(ownKing << PAIR_SHIFT) | to]) continue;
    if (reaches(cells, move & PROMOTES ? piece + PROMOTED : piece, to, enemyKing))
      checks.push(move);
  }
}

const emptyBoardChecks = new Map<number, readonly MoveCode[]>();

/** The piece's checks if it and the king were alone. Most pieces, in most places, have none. */
function checksOnEmptyBoard(piece: PieceCode, from: Square, king: Square): readonly MoveCode[] {
  const key = (((piece << PAIR_SHIFT) | from) << PAIR_SHIFT) | king;
  const known = emptyBoardChecks.get(key);
  if (known) return known;
  const board = emptyBoard(piece & BOTH_SIDES);
  board.cells[from] = piece;
  board.cells[king] = WALL;
  board.enemyKing = king;
  const checks: MoveCode[] = [];
  addChecksAmongAllMoves(checks, board, from);
  emptyBoardChecks.set(key, checks);
  return checks;
}

function addThoseThatCheck(checks: MoveCode[], board: Board, moves: MoveCode[]): void {
  for (let index = 0; index < moves.length; index++) {
    if (givesCheck(board, moves[index])) checks.push(moves[index]);
  }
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
