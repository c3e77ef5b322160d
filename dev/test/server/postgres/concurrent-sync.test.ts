import { expect, test } from 'vitest';
import { setUpPostgresApi } from '../support/api';
import { signUp, type Client } from '../support/client';
import { anAttempt, aSession, idsOf, times } from '../support/records';
import { stallingAttempt, untilWaiting } from '../support/stalls';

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
  const [learner, slow, quick] = [await signUp(api.app), await stallingAttempt(api), anAttempt()];
  const first = learner.upload({ attempts: [slow.attempt] });
  await untilWaiting(api, 1);
  const second = learner.upload({ attempts: [quick] });
  await untilWaiting(api, 2);

  const { cursor } = await learner.pull();
  await Promise.all([slow.resume(), first, second]);

  expect((await learner.pull(cursor)).attempts).toEqual([slow.attempt, quick]);
});

test('of two users who upload one id at once, only the first is told that it was saved', async () => {
  const [owner, stranger, slow] = [
    await signUp(api.app),
    await signUp(api.app),
    await stallingAttempt(api),
  ];
  const first = owner.post('/v1/sync', { attempts: [slow.attempt] });
  await untilWaiting(api, 1);
  const second = stranger.post('/v1/sync', { attempts: [anAttempt({ id: slow.attempt.id })] });
  await untilWaiting(api, 2);

  await slow.resume();

  expect([(await first).status, (await second).status]).toEqual([200, 503]);
  expect((await owner.pull()).attempts).toEqual([slow.attempt]);
});
