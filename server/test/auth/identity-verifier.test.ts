import Fastify from 'fastify';
import { exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, expect, test, vi } from 'vitest';
import { fakeIdentityToken } from '../../../dev/server/fake-formats';
import { APPLE, createIdentityVerifier, GOOGLE } from '../../src/auth/identity-verifier';

const NOW_SECONDS = 1_900_000_000;
const APPLE_CLAIMS = {
  iss: 'https://appleid.apple.com',
  aud: 'our.apple.app',
  sub: '001234.abcd',
  exp: NOW_SECONDS + 600,
  nonce: 'a nonce',
};

const providerKeys = await generateKeyPair('RS256');
const forgerKeys = await generateKeyPair('RS256');
const publishedKey = { ...(await exportJWK(providerKeys.publicKey)), kid: 'current' };
const serveKeys = vi.fn(async () => ({ keys: [publishedKey] }));
const keyServer = Fastify().get('/keys', () => serveKeys());
const keyServerUrl = await keyServer.listen({ host: '127.0.0.1', port: 0 });
afterAll(() => keyServer.close());

function verifier(overrides = {}) {
  const settings = { keysUrl: `${keyServerUrl}/keys`, ...overrides };
  const apple = { ...APPLE, clientIds: ['our.apple.app'], ...settings };
  const google = { ...GOOGLE, clientIds: ['our.google.app'], ...settings };
  return createIdentityVerifier({ apple, google }, () => new Date(NOW_SECONDS * 1000));
}

function token(claims = {}, { keys = providerKeys, kid = 'current' } = {}) {
  return new SignJWT({ ...APPLE_CLAIMS, ...claims })
    .setProtectedHeader({ alg: 'RS256', kid })
    .sign(keys.privateKey);
}

test('reads the subject and nonce of an Apple token', async () => {
  const claims = await verifier().verify('apple', await token());

  expect(claims).toEqual({ subject: '001234.abcd', nonce: 'a nonce', email: null });
});

test.each(['https://accounts.google.com', 'accounts.google.com'])(
  'accepts a Google token issued by %s',
  async (iss) => {
    const claims = await verifier().verify('google', await token({ iss, aud: 'our.google.app' }));

    expect(claims?.subject).toBe('001234.abcd');
  },
);

test.each([
  [true, 'a@example.com'],
  ['true', 'a@example.com'],
  ['false', null],
  [undefined, null],
])('with email_verified %j, reads the address as %s', async (email_verified, email) => {
  const claims = await verifier().verify(
    'apple',
    await token({ email: 'a@example.com', email_verified }),
  );

  expect(claims?.email).toBe(email);
});

test.each([
  ['is signed with another key', () => token({}, { keys: forgerKeys })],
  ['names an unknown key', () => token({}, { kid: 'retired' })],
  ['is not signed', async () => new UnsecuredJWT(APPLE_CLAIMS).encode()],
  ["has the other provider's issuer", () => token({ iss: 'accounts.google.com' })],
  ['is meant for another app', () => token({ aud: 'their.app' })],
  ['has expired', () => token({ exp: NOW_SECONDS })],
  ['never expires', () => token({ exp: undefined })],
  ['has no nonce', () => token({ nonce: undefined })],
  ['has no subject', () => token({ sub: undefined })],
  ['is not a token at all', async () => 'a.b.c'],
  ["is the dev entry's fake", async () => fakeIdentityToken(APPLE_CLAIMS)],
])('refuses a token that %s', async (_flaw, makeToken) => {
  expect(await verifier().verify('apple', await makeToken())).toBeUndefined();
});

test('refuses a provider without client ids before fetching any key', async () => {
  serveKeys.mockClear();

  expect(await verifier({ clientIds: [] }).verify('apple', await token())).toBeUndefined();
  expect(serveKeys).not.toHaveBeenCalled();
});

test('fetches the keys once for several sign-ins', async () => {
  const { verify } = verifier();
  serveKeys.mockClear();

  await verify('apple', await token());
  await verify('apple', await token());

  expect(serveKeys).toHaveBeenCalledOnce();
});

test('reports a failing key server as an outage, not as a bad token', async () => {
  const verifying = verifier({ keysUrl: `${keyServerUrl}/gone` }).verify('apple', await token());

  await expect(verifying).rejects.toMatchObject({ code: 'unavailable' });
});
