/**
 * One of the 81 squares. Compare squares with `===` and use them as keys, but make and read them
 * only with `squareAt`, `fileOf` and `rankOf`: the numbers are not consecutive.
 */
export type Square = number;

/** A file is nine squares and two wall cells, so that even a knight cannot jump off the board. */
export const FILE_STRIDE = 11;

const RANK_LETTERS = 'abcdefghi';

/** Files run 1–9 from sente's right, ranks 1–9 from gote's side. See `isOnBoard`. */
export function squareAt(file: number, rank: number): Square {
  return file * FILE_STRIDE + rank + 1;
}

export function fileOf(square: Square): number {
  return Math.floor(square / FILE_STRIDE);
}

export function rankOf(square: Square): number {
  return (square % FILE_STRIDE) - 1;
}

export function isOnBoard(file: number, rank: number): boolean {
  return file >= 1 && file <= 9 && rank >= 1 && rank <= 9;
}

/** Every square in reading order as sente sees the board: 9a to 1a, then 9b, and on to 1i. */
export const SQUARES: readonly Square[] = Array.from({ length: 81 }, (_, index) =>
  squareAt(9 - (index % 9), Math.floor(index / 9) + 1),
);

/** The USI name, such as `7f`. */
export function squareName(square: Square): string {
  return `${fileOf(square)}${RANK_LETTERS[rankOf(square) - 1]}`;
}

export function parseSquare(name: string): Square {
  if (!/^[1-9][a-i]$/.test(name)) throw new Error(`"${name}" is not a square from 1a to 9i`);
  return squareAt(Number(name[0]), RANK_LETTERS.indexOf(name[1]) + 1);
}
