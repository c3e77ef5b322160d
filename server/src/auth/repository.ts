import type { Entitlement } from '@atamakin/models';
import { and, eq, gt, isNull, lte, sql } from 'drizzle-orm';
import type { Database } from '../db/connection';
import { authTokens, entitlements, nonces, users } from '../db/schema';

interface TokenHolder {
  userId: string;
  entitlement: Entitlement | null;
}

export interface AuthRepository {
  saveToken(tokenHash: string, userId: string, expiresAt: string): Promise<void>;
  /** Gives nothing for an expired token, or for a user who asked for deletion. */
  findHolder(tokenHash: string, now: string): Promise<TokenHolder | undefined>;
  revokeToken(tokenHash: string): Promise<void>;
  revokeTokensOf(userId: string): Promise<void>;
  saveNonce(nonceHash: string, expiresAt: string): Promise<void>;
  /** True at most once for each nonce, and only before it expires. */
  spendNonce(nonceHash: string, now: string): Promise<boolean>;
  removeExpired(now: string): Promise<void>;
}

export function createAuthRepository(db: Database): AuthRepository {
  const selectHolder = db
    .select({ userId: users.id, entitlement: entitlements })
    .from(authTokens)
    .innerJoin(users, eq(users.id, authTokens.userId))
    .leftJoin(entitlements, eq(entitlements.userId, users.id))
    .where(
      and(
        eq(authTokens.tokenHash, sql.placeholder('tokenHash')),
        gt(authTokens.expiresAt, sql.placeholder('now')),
        isNull(users.deletionRequestedAt),
      ),
    )
    .prepare('select_token_holder');

  return {
    async saveToken(tokenHash, userId, expiresAt) {
      await db.insert(authTokens).values({ tokenHash, userId, expiresAt });
    },

    async findHolder(tokenHash, now) {
      const [holder] = await selectHolder.execute({ tokenHash, now });
      return holder;
    },

    async revokeToken(tokenHash) {
      await db.delete(authTokens).where(eq(authTokens.tokenHash, tokenHash));
    },

    async revokeTokensOf(userId) {
      await db.delete(authTokens).where(eq(authTokens.userId, userId));
    },

    async saveNonce(nonceHash, expiresAt) {
      await db.insert(nonces).values({ nonceHash, expiresAt });
    },

    async spendNonce(nonceHash, now) {
      const { rowCount } = await db
        .delete(nonces)
        .where(and(eq(nonces.nonceHash, nonceHash), gt(nonces.expiresAt, now)));
      return rowCount === 1;
    },

    async removeExpired(now) {
      await db.delete(authTokens).where(lte(authTokens.expiresAt, now));
      await db.delete(nonces).where(lte(nonces.expiresAt, now));
    },
  };
}
