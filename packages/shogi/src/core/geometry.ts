// Tables of what is true on an empty board, all derived from the roles' movements.
import { MOVEMENTS, type Direction } from '../movement';
import { promotedRole, type Color, type Piece } from '../piece';
import { FILE_STRIDE, rankOf, SQUARES, type Square } from '../square';
import { EMPTY, tableByPiece, WALL, type PieceCode } from './piece-code';

/** The 81 squares and the walls around them. */
const CELL_COUNT = 123;
/** A wall cell, which stands for "no square". No line leads to it or from it. */
export const NO_SQUARE = 0;
/** Tables about two squares are indexed by `(from << PAIR_SHIFT) | to`. */
export const PAIR_SHIFT = 7;

function tableBySquare(entryFor: (square: Square) => number, otherwise: number): number[] {
  const table = Array.from({ length: CELL_COUNT }, () => otherwise);
  for (const square of SQUARES) table[square] = entryFor(square);
  return table;
}

export const EMPTY_CELLS: readonly PieceCode[] = tableBySquare(() => EMPTY, WALL);

function offsetsOf(directions: readonly Direction[], color: Color): number[] {
  const sign = color === 'sente' ? -1 : 1;
  return directions.map(({ right, forward }) => sign * (right * FILE_STRIDE + forward));
}

function stepsOf({ color, role }: Piece): number[] {
  return offsetsOf(MOVEMENTS[role].steps, color);
}

function slidesOf({ color, role }: Piece): number[] {
  return offsetsOf(MOVEMENTS[role].slides, color);
}

/** By piece code: what each of its steps, or one square of each of its slides, adds to a square. */
export const STEPS = tableByPiece<readonly number[]>(stepsOf, []);
export const SLIDES = tableByPiece<readonly number[]>(slidesOf, []);

/** The offsets of a square's eight neighbours. */
export const AROUND: readonly number[] = stepsOf({ color: 'sente', role: 'king' });

const OFFSETS = [
  ...AROUND,
  ...stepsOf({ color: 'sente', role: 'knight' }),
  ...stepsOf({ color: 'gote', role: 'knight' }),
];

/** A power is one way of moving, as one bit: a single step by an offset, or a slide along it. */
export function stepPower(offset: number): number {
  return 1 << OFFSETS.indexOf(offset);
}

export function slidePower(offset: number): number {
  return stepPower(offset) << OFFSETS.length;
}

/** By piece code: all of its powers. A piece that slides along a line can also step along it. */
export const POWERS = tableByPiece((piece) => {
  const slides = slidesOf(piece);
  const powers = [...stepsOf(piece), ...slides].map(stepPower).concat(slides.map(slidePower));
  return powers.reduce((all, power) => all | power);
}, 0);

/** By pair of squares: the power that leads from one to the other, or 0. */
export const POWER_NEEDED = new Int32Array(CELL_COUNT << PAIR_SHIFT);
/** By pair of squares: the offset that leads along their rank, file or diagonal, or 0. */
export const LINE_STEP = new Int8Array(CELL_COUNT << PAIR_SHIFT);

for (const offset of OFFSETS) {
  const step = stepPower(offset);
  const slide = slidePower(offset);
  const isLine = AROUND.includes(offset);
  for (const from of SQUARES) {
    for (let to = from + offset; EMPTY_CELLS[to] === EMPTY; to += offset) {
      POWER_NEEDED[(from << PAIR_SHIFT) | to] = to === from + offset ? step : slide;
      if (!isLine) break;
      LINE_STEP[(from << PAIR_SHIFT) | to] = offset;
    }
  }
}

const RANKS_AHEAD_OF = {
  sente: tableBySquare((square) => rankOf(square) - 1, 0),
  gote: tableBySquare((square) => 9 - rankOf(square), 0),
};

/** By piece code, then square: how many ranks lie in front of the piece. */
export const RANKS_AHEAD = tableByPiece<readonly number[]>(
  ({ color }) => RANKS_AHEAD_OF[color],
  [],
);

/** By piece code: with fewer ranks ahead than this, the piece could never move again. */
export const RANKS_NEEDED = tableByPiece<number>(({ role }) => {
  if (role === 'knight') return 2;
  return role === 'pawn' || role === 'lance' ? 1 : 0;
}, 0);

/** By piece code: with fewer ranks ahead than this, the piece may promote. */
export const PROMOTION_RANKS = tableByPiece<number>(({ role }) => (promotedRole(role) ? 3 : 0), 0);
