import { MINUTE_MS } from '@atamakin/models';
import { expect, test } from 'vitest';
import { fakeIdentityToken } from '../../../server/fake-formats';
import { describeContract } from '../support/api';
import { clientOf, platformCredentials, refusal, signUp } from '../support/client';

const REFUSED = refusal(401, 'badCredentials');

describeContract('platform sign-in', (api) => {
  const credentialsOf = (sub: string, email?: string) => platformCredentials(api.guest, sub, email);
  const signIn = (credentials: object) => api.guest.post('/v1/auth/platform', credentials);

  test('creates an account for a subject that shares no address', async () => {
    const reply = await signIn(await credentialsOf('private'));

    expect(reply).toMatchObject({ status: 200, body: { user: { email: null } } });
  });

  test('opens the same account after the address has changed', async () => {
    const first = await signIn(await credentialsOf('mover', 'old@example.com'));

    const second = await signIn(await credentialsOf('mover', 'new@example.com'));

    expect(second.body.user.id).toBe(first.body.user.id);
  });

  test('keeps the same subject apart at two providers', async () => {
    const apple = await signIn(await credentialsOf('twin'));

    const google = await signIn({ ...(await credentialsOf('twin')), provider: 'google' });

    expect(google.body.user.id).not.toBe(apple.body.user.id);
  });

  test('never opens the password account that has the same address', async () => {
    const { user, credentials } = await signUp(api.app);

    const { body } = await signIn(await credentialsOf('namesake', credentials.email));

    expect(body.user.id).not.toBe(user.id);
  });

  test('accepts a token once, even when it is sent twice at the same moment', async () => {
    const credentials = await credentialsOf('replayed');

    const replies = await Promise.all([signIn(credentials), signIn(credentials)]);

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  test('refuses a nonce that it did not issue', async () => {
    const identityToken = fakeIdentityToken({ sub: 'forger', nonce: 'made up' });

    expect(await signIn({ provider: 'apple', identityToken, nonce: 'made up' })).toMatchObject(
      REFUSED,
    );
  });

  test('refuses a token that was made for another nonce', async () => {
    const { identityToken } = await credentialsOf('stale');

    expect(await signIn({ ...(await credentialsOf('stale')), identityToken })).toMatchObject(
      REFUSED,
    );
  });

  test('refuses a nonce after ten minutes', async () => {
    const credentials = await credentialsOf('slow');

    api.advanceClock(10 * MINUTE_MS);

    expect(await signIn(credentials)).toMatchObject(REFUSED);
  });

  test('refuses an account that awaits deletion', async () => {
    const { body } = await signIn(await credentialsOf('leaver'));

    await clientOf(api.app, body.token).deleteAccount();

    expect(await signIn(await credentialsOf('leaver'))).toMatchObject(REFUSED);
  });
});
