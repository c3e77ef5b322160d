import { expect, onTestFinished } from 'vitest';
import type { setUpPostgresApi } from './api';
import { handbook } from './content';
import { anAttempt } from './records';

type PostgresApi = ReturnType<typeof setUpPostgresApi>;

/** An attempt whose upload stops just before its commit, until `resume` is called. */
export async function stallingAttempt(api: PostgresApi) {
  const attempt = anAttempt({ problemId: handbook.problems[0].id });
  const editor = await api.database.db.$client.connect();
  onTestFinished(() => editor.release(true));
  await editor.query('begin');
  await editor.query('select from problems where id = $1 for update', [attempt.problemId]);
  return { attempt, resume: () => editor.query('commit') };
}

export function untilWaiting(api: PostgresApi, count: number) {
  const waiting =
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  return expect.poll(() => api.query(waiting), { timeout: 20_000 }).toHaveLength(count);
}
