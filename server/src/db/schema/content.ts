/**
 * What editors load. The content-rules migration adds what drizzle cannot declare: the triggers
 * behind `version`, `problemCount` and a problem's defaults, and the unique problem number, which
 * is checked at commit so that a transaction can renumber.
 */
import type { Collection, Column, Problem } from '@atamakin/models';
import { sql, type SQL } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
  type PgColumn,
} from 'drizzle-orm/pg-core';
import { dailyLevel } from './accounts';
import { instant, isRealDate } from './instant';

export const collectionKind = pgEnum('collection_kind', ['tsume', 'tesuji']);
export const collectionOrigin = pgEnum('collection_origin', ['licensed', 'original']);

/** Holds for `{}` and for `{"ja": {"title": "…"}}`. */
function isTextByLanguage(column: PgColumn): SQL {
  return sql`jsonb_typeof(${column}) = 'object'
    and not ${column} @? 'strict $.* ? (@.type() != "object")'
    and not ${column} @? 'strict $.*.* ? (@.type() != "string")'`;
}

function hasNoNull(column: PgColumn): SQL {
  return sql`array_position(${column}, null) is null`;
}

export const collections = pgTable(
  'collections',
  {
    id: uuid().primaryKey().defaultRandom(),
    kind: collectionKind().notNull(),
    origin: collectionOrigin().notNull().default('original'),
    title: text().notNull(),
    theme: text(),
    premium: boolean().notNull().default(true),
    sortOrder: integer().notNull().default(0),
    problemCount: integer().notNull().default(0),
    listed: boolean().notNull().default(true),
    version: integer().notNull().default(0),
    translations: jsonb().$type<Collection['translations']>().notNull().default({}),
  },
  (table) => [
    check('collections_title_is_not_blank', sql`btrim(${table.title}) <> ''`),
    check('collections_translations_are_text_by_language', isTextByLanguage(table.translations)),
  ],
);

export const problems = pgTable(
  'problems',
  {
    id: uuid().primaryKey().defaultRandom(),
    collectionId: uuid()
      .notNull()
      .references(() => collections.id, { onDelete: 'cascade' }),
    number: integer().notNull(),
    sfen: text().notNull(),
    mateLength: integer(),
    instruction: text().notNull(),
    solution: text().array().notNull(),
    altFirstMoves: text().array().notNull().default([]),
    hint: text(),
    explanation: text().notNull().default(''),
    motifs: text().array().notNull().default([]),
    translations: jsonb().$type<Problem['translations']>().notNull().default({}),
  },
  (table) => [
    check('problems_number_is_positive', sql`${table.number} > 0`),
    check('problems_mate_length_is_odd', sql`${table.mateLength} % 2 = 1`),
    check('problems_solution_has_a_move', sql`cardinality(${table.solution}) > 0`),
    check('problems_solution_has_no_null', hasNoNull(table.solution)),
    check('problems_alt_first_moves_have_no_null', hasNoNull(table.altFirstMoves)),
    check('problems_motifs_have_no_null', hasNoNull(table.motifs)),
    check('problems_translations_are_text_by_language', isTextByLanguage(table.translations)),
  ],
);

export const dailyProblems = pgTable(
  'daily_problems',
  {
    date: date().notNull(),
    level: dailyLevel().notNull(),
    problemId: uuid()
      .notNull()
      .references(() => problems.id),
  },
  (table) => [
    primaryKey({
      name: 'daily_problems_one_per_date_and_level',
      columns: [table.date, table.level],
    }),
    index('daily_problems_problem_index').on(table.problemId),
  ],
);

export const columns = pgTable(
  'columns',
  {
    id: uuid().primaryKey().defaultRandom(),
    title: text().notNull(),
    body: text().notNull(),
    premium: boolean().notNull().default(true),
    publishedAt: instant()
      .notNull()
      .default(sql`date_trunc('second', now())`),
    motifs: text().array().notNull().default([]),
    version: integer().notNull().default(0),
    translations: jsonb().$type<Column['translations']>().notNull().default({}),
  },
  (table) => [
    check('columns_title_is_not_blank', sql`btrim(${table.title}) <> ''`),
    check('columns_published_at_is_a_real_date', isRealDate(table.publishedAt)),
    check('columns_motifs_have_no_null', hasNoNull(table.motifs)),
    check('columns_translations_are_text_by_language', isTextByLanguage(table.translations)),
  ],
);
