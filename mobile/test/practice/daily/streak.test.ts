import { describe, expect, test } from 'vitest';
import { localDayOf } from '@/practice/daily/local-day';
import { streakOf } from '@/practice/daily/streak';
import { anAttempt } from '../drills/records';

const TOKYO = 'Asia/Tokyo';
const LOS_ANGELES = 'America/Los_Angeles';

/** An attempt at the daily that was opened at this instant, in this zone. */
function daily(instant, zone, result = 'correct') {
  return anAttempt({ result, dailyDate: localDayOf(new Date(instant), zone) });
}

function streakAt(instant, zone, attempts) {
  const ofDay = (day) => attempts.filter(({ dailyDate }) => dailyDate === day);
  return streakOf(ofDay, localDayOf(new Date(instant), zone)).days;
}

describe('a streak', () => {
  test('runs back from yesterday while today is open', () => {
    const attempts = [daily('2026-05-01T12:00Z', 'UTC'), daily('2026-05-02T12:00Z', 'UTC')];

    expect(streakAt('2026-05-03T12:00Z', 'UTC', attempts)).toBe(2);
  });

  test('ends at a day with no attempt', () => {
    const attempts = [daily('2026-05-01T12:00Z', 'UTC'), daily('2026-05-03T12:00Z', 'UTC')];

    expect(streakAt('2026-05-03T12:00Z', 'UTC', attempts)).toBe(1);
  });

  test('ends at a day with only a wrong answer', () => {
    const attempts = [
      daily('2026-05-01T12:00Z', 'UTC'),
      daily('2026-05-02T12:00Z', 'UTC', 'wrong'),
    ];

    expect(streakAt('2026-05-03T12:00Z', 'UTC', attempts)).toBe(0);
  });

  test('counts both levels of one day once', () => {
    const attempts = [daily('2026-05-01T08:00Z', 'UTC'), daily('2026-05-01T09:00Z', 'UTC')];

    expect(streakAt('2026-05-01T12:00Z', 'UTC', attempts)).toBe(1);
  });

  test('counts the two sides of midnight in Tokyo as two days', () => {
    const attempts = [
      daily('2026-05-01T23:59+09:00', TOKYO),
      daily('2026-05-02T00:01+09:00', TOKYO),
    ];

    expect(streakAt('2026-05-02T08:00+09:00', TOKYO, attempts)).toBe(2);
  });

  test.each([
    ['begins', ['2026-03-07T23:30-08:00', '2026-03-08T23:30-07:00', '2026-03-09T00:10-07:00']],
    ['ends', ['2026-10-31T00:10-07:00', '2026-11-01T23:50-08:00', '2026-11-02T00:10-08:00']],
  ])('holds in Los Angeles as daylight saving %s', (_, instants) => {
    const attempts = instants.map((instant) => daily(instant, LOS_ANGELES));

    expect(streakAt(instants[2], LOS_ANGELES, attempts)).toBe(3);
  });

  test('keeps the days solved in Tokyo after a flight to Los Angeles', () => {
    const attempts = [
      daily('2026-05-01T07:00+09:00', TOKYO),
      daily('2026-05-02T07:00+09:00', TOKYO),
      daily('2026-05-03T07:00-07:00', LOS_ANGELES),
    ];

    expect(streakAt('2026-05-03T20:00-07:00', LOS_ANGELES, attempts)).toBe(3);
  });
});
