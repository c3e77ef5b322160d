import { copyBoard, makeMove, unmakeMove, type Board } from '../core/board';
import { PAIR_SHIFT } from '../core/geometry';
import { ORIGIN_SHIFT, SQUARE_MASK, type MoveCode } from '../core/move-code';
import {
  BOTH_SIDES,
  EMPTY,
  GOLD,
  HAND_KIND,
  PIECE_CODE_COUNT,
  type PieceCode,
} from '../core/piece-code';

const KEY_MASK = 2 ** 30 - 1;

/** Fixed, well-mixed numbers, so that a search visits the same nodes on every run. */
function makeKeys(seed: number): Int32Array {
  return new Int32Array(PIECE_CODE_COUNT << PAIR_SHIFT).map((_, index) => {
    let bits = Math.imul(seed + index, 0x9e3779b1);
    bits = Math.imul(bits ^ (bits >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return (bits ^ (bits >>> 16)) & KEY_MASK;
  });
}

// A feature is `(piece << PAIR_SHIFT) | square`. With no square it is a piece in hand, and with
// a side in place of the piece it is the turn.
const SLOT_KEYS = makeKeys(1);
const LOCK_KEYS = makeKeys(1_000_000);

/** The moves being tried on a private copy of a board, and the hash of where they lead. */
export class Variation {
  readonly board: Board;
  /** The hash's two halves. They add up changes since the start, so only this variation knows them. */
  slotKey = 0;
  lockKey = 0;
  /** Four numbers a move: the move, what it captured, and both keys before it. */
  private readonly history: number[] = [];
  private historyEnd = 0;

  constructor(start: Board) {
    this.board = copyBoard(start);
  }

  play(move: MoveCode): void {
    const { board, history, historyEnd } = this;
    const { cells, side } = board;
    const origin = (move >> ORIGIN_SHIFT) & SQUARE_MASK;
    const to = move & SQUARE_MASK;
    const lifted =
      origin <= GOLD ? (side | origin) << PAIR_SHIFT : (cells[origin] << PAIR_SHIFT) | origin;
    const captured = makeMove(board, move);

    history[historyEnd] = move;
    history[historyEnd + 1] = captured;
    history[historyEnd + 2] = this.slotKey;
    history[historyEnd + 3] = this.lockKey;
    this.historyEnd += 4;

    this.replaceFeature(lifted, (cells[to] << PAIR_SHIFT) | to);
    this.replaceFeature(side << PAIR_SHIFT, board.side << PAIR_SHIFT);
    if (captured === EMPTY) return;
    this.replaceFeature(
      (captured << PAIR_SHIFT) | to,
      (side | (captured & HAND_KIND)) << PAIR_SHIFT,
    );
  }

  undo(): void {
    const { history } = this;
    const start = (this.historyEnd -= 4);
    unmakeMove(this.board, history[start], history[start + 1]);
    this.slotKey = history[start + 2];
    this.lockKey = history[start + 3];
  }

  /** Passes a held piece to the other side. `undo` does not know of it: pass it back first. */
  handOver(piece: PieceCode): void {
    const received = piece ^ BOTH_SIDES;
    this.board.hands[piece]--;
    this.board.hands[received]++;
    this.replaceFeature(piece << PAIR_SHIFT, received << PAIR_SHIFT);
  }

  private replaceFeature(removed: number, added: number): void {
    this.slotKey = (this.slotKey - SLOT_KEYS[removed] + SLOT_KEYS[added]) & KEY_MASK;
    this.lockKey = (this.lockKey - LOCK_KEYS[removed] + LOCK_KEYS[added]) & KEY_MASK;
  }
}
