import type { AuthRepository } from '@atamakin/server/auth/repository';
import type { ThrottleRepository } from '@atamakin/server/throttles/repository';
import { deleteWhere } from './delete-where';
import type { Users } from './users';

export function createMemoryAuth(users: Users): AuthRepository {
  const tokens = new Map<string, { userId: string; expiresAt: string }>();
  const nonceExpiries = new Map<string, string>();
  return {
    async saveToken(tokenHash, userId, expiresAt) {
      tokens.set(tokenHash, { userId, expiresAt });
    },
    async findHolder(tokenHash, now) {
      const token = tokens.get(tokenHash);
      if (!token || token.expiresAt <= now) return undefined;
      const holder = users.get(token.userId);
      if (holder?.user.deletionRequestedAt !== null) return undefined;
      return { userId: token.userId, entitlement: holder.entitlement ?? null };
    },
    async revokeToken(tokenHash) {
      tokens.delete(tokenHash);
    },
    async revokeTokensOf(userId) {
      deleteWhere(tokens, (token) => token.userId === userId);
    },
    async saveNonce(nonceHash, expiresAt) {
      nonceExpiries.set(nonceHash, expiresAt);
    },
    async spendNonce(nonceHash, now) {
      return (nonceExpiries.get(nonceHash) ?? '') > now && nonceExpiries.delete(nonceHash);
    },
    async removeExpired(now) {
      deleteWhere(tokens, (token) => token.expiresAt <= now);
      deleteWhere(nonceExpiries, (expiresAt) => expiresAt <= now);
    },
  };
}

export function createMemoryThrottles(): ThrottleRepository {
  const counters = new Map<string, { count: number; expiresAt: string }>();
  return {
    async increment(keyHash, now, expiresAt) {
      const stored = counters.get(keyHash);
      const counter = stored && stored.expiresAt > now ? stored : { count: 0, expiresAt };
      counters.set(keyHash, counter);
      return ++counter.count;
    },
    async reset(keyHash) {
      counters.delete(keyHash);
    },
    async removeExpired(now) {
      deleteWhere(counters, (counter) => counter.expiresAt <= now);
    },
  };
}
