import type { Database } from '../db/connection';
import { users } from '../db/schema';

export interface HealthRepository {
  /** Rejects unless the database answers and has its tables. */
  check(): Promise<void>;
}

export function createHealthRepository(db: Database): HealthRepository {
  return {
    async check() {
      await db.select({ id: users.id }).from(users).limit(0);
    },
  };
}
