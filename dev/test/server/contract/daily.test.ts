import { expect, test } from 'vitest';
import { describeContract } from '../support/api';
import { signUp, signUpAndSubscribe, type Client } from '../support/client';
import { dailies, pool, TODAY } from '../support/content';
import { anAttempt, anItem, aNote, idsOf } from '../support/records';

const IN_WINDOW = [dailies.first, dailies.today, dailies.last];

async function openPoolIds(client: Client) {
  return idsOf((await client.get(`/v1/problems?ids=${idsOf(pool.problems)}`)).body);
}

describeContract('daily problems', (api) => {
  test("gives a free user the day's problem", async () => {
    const learner = await signUp(api.app);

    const { body } = await learner.get(`/v1/daily?from=${TODAY}&to=${TODAY}`);

    expect(body).toEqual([{ ...dailies.today, problem: pool.problems[2] }]);
  });

  test.each(['?from=2000-01-01&to=2099-01-01', ''])('cuts "%s" to the window', async (range) => {
    const learner = await signUp(api.app);

    expect((await learner.get(`/v1/daily${range}`)).body).toMatchObject(IN_WINDOW);
  });

  test('looks up only the pool problems that are in the window', async () => {
    const subscriber = await signUpAndSubscribe(api.app);

    expect(await openPoolIds(subscriber)).toEqual(IN_WINDOW.map((daily) => daily.problemId));
  });

  test('keeps a past daily open for a user who noted it', async () => {
    const [learner, note] = [await signUp(api.app), aNote()];
    const { problemId } = dailies.past;

    await learner.upload({ noteCollections: [note], noteItems: [anItem(note, { problemId })] });

    expect(await openPoolIds(learner)).toContain(problemId);
  });

  test('keeps a past daily open only for the user who attempted it', async () => {
    const learner = await signUp(api.app);
    const { problemId } = dailies.past;

    await learner.upload({ attempts: [anAttempt({ problemId })] });

    expect(await openPoolIds(learner)).toContain(problemId);
    expect(await openPoolIds(await signUp(api.app))).not.toContain(problemId);
  });

  test('keeps a future daily shut for a user who claims to have attempted it', async () => {
    const learner = await signUp(api.app);
    const { problemId } = dailies.future;

    await learner.upload({ attempts: [anAttempt({ problemId })] });

    expect(await openPoolIds(learner)).not.toContain(problemId);
  });
});
