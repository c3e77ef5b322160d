import { addDays, DAILY_WINDOW, daySchema, utcDayOf } from '@atamakin/models';
import { withDatabase } from '../database';
import { InputError } from '../input-error';
import { scheduleDailies } from './schedule-dailies';

const MOST_DAYS_AHEAD = 3660;

export interface ScheduleOptions {
  from?: string;
  days: number;
}

export async function schedule({ from, days }: ScheduleOptions): Promise<void> {
  const span = { from: firstDay(from, utcDayOf(new Date())), days };
  const plans = await withDatabase((db) => scheduleDailies(db, span));
  for (const { level, added, runsOutOn } of plans) {
    const last = added.at(-1);
    const filled = last ? `${added.length} added, up to ${last.date}` : 'none added';
    console.log(`${level}: ${filled}; the pool runs out on ${runsOutOn}`);
  }
}

/** A mistyped year is refused, since it would spend the pools on days that no learner sees. */
function firstDay(from: string | undefined, today: string): string {
  // West of Greenwich, a learner's today can still be yesterday in UTC.
  if (from === undefined) return addDays(today, -1);
  const earliest = addDays(today, -DAILY_WINDOW.daysBack);
  const latest = addDays(today, MOST_DAYS_AHEAD);
  if (daySchema.safeParse(from).success && from >= earliest && from <= latest) return from;
  throw new InputError(`--from takes a day from ${earliest} to ${latest}, not "${from}"`);
}
