import { addDays, DAILY_WINDOW, utcDayOf, type DailyProblem } from '@atamakin/models';
import type { Services } from '../services';
import type { DayRange } from './repository';

/** Wide enough for today and the past week in every time zone. */
export function dailyWindow(now: Date): DayRange {
  const today = utcDayOf(now);
  return {
    from: addDays(today, -DAILY_WINDOW.daysBack),
    to: addDays(today, DAILY_WINDOW.daysAhead),
  };
}

export function listDailyProblems(
  { repositories, clock }: Services,
  asked: Partial<DayRange>,
): Promise<DailyProblem[]> {
  const window = dailyWindow(clock());
  return repositories.daily.list({
    from: asked.from && asked.from > window.from ? asked.from : window.from,
    to: asked.to && asked.to < window.to ? asked.to : window.to,
  });
}
