import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool } from 'pg';

export type Database = NodePgDatabase & { $client: Pool };

const CONNECTION_TIMEOUT_MS = 5000;

/** Connects on first use. Close it with `db.$client.end()`. */
export function connectDatabase(url: string): Database {
  const pool = new Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    options: '-c TimeZone=UTC',
  });
  // An unheard 'error' event would end the process when the database restarts. Nothing is hidden:
  // the pool drops the dead connection, and any query that was using it rejects.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return drizzle({ client: pool, casing: 'snake_case' });
}
