// The legal answers to a check.
import type { Square } from '../square';
import { isAttacked, listAttackers, shieldedLine } from './attacks';
import { boardAfter, type Board } from './board';
import { AROUND, LINE_STEP, PAIR_SHIFT, STEPS } from './geometry';
import { ORIGIN_SHIFT, type MoveCode } from './move-code';
import { BOTH_SIDES, GOLD, PAWN } from './piece-code';
import { addBoardMove, isDeadOn, sharesFileWithPawn } from './placement';

/** Every legal move of a side in check: captures of the checker, king moves, then blocks. */
export function listEvasions(board: Board): MoveCode[] {
  const moves: MoveCode[] = [];
  const checkers = listAttackers(board.cells, board.ownKing, board.side ^ BOTH_SIDES);
  const isSingleCheck = checkers.length === 1;
  if (isSingleCheck) addGuardMoves(moves, board, checkers[0]);
  addKingMoves(moves, board);
  if (isSingleCheck) addBlocks(moves, board, checkers[0]);
  return moves;
}

/**
 * The blocks open to a side in check, if it has nothing else: none at all is checkmate.
 * Undefined if the king can move or the checker be taken, which is quick to find out.
 */
export function lastResortBlocks(board: Board): MoveCode[] | undefined {
  const { cells, side, ownKing } = board;
  const enemy = side ^ BOTH_SIDES;
  for (let direction = 0; direction < 8; direction++) {
    const to = ownKing + AROUND[direction];
    if (!(cells[to] & side) && !isAttacked(cells, to, enemy, ownKing)) return undefined;
  }
  const moves: MoveCode[] = [];
  const checkers = listAttackers(cells, ownKing, enemy);
  if (checkers.length > 1) return moves;
  addGuardMoves(moves, board, checkers[0]);
  if (moves.length > 0) return undefined;
  addBlocks(moves, board, checkers[0]);
  return moves;
}

/** Whether a side in check has a legal move. */
export function hasEvasion(board: Board): boolean {
  return lastResortBlocks(board)?.length !== 0;
}

export function isPawnDropMate(board: Board, to: Square): boolean {
  const { cells, side, enemyKing } = board;
  if (to + STEPS[side | PAWN][0] !== enemyKing) return false;
  const isGuarded = isAttacked(cells, to, side, enemyKing);
  return isGuarded && !hasEvasion(boardAfter(board, (PAWN << ORIGIN_SHIFT) | to));
}

export function addKingMoves(moves: MoveCode[], { cells, side, ownKing }: Board): void {
  for (let direction = 0; direction < 8; direction++) {
    const to = ownKing + AROUND[direction];
    if (cells[to] & side || isAttacked(cells, to, side ^ BOTH_SIDES, ownKing)) continue;
    moves.push((ownKing << ORIGIN_SHIFT) | to);
  }
}

/** Moves onto the checker or into its line. A pinned piece can never make one. */
function addGuardMoves(moves: MoveCode[], { cells, side, ownKing }: Board, to: Square): void {
  const guards = listAttackers(cells, to, side);
  for (let index = 0; index < guards.length; index++) {
    const from = guards[index];
    if (from === ownKing || shieldedLine(cells, ownKing, from, side ^ BOTH_SIDES)) continue;
    addBoardMove(moves, cells[from], from, to);
  }
}

function addBlocks(moves: MoveCode[], board: Board, checker: Square): void {
  const { cells, hands, side, ownKing } = board;
  const step = LINE_STEP[(ownKing << PAIR_SHIFT) | checker];
  if (step === 0) return;
  for (let to = ownKing + step; to !== checker; to += step) {
    addGuardMoves(moves, board, to);
    for (let kind = PAWN; kind <= GOLD; kind++) {
      if (hands[side | kind] === 0 || isDeadOn(side | kind, to)) continue;
      if (kind === PAWN && (sharesFileWithPawn(cells, side, to) || isPawnDropMate(board, to)))
        continue;
      moves.push((kind << ORIGIN_SHIFT) | to);
    }
  }
}
