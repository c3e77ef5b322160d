import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findReviewQueue } from '@/practice/coach/review-queue';
import { anAttempt, DAY_MS, onDay } from '../drills/records';
import { historyOf, indexOf } from './history';

const BY_DAY_10 = { dueBefore: 10 * DAY_MS, canOpen: () => true };
const EMPTY = { dueCount: 0, nextIds: [] };
const missed = (problemId: string, day: number) => ({ problemId, createdAt: onDay(day) });

describe('the review queue', () => {
  test('puts the longest overdue first', async () => {
    const history = historyOf([missed('newer', 5), missed('older', 2)]);

    expect((await findReviewQueue(history, BY_DAY_10)).nextIds).toEqual(['older', 'newer']);
  });

  test('counts all that are due, and runs the 20 longest overdue', async () => {
    const ids = Array.from({ length: 25 }, (_, index) => `p${index}`);
    const history = historyOf(ids.map((id, index) => missed(id, index / 8)).reverse());

    expect(await findReviewQueue(history, BY_DAY_10)).toEqual({
      dueCount: 25,
      nextIds: ids.slice(0, 20),
    });
  });

  test('leaves out a problem that is not due yet', async () => {
    expect(await findReviewQueue(historyOf([missed('fresh', 9.5)]), BY_DAY_10)).toEqual(EMPTY);
  });

  test('leaves out a problem that cannot be opened', async () => {
    const history = historyOf([missed('locked', 1), missed('open', 2)]);

    const due = await findReviewQueue(history, { ...BY_DAY_10, canOpen: (id) => id === 'open' });

    expect(due).toEqual({ dueCount: 1, nextIds: ['open'] });
  });

  test('drops a problem once it has been reviewed', async () => {
    const index = indexOf([missed('problem', 1)]);
    await findReviewQueue(index.snapshot(), BY_DAY_10);

    index.add(anAttempt({ problemId: 'problem', createdAt: onDay(9), result: 'correct' }));

    expect(await findReviewQueue(index.snapshot(), BY_DAY_10)).toEqual(EMPTY);
  });

  test('is the same on devices that got the attempts in opposite orders', async () => {
    const attempt = fc.record({
      problemId: fc.constantFrom('a', 'b', 'c', 'd'),
      createdAt: fc.nat(9).map(onDay),
      result: fc.constantFrom('correct', 'wrong'),
    });
    const histories = fc.uniqueArray(attempt, {
      selector: (each) => each.problemId + each.createdAt,
    });

    await fc.assert(
      fc.asyncProperty(histories, async (attempts) => {
        const here = await findReviewQueue(historyOf(attempts), BY_DAY_10);
        const there = await findReviewQueue(historyOf(attempts.toReversed()), BY_DAY_10);

        expect(here).toEqual(there);
      }),
      { seed: 8 },
    );
  });
});
