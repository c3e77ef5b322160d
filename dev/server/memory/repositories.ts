import type { Repositories } from '@atamakin/server/repositories';
import { createMemoryAccounts, createMemoryEntitlements } from './accounts';
import { createMemoryAuth, createMemoryThrottles } from './auth';
import {
  createMemoryCollections,
  createMemoryColumns,
  createMemoryDaily,
  createMemoryProblems,
  type Content,
} from './content';
import { createMemoryRecords } from './records';
import type { Users } from './users';

/** Stands in for PostgreSQL. The contract tests hold both to the same behaviour. */
export function createMemoryRepositories(content: Content): Repositories {
  const users: Users = new Map();
  return {
    accounts: createMemoryAccounts(users),
    auth: createMemoryAuth(users),
    collections: createMemoryCollections(content),
    columns: createMemoryColumns(content),
    daily: createMemoryDaily(content),
    entitlements: createMemoryEntitlements(users),
    health: { check: async () => {} },
    problems: createMemoryProblems(content, users),
    records: createMemoryRecords(content, users),
    throttles: createMemoryThrottles(),
  };
}
