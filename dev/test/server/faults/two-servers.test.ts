import { buildApp } from '@atamakin/server/app';
import { connectDatabase } from '@atamakin/server/db/connection';
import { createRepositories } from '@atamakin/server/repositories';
import { DEFAULT_THROTTLE_LIMITS } from '@atamakin/server/throttles/limits';
import { expect, onTestFinished, test } from 'vitest';
import { setUpPostgresApi } from '../support/api';
import {
  clientOf,
  platformCredentials,
  signUp,
  signUpAndSubscribe,
  type Client,
} from '../support/client';
import { handbook } from '../support/content';
import { anItem, aNote, minutesFromNow, newCredentials, times } from '../support/records';

const api = setUpPostgresApi();

/** Shares nothing with `api.app` but the database. */
async function anotherServer(overrides = {}) {
  const db = connectDatabase(api.database.url);
  onTestFinished(() => db.$client.end());
  return buildApp({ ...api.services, repositories: createRepositories(db), ...overrides });
}

/** Deals 20 rival edits of a new note out to the clients, all at once, and reads the outcome. */
async function outcomeOfEdits(clients: Client[]) {
  const note = aNote();
  await Promise.all(
    times(20, (index) => {
      const updatedAt = minutesFromNow(-((index * 7 + 3) % 20));
      return clients[index % clients.length].upload({
        noteCollections: [{ ...note, name: `Name ${index}`, updatedAt }],
        noteItems: [anItem(note, { memo: `Memo ${index}`, updatedAt })],
      });
    }),
  );
  const { noteCollections, noteItems } = await clients[0].pull();
  return [...noteCollections.map(({ name }) => name), ...noteItems.map(({ memo }) => memo)];
}

test('edits sent through two servers end as they do through one', async () => {
  const phone = await signUp(api.app);
  const tablet = clientOf(await anotherServer(), phone.token);

  const outcome = await outcomeOfEdits([phone, tablet]);

  expect(outcome).toEqual(['Name 11', 'Memo 11']);
  expect(outcome).toEqual(await outcomeOfEdits([await signUp(api.app)]));
});

test('a purchase at one server unlocks the other', async () => {
  const { token } = await signUpAndSubscribe(api.app);

  const { body } = await clientOf(await anotherServer(), token).get(
    `/v1/collections/${handbook.id}/problems`,
  );

  expect(body).toHaveLength(501);
});

test('a sign-out at one server holds at once at the other', async () => {
  const learner = await signUp(api.app);
  await learner.get('/v1/me');

  await clientOf(await anotherServer(), learner.token).post('/v1/auth/sign-out');

  expect((await learner.get('/v1/me')).status).toBe(401);
});

test("one server accepts the other's nonce", async () => {
  const credentials = await platformCredentials(api.guest, 'traveller');

  const reply = await clientOf(await anotherServer()).post('/v1/auth/platform', credentials);

  expect(reply.status).toBe(200);
});

test('wrong passwords at one server count at the other', async () => {
  const credentials = newCredentials();
  await Promise.all(times(10, () => api.guest.post('/v1/auth/sign-in', credentials)));

  const reply = await clientOf(await anotherServer()).post('/v1/auth/sign-in', credentials);

  expect(reply.status).toBe(429);
});

test("an address's requests at one server count at the other", async () => {
  const first = clientOf(await anotherServer({ throttleLimits: DEFAULT_THROTTLE_LIMITS }));
  const second = clientOf(await anotherServer({ throttleLimits: DEFAULT_THROTTLE_LIMITS }));
  const request = { method: 'POST', url: '/v1/auth/nonce', remoteAddress: '192.0.2.7' } as const;

  await Promise.all(times(30, () => first.send(request)));

  expect((await second.send(request)).status).toBe(429);
});
