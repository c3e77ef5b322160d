import type { Role } from './piece';

/** A direction as the piece's owner sees it. Negative numbers are left and backward. */
export interface Direction {
  readonly right: number;
  readonly forward: number;
}

export interface Movement {
  /** Single steps, and the knight's jumps. */
  readonly steps: readonly Direction[];
  /** Lines that the piece follows until something is in the way. */
  readonly slides: readonly Direction[];
}

function leftAndRight(forward: number): Direction[] {
  return [
    { right: -1, forward },
    { right: 1, forward },
  ];
}

const FORWARD: Direction = { right: 0, forward: 1 };
const STRAIGHT = [FORWARD, ...leftAndRight(0), { right: 0, forward: -1 }];
const DIAGONAL = [...leftAndRight(1), ...leftAndRight(-1)];
const LIKE_GOLD: Movement = { steps: [...STRAIGHT, ...leftAndRight(1)], slides: [] };

export const MOVEMENTS: Readonly<Record<Role, Movement>> = {
  king: { steps: [...STRAIGHT, ...DIAGONAL], slides: [] },
  rook: { steps: [], slides: STRAIGHT },
  bishop: { steps: [], slides: DIAGONAL },
  gold: LIKE_GOLD,
  silver: { steps: [FORWARD, ...DIAGONAL], slides: [] },
  knight: { steps: leftAndRight(2), slides: [] },
  lance: { steps: [], slides: [FORWARD] },
  pawn: { steps: [FORWARD], slides: [] },
  dragon: { steps: DIAGONAL, slides: STRAIGHT },
  horse: { steps: STRAIGHT, slides: DIAGONAL },
  promotedSilver: LIKE_GOLD,
  promotedKnight: LIKE_GOLD,
  promotedLance: LIKE_GOLD,
  promotedPawn: LIKE_GOLD,
};
