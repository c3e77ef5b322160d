import type { DailyLevel } from '@atamakin/models';
import type { Database } from '@atamakin/server/db/connection';
import { collections, dailyProblems, problems } from '@atamakin/server/db/schema';
import { eq, sql } from 'drizzle-orm';
import { planDailies, type LevelPlan, type Span } from './plan';

/** Fills the span's empty days from the pools. Rows that are already there never change. */
export function scheduleDailies(db: Database, span: Span): Promise<LevelPlan[]> {
  return db.transaction(async (tx) => {
    // Readers go on, but no other writer can use a day or a problem between the plan and its rows.
    await tx.execute(sql`lock table ${dailyProblems} in share row exclusive mode`);
    const existing = await tx.select().from(dailyProblems);
    const unlisted = await tx
      .select({ id: problems.id, theme: collections.theme })
      .from(problems)
      .innerJoin(collections, eq(collections.id, problems.collectionId))
      .where(eq(collections.listed, false));
    const poolOf = (level: DailyLevel): string[] =>
      unlisted.filter(({ theme }) => theme === level).map(({ id }) => id);

    const pools = { beginner: poolOf('beginner'), advanced: poolOf('advanced') };
    const plans = planDailies(pools, existing, span);
    const rows = plans.flatMap((plan) => plan.added);
    if (rows.length > 0) await tx.insert(dailyProblems).values(rows);
    return plans;
  });
}
