import type { Problem } from '@atamakin/models';
import { and, eq, exists, isNull, sql } from 'drizzle-orm';
import type { Database } from '../db/connection';
import { attempts, collections, dailyProblems, noteItems, problems } from '../db/schema';

/** A problem, with the facts that decide whether one user may open it. */
export interface FoundProblem {
  problem: Problem;
  listed: boolean;
  premium: boolean;
  dailyDates: string[];
  /** The user has attempted it, or has it in a note. */
  practised: boolean;
}

export interface ProblemRepository {
  find(ids: string[], userId: string): Promise<FoundProblem[]>;
}

export function createProblemRepository(db: Database): ProblemRepository {
  const user = sql.placeholder('userId');
  const dates = db
    .select({ date: dailyProblems.date })
    .from(dailyProblems)
    .where(eq(dailyProblems.problemId, problems.id));
  const attempted = db
    .select({ id: attempts.id })
    .from(attempts)
    .where(and(eq(attempts.problemId, problems.id), eq(attempts.userId, user)));
  const noted = db
    .select({ id: noteItems.id })
    .from(noteItems)
    .where(
      and(
        eq(noteItems.problemId, problems.id),
        eq(noteItems.userId, user),
        isNull(noteItems.deletedAt),
      ),
    );
  const selectProblems = db
    .select({
      problem: problems,
      listed: collections.listed,
      premium: collections.premium,
      dailyDates: sql<string[]>`to_json(array${dates})`,
      practised: sql<boolean>`${exists(attempted)} or ${exists(noted)}`,
    })
    .from(problems)
    .innerJoin(collections, eq(collections.id, problems.collectionId))
    .where(sql`${problems.id} = any(${sql.placeholder('ids')})`)
    .orderBy(problems.collectionId, problems.number)
    .prepare('select_problems');
  return { find: (ids, userId) => selectProblems.execute({ ids, userId }) };
}
