// Which move to try first. The order changes how long a search takes, never a length that it finds.
import { makeMove, unmakeMove, type Board } from '../core/board';
import { listEvasions } from '../core/evasions';
import { ORIGIN_SHIFT, SQUARE_MASK, type MoveCode } from '../core/move-code';
import { EMPTY } from '../core/piece-code';

/** Whether a reply to a check puts a piece in its way. */
export function isBlock({ cells, ownKing }: Board, reply: MoveCode): boolean {
  return cells[reply & SQUARE_MASK] === EMPTY && reply >> ORIGIN_SHIFT !== ownKing;
}

export function moveToFront(moves: MoveCode[], move: MoveCode): void {
  const found = moves.indexOf(move);
  if (found <= 0) return;
  for (let index = found; index > 0; index--) moves[index] = moves[index - 1];
  moves[0] = move;
}

/** The checks that leave the defender the fewest replies come first. */
export function mostForcingFirst(board: Board, checks: MoveCode[]): MoveCode[] {
  return checks
    .map((check) => ({ check, freedom: freedomAfter(board, check) }))
    .sort((first, second) => first.freedom - second.freedom)
    .map(({ check }) => check);
}

function freedomAfter(board: Board, check: MoveCode): number {
  const captured = makeMove(board, check);
  const replies = listEvasions(board).length;
  unmakeMove(board, check, captured);
  return replies;
}

/** The replies to a check as a player thinks of them: captures, king moves, then blocks. */
export function naturalReplies(board: Board): MoveCode[] {
  const replies = listEvasions(board);
  const isCapture = (reply: MoveCode): boolean => board.cells[reply & SQUARE_MASK] !== EMPTY;
  return [...replies.filter(isCapture), ...replies.filter((reply) => !isCapture(reply))];
}
