import { randomUUID } from 'node:crypto';
import type { Settings } from '@atamakin/models';
import type { AccountRepository, Identity } from '@atamakin/server/accounts/repository';
import type { EntitlementRepository } from '@atamakin/server/entitlements/repository';
import { deleteWhere } from './delete-where';
import { userOf, type MemoryUser, type Users } from './users';

const DEFAULT_SETTINGS: Settings = { dailyLevel: 'beginner', soundOn: true, showCoords: true };

export function createMemoryAccounts(users: Users): AccountRepository {
  function find({ provider, subject }: Identity): MemoryUser | undefined {
    return [...users.values()].find(
      (user) => user.provider === provider && user.subject === subject,
    );
  }

  return {
    async create({ email, createdAt, ...login }) {
      if (find(login)) return undefined;
      const user = {
        id: randomUUID(),
        email,
        createdAt,
        deletionRequestedAt: null,
        ...DEFAULT_SETTINGS,
      };
      const records = {
        sessions: new Map(),
        attempts: new Map(),
        noteCollections: new Map(),
        noteItems: new Map(),
      };
      users.set(user.id, { ...login, user, records, purchases: new Set(), lastChangeNumber: 0 });
      return user;
    },
    findByIdentity: async (identity) => find(identity),
    findUser: async (id) => users.get(id)?.user,
    async updateSettings(id, settings) {
      Object.assign(userOf(users, id).user, settings);
    },
    async requestDeletion(id, now) {
      userOf(users, id).user.deletionRequestedAt ??= now;
    },
    async purge(requestedBy) {
      deleteWhere(
        users,
        ({ user }) => user.deletionRequestedAt !== null && user.deletionRequestedAt <= requestedBy,
      );
    },
  };
}

export function createMemoryEntitlements(users: Users): EntitlementRepository {
  return {
    find: async (userId) => users.get(userId)?.entitlement,
    async claimPurchase({ store, purchaseId, userId }) {
      const key = `${store} ${purchaseId}`;
      const owner = [...users.values()].find(
        ({ user, purchases }) => purchases.has(key) && user.deletionRequestedAt === null,
      );
      if (owner) return owner.user.id === userId;
      userOf(users, userId).purchases.add(key);
      return true;
    },
    async extend(entitlement) {
      const owner = userOf(users, entitlement.userId);
      if (entitlement.expiresAt > (owner.entitlement?.expiresAt ?? ''))
        owner.entitlement = entitlement;
    },
  };
}
