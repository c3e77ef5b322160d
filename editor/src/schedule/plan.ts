import { addDays, dailyLevelSchema, type DailyLevel, type DailyProblem } from '@atamakin/models';
import type { CollectionFile } from '../library/collection';

export type DailyRow = Omit<DailyProblem, 'problem'>;

/** The ids of the problems that each level draws from. */
export type Pools = Record<DailyLevel, string[]>;

export interface Span {
  /** The first day to fill, as `YYYY-MM-DD`. */
  from: string;
  days: number;
}

export interface LevelPlan {
  level: DailyLevel;
  added: DailyRow[];
  /** The first day for which there is neither a daily nor an unused problem in the pool. */
  runsOutOn: string;
}

/** The pools among collection files: those that are unlisted and have a level as their theme. */
export function poolsOf(collections: CollectionFile[]): Pools {
  const poolOf = (level: DailyLevel): string[] =>
    collections
      .filter(({ listed, theme }) => !listed && theme === level)
      .flatMap(({ problems }) => problems.map(({ id }) => id));
  return { beginner: poolOf('beginner'), advanced: poolOf('advanced') };
}

/**
 * Gives each empty day of the span a pool problem that has never been a daily. Problems are drawn
 * in the order of their ids, which mixes a pool's easy and hard ones the same way on every run.
 */
export function planDailies(pools: Pools, existing: DailyRow[], span: Span): LevelPlan[] {
  const usedProblems = new Set(existing.map((row) => row.problemId));
  const end = addDays(span.from, span.days);

  return dailyLevelSchema.options.map((level) => {
    const filledDays = existing.filter((row) => row.level === level).map((row) => row.date);
    const unused = pools[level].filter((id) => !usedProblems.has(id)).sort();
    const days = emptyDays(span.from, new Set(filledDays), unused.length + 1);
    const added = unused
      .map((problemId, index) => ({ date: days[index], level, problemId }))
      .filter((row) => row.date < end);
    return { level, added, runsOutOn: days[unused.length] };
  });
}

function emptyDays(from: string, filledDays: Set<string>, count: number): string[] {
  const days: string[] = [];
  for (let day = from; days.length < count; day = addDays(day, 1)) {
    if (!filledDays.has(day)) days.push(day);
  }
  return days;
}
