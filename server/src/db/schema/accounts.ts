import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, isRealDate } from './instant';

export const dailyLevel = pgEnum('daily_level', ['beginner', 'advanced']);
export const identityProvider = pgEnum('identity_provider', ['password', 'apple', 'google']);
export const entitlementSource = pgEnum('entitlement_source', ['store']);
export const store = pgEnum('store', ['appStore', 'playStore']);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    provider: identityProvider().notNull(),
    /** The e-mail address of a password account, or the `sub` of a platform account. */
    subject: text().notNull(),
    passwordHash: text(),
    email: text(),
    dailyLevel: dailyLevel().notNull().default('beginner'),
    soundOn: boolean().notNull().default(true),
    showCoords: boolean().notNull().default(true),
    createdAt: instant()
      .notNull()
      .default(sql`now()`),
    deletionRequestedAt: instant(),
    /** The highest change number among this user's records. */
    lastChangeNumber: bigint({ mode: 'number' }).notNull().default(0),
  },
  (table) => [
    unique('users_identity_unique').on(table.provider, table.subject),
    index('users_deletion_index')
      .on(table.deletionRequestedAt)
      .where(sql`deletion_requested_at is not null`),
  ],
);

export const authTokens = pgTable(
  'auth_tokens',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
  },
  (table) => [index('auth_tokens_user_index').on(table.userId)],
);

export const nonces = pgTable('nonces', {
  nonceHash: text().primaryKey(),
  expiresAt: instant().notNull(),
});

/** Request counts, kept here so that a limit holds across every server. */
export const throttles = pgTable('throttles', {
  keyHash: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: instant().notNull(),
});

export const entitlements = pgTable(
  'entitlements',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    active: boolean().notNull().default(true),
    productId: text().notNull(),
    expiresAt: instant().notNull(),
    source: entitlementSource().notNull().default('store'),
    updatedAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  (table) => [check('entitlements_expires_at_is_a_real_date', isRealDate(table.expiresAt))],
);

/** Which account each store purchase belongs to. */
export const purchases = pgTable(
  'purchases',
  {
    store: store().notNull(),
    purchaseId: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ name: 'purchases_pkey', columns: [table.store, table.purchaseId] }),
    index('purchases_user_index').on(table.userId),
  ],
);
