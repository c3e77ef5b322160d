import { describe, expect, test } from 'vitest';
import { progressOf } from '@/practice/drills/progress';
import { aSession } from './records';

const scoring = (...scores: number[]) => scores.map((correct) => aSession({ correct }));

describe('progress', () => {
  test('sets the newer half of the sessions against the older', () => {
    expect(progressOf(scoring(2, 4, 6, 10))).toMatchObject({
      span: 2,
      earlier: { accuracy: 30 },
      recent: { accuracy: 80 },
    });
  });

  test('leaves out the oldest of an odd number', () => {
    expect(progressOf(scoring(0, 4, 6)).earlier.accuracy).toBe(40);
  });

  test('shows no change for a lone session', () => {
    const { earlier, recent } = progressOf(scoring(4));

    expect(earlier).toEqual(recent);
  });

  test('weighs a session by its number of problems', () => {
    const short = aSession({ correct: 0, total: 2, avgTimeMs: 10_000 });
    const long = aSession({ correct: 18, total: 18, avgTimeMs: 5000 });

    const { recent } = progressOf([...scoring(5, 5), short, long]);

    expect(recent).toEqual({ accuracy: 90, avgTimeMs: 5500 });
  });

  test('sees no change in times that are shown alike', () => {
    const { earlier, recent } = progressOf([
      aSession({ avgTimeMs: 4010 }),
      aSession({ avgTimeMs: 4040 }),
    ]);

    expect(recent.avgTimeMs).toBe(earlier.avgTimeMs);
  });
});
