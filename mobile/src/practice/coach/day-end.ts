import { addDays } from '@atamakin/models';
import { localDayOf } from '../daily/local-day';

const QUARTER_HOUR_MS = 15 * 60 * 1000;

/** Every zone's midnight is on a quarter hour, and no more than this many of them from UTC's. */
const WIDEST_OFFSET = 60;

/** The midnight that ends a `YYYY-MM-DD` day in `timeZone`, in epoch milliseconds. */
export function dayEndOf(day: string, timeZone: string | undefined): number {
  const utcMidnight = Date.parse(addDays(day, 1)) / QUARTER_HOUR_MS;
  let within = utcMidnight - WIDEST_OFFSET;
  let after = utcMidnight + WIDEST_OFFSET;
  while (after - within > 1) {
    const middle = Math.floor((within + after) / 2);
    if (localDayOf(new Date(middle * QUARTER_HOUR_MS), timeZone) > day) after = middle;
    else within = middle;
  }
  return after * QUARTER_HOUR_MS;
}
