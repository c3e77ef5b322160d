import { readConfig } from '@atamakin/server/config';
import { buildProductionApp } from '@atamakin/server/production';
import { expect, test } from 'vitest';
import { createMemoryRepositories } from '../../server/memory/repositories';
import { TEST_LOGINS } from '../../server/test-logins';
import { clientOf, platformCredentials, refusal, signUp } from './support/client';
import { CONTENT } from './support/content';
import { aProof } from './support/records';

const config = readConfig({ DATABASE_URL: 'postgres://unused', LOG_LEVEL: 'silent' });
const app = await buildProductionApp(config, createMemoryRepositories(CONTENT));
const guest = clientOf(app);

test('the production server refuses a fake proof', async () => {
  const learner = await signUp(app);

  expect(await learner.post('/v1/entitlement', aProof())).toMatchObject(
    refusal(422, 'proofRefused'),
  );
});

test('the production server refuses a fake identity token', async () => {
  const reply = await guest.post('/v1/auth/platform', await platformCredentials(guest, 'faker'));

  expect(reply).toMatchObject(refusal(401, 'badCredentials'));
});

test('the production server has no test login', async () => {
  const reply = await guest.post('/v1/auth/sign-in', TEST_LOGINS.subscriber);

  expect(reply).toMatchObject(refusal(401, 'badCredentials'));
});

test('the production server lets no web page read its replies', async () => {
  const reply = await app.inject({ url: '/health', headers: { origin: 'https://example.com' } });

  expect(reply.headers).not.toHaveProperty('access-control-allow-origin');
});
