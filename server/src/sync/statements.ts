import { RECORD_KINDS, type RecordBatch, type RecordKind } from '@atamakin/models';
import { sql, type SQL } from 'drizzle-orm';
import { defineStatement, type Statement } from '../db/statement';
import { batchAsJson, RECORD_TABLES, upsertFromJson } from './record-json';
import type { NamedIds, StoredRecords } from './records';

const userId = sql.placeholder('userId');
const after = sql.placeholder('after');
const count = sql.placeholder('count');

function anyOf(ids: keyof NamedIds): SQL {
  return sql`any(${sql.placeholder(ids)})`;
}

function unionOfKinds(queryOf: (kind: RecordKind) => SQL): SQL {
  return sql.join(
    RECORD_KINDS.map((kind) => sql`(${queryOf(kind)})`),
    sql` union all `,
  );
}

function isNamed(kind: RecordKind): SQL {
  if (kind !== 'noteItems') return sql`id = ${anyOf(kind)}`;
  return sql`(id = ${anyOf(kind)}
    or note_collection_id = ${anyOf('noteCollections')} and problem_id = ${anyOf('problems')})`;
}

/**
 * Locks the user's row until commit. So one user's changes commit in the order of their numbers,
 * and a pull that has seen one number can never miss a lower one.
 */
export const reserveChangeNumbers = defineStatement<{ previous: string }>(
  'reserve_change_numbers',
  sql`
    update users set last_change_number = last_change_number + ${count} where id = ${userId}
    returning last_change_number - ${count} as previous`,
);

const foreignIds = unionOfKinds(
  (kind) =>
    sql`select id from ${RECORD_TABLES[kind]} where id = ${anyOf(kind)} and user_id <> ${userId}`,
);

export const selectStored = defineStatement<StoredRecords>(
  'select_stored_records',
  sql`
    select
      ${batchAsJson((kind) => sql`${isNamed(kind)} and user_id = ${userId}`)} as own,
      array(${foreignIds}) as "foreignIds",
      to_json(array(select id from problems where id = ${anyOf('problems')})) as "problemIds",
      array(select id from collections where id = ${anyOf('collections')}) as "collectionIds",
      (
        select count(*)::integer from note_collections
        where user_id = ${userId} and deleted_at is null
      ) as "noteCount",
      (
        select coalesce(json_object_agg(note_collection_id, count), '{}') from (
          select note_collection_id, count(*) from note_items
          where note_collection_id = ${anyOf('noteCollections')} and deleted_at is null
          group by note_collection_id
        ) as counts
      ) as "itemCounts"`,
);

function defineUpsert(kind: RecordKind): Statement {
  return defineStatement(`upsert_${kind}`, upsertFromJson(kind, sql.placeholder('rows')));
}

export const upserts = RECORD_KINDS.map((kind) => ({ kind, upsert: defineUpsert(kind) }));

export const eraseItemsOfNotes = defineStatement(
  'erase_items_of_notes',
  sql`delete from note_items where note_collection_id = ${anyOf('noteCollections')}`,
);

const nextChangeNumbers = unionOfKinds(
  (kind) => sql`
    select change_number from ${RECORD_TABLES[kind]}
    where user_id = ${userId} and change_number > ${after}
    order by change_number limit ${count} + 1`,
);

const isOnPage = sql`user_id = ${userId} and change_number > ${after} and change_number <= page.last`;

/** One statement sees all four tables at one moment. `last` is null when nothing has changed. */
export const selectPage = defineStatement<{
  records: RecordBatch;
  last: string | null;
  more: boolean;
}>(
  'select_page_of_changes',
  sql`
    with upcoming as (${nextChangeNumbers}),
      page as (
        select max(change_number) as last
        from (table upcoming order by change_number limit ${count}) as earliest
      )
    select
      ${batchAsJson(() => isOnPage)} as records,
      page.last,
      exists(select from upcoming where change_number > page.last) as more
    from page`,
);
