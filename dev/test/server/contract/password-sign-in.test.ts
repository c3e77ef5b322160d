import { DAY_MS, MINUTE_MS } from '@atamakin/models';
import { expect, test } from 'vitest';
import { describeContract } from '../support/api';
import { clientOf, refusal, signUp } from '../support/client';
import { NOW } from '../support/content';
import { newCredentials, times } from '../support/records';

describeContract('password sign-in', (api) => {
  const register = (credentials: object) => api.guest.post('/v1/auth/sign-up', credentials);
  const signIn = (credentials: object) => api.guest.post('/v1/auth/sign-in', credentials);
  const guess = (email: string, count: number) =>
    Promise.all(times(count, () => signIn({ email, password: 'a wrong guess' })));

  test('signs up a user with the default settings', async () => {
    const credentials = newCredentials();

    const { status, body } = await register(credentials);

    expect(status).toBe(201);
    expect(body.user).toEqual({
      id: expect.any(String),
      email: credentials.email,
      createdAt: NOW,
      dailyLevel: 'beginner',
      soundOn: true,
      showCoords: true,
      deletionRequestedAt: null,
    });
  });

  test('gives an address to only one of two simultaneous sign-ups', async () => {
    const credentials = newCredentials();

    const replies = await Promise.all([register(credentials), register(credentials)]);

    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  test.each([7, 129])('refuses a password of %i characters', async (length) => {
    const reply = await register({ ...newCredentials(), password: 'x'.repeat(length) });

    expect(reply.body).toEqual({ code: 'invalid', message: expect.stringContaining('8 to 128') });
  });

  test('finds an address typed with capitals, spaces and a full-width sign', async () => {
    const { credentials, user } = await signUp(api.app);
    const email = ` ${credentials.email.toUpperCase().replace('@', '＠')} `;

    const { body } = await signIn({ ...credentials, email });

    expect(body.user).toEqual(user);
  });

  test('accepts a password whose accents are composed differently', async () => {
    const { email } = newCredentials();
    await register({ email, password: 'ぎんがだいじです'.normalize('NFC') });

    const reply = await signIn({ email, password: 'ぎんがだいじです'.normalize('NFD') });

    expect(reply.status).toBe(200);
  });

  test.each([
    ['a wrong password', { password: 'a wrong guess' }],
    ['a password that is too short', { password: 'short' }],
    ['an unknown address', { email: 'nobody@example.com' }],
    ['a malformed address', { email: 'nobody' }],
  ])('gives the one refusal for %s', async (_flaw, fields) => {
    const { credentials } = await signUp(api.app);

    expect(await signIn({ ...credentials, ...fields })).toMatchObject({
      status: 401,
      body: { code: 'badCredentials', message: 'The e-mail address or the password is wrong' },
    });
  });

  test('checks only ten of many simultaneous guesses', async () => {
    const replies = await guess(newCredentials().email, 25);

    expect(replies.filter(({ status }) => status === 429)).toHaveLength(15);
  });

  test('lets the owner in once the guessing has stopped for 15 minutes', async () => {
    const { credentials } = await signUp(api.app);
    await guess(credentials.email, 11);

    api.advanceClock(15 * MINUTE_MS);

    expect((await signIn(credentials)).status).toBe(200);
  });

  test('forgets wrong guesses after a right one', async () => {
    const { credentials } = await signUp(api.app);
    await guess(credentials.email, 9);
    await signIn(credentials);

    expect((await signIn(credentials)).status).toBe(200);
  });

  test('signs out one device and leaves the other signed in', async () => {
    const phone = await signUp(api.app);
    const tablet = clientOf(api.app, (await signIn(phone.credentials)).body.token);

    await phone.post('/v1/auth/sign-out');

    expect(await phone.get('/v1/me')).toMatchObject(refusal(401, 'signedOut'));
    expect((await tablet.get('/v1/me')).status).toBe(200);
  });

  test('refuses a token after 180 days', async () => {
    const learner = await signUp(api.app);

    api.advanceClock(180 * DAY_MS);

    expect(await learner.get('/v1/me')).toMatchObject(refusal(401, 'signedOut'));
  });
});
