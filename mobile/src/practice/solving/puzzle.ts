import type { CollectionKind, Problem } from '@atamakin/models';
import {
  isMateByConvention,
  parseSfen,
  whyIllegalPosition,
  type Position,
  type Step,
} from '@atamakin/shogi';
import { readLine } from './line';

/** A problem row that has been read and found playable. */
export interface Puzzle {
  readonly kind: CollectionKind;
  readonly start: Position;
  readonly solution: readonly Step[];
  /** The editor's other accepted moves, in USI. */
  readonly alternatives: readonly string[];
}

export type PuzzleRow = Pick<Problem, 'sfen' | 'mateLength' | 'solution' | 'altFirstMoves'>;

/** Undefined if the text is not an SFEN. */
export function readPosition(sfen: string): Position | undefined {
  try {
    return parseSfen(sfen);
  } catch {
    return undefined;
  }
}

/** Undefined for a malformed row: a bad position, a bad line, or a tsume that ends in no mate. */
export function readPuzzle(row: PuzzleRow): Puzzle | undefined {
  const start = readPosition(row.sfen);
  if (!start || whyIllegalPosition(start)) return undefined;
  const solution = readLine(start, row.solution);
  if (!solution || solution.length === 0) return undefined;
  const kind = row.mateLength === null ? 'tesuji' : 'tsume';
  if (kind === 'tsume' && !matesDefender(solution)) return undefined;
  return { kind, start, solution, alternatives: row.altFirstMoves.map((usi) => usi.trim()) };
}

function matesDefender(line: Step[]): boolean {
  return line.length % 2 === 1 && isMateByConvention(line[line.length - 1].after);
}
