import closeWithGrace from 'close-with-grace';
import { readConfig } from './config';
import { connectDatabase, requireConnection } from './db/connection';
import { hasPendingMigrations } from './db/migrations';
import { describeFailure } from './logging';
import { buildProductionApp } from './production';
import { createRepositories } from './repositories';

/** The app stops waiting for a reply after this long, so no work is worth more. */
const PATIENCE_MS = 15_000;

async function main(): Promise<void> {
  const config = readConfig(process.env);
  const db = connectDatabase(config.DATABASE_URL, {
    max: config.DATABASE_POOL_SIZE,
    statement_timeout: PATIENCE_MS,
    // When the network drops silently, these free our connection and the database's row lock.
    query_timeout: PATIENCE_MS,
    idle_in_transaction_session_timeout: PATIENCE_MS,
  });
  await requireConnection(db);
  if (await hasPendingMigrations(db)) {
    throw new Error('The database lacks migrations. Run `npm run db:migrate` first.');
  }

  const app = await buildProductionApp(config, createRepositories(db));
  closeWithGrace({ delay: PATIENCE_MS, logger: app.log }, async ({ err, signal }) => {
    if (err) app.log.error({ err }, 'closing after an uncaught error');
    else app.log.info({ signal }, 'closing');
    await app.close();
    await db.$client.end();
  });
  await app.listen({ host: config.HOST, port: config.PORT });
}

main().catch((error: unknown) => {
  console.error(`The server did not start: ${describeFailure(error)}`);
  process.exit(1);
});
