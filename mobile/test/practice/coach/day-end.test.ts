import { expect, test } from 'vitest';
import { dayEndOf } from '@/practice/coach/day-end';

test.each([
  ['2026-03-01', 'UTC', '2026-03-02T00:00Z'],
  ['2026-03-01', 'Asia/Tokyo', '2026-03-01T15:00Z'],
  ['2026-03-01', 'Asia/Kathmandu', '2026-03-01T18:15Z'],
  ['2026-03-01', 'Pacific/Kiritimati', '2026-03-01T10:00Z'],
  ['2026-03-07', 'America/Los_Angeles', '2026-03-08T08:00Z'],
  ['2026-03-08', 'America/Los_Angeles', '2026-03-09T07:00Z'],
])('%s in %s ends at %s', (day, timeZone, midnight) => {
  expect(dayEndOf(day, timeZone)).toBe(Date.parse(midnight));
});
