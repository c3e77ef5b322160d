import { readLibrary } from '@atamakin/editor/library/library';
import { loadLibrary } from '@atamakin/editor/load/load-library';
import { planDailies, poolsOf, type Span } from '@atamakin/editor/schedule/plan';
import { scheduleDailies } from '@atamakin/editor/schedule/schedule-dailies';
import { dailyWindow } from '@atamakin/server/daily/rules';
import { connectDatabase } from '@atamakin/server/db/connection';
import { migrateDatabase } from '@atamakin/server/db/migrations';
import { describeFailure } from '@atamakin/server/logging';
import { escapeLiteral } from 'pg';
import { administer, createDatabase, DATABASE_URL } from '../server/database-server';
import type { Storage } from '../server/dev-server';

const DAYS_TO_SCHEDULE = 60;

function dailySpan(): Span {
  return { from: dailyWindow(new Date()).from, days: DAYS_TO_SCHEDULE };
}

export function prepareMemory(): Storage {
  const library = readLibrary();
  const plans = planDailies(poolsOf(library.collections), [], dailySpan());
  return { content: { ...library, dailies: plans.flatMap((plan) => plan.added) } };
}

/** Safe to repeat: accounts and records that are already there stay. */
export async function prepareDatabase(): Promise<Storage> {
  await createIfMissing().catch((error: unknown) => {
    throw new Error(
      `PostgreSQL cannot be used (${describeFailure(error)}).\n` +
        'Start it, set DATABASE_URL to its address, or run `npm run dev:memory` without it.',
    );
  });
  const db = connectDatabase(DATABASE_URL);
  try {
    await migrateDatabase(db);
    await loadLibrary(db, readLibrary());
    await scheduleDailies(db, dailySpan());
  } finally {
    await db.$client.end();
  }
  return { databaseUrl: DATABASE_URL };
}

async function createIfMissing(): Promise<void> {
  const name = decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1));
  const found = await administer(`select from pg_database where datname = ${escapeLiteral(name)}`);
  if (found.rowCount === 0) await createDatabase(name);
}
