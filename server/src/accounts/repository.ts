import type { Provider, Settings, User } from '@atamakin/models';
import { and, eq, inArray, isNull, lte } from 'drizzle-orm';
import type { Database } from '../db/connection';
import { users } from '../db/schema';

/** What an account is found by. Accounts are never linked, so each has exactly one. */
export interface Identity {
  provider: Provider | 'password';
  subject: string;
}

interface NewAccount extends Identity {
  email: string | null;
  passwordHash: string | null;
  createdAt: string;
}

export interface Account {
  user: User;
  passwordHash: string | null;
}

export interface AccountRepository {
  /** Gives nothing when the identity already has an account. */
  create(account: NewAccount): Promise<User | undefined>;
  findByIdentity(identity: Identity): Promise<Account | undefined>;
  findUser(id: string): Promise<User | undefined>;
  updateSettings(id: string, settings: Partial<Settings>): Promise<void>;
  requestDeletion(id: string, now: string): Promise<void>;
  /** Removes the users who asked for deletion by then, with every row of theirs. */
  purge(requestedBy: string): Promise<void>;
}

const userFields = {
  id: users.id,
  email: users.email,
  createdAt: users.createdAt,
  dailyLevel: users.dailyLevel,
  soundOn: users.soundOn,
  showCoords: users.showCoords,
  deletionRequestedAt: users.deletionRequestedAt,
};

export function createAccountRepository(db: Database): AccountRepository {
  return {
    async create(account) {
      const [user] = await db
        .insert(users)
        .values(account)
        .onConflictDoNothing()
        .returning(userFields);
      return user;
    },

    async findByIdentity({ provider, subject }) {
      const [account] = await db
        .select({ user: userFields, passwordHash: users.passwordHash })
        .from(users)
        .where(and(eq(users.provider, provider), eq(users.subject, subject)));
      return account;
    },

    async findUser(id) {
      const [user] = await db.select(userFields).from(users).where(eq(users.id, id));
      return user;
    },

    async updateSettings(id, settings) {
      await db.update(users).set(settings).where(eq(users.id, id));
    },

    async requestDeletion(id, now) {
      await db
        .update(users)
        .set({ deletionRequestedAt: now })
        .where(and(eq(users.id, id), isNull(users.deletionRequestedAt)));
    },

    async purge(requestedBy) {
      // One user a statement keeps each short, and servers that purge at once skip each other's.
      const nextDue = db
        .select({ id: users.id })
        .from(users)
        .where(lte(users.deletionRequestedAt, requestedBy))
        .limit(1)
        .for('update', { skipLocked: true });
      let deleted;
      do {
        deleted = await db.delete(users).where(inArray(users.id, nextDue));
      } while (deleted.rowCount !== 0);
    },
  };
}
