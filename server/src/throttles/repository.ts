import { eq, lte, sql } from 'drizzle-orm';
import type { Database } from '../db/connection';
import { throttles } from '../db/schema';

export interface ThrottleRepository {
  /** Adds one to the key's count and gives it. An expired count restarts, to last until `expiresAt`. */
  increment(keyHash: string, now: string, expiresAt: string): Promise<number>;
  reset(keyHash: string): Promise<void>;
  removeExpired(now: string): Promise<void>;
}

export function createThrottleRepository(db: Database): ThrottleRepository {
  return {
    async increment(keyHash, now, expiresAt) {
      const hasExpired = lte(throttles.expiresAt, now);
      const [{ count }] = await db
        .insert(throttles)
        .values({ keyHash, count: 1, expiresAt })
        .onConflictDoUpdate({
          target: throttles.keyHash,
          set: {
            count: sql`case when ${hasExpired} then 1 else ${throttles.count} + 1 end`,
            expiresAt: sql`case when ${hasExpired} then ${expiresAt} else ${throttles.expiresAt} end`,
          },
        })
        .returning({ count: throttles.count });
      return count;
    },

    async reset(keyHash) {
      await db.delete(throttles).where(eq(throttles.keyHash, keyHash));
    },

    async removeExpired(now) {
      await db.delete(throttles).where(lte(throttles.expiresAt, now));
    },
  };
}
