import { afterAll, beforeAll, expect, test } from 'vitest';
import { startDevServer, type DevServer } from '../../server/dev-server';
import { TEST_LOGINS } from '../../server/test-logins';
import { CONTENT } from './support/content';

let server: DevServer;
beforeAll(async () => {
  server = await startDevServer({ content: CONTENT });
});
afterAll(() => server.close());

test.each([
  ['learner', null],
  ['subscriber', expect.objectContaining({ active: true })],
] as const)('has a test login for a %s', async (login, entitlement) => {
  const signedIn = await fetch(`${server.url}/v1/auth/sign-in`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(TEST_LOGINS[login]),
  });
  const headers = { authorization: `Bearer ${(await signedIn.json()).token}` };

  const reply = await fetch(`${server.url}/v1/entitlement`, { headers });

  expect(await reply.json()).toEqual(entitlement);
});

test("answers the browser preview's preflight without a token", async () => {
  const headers = { origin: 'http://localhost:8081', 'access-control-request-method': 'PATCH' };

  const reply = await fetch(`${server.url}/v1/me`, { method: 'OPTIONS', headers });

  expect(reply.status).toBe(204);
  expect(reply.headers.get('access-control-allow-methods')).toContain('PATCH');
});

test('lets the browser preview read a refusal', async () => {
  const reply = await fetch(`${server.url}/v1/auth/sign-out`, { method: 'POST' });

  expect(reply.headers.get('access-control-allow-origin')).toBe('*');
});
