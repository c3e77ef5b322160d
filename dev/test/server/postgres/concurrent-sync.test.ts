import { expect, onTestFinished, test } from 'vitest';
import { setUpPostgresApi } from '../support/api';
import { signUp, type Client } from '../support/client';
import { handbook } from '../support/content';
import { anAttempt, aSession, idsOf, times } from '../support/records';

const api = setUpPostgresApi();

/** Pulls page after page until `work` has ended and nothing is left. */
async function pullThroughout(client: Client, work: Promise<unknown>) {
  let isWorking = true;
  void work.finally(() => (isWorking = false));
  const ids = [];
  for (let after = 0; ;) {
    const wasWorking = isWorking;
    const page = await client.pull(after);
    ids.push(...idsOf(page.sessions), ...idsOf(page.attempts));
    after = page.cursor;
    if (!wasWorking && !page.more) return ids;
  }
}

/** An attempt whose upload stops just before its commit, until `resume` is called. */
async function stallingAttempt() {
  const attempt = anAttempt({ problemId: handbook.problems[0].id });
  const editor = await api.database.db.$client.connect();
  onTestFinished(() => editor.release(true));
  await editor.query('begin');
  await editor.query('select from problems where id = $1 for update', [attempt.problemId]);
  return { attempt, resume: () => editor.query('commit') };
}

function untilWaiting(count: number) {
  const waiting =
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  return expect.poll(() => api.query(waiting), { timeout: 20_000 }).toHaveLength(count);
}

test('a pull during concurrent uploads sees every record exactly once', async () => {
  const learner = await signUp(api.app);
  const batches = times(40, () => ({
    sessions: [aSession()],
    attempts: times(20, () => anAttempt()),
  }));

  const pulled = await pullThroughout(learner, Promise.all(batches.map(learner.upload)));

  const uploaded = batches.flatMap((batch) => idsOf([...batch.sessions, ...batch.attempts]));
  expect(pulled.sort()).toEqual(uploaded.sort());
});

test('a pull does not skip an upload that started first and commits late', async () => {
  const [learner, slow, quick] = [await signUp(api.app), await stallingAttempt(), anAttempt()];
  const first = learner.upload({ attempts: [slow.attempt] });
  await untilWaiting(1);
  const second = learner.upload({ attempts: [quick] });
  await untilWaiting(2);

  const { cursor } = await learner.pull();
  await Promise.all([slow.resume(), first, second]);

  expect((await learner.pull(cursor)).attempts).toEqual([slow.attempt, quick]);
});

test('of two users who upload one id at once, only the first is told that it was saved', async () => {
  const [owner, stranger, slow] = [
    await signUp(api.app),
    await signUp(api.app),
    await stallingAttempt(),
  ];
  const first = owner.post('/v1/sync', { attempts: [slow.attempt] });
  await untilWaiting(1);
  const second = stranger.post('/v1/sync', { attempts: [anAttempt({ id: slow.attempt.id })] });
  await untilWaiting(2);

  await slow.resume();

  expect([(await first).status, (await second).status]).toEqual([200, 503]);
  expect((await owner.pull()).attempts).toEqual([slow.attempt]);
});
