import { DAY_MS } from '@atamakin/models';
import { keepHouse } from '@atamakin/server/housekeeping';
import { expect, test } from 'vitest';
import { startDevServer } from '../../../server/dev-server';
import { setUpPostgresApi } from '../support/api';
import { signUp, signUpAndSubscribe } from '../support/client';
import { oneOfEach, times } from '../support/records';

const api = setUpPostgresApi();

/** `users`, and every table that the catalogue links to it, directly or through another. */
async function tablesOfUsers(): Promise<string[]> {
  const tables = await api.query(`
    with recursive linked (id) as (
      select 'users'::regclass
      union select conrelid::regclass from pg_constraint join linked on confrelid = linked.id
    )
    select id::text as name from linked`);
  return tables.map(({ name }) => name).sort();
}

/** The tables that have `text` anywhere in any row. */
async function tablesHolding(text: string) {
  const names = [];
  for (const { tablename } of await api.query(
    "select tablename from pg_tables where schemaname = 'public'",
  )) {
    const rows = await api.query(
      `select from ${tablename} as row where strpos(row::text, $1) > 0`,
      [text],
    );
    if (rows.length > 0) names.push(tablename);
  }
  return names.sort();
}

async function userWithEverything() {
  const subscriber = await signUpAndSubscribe(api.app);
  await subscriber.upload(oneOfEach());
  return subscriber;
}

test('the purge leaves no row in any table that refers to a user', async () => {
  const leaver = await userWithEverything();
  expect(await tablesHolding(leaver.user.id)).toEqual(await tablesOfUsers());
  await leaver.deleteAccount();

  api.advanceClock(DAY_MS);
  await keepHouse(api.services);

  expect(await tablesHolding(leaver.user.id)).toEqual([]);
  expect(await tablesHolding(leaver.credentials.email)).toEqual([]);
});

test('several servers can purge at once', async () => {
  await Promise.all(times(6, async () => (await userWithEverything()).deleteAccount()));

  api.advanceClock(DAY_MS);
  await Promise.all(times(3, () => keepHouse(api.services)));

  expect(await api.query('select from users where deletion_requested_at is not null')).toEqual([]);
});

test('a server purges by itself once it listens', async () => {
  const leaver = await signUp(api.app);
  await leaver.deleteAccount();
  api.advanceClock(DAY_MS);

  const server = await startDevServer({ databaseUrl: api.database.url, clock: api.services.clock });
  await server.close();

  expect(await tablesHolding(leaver.user.id)).toEqual([]);
});

test.each(['auth_tokens', 'nonces', 'throttles'])('expired %s are cleared away', async (table) => {
  await (await signUp(api.app)).post('/v1/auth/nonce');

  api.advanceClock(180 * DAY_MS);
  await keepHouse(api.services);

  expect(await api.query(`select from ${table}`)).toEqual([]);
});

test('a token is not stored as it was issued', async () => {
  const { token } = await signUp(api.app);

  expect(await tablesHolding(token)).toEqual([]);
});

test('a password is stored as an Argon2id hash', async () => {
  const { user } = await signUp(api.app);

  const [row] = await api.query('select password_hash from users where id = $1', [user.id]);

  expect(row.password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});
