import { DAY_MS } from '@atamakin/models';
import { keepHouse } from '@atamakin/server/housekeeping';
import { expect, test } from 'vitest';
import { describeContract } from '../support/api';
import { clientOf, refusal, signUp } from '../support/client';
import { anAttempt } from '../support/records';

describeContract('an account', (api) => {
  async function deletedCredentials() {
    const learner = await signUp(api.app);
    await learner.upload({ attempts: [anAttempt()] });
    await learner.deleteAccount();
    return learner.credentials;
  }

  test('changes only the settings that are sent', async () => {
    const learner = await signUp(api.app);

    await learner.patch('/v1/me', { soundOn: false });

    expect((await learner.get('/v1/me')).body).toEqual({ ...learner.user, soundOn: false });
  });

  test('ignores fields that are not settings', async () => {
    const learner = await signUp(api.app);

    const { body } = await learner.patch('/v1/me', { email: 'other@example.com' });

    expect(body).toEqual(learner.user);
  });

  test('is signed out on every device by its deletion', async () => {
    const phone = await signUp(api.app);
    const { body } = await api.guest.post('/v1/auth/sign-in', phone.credentials);

    await clientOf(api.app, body.token).deleteAccount();

    expect(await phone.get('/v1/me')).toMatchObject(refusal(401, 'signedOut'));
  });

  test('cannot sign in after its deletion', async () => {
    const reply = await api.guest.post('/v1/auth/sign-in', await deletedCredentials());

    expect(reply).toMatchObject(refusal(401, 'badCredentials'));
  });

  test('holds its address for a day after its deletion', async () => {
    const credentials = await deletedCredentials();

    api.advanceClock(DAY_MS - 1);
    await keepHouse(api.services);

    expect(await api.guest.post('/v1/auth/sign-up', credentials)).toMatchObject(
      refusal(409, 'emailTaken'),
    );
  });

  test('starts empty when its address signs up again after the purge', async () => {
    const credentials = await deletedCredentials();
    api.advanceClock(DAY_MS);
    await keepHouse(api.services);

    const { body } = await api.guest.post('/v1/auth/sign-up', credentials);

    expect((await clientOf(api.app, body.token).pull()).attempts).toEqual([]);
  });

  test('is untouched by the purge of another', async () => {
    const learner = await signUp(api.app);
    await learner.upload({ attempts: [anAttempt()] });
    await deletedCredentials();

    api.advanceClock(DAY_MS);
    await keepHouse(api.services);

    expect((await learner.pull()).attempts).toHaveLength(1);
  });
});
