import type { Session } from '@atamakin/models';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  accuracyOf,
  bestScoreOf,
  filterSessions,
  personalBestIds,
  trendOf,
} from '@/practice/drills/grades';
import { aSession } from './records';

function isBestAfter(earlier: Partial<Session>[], latest: Partial<Session>) {
  const session = aSession(latest);
  return personalBestIds([session, ...earlier.map(aSession)]).has(session.id);
}

test.each([
  [0, 3, 0],
  [1, 3, 33],
  [2, 3, 67],
  [1, 8, 13],
  [0, 0, 0],
])('%i of %i is an accuracy of %i percent', (correct, total, percent) => {
  expect(accuracyOf({ correct, total })).toBe(percent);
});

describe('personal bests', () => {
  test('a tie is no personal best', () => {
    expect(isBestAfter([{ correct: 5 }], { correct: 5, avgTimeMs: 1 })).toBe(false);
  });

  test('a first session with nothing correct is none', () => {
    expect(isBestAfter([], { correct: 0 })).toBe(false);
  });

  test('an interrupted session is none', () => {
    expect(isBestAfter([], { correct: 9, state: 'abandoned' })).toBe(false);
  });

  test.each<Partial<Session>>([
    { collectionId: 'silver' },
    { mode: 'flash' },
    { answerSec: 60 },
    { state: 'abandoned' },
  ])('a higher score with %o does not stand in the way', (difference) => {
    expect(isBestAfter([{ correct: 9, ...difference }], { correct: 1 })).toBe(true);
  });

  test('a session is one exactly when it beats zero and every earlier score', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(10)), fc.nat(10), (scores, correct) => {
        const earlier = scores.map((score) => ({ correct: score }));

        expect(isBestAfter(earlier, { correct })).toBe(correct > Math.max(0, ...scores));
      }),
      { seed: 6 },
    );
  });
});

test("the score to beat is the highest of the contest's finished sessions", () => {
  const sessions = [
    aSession({ correct: 3 }),
    aSession({ correct: 6 }),
    aSession({ correct: 8, answerSec: 60 }),
    aSession({ correct: 9, state: 'abandoned' }),
  ];

  expect(bestScoreOf(sessions, aSession())).toBe(6);
});

describe('the trend', () => {
  test('holds the latest 30 sessions, oldest first', () => {
    const newestFirst = Array.from({ length: 40 }, () => aSession());

    expect(trendOf(newestFirst)).toEqual(newestFirst.slice(0, 30).reverse());
  });

  test.each(['abandoned', 'running'] as const)('leaves out a session that is %s', (state) => {
    expect(trendOf([aSession({ state })])).toEqual([]);
  });
});

test('the filters by mode and by collection apply together', () => {
  const wanted = aSession({ mode: 'flash', collectionId: 'silver' });
  const sessions = [aSession({ mode: 'flash' }), wanted, aSession({ collectionId: 'silver' })];

  expect(filterSessions(sessions, { mode: 'flash', collectionId: 'silver' })).toEqual([wanted]);
});
