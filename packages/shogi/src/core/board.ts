import type { Square } from '../square';
import { EMPTY_CELLS, NO_SQUARE } from './geometry';
import { ORIGIN_SHIFT, PROMOTES, SQUARE_MASK, type MoveCode } from './move-code';
import {
  BOTH_SIDES,
  EMPTY,
  GOLD,
  GOTE,
  HAND_KIND,
  KING,
  PROMOTED,
  type PieceCode,
  type Side,
} from './piece-code';

/** A position in numbers. Whoever changes one works on a copy of their own. */
export interface Board {
  /** By square. */
  readonly cells: PieceCode[];
  /** By piece code: how many are held. */
  readonly hands: number[];
  /** The side to move. */
  side: Side;
  /** The king of the side to move, or `NO_SQUARE`. */
  ownKing: Square;
  enemyKing: Square;
}

const EMPTY_HANDS = Array.from({ length: (GOTE | GOLD) + 1 }, () => 0);

export function emptyBoard(side: Side): Board {
  return {
    cells: EMPTY_CELLS.slice(),
    hands: EMPTY_HANDS.slice(),
    side,
    ownKing: NO_SQUARE,
    enemyKing: NO_SQUARE,
  };
}

export function copyBoard({ cells, hands, side, ownKing, enemyKing }: Board): Board {
  return { cells: cells.slice(), hands: hands.slice(), side, ownKing, enemyKing };
}

/** Call after writing to `cells` directly. */
export function locateKings(board: Board): void {
  const { cells, side } = board;
  board.ownKing = Math.max(cells.indexOf(side | KING), NO_SQUARE);
  board.enemyKing = Math.max(cells.indexOf((side ^ BOTH_SIDES) | KING), NO_SQUARE);
}

export function passTurn(board: Board): void {
  const king = board.ownKing;
  board.ownKing = board.enemyKing;
  board.enemyKing = king;
  board.side ^= BOTH_SIDES;
}

/** Plays the move without judging it. Returns what it captured, which `unmakeMove` needs. */
export function makeMove(board: Board, move: MoveCode): PieceCode {
  const { cells, side } = board;
  const origin = (move >> ORIGIN_SHIFT) & SQUARE_MASK;
  const to = move & SQUARE_MASK;
  const captured = cells[to];
  if (origin <= GOLD) {
    cells[to] = side | origin;
    board.hands[side | origin]--;
  } else {
    cells[to] = move & PROMOTES ? cells[origin] + PROMOTED : cells[origin];
    cells[origin] = EMPTY;
    if (captured !== EMPTY) board.hands[side | (captured & HAND_KIND)]++;
    if (origin === board.ownKing) board.ownKing = to;
  }
  passTurn(board);
  return captured;
}

export function unmakeMove(board: Board, move: MoveCode, captured: PieceCode): void {
  passTurn(board);
  const { cells, side } = board;
  const origin = (move >> ORIGIN_SHIFT) & SQUARE_MASK;
  const to = move & SQUARE_MASK;
  if (origin <= GOLD) {
    board.hands[side | origin]++;
  } else {
    cells[origin] = move & PROMOTES ? cells[to] - PROMOTED : cells[to];
    if (captured !== EMPTY) board.hands[side | (captured & HAND_KIND)]--;
    if (to === board.ownKing) board.ownKing = origin;
  }
  cells[to] = captured;
}

export function boardAfter(board: Board, move: MoveCode): Board {
  const next = copyBoard(board);
  makeMove(next, move);
  return next;
}
