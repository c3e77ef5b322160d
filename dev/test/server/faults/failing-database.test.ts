import { buildApp } from '@atamakin/server/app';
import { expect, onTestFinished, test } from 'vitest';
import { administer } from '../../../server/database-server';
import { setUpPostgresApi } from '../support/api';
import { clientOf, refusal, signUp } from '../support/client';
import { oneOfEach } from '../support/records';

const api = setUpPostgresApi();

/** Cuts every connection to this file's database and refuses new ones. Gives the way back. */
async function cutDatabaseOff() {
  const name = new URL(api.database.url).pathname.slice(1);
  const restore = async () =>
    void (await administer(`alter database ${name} allow_connections true`));
  onTestFinished(restore);
  await administer(`alter database ${name} allow_connections false`);
  await administer(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`,
  );
  return restore;
}

async function failWritesTo(table: string) {
  await api.query(`alter table ${table} add constraint fails check (false) not valid`);
  onTestFinished(async () => void (await api.query(`alter table ${table} drop constraint fails`)));
}

async function loggingApp() {
  const lines: string[] = [];
  const stream = { write: (line: string) => lines.push(line) };
  return { app: await buildApp(api.services, { log: { level: 'debug', stream } }), lines };
}

test('an outage is a server error, which signs nobody out', async () => {
  const learner = await signUp(api.app);

  await cutDatabaseOff();

  expect(await learner.get('/v1/me')).toMatchObject(refusal(500, 'serverError'));
});

test('the health check reports an outage', async () => {
  await cutDatabaseOff();

  expect(await api.guest.get('/health')).toMatchObject(refusal(503, 'unavailable'));
});

test('the server recovers by itself after an outage', async () => {
  const learner = await signUp(api.app);
  const restore = await cutDatabaseOff();
  await learner.upload(oneOfEach());

  await restore();

  expect((await learner.post('/v1/sync', oneOfEach())).status).toBe(200);
});

test('a batch whose last write fails leaves nothing behind', async () => {
  const learner = await signUp(api.app);
  await failWritesTo('note_items');

  expect(await learner.post('/v1/sync', oneOfEach())).toMatchObject(refusal(500, 'serverError'));
  expect(await learner.pull()).toMatchObject({ sessions: [], attempts: [], noteCollections: [] });
});

test('a failed sign-up is logged without the address, the password or its hash', async () => {
  const { app, lines } = await loggingApp();
  await failWritesTo('users');

  await clientOf(app).post('/v1/auth/sign-up', {
    email: 'private@example.com',
    password: 'open sesame',
  });

  expect(lines.join()).toContain('violates check constraint');
  expect(lines.join()).not.toMatch(/private@|open sesame|\$argon2/);
});

test('a failed upload is logged without the token or the memo', async () => {
  const [{ app, lines }, batch] = [await loggingApp(), oneOfEach()];
  const learner = await signUp(app);
  await failWritesTo('note_items');

  await learner.upload(batch);

  expect(lines.join()).toContain('violates check constraint');
  expect(lines.join()).not.toMatch(new RegExp(`${learner.token}|${batch.noteItems[0].memo}`));
});
