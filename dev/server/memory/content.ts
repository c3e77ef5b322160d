import type { Library } from '@atamakin/editor/library/library';
import type { DailyRow } from '@atamakin/editor/schedule/plan';
import { collectionSchema, columnSummarySchema, dailyLevelSchema } from '@atamakin/models';
import type { CollectionRepository } from '@atamakin/server/collections/repository';
import type { ColumnRepository } from '@atamakin/server/columns/repository';
import type { DailyRepository } from '@atamakin/server/daily/repository';
import type { ProblemRepository } from '@atamakin/server/problems/repository';
import { recordsIn, userOf, type Users } from './users';

/** Everything that editors would load. It does not change while the server runs. */
export interface Content extends Library {
  dailies: DailyRow[];
}

const VERSION = 1;

export function createMemoryCollections({ collections }: Content): CollectionRepository {
  const listed = collections
    .filter((collection) => collection.listed)
    .map((collection) => collectionSchema.parse({ ...collection, version: VERSION }))
    .sort((a, b) => a.sortOrder - b.sortOrder);
  return {
    readLibraryVersion: async () => String(VERSION),
    listListed: async () => listed,
    findListed: async (id) => listed.find((collection) => collection.id === id),
    async listProblems(collectionId) {
      const problems = collections.find(({ id }) => id === collectionId)?.problems ?? [];
      return [...problems].sort((a, b) => a.number - b.number);
    },
  };
}

export function createMemoryProblems(
  { collections, dailies }: Content,
  users: Users,
): ProblemRepository {
  const library = collections.flatMap(({ problems, listed, premium }) =>
    problems.map((problem) => ({ problem, listed, premium })),
  );
  return {
    async find(ids, userId) {
      const { attempts, noteItems } = userOf(users, userId).records;
      const noted = recordsIn(noteItems).filter((item) => item.deletedAt === null);
      const practised = new Set([...recordsIn(attempts), ...noted].map((row) => row.problemId));
      return library
        .filter(({ problem }) => ids.includes(problem.id))
        .map((found) => ({
          ...found,
          dailyDates: dailies
            .filter((row) => row.problemId === found.problem.id)
            .map((row) => row.date),
          practised: practised.has(found.problem.id),
        }));
    },
  };
}

export function createMemoryDaily({ collections, dailies }: Content): DailyRepository {
  const problems = collections.flatMap((collection) => collection.problems);
  const levels = dailyLevelSchema.options;
  const scheduled = dailies
    .flatMap((row) =>
      problems.filter(({ id }) => id === row.problemId).map((problem) => ({ ...row, problem })),
    )
    .sort(
      (a, b) => a.date.localeCompare(b.date) || levels.indexOf(a.level) - levels.indexOf(b.level),
    );
  return {
    list: async ({ from, to }) => scheduled.filter(({ date }) => from <= date && date <= to),
  };
}

export function createMemoryColumns({ columns }: Content): ColumnRepository {
  const newestFirst = columns
    .map((column) => ({ ...column, version: VERSION }))
    .sort((a, b) => b.publishedAt.localeCompare(a.publishedAt));
  return {
    listPublished: async (now) =>
      newestFirst
        .filter((column) => column.publishedAt <= now)
        .map((column) => columnSummarySchema.parse(column)),
    findPublished: async (id, now) =>
      newestFirst.find((column) => column.id === id && column.publishedAt <= now),
  };
}
