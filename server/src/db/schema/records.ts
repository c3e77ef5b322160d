/**
 * What learners make. These rows go with their user, and they keep the content that they refer to
 * from being deleted. `changeNumber` orders one user's changes across all four tables.
 */
import { sql } from 'drizzle-orm';
import {
  bigint,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { collections, problems } from './content';
import { instant } from './instant';

export const drillMode = pgEnum('drill_mode', ['timeAttack', 'flash']);
export const drillOrder = pgEnum('drill_order', ['sequential', 'random', 'unsolvedFirst']);
export const sessionState = pgEnum('session_state', ['running', 'finished', 'abandoned']);
export const attemptMode = pgEnum('attempt_mode', [
  'normal',
  'timeAttack',
  'flash',
  'daily',
  'review',
]);
export const attemptResult = pgEnum('attempt_result', ['correct', 'wrong', 'timeout', 'gaveUp']);
export const noteTag = pgEnum('note_tag', ['strong', 'weak']);

const recordColumns = {
  id: uuid().primaryKey(),
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  changeNumber: bigint({ mode: 'number' }).notNull(),
};

export const sessions = pgTable(
  'sessions',
  {
    ...recordColumns,
    mode: drillMode().notNull(),
    collectionId: uuid()
      .notNull()
      .references(() => collections.id),
    order: drillOrder('question_order').notNull(),
    answerSec: integer().notNull(),
    displaySec: integer(),
    total: integer().notNull(),
    correct: integer().notNull(),
    avgTimeMs: integer().notNull(),
    startedAt: instant().notNull(),
    endedAt: instant(),
    state: sessionState().notNull(),
  },
  (table) => [index('sessions_changes_index').on(table.userId, table.changeNumber)],
);

export const attempts = pgTable(
  'attempts',
  {
    ...recordColumns,
    problemId: uuid()
      .notNull()
      .references(() => problems.id),
    sessionId: uuid().references(() => sessions.id, { onDelete: 'cascade' }),
    mode: attemptMode().notNull(),
    result: attemptResult().notNull(),
    timeMs: integer().notNull(),
    createdAt: instant().notNull(),
    dailyDate: date(),
  },
  (table) => [
    index('attempts_changes_index').on(table.userId, table.changeNumber),
    // User first, so that one upload writes to few index pages.
    index('attempts_problem_index').on(table.userId, table.problemId),
    index('attempts_session_index')
      .on(table.sessionId)
      .where(sql`session_id is not null`),
  ],
);

export const noteCollections = pgTable(
  'note_collections',
  {
    ...recordColumns,
    name: text().notNull(),
    sortOrder: integer().notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    movedAt: instant(),
    deletedAt: instant(),
  },
  (table) => [index('note_collections_changes_index').on(table.userId, table.changeNumber)],
);

export const noteItems = pgTable(
  'note_items',
  {
    ...recordColumns,
    noteCollectionId: uuid()
      .notNull()
      .references(() => noteCollections.id, { onDelete: 'cascade' }),
    problemId: uuid()
      .notNull()
      .references(() => problems.id),
    tag: noteTag().notNull(),
    memo: text().notNull(),
    sortOrder: integer().notNull(),
    addedAt: instant().notNull(),
    updatedAt: instant().notNull(),
    deletedAt: instant(),
  },
  (table) => [
    unique('note_items_once_per_note').on(table.noteCollectionId, table.problemId),
    index('note_items_changes_index').on(table.userId, table.changeNumber),
    index('note_items_problem_index').on(table.problemId, table.userId),
  ],
);
