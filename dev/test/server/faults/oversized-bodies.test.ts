import { Readable } from 'node:stream';
import { expect, test } from 'vitest';
import { setUpMemoryApi } from '../support/api';
import { refusal, signUp } from '../support/client';

const api = setUpMemoryApi();

/** A request that announces a body and never sends it, so only an early refusal gets a reply. */
function announcing(url: string, bytes: number) {
  const headers = { 'content-type': 'application/json', 'content-length': String(bytes) };
  return { method: 'POST' as const, url, headers, body: new Readable({ read() {} }) };
}

test.each([
  ['/v1/auth/sign-in', 64 * 1024],
  ['/v1/entitlement', 64 * 1024],
  ['/v1/sync', 2 * 1024 * 1024],
])('%s refuses more than %i bytes without reading them', async (url, limit) => {
  const learner = await signUp(api.app);

  expect(await learner.send(announcing(url, limit + 1))).toMatchObject(refusal(413, 'tooLarge'));
});

test('stops reading an unannounced body at the limit', async () => {
  const body = Readable.from([' '.repeat(64 * 1024), '{}']);
  const headers = { 'content-type': 'application/json', 'transfer-encoding': 'chunked' };

  const reply = await api.guest.send({ method: 'POST', url: '/v1/auth/sign-in', headers, body });

  expect(reply).toMatchObject(refusal(413, 'tooLarge'));
});

test('reads no upload from a caller without a token', async () => {
  expect(await api.guest.send(announcing('/v1/sync', 1000))).toMatchObject(
    refusal(401, 'signedOut'),
  );
});
