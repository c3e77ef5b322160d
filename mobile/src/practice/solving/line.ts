import { parseUsi, stepsOf, type Position, type Step } from '@atamakin/shogi';

/** Undefined if a move is mistyped or illegal. */
export function readLine(start: Position, usiMoves: readonly string[]): Step[] | undefined {
  try {
    return stepsOf(start, usiMoves.map(parseUsi));
  } catch {
    return undefined;
  }
}
