import { readConfig } from './config';
import { connectDatabase, requireConnection } from './db/connection';
import { migrateDatabase } from './db/migrations';
import { describeFailure } from './logging';

try {
  const db = connectDatabase(readConfig(process.env).DATABASE_URL);
  await requireConnection(db);
  await migrateDatabase(db);
  await db.$client.end();
  console.log('The database is up to date.');
} catch (error) {
  console.error(`The database was not migrated: ${describeFailure(error)}`);
  process.exit(1);
}
