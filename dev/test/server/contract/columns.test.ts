import { expect, test } from 'vitest';
import { describeContract } from '../support/api';
import { refusal, signUp, signUpAndSubscribe } from '../support/client';
import { freeColumn, futureColumn, premiumColumn } from '../support/content';
import { idsOf } from '../support/records';

describeContract('columns', (api) => {
  test('lists the published ones, newest first', async () => {
    const learner = await signUp(api.app);

    const { body } = await learner.get('/v1/columns');

    expect(idsOf(body)).toEqual([premiumColumn.id, freeColumn.id]);
  });

  test('opens a free one for a free user', async () => {
    const learner = await signUp(api.app);

    expect((await learner.get(`/v1/columns/${freeColumn.id}`)).body).toMatchObject(freeColumn);
  });

  test('opens a premium one for a subscriber', async () => {
    const subscriber = await signUpAndSubscribe(api.app);

    const { body } = await subscriber.get(`/v1/columns/${premiumColumn.id}`);

    expect(body).toMatchObject(premiumColumn);
  });

  test('locks a premium one for a free user', async () => {
    const learner = await signUp(api.app);

    const reply = await learner.get(`/v1/columns/${premiumColumn.id}`);

    expect(reply).toMatchObject(refusal(403, 'locked'));
  });

  test.each(['/v1/columns', `/v1/columns/${premiumColumn.id}`])(
    "never sends a locked column's body, in either language, from %s",
    async (url) => {
      const learner = await signUp(api.app);

      expect((await learner.get(url)).text).not.toMatch(/The body of|本文/);
    },
  );

  test('hides one that is not published yet', async () => {
    const subscriber = await signUpAndSubscribe(api.app);

    const reply = await subscriber.get(`/v1/columns/${futureColumn.id}`);

    expect(reply).toMatchObject(refusal(404, 'notFound'));
  });
});
