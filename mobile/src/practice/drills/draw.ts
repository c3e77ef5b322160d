import type { DrillOrder, Problem } from '@atamakin/models';
import { readPuzzle, type Puzzle } from '../solving/puzzle';
import type { DrillSetup } from './setup';

/** One problem of a drill, read before the clock starts. */
export interface Round {
  problem: Problem;
  puzzle: Puzzle;
}

/** A collection's problems in the order of play, each of them once. */
export function orderProblems(
  problems: readonly Problem[],
  order: DrillOrder,
  isSolved: (problemId: string) => boolean,
  random: () => number = Math.random,
): Problem[] {
  function rankOf({ id }: Problem): number {
    if (order === 'random') return random();
    return order === 'unsolvedFirst' && isSolved(id) ? 1 : 0;
  }

  return problems
    .map((problem) => ({ problem, rank: rankOf(problem) }))
    .sort((a, b) => a.rank - b.rank || a.problem.number - b.problem.number)
    .map(({ problem }) => problem);
}

/** The first `count` problems that can be played. A malformed one gives its place to the next. */
export function drawRounds(ordered: readonly Problem[], count: DrillSetup['count']): Round[] {
  const rounds: Round[] = [];
  for (const problem of ordered) {
    if (rounds.length === count) break;
    const puzzle = readPuzzle(problem);
    if (puzzle) rounds.push({ problem, puzzle });
  }
  return rounds;
}
