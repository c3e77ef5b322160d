import { fileURLToPath } from 'node:url';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Database } from './connection';

const migrationsFolder = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the migrations that the database lacks. Runs that overlap take turns. */
export async function migrateDatabase(db: Database): Promise<void> {
  const client = await db.$client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('atamakin migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder });
  } finally {
    // Closing the connection frees the lock.
    client.release(true);
  }
}

export async function hasPendingMigrations({ $client: pool }: Database): Promise<boolean> {
  const journal = await pool.query(
    "select from pg_tables where tablename = '__drizzle_migrations'",
  );
  if (journal.rowCount === 0) return true;
  const applied = await pool.query('select from drizzle.__drizzle_migrations');
  return applied.rows.length < readMigrationFiles({ migrationsFolder }).length;
}
