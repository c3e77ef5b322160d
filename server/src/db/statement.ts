import { fillPlaceholders, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { Pool, PoolClient, QueryResult, QueryResultRow } from 'pg';

export type Statement<Row extends QueryResultRow = never> = (
  client: Pool | PoolClient,
  placeholders: Record<string, unknown>,
) => Promise<QueryResult<Row>>;

const dialect = new PgDialect({ casing: 'snake_case' });

/** A prepared statement that, unlike drizzle's, can run on a transaction's own connection. */
export function defineStatement<Row extends QueryResultRow = never>(
  name: string,
  query: SQL,
): Statement<Row> {
  const { sql: text, params } = dialect.sqlToQuery(query);
  return (client, placeholders) =>
    client.query<Row>({ name, text, values: fillPlaceholders(params, placeholders) });
}
