import { isMotif, type Attempt, type Motif, type Problem } from '@atamakin/models';
import type { Score } from '../drills/grades';
import { visitInSlices } from './slices';

/** With fewer first tries than this, one slip would decide a figure. */
export const ENOUGH_TRIES = 5;

const PRACTICE_LENGTH = 10;

type Described = Pick<Problem, 'id' | 'mateLength' | 'motifs'>;

/** A problem's attempts, oldest first. */
type AttemptsOf = (problemId: string) => readonly Attempt[];

/** The first tries at the problems that share a technique or a mate length. */
export interface Strength<Topic> extends Score {
  topic: Topic;
}

export interface Strengths {
  /** Shortest first. */
  byLength: Strength<number>[];
  /** Weakest first. */
  byTechnique: Strength<Motif>[];
}

export async function findStrengths(
  problems: Iterable<Described>,
  attemptsOf: AttemptsOf,
  signal?: AbortSignal,
): Promise<Strengths> {
  const lengths = new Map<number, Strength<number>>();
  const techniques = new Map<Motif, Strength<Motif>>();
  function countFirstTry({ id, mateLength, motifs }: Described): void {
    const firstTry = attemptsOf(id).at(0);
    // Flash is answered blind, so it measures memory and not technique.
    if (!firstTry || firstTry.mode === 'flash') return;
    if (mateLength !== null) count(lengths, mateLength, firstTry);
    for (const motif of motifs.filter(isMotif)) count(techniques, motif, firstTry);
  }

  await visitInSlices(problems, countFirstTry, signal);
  return {
    byLength: withEnoughTries(lengths).sort((a, b) => a.topic - b.topic),
    byTechnique: withEnoughTries(techniques).sort(
      (a, b) => a.correct / a.total - b.correct / b.total || b.total - a.total,
    ),
  };
}

/** A technique that was never missed is no weakness. */
export function weakestTechnique({ byTechnique }: Strengths): Strength<Motif> | undefined {
  return byTechnique.find(({ correct, total }) => correct < total);
}

/** The best of these problems to practise on: those last missed, then new ones, then the rest. */
export function practiceSet(problemIds: readonly string[], attemptsOf: AttemptsOf): string[] {
  const missed: string[] = [];
  const untried: string[] = [];
  const solved: string[] = [];
  for (const id of problemIds) {
    const latest = attemptsOf(id).at(-1);
    if (!latest) untried.push(id);
    else if (latest.result === 'correct') solved.push(id);
    else missed.push(id);
  }
  return [...missed, ...untried, ...solved].slice(0, PRACTICE_LENGTH);
}

function count<Topic>(tally: Map<Topic, Strength<Topic>>, topic: Topic, firstTry: Attempt): void {
  const strength = tally.get(topic) ?? { topic, correct: 0, total: 0 };
  strength.total += 1;
  if (firstTry.result === 'correct') strength.correct += 1;
  tally.set(topic, strength);
}

function withEnoughTries<Topic>(tally: Map<Topic, Strength<Topic>>): Strength<Topic>[] {
  return Array.from(tally.values()).filter(({ total }) => total >= ENOUGH_TRIES);
}
