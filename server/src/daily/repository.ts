import type { DailyProblem } from '@atamakin/models';
import { between, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Database } from '../db/connection';
import { dailyProblems, problems } from '../db/schema';

/** Both days are included. */
export type DayRange = { from: string; to: string };

export interface DailyRepository {
  /** By date, the beginner's before the advanced. */
  list(range: DayRange): Promise<DailyProblem[]>;
}

export function createDailyRepository(db: Database): DailyRepository {
  const selectRange = db
    .select({ ...getTableColumns(dailyProblems), problem: problems })
    .from(dailyProblems)
    .innerJoin(problems, eq(problems.id, dailyProblems.problemId))
    .where(between(dailyProblems.date, sql.placeholder('from'), sql.placeholder('to')))
    .orderBy(dailyProblems.date, dailyProblems.level)
    .prepare('select_daily_problems');
  return { list: (range) => selectRange.execute(range) };
}
