/**
 * Records cross the database connection as JSON, so that one prepared statement reads or writes
 * any number of them. The SQL for that is derived here from the tables' own columns.
 */
import { RECORD_KINDS, type RecordKind } from '@atamakin/models';
import { getTableColumns, sql, type SQL, type SQLChunk } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { attempts, noteCollections, noteItems, sessions } from '../db/schema';

export const RECORD_TABLES = { sessions, attempts, noteCollections, noteItems };

const SERVER_FIELDS = ['userId', 'changeNumber'];

/** A `RecordBatch` of the rows that meet each kind's condition, in the order of their changes. */
export function batchAsJson(conditionOf: (kind: RecordKind) => SQL): SQL {
  const arrays = RECORD_KINDS.map((kind) => {
    const fields = columnsOf(kind)
      .filter(([field]) => !SERVER_FIELDS.includes(field))
      .map(([field, column]) => sql`${modelValue(column)} as ${sql.identifier(field)}`);
    return sql`(
      select coalesce(json_agg(record), '[]') from (
        select ${list(fields)} from ${RECORD_TABLES[kind]}
        where ${conditionOf(kind)} order by change_number
      ) as record
    ) as ${sql.identifier(kind)}`;
  });
  return sql`(select to_json(batch) from (select ${list(arrays)}) as batch)`;
}

/** Inserts or replaces the rows of a JSON array. A row of another user is left as it is. */
export function upsertFromJson(kind: RecordKind, json: SQLChunk): SQL {
  const table = RECORD_TABLES[kind];
  const columns = columnsOf(kind);
  const names = columns.map(([, column]) => sql.identifier(toSnakeCase(column.name)));
  const fields = columns.map(
    ([field, column]) => sql`${sql.identifier(field)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`
    insert into ${table} (${list(names)})
    select * from json_to_recordset(${json}) as record (${list(fields)})
    on conflict (id) do update set ${list(names.map((name) => sql`${name} = excluded.${name}`))}
    where ${table.userId} = excluded.user_id`;
}

function columnsOf(kind: RecordKind): [string, PgColumn][] {
  return Object.entries(getTableColumns(RECORD_TABLES[kind]));
}

function modelValue(column: PgColumn): SQLChunk {
  if (!column.getSQLType().startsWith('timestamp')) return column;
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

function list(chunks: SQLChunk[]): SQL {
  return sql.join(chunks, sql`, `);
}
