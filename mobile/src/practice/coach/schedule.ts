import { DAY_MS, type Attempt } from '@atamakin/models';
import { fsrs, Rating, type FSRSState } from 'ts-fsrs';

/** Bounds the work for a problem that has been drilled thousands of times. */
const ATTEMPTS_REPLAYED = 100;

// Without fuzz, every device works out the same dates from the same attempts.
const scheduler = fsrs({ enable_fuzz: false, enable_short_term: false });

/**
 * When a problem is next due, in epoch milliseconds, given its attempts, oldest first. A problem
 * joins the schedule at its first miss, so one that was never missed gives null.
 */
export function dueTimeOf(attempts: readonly Attempt[]): number | null {
  let memory: FSRSState | null = null;
  let lastTime = 0;
  for (const { result, createdAt } of attempts.slice(-ATTEMPTS_REPLAYED)) {
    if (memory === null && result === 'correct') continue;
    const time = Date.parse(createdAt);
    const elapsedDays: number = memory === null ? 0 : (time - lastTime) / DAY_MS;
    const rating = result === 'correct' ? Rating.Good : Rating.Again;
    memory = scheduler.next_state(memory, elapsedDays, rating);
    lastTime = time;
  }
  return memory && lastTime + scheduler.next_interval(memory.stability, 0) * DAY_MS;
}
