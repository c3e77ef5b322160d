import type { Attempt } from '@atamakin/models';
import { dueTimeOf } from './schedule';
import { visitInSlices } from './slices';

/** The most problems that one review runs. */
const REVIEW_LENGTH = 20;

interface MissHistory {
  missedProblemIds(): string[];
  /** Oldest first, and the same array until the problem has a new attempt. */
  ofProblem(problemId: string): readonly Attempt[];
}

interface QueueOptions {
  /** In epoch milliseconds. */
  dueBefore: number;
  canOpen: (problemId: string) => boolean;
  signal?: AbortSignal;
}

export interface ReviewQueue {
  dueCount: number;
  /** The problems of the next review, the longest overdue first. */
  nextIds: string[];
}

interface Due {
  id: string;
  time: number;
}

const knownDueTimes = new WeakMap<readonly Attempt[], number | null>();

function cachedDueTimeOf(attempts: readonly Attempt[]): number | null {
  if (!knownDueTimes.has(attempts)) knownDueTimes.set(attempts, dueTimeOf(attempts));
  return knownDueTimes.get(attempts) ?? null;
}

function longestOverdueFirst(a: Due, b: Due): number {
  return a.time - b.time || (a.id < b.id ? -1 : 1);
}

export async function findReviewQueue(
  history: MissHistory,
  { dueBefore, canOpen, signal }: QueueOptions,
): Promise<ReviewQueue> {
  let dueCount = 0;
  let next: Due[] = [];
  function consider(id: string): void {
    const time = cachedDueTimeOf(history.ofProblem(id));
    if (time === null || time >= dueBefore || !canOpen(id)) return;
    dueCount += 1;
    // The short list is kept on the way, since sorting thousands at the end would hold up a frame.
    if (next.length === REVIEW_LENGTH && time > next[REVIEW_LENGTH - 1].time) return;
    next = [...next, { id, time }].sort(longestOverdueFirst).slice(0, REVIEW_LENGTH);
  }

  await visitInSlices(history.missedProblemIds(), consider, signal);
  return { dueCount, nextIds: next.map(({ id }) => id) };
}
