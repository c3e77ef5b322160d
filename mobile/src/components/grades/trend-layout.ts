import type { Session } from '@atamakin/models';
import { accuracyOf } from '@/practice/drills/grades';

export const CHART_HEIGHT = 140;

/** Room for the axes' labels. */
const MARGIN = { top: 8, right: 36, bottom: 24, left: 40 };

/** Keeps the first and last points off the axes. */
const INSET = 10;

/** Each halves to a whole number, for the middle line's label. */
const TIME_AXIS_TOPS = [4, 10, 20, 30, 40, 60];

export type Point = [x: number, y: number];

export interface TrendLayout {
  left: number;
  right: number;
  gridLines: { y: number; percent: number; seconds: number }[];
  accuracy: Point[];
  time: Point[];
}

/** Where the chart draws things. Both axes start at zero, and a lone session stands in the middle. */
export function layOutTrend(sessions: readonly Session[], width: number): TrendLayout {
  const left = MARGIN.left;
  const right = width - MARGIN.right;
  const bottom = CHART_HEIGHT - MARGIN.bottom;
  const slowest = Math.max(...sessions.map(({ avgTimeMs }) => avgTimeMs / 1000));
  const topSeconds = TIME_AXIS_TOPS.find((top) => top >= slowest) ?? 2 * Math.ceil(slowest / 2);

  const yOf = (share: number): number => bottom - share * (bottom - MARGIN.top);
  function xOf(index: number): number {
    const share = sessions.length === 1 ? 0.5 : index / (sessions.length - 1);
    return left + INSET + share * (right - left - 2 * INSET);
  }

  return {
    left,
    right,
    gridLines: [0, 0.5, 1].map((share) => ({
      y: yOf(share),
      percent: 100 * share,
      seconds: topSeconds * share,
    })),
    accuracy: sessions.map((session, index) => [xOf(index), yOf(accuracyOf(session) / 100)]),
    time: sessions.map(({ avgTimeMs }, index) => [xOf(index), yOf(avgTimeMs / 1000 / topSeconds)]),
  };
}
