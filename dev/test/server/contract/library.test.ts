import { randomUUID } from 'node:crypto';
import { collectionSchema, MINUTE_MS } from '@atamakin/models';
import { expect, test } from 'vitest';
import { describeContract } from '../support/api';
import { refusal, signUp, signUpAndSubscribe } from '../support/client';
import { handbook, pool, sampler } from '../support/content';
import { idsOf } from '../support/records';

const HANDBOOK_PROBLEMS = `/v1/collections/${handbook.id}/problems`;

describeContract('the library', (api) => {
  test('lists the listed collections in order', async () => {
    const learner = await signUp(api.app);

    const { body } = await learner.get('/v1/collections');

    expect(collectionSchema.strict().array().parse(body)).toMatchObject([
      { id: sampler.id, origin: 'original', problemCount: 3 },
      { id: handbook.id, origin: 'licensed', problemCount: 501 },
    ]);
  });

  test('gives a subscriber every problem', async () => {
    const subscriber = await signUpAndSubscribe(api.app);

    expect((await subscriber.get(HANDBOOK_PROBLEMS)).body).toEqual(handbook.problems);
  });

  test('gives a free user the first five, even just after a subscriber read them all', async () => {
    const learner = await signUp(api.app);
    await (await signUpAndSubscribe(api.app)).get(HANDBOOK_PROBLEMS);

    expect((await learner.get(HANDBOOK_PROBLEMS)).body).toEqual(handbook.problems.slice(0, 5));
  });

  test('locks problems again at the moment a subscription expires', async () => {
    const subscriber = await signUpAndSubscribe(api.app);
    await subscriber.get(HANDBOOK_PROBLEMS);

    api.advanceClock(60 * MINUTE_MS);

    expect((await subscriber.get(HANDBOOK_PROBLEMS)).body).toHaveLength(5);
  });

  test('hides an unlisted collection, from subscribers too', async () => {
    const subscriber = await signUpAndSubscribe(api.app);

    expect(await subscriber.get(`/v1/collections/${pool.id}/problems`)).toMatchObject(
      refusal(404, 'notFound'),
    );
  });

  test('outlines every listed problem without its position or answer', async () => {
    const learner = await signUp(api.app);
    const outlines = [sampler, handbook].map(({ id, problems }) => ({
      collectionId: id,
      version: expect.any(Number),
      problems: problems.map(({ id, number }) => ({
        id,
        number,
        mateLength: 1,
        motifs: ['headGold'],
      })),
    }));

    expect((await learner.get('/v1/outlines')).body).toEqual(outlines);
  });

  test('leaves locked and unknown problems out of a look-up', async () => {
    const learner = await signUp(api.app);
    const [fifth, sixth] = handbook.problems.slice(4);

    const { body } = await learner.get(`/v1/problems?ids=${fifth.id},${sixth.id},${randomUUID()}`);

    expect(body).toEqual([fifth]);
  });

  test('looks up 100 problems for a subscriber', async () => {
    const subscriber = await signUpAndSubscribe(api.app);
    const problems = handbook.problems.slice(0, 100);

    expect((await subscriber.get(`/v1/problems?ids=${idsOf(problems)}`)).body).toEqual(problems);
  });

  test('refuses a look-up of 101', async () => {
    const learner = await signUp(api.app);

    const reply = await learner.get(`/v1/problems?ids=${idsOf(handbook.problems.slice(0, 101))}`);

    expect(reply).toMatchObject(refusal(400, 'invalid'));
  });
});
