import { isDeepStrictEqual } from 'node:util';
import type { Database } from '@atamakin/server/db/connection';
import type { collections, columns, problems } from '@atamakin/server/db/schema';
import { inArray, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

type ContentTable = typeof collections | typeof problems | typeof columns;
type Row = ContentTable['$inferInsert'] & { id: string };

export interface Tally {
  added: number;
  changed: number;
  unchanged: number;
}

/** Well inside PostgreSQL's 65,535 parameters a statement. */
const ROWS_PER_STATEMENT = 500;

/** Writes the rows that are new or differ from the stored ones, and touches no other. */
export async function upsertRows(
  tx: Transaction,
  table: ContentTable,
  rows: Row[],
  onRowsDone: (count: number) => void,
): Promise<Tally> {
  const tally = { added: 0, changed: 0, unchanged: 0 };
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    const stored = await storedById(tx, table, batch);
    const differing = batch.filter((row) => !isStoredAs(row, stored.get(row.id)));
    if (differing.length > 0) await writeRows(tx, table, differing);

    const added = batch.length - stored.size;
    tally.added += added;
    tally.changed += differing.length - added;
    tally.unchanged += batch.length - differing.length;
    onRowsDone(batch.length);
  }
  return tally;
}

async function storedById(
  tx: Transaction,
  table: ContentTable,
  rows: Row[],
): Promise<Map<string, object>> {
  const ids = rows.map((row) => row.id);
  const stored = await tx.select().from(table).where(inArray(table.id, ids));
  return new Map(stored.map((row) => [row.id, row]));
}

/** Fields that only the database keeps, such as `version`, take no part. */
function isStoredAs(row: Row, stored: object | undefined): boolean {
  return isDeepStrictEqual(stored, { ...stored, ...row });
}

async function writeRows(tx: Transaction, table: ContentTable, rows: Row[]): Promise<void> {
  const incomingValues = Object.keys(rows[0]).map((field) => [
    field,
    sql`excluded.${sql.identifier(toSnakeCase(field))}`,
  ]);
  await tx
    .insert(table)
    .values(rows)
    .onConflictDoUpdate({ target: table.id, set: Object.fromEntries(incomingValues) });
}
