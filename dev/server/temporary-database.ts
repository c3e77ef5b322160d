import { randomBytes } from 'node:crypto';
import { connectDatabase, type Database } from '@atamakin/server/db/connection';
import { migrateDatabase } from '@atamakin/server/db/migrations';
import { administer, createDatabase, urlOfDatabase } from './database-server';

export interface TemporaryDatabase {
  url: string;
  db: Database;
  /** Closes `db` and removes the database. */
  drop(): Promise<void>;
}

/** A uniquely named database with no tables. */
export async function createBlankDatabase(): Promise<TemporaryDatabase> {
  const name = `atamakin_temporary_${randomBytes(8).toString('hex')}`;
  await createDatabase(name);
  const url = urlOfDatabase(name);
  const db = connectDatabase(url);
  async function drop(): Promise<void> {
    await db.$client.end();
    await administer(`drop database ${name} with (force)`);
  }
  return { url, db, drop };
}

/** A uniquely named, migrated database with no rows. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const database = await createBlankDatabase();
  try {
    await migrateDatabase(database.db);
  } catch (error) {
    await database.drop();
    throw error;
  }
  return database;
}
