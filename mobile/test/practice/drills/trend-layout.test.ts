import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { layOutTrend } from '@/components/grades/trend-layout';
import { aSession } from './records';

describe('the layout of the chart', () => {
  test('a lone session stands in the middle', () => {
    const { left, right, accuracy } = layOutTrend([aSession()], 300);

    expect(accuracy[0][0]).toBe((left + right) / 2);
  });

  test('an accuracy of 50% lies on the middle line', () => {
    const { gridLines, accuracy } = layOutTrend([aSession({ correct: 5, total: 10 })], 300);

    expect(gridLines[1]).toMatchObject({ percent: 50, y: accuracy[0][1] });
  });

  test('the time axis ends on a round number above the slowest session', () => {
    const { gridLines } = layOutTrend(
      [aSession({ avgTimeMs: 3000 }), aSession({ avgTimeMs: 12_300 })],
      300,
    );

    expect(gridLines.map(({ seconds }) => seconds)).toEqual([0, 10, 20]);
  });

  test('no average time is drawn above the chart', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(200_000), { minLength: 1, maxLength: 30 }), (times) => {
        const { gridLines, time } = layOutTrend(
          times.map((avgTimeMs) => aSession({ avgTimeMs })),
          300,
        );

        expect(Math.min(...time.map(([, y]) => y))).toBeGreaterThanOrEqual(gridLines[2].y);
      }),
      { seed: 6 },
    );
  });
});
