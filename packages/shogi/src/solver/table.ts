import type { MoveCode } from '../core/move-code';
import type { Variation } from './variation';

/** `(depth << DEPTH_SHIFT) | move`: how deep a position was searched, and the move found. */
export type Finding = number;

export const DEPTH_SHIFT = 15;
export const MOVE_MASK = 32767;
/** Reads as no move, at depth -1. */
const NOT_SEARCHED = -32768;

const SLOT_COUNT = 2 ** 17;
/** A slot holds its owner, the two keys and the finding. */
const SLOT_SIZE = 4;

let sharedSlots: Int32Array | undefined;
let lastOwner = 0;

/**
 * What one search has found so far. Every table uses the same 2 MB, and sees only the slots that
 * it wrote itself: a new one costs nothing, and no answer depends on an earlier search.
 */
export class Table {
  private readonly slots = (sharedSlots ??= new Int32Array(SLOT_COUNT * SLOT_SIZE));
  private readonly owner = ++lastOwner;

  recall({ slotKey, lockKey }: Variation): Finding {
    const { slots } = this;
    const slot = (slotKey & (SLOT_COUNT - 1)) * SLOT_SIZE;
    const isMatch =
      slots[slot] === this.owner && slots[slot + 1] === slotKey && slots[slot + 2] === lockKey;
    return isMatch ? slots[slot + 3] : NOT_SEARCHED;
  }

  remember({ slotKey, lockKey }: Variation, depth: number, move: MoveCode): void {
    const { slots } = this;
    const slot = (slotKey & (SLOT_COUNT - 1)) * SLOT_SIZE;
    slots[slot] = this.owner;
    slots[slot + 1] = slotKey;
    slots[slot + 2] = lockKey;
    slots[slot + 3] = (depth << DEPTH_SHIFT) | move;
  }
}
