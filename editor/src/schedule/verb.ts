import { addDays, daySchema, utcDayOf } from '@atamakin/models';
import { withDatabase } from '../database';
import { InputError } from '../input-error';
import { scheduleDailies } from './schedule-dailies';

export interface ScheduleOptions {
  from?: string;
  days: number;
}

export async function schedule({ from = earliestToday(), days }: ScheduleOptions): Promise<void> {
  if (!daySchema.safeParse(from).success) {
    throw new InputError(`--from takes a day written YYYY-MM-DD, not "${from}"`);
  }
  const plans = await withDatabase((db) => scheduleDailies(db, { from, days }));
  for (const { level, added, runsOutOn } of plans) {
    const last = added.at(-1);
    const filled = last ? `${added.length} added, up to ${last.date}` : 'none added';
    console.log(`${level}: ${filled}; the pool runs out on ${runsOutOn}`);
  }
}

/** West of Greenwich, a learner's today can still be yesterday in UTC. */
function earliestToday(): string {
  return addDays(utcDayOf(new Date()), -1);
}
