import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool, type PoolClient, type PoolConfig } from 'pg';
import { describeFailure } from '../logging';

export type Database = NodePgDatabase & { $client: Pool };

const CONNECTION_TIMEOUT_MS = 5000;

/** Connects on first use. Close it with `db.$client.end()`. */
export function connectDatabase(url: string, settings: PoolConfig = {}): Database {
  const pool = new Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    options: '-c TimeZone=UTC',
    ...settings,
  });
  // An unheard 'error' event would end the process when the database restarts. Nothing is hidden:
  // the pool drops the dead connection, and any query that was using it rejects.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return drizzle({ client: pool, casing: 'snake_case' });
}

/** Connects now, so that a command with a wrong address ends at once and says what is wrong. */
export async function requireConnection(db: Database): Promise<void> {
  try {
    await db.$client.query('select');
  } catch (error) {
    throw new Error(`PostgreSQL at DATABASE_URL cannot be used (${describeFailure(error)}).`);
  }
}

/**
 * Commits if `work` resolves. drizzle's own `transaction` keeps a connection whose BEGIN failed,
 * so a few database restarts would empty a server's pool for good.
 */
export async function inTransaction<Result>(
  db: Database,
  work: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  try {
    await client.query('begin');
    const result = await work(client);
    await client.query('commit');
    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls back, whatever state it is in.
    client.release(true);
    throw error;
  }
}
