import { connectDatabase, type Database } from '@atamakin/server/db/connection';
import { DrizzleQueryError } from 'drizzle-orm';
import { InputError, messageOf } from './input-error';

/** Runs the work on the database at `DATABASE_URL`, and words its refusals for an editor. */
export async function withDatabase<Result>(
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  const url = process.env.DATABASE_URL;
  if (!url) throw new InputError('Set DATABASE_URL, like postgres://user@host:5432/atamakin');
  const db = connectDatabase(url);
  try {
    if (!(await isMigrated(db))) {
      throw new InputError('The database is empty: run npm run db:migrate');
    }
    return await work(db);
  } catch (error) {
    // Drizzle's own message is the whole statement with every value in it.
    if (!(error instanceof DrizzleQueryError)) throw error;
    throw new InputError(`The database refused, and nothing was changed: ${reasonOf(error)}`);
  } finally {
    await db.$client.end();
  }
}

/** PostgreSQL's `detail` shows the row at fault. */
function reasonOf({ cause }: DrizzleQueryError): string {
  const detail = cause && 'detail' in cause ? cause.detail : undefined;
  return detail ? `${messageOf(cause)}\n${detail}` : messageOf(cause);
}

async function isMigrated(db: Database): Promise<boolean> {
  try {
    const { rows } = await db.$client.query("select where to_regclass('problems') is not null");
    return rows.length > 0;
  } catch (error) {
    const cause = error instanceof AggregateError ? error.errors[0] : error;
    throw new InputError(`Cannot open the database at DATABASE_URL: ${messageOf(cause)}`);
  }
}
