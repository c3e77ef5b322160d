import type { Square } from '../square';
import type { Board } from './board';
import {
  AROUND,
  LINE_STEP,
  NO_SQUARE,
  PAIR_SHIFT,
  POWER_NEEDED,
  POWERS,
  slidePower,
  stepPower,
  STEPS,
} from './geometry';
import { BOTH_SIDES, EMPTY, KNIGHT, type PieceCode, type Side } from './piece-code';

type Cells = readonly PieceCode[];

const STEP_BACK = AROUND.map((offset) => stepPower(-offset));
const SLIDE_BACK = AROUND.map((offset) => slidePower(-offset));

/**
 * Whether `side` attacks the target once the other side's piece on `vacated` has left.
 * Stops at the first attacker, unless given a list in which to collect them all.
 */
export function isAttacked(
  cells: Cells,
  target: Square,
  side: Side,
  vacated: Square,
  attackers?: Square[],
): boolean {
  for (let direction = 0; direction < 8; direction++) {
    const offset = AROUND[direction];
    let from = target + offset;
    let power = STEP_BACK[direction];
    if (cells[from] === EMPTY || from === vacated) {
      power = SLIDE_BACK[direction];
      do from += offset;
      while (cells[from] === EMPTY || from === vacated);
    }
    if (POWERS[cells[from]] & power && cells[from] & side) {
      if (!attackers) return true;
      attackers.push(from);
    }
  }
  const knight = side | KNIGHT;
  for (let jump = 0; jump < 2; jump++) {
    const from = target - STEPS[knight][jump];
    if (cells[from] === knight && from !== vacated) {
      if (!attackers) return true;
      attackers.push(from);
    }
  }
  return attackers !== undefined && attackers.length > 0;
}

export function listAttackers(cells: Cells, target: Square, side: Side): Square[] {
  const attackers: Square[] = [];
  isAttacked(cells, target, side, NO_SQUARE, attackers);
  return attackers;
}

export function isInCheck({ cells, side, ownKing }: Board): boolean {
  return ownKing !== NO_SQUARE && isAttacked(cells, ownKing, side ^ BOTH_SIDES, NO_SQUARE);
}

/** True only after an illegal move, or in an illegal position. */
export function canTakeKing({ cells, side, enemyKing }: Board): boolean {
  return enemyKing !== NO_SQUARE && isAttacked(cells, enemyKing, side, NO_SQUARE);
}

/** Whether the piece, if it stood on `from`, would attack `to`. */
export function reaches(cells: Cells, piece: PieceCode, from: Square, to: Square): boolean {
  const pair = (from << PAIR_SHIFT) | to;
  if (!(POWERS[piece] & POWER_NEEDED[pair])) return false;
  const step = LINE_STEP[pair];
  if (step === 0) return true;
  let square = from + step;
  while (square !== to && cells[square] === EMPTY) square += step;
  return square === to;
}

/**
 * If the piece on `shield` is all that stands between the king and a sliding piece of `side`,
 * the step from the king along that line; otherwise 0. Finds both pins and discovered checks.
 */
export function shieldedLine(cells: Cells, king: Square, shield: Square, side: Side): number {
  const step = LINE_STEP[(king << PAIR_SHIFT) | shield];
  if (step === 0) return 0;
  let square = king + step;
  while (cells[square] === EMPTY) square += step;
  if (square !== shield) return 0;
  do square += step;
  while (cells[square] === EMPTY);
  const behind = cells[square];
  return behind & side && POWERS[behind] & POWER_NEEDED[(square << PAIR_SHIFT) | king] ? step : 0;
}
