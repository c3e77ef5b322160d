import { Client, escapeIdentifier, type QueryResult } from 'pg';

/** The development database. Tests and benchmarks make their own databases on the same server. */
export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres@localhost:5432/atamakin';

/** The address of another database on the same server. */
export function urlOfDatabase(name: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs one statement in the server's maintenance database. */
export async function administer(statement: string): Promise<QueryResult> {
  const client = new Client({ connectionString: urlOfDatabase('postgres') });
  await client.connect();
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDatabase(name: string): Promise<void> {
  await administer(`create database ${escapeIdentifier(name)} template template0 encoding 'UTF8'`);
}
