import type { Database } from '@atamakin/server/db/connection';
import type { collections, columns, problems } from '@atamakin/server/db/schema';
import { sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

type ContentTable = typeof collections | typeof problems | typeof columns;
type Row = Record<string, unknown> & { id: string };

export interface Tally {
  added: number;
  changed: number;
  unchanged: number;
}

const ROWS_PER_STATEMENT = 2000;

/**
 * Writes the rows that are new or differ from the stored ones. It touches no other, so their
 * versions stay and no phone downloads them again. Every row has the same fields.
 */
export async function upsertRows(
  tx: Transaction,
  table: ContentTable,
  rows: Row[],
  onRowsDone: (count: number) => void,
): Promise<Tally> {
  const tally = { added: 0, changed: 0, unchanged: 0 };
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    const result = await tx.execute<{ added: number; changed: number }>(upsert(table, batch));
    const [{ added, changed }] = result.rows;
    tally.added += added;
    tally.changed += changed;
    tally.unchanged += batch.length - added - changed;
    onRowsDone(batch.length);
  }
  return tally;
}

/** The rows travel as one JSON value, which is several times quicker than a parameter a field. */
function upsert(table: ContentTable, rows: Row[]): SQL {
  const fields = Object.keys(rows[0]).map((field) => ({ field, column: toSnakeCase(field) }));
  const json = JSON.stringify(
    rows.map((row) => Object.fromEntries(fields.map(({ field, column }) => [column, row[field]]))),
  );
  const names = fields.map(({ column }) => sql.identifier(column));
  const columnList = sql.join(names, sql`, `);
  const storedValues = sql.join(
    names.map((name) => sql`stored.${name}`),
    sql`, `,
  );
  return sql`
    with incoming as (
      select ${columnList} from jsonb_populate_recordset(null::${table}, ${json})
    ), changed as (
      update ${table} as stored set (${columnList}) = row(incoming.*) from incoming
      where stored.id = incoming.id and (${storedValues}) is distinct from row(incoming.*)
      returning 1
    ), added as (
      insert into ${table} (${columnList})
      select * from incoming where not exists (select from ${table} where id = incoming.id)
      returning 1
    )
    select (select count(*) from added)::int as added, (select count(*) from changed)::int as changed`;
}
