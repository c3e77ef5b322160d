import { addDays } from '@atamakin/models';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { planDailies, poolsOf } from '../../src/schedule/plan';
import { aCollection, MATE_IN_1 } from '../support/content';

const POOLS = { beginner: ['a', 'b', 'c'], advanced: ['x'] };

function beginnerPlan(existing, days) {
  return planDailies(POOLS, existing, { from: '2028-02-28', days })[0];
}

test('gives each day of the span a problem', () => {
  expect(beginnerPlan([], 2).added).toEqual([
    { date: '2028-02-28', level: 'beginner', problemId: 'a' },
    { date: '2028-02-29', level: 'beginner', problemId: 'b' },
  ]);
});

test('passes over a day that has its daily', () => {
  const existing = [{ date: '2028-02-28', level: 'beginner', problemId: 'chosen' }];

  expect(beginnerPlan(existing, 2).added).toMatchObject([{ date: '2028-02-29' }]);
});

test('passes over a problem that has been a daily at either level', () => {
  const existing = [{ date: '2020-01-01', level: 'advanced', problemId: 'a' }];

  expect(beginnerPlan(existing, 1).added).toMatchObject([{ problemId: 'b' }]);
});

test('stops when the pool is spent', () => {
  expect(beginnerPlan([], 10).added).toHaveLength(3);
});

test.each([1, 10])('names the first day without a problem when it fills %i days', (days) => {
  expect(beginnerPlan([], days).runsOutOn).toBe('2028-03-02');
});

test('takes as a pool only an unlisted collection themed with the level', () => {
  const pool = aCollection([MATE_IN_1], { title: 'Pool', listed: false, theme: 'beginner' });
  const listed = aCollection([MATE_IN_1], { theme: 'beginner' });

  expect(poolsOf([pool, listed])).toEqual({ beginner: [pool.problems[0].id], advanced: [] });
});

test.each(['problemId', 'date'])('never uses a %s twice over any series of runs', (field) => {
  const pools = { beginner: [...'abcdefghijklmnopqrst'], advanced: [] };
  const span = fc.record({
    from: fc.nat(20).map((offset) => addDays('2027-12-20', offset)),
    days: fc.nat(12),
  });

  fc.assert(
    fc.property(fc.array(span), (spans) => {
      const rows = spans.reduce(
        (all, next) => all.concat(planDailies(pools, all, next)[0].added),
        [],
      );
      expect(new Set(rows.map((row) => row[field])).size).toBe(rows.length);
    }),
    { seed: 1 },
  );
});
