import { boardMove, dropMove, type Move } from '../move';
import { HAND_ROLES } from '../piece';
import { KINDS } from './piece-code';

/**
 * A move as one number: `(origin << ORIGIN_SHIFT) | target`, with the `PROMOTES` flag on top.
 * A drop's origin is the kind dropped: at most `GOLD`, and so lower than any square.
 */
export type MoveCode = number;

export const SQUARE_MASK = 127;
export const ORIGIN_SHIFT = 7;
export const PROMOTES = 16384;
export const NO_MOVE = 0;

export function encodeMove(move: Move): MoveCode {
  if (move.kind === 'drop') return (KINDS[move.role] << ORIGIN_SHIFT) | move.to;
  return (move.from << ORIGIN_SHIFT) | move.to | (move.promote ? PROMOTES : 0);
}

const decodedMoves = new Array<Move | undefined>(2 * PROMOTES).fill(undefined);

/** Each move's object is made once and then shared, so listing moves allocates only the list. */
export function decodeMove(code: MoveCode): Move {
  return (decodedMoves[code] ??= buildMove(code));
}

function buildMove(code: MoveCode): Move {
  const origin = (code >> ORIGIN_SHIFT) & SQUARE_MASK;
  const to = code & SQUARE_MASK;
  const dropped = HAND_ROLES.find((role) => KINDS[role] === origin);
  return dropped ? dropMove(dropped, to) : boardMove(origin, to, code >= PROMOTES);
}
