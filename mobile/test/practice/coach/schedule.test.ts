import type { AttemptResult } from '@atamakin/models';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { dueTimeOf } from '@/practice/coach/schedule';
import { anAttempt, DAY_MS, onDay } from '../drills/records';

function dueDayAfter(...history: [day: number, result: AttemptResult][]) {
  const time = dueTimeOf(
    history.map(([day, result]) => anAttempt({ createdAt: onDay(day), result })),
  );
  return time && time / DAY_MS;
}

describe('the review schedule', () => {
  test('leaves out a problem that was never missed', () => {
    expect(dueDayAfter([0, 'correct'], [1, 'correct'])).toBeNull();
  });

  test.each(['wrong', 'timeout', 'gaveUp'] as const)(
    'brings a problem back a day after %s',
    (result) => {
      expect(dueDayAfter([10, result])).toBe(11);
    },
  );

  test('waits longer after each correct review', () => {
    const second = dueDayAfter([0, 'wrong'], [1, 'correct'])!;

    const third = dueDayAfter([0, 'wrong'], [1, 'correct'], [second, 'correct'])!;

    expect(third - second).toBeGreaterThan(second - 1);
  });

  test('a correct retry a minute after the miss still comes back the next day', () => {
    expect(dueDayAfter([0, 'wrong'], [0.001, 'correct'])).toBeCloseTo(1);
  });

  test('a new miss brings a learned problem back the next day', () => {
    expect(dueDayAfter([0, 'wrong'], [1, 'correct'], [3, 'correct'], [9, 'wrong'])).toBe(10);
  });

  test('no problem is due within a day of its latest attempt', () => {
    const results = fc.constantFrom<AttemptResult>('correct', 'wrong', 'timeout', 'gaveUp');

    fc.assert(
      fc.property(
        fc.array(fc.tuple(fc.nat(2000), results), { minLength: 1, maxLength: 50 }),
        (later) => {
          later.sort(([a], [b]) => a - b);

          expect(dueDayAfter([0, 'wrong'], ...later)).toBeGreaterThanOrEqual(later.at(-1)![0] + 1);
        },
      ),
      { seed: 8 },
    );
  });
});
