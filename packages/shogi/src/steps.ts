import type { Move } from './move';
import type { Position } from './position';
import { playMove } from './rules';

/** A move with the positions on either side of it. */
export interface Step {
  readonly before: Position;
  readonly move: Move;
  readonly after: Position;
}

/** Throws if a move is illegal where it is played. */
export function stepsOf(start: Position, moves: readonly Move[]): Step[] {
  const steps: Step[] = [];
  for (const move of moves) {
    const before = steps.at(-1)?.after ?? start;
    steps.push({ before, move, after: playMove(before, move) });
  }
  return steps;
}
