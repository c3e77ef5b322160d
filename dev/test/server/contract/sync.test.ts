import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { describeContract } from '../support/api';
import { refusal, signUp } from '../support/client';
import { NOW, TODAY } from '../support/content';
import { anAttempt, anItem, aNote, aSession, oneOfEach, times } from '../support/records';

const NOT_YOURS = [{ status: 'refused', reason: 'notYours' }];

describeContract('sync', (api) => {
  test('gives back every kind of record exactly as it was uploaded', async () => {
    const [learner, batch] = [await signUp(api.app), oneOfEach()];

    await learner.upload(batch);

    expect((await learner.get('/v1/sync')).body).toEqual({ ...batch, cursor: 4, more: false });
  });

  test('keeps the local day of a daily attempt', async () => {
    const learner = await signUp(api.app);

    await learner.upload({ attempts: [anAttempt({ mode: 'daily', dailyDate: TODAY })] });

    expect((await learner.pull()).attempts[0].dailyDate).toBe(TODAY);
  });

  test('answers a repeated upload as before and changes nothing', async () => {
    const [learner, batch] = [await signUp(api.app), oneOfEach()];
    const verdicts = await learner.upload(batch);
    const changes = await learner.pull();

    expect(await learner.upload(batch)).toEqual(verdicts);
    expect(await learner.pull()).toEqual(changes);
  });

  test('stores a row once when a batch holds it twice', async () => {
    const [learner, attempt] = [await signUp(api.app), anAttempt()];

    await learner.upload({ attempts: [attempt, attempt] });

    expect((await learner.pull()).attempts).toEqual([attempt]);
  });

  test.each([
    ['a negative time', 'invalid', anAttempt({ timeMs: -1 })],
    ['a time in the year 0000', 'invalid', anAttempt({ createdAt: '0000-01-01T00:00:00.000Z' })],
    ['a day in the year 0000', 'invalid', anAttempt({ dailyDate: '0000-01-01' })],
    ['no fields', 'invalid', null],
    ['an unknown problem', 'unknownContent', anAttempt({ problemId: randomUUID() })],
    ['an unknown session', 'unknownParent', anAttempt({ sessionId: randomUUID() })],
  ])('refuses a row with %s as %s and saves the rest', async (_flaw, reason, bad) => {
    const [learner, before, after] = [await signUp(api.app), anAttempt(), anAttempt()];

    const verdicts = await learner.upload({ attempts: [before, bad, after] });

    expect(verdicts.attempts).toMatchObject([{ status: 'saved' }, { reason }, { status: 'saved' }]);
    expect((await learner.pull()).attempts).toEqual([before, after]);
  });

  test('refuses a session of an unknown collection', async () => {
    const learner = await signUp(api.app);

    const verdicts = await learner.upload({ sessions: [aSession({ collectionId: randomUUID() })] });

    expect(verdicts.sessions).toMatchObject([{ reason: 'unknownContent' }]);
  });

  test('refuses a batch of 501 rows', async () => {
    const learner = await signUp(api.app);
    const batch = { attempts: times(500, () => anAttempt()), sessions: [aSession()] };

    expect(await learner.post('/v1/sync', batch)).toMatchObject(refusal(413, 'tooLarge'));
  });

  test('never changes a stored attempt', async () => {
    const [learner, attempt] = [await signUp(api.app), anAttempt({ result: 'wrong' })];
    await learner.upload({ attempts: [attempt] });

    await learner.upload({ attempts: [{ ...attempt, result: 'correct' }] });

    expect((await learner.pull()).attempts).toEqual([attempt]);
  });

  test.each([
    ['running', 'finished'],
    ['finished', 'running'],
  ])('leaves a session finished when %s arrives before %s', async (first, second) => {
    const [learner, session] = [await signUp(api.app), aSession()];

    await learner.upload({ sessions: [{ ...session, state: first }] });
    await learner.upload({ sessions: [{ ...session, state: second }] });

    expect((await learner.pull()).sessions).toMatchObject([{ state: 'finished' }]);
  });

  test("refuses rows that have another user's ids", async () => {
    const [owner, stranger, batch] = [await signUp(api.app), await signUp(api.app), oneOfEach()];
    await owner.upload(batch);
    const deletedNote = { ...batch.noteCollections[0], deletedAt: NOW };

    const verdicts = await stranger.upload({ ...batch, noteCollections: [deletedNote] });

    expect(Object.values(verdicts)).toMatchObject(times(4, () => NOT_YOURS));
    expect(await owner.pull()).toMatchObject(batch);
  });

  test("refuses rows whose parents are another user's", async () => {
    const [stranger, session, note] = [await signUp(api.app), aSession(), aNote()];
    await (await signUp(api.app)).upload({ sessions: [session], noteCollections: [note] });

    const verdicts = await stranger.upload({
      attempts: [anAttempt({ sessionId: session.id })],
      noteItems: [anItem(note)],
    });

    expect(verdicts).toMatchObject({ attempts: NOT_YOURS, noteItems: NOT_YOURS });
  });

  test("pulls nothing of another user's", async () => {
    await (await signUp(api.app)).upload(oneOfEach());

    const changes = await (await signUp(api.app)).pull();

    expect(changes).toMatchObject({
      sessions: [],
      attempts: [],
      noteCollections: [],
      noteItems: [],
    });
  });

  test('pages a pull across kinds, 500 rows at a time', async () => {
    const [learner, note, attempts] = [
      await signUp(api.app),
      aNote(),
      times(500, () => anAttempt()),
    ];
    await learner.upload({ noteCollections: [note] });
    await learner.upload({ attempts });

    const first = await learner.pull();
    const second = await learner.pull(first.cursor);

    expect(first).toMatchObject({
      noteCollections: [note],
      attempts: attempts.slice(0, 499),
      more: true,
    });
    expect(second).toMatchObject({
      noteCollections: [],
      attempts: attempts.slice(499),
      more: false,
    });
  });

  test('keeps the cursor when nothing has changed', async () => {
    const learner = await signUp(api.app);
    await learner.upload({ attempts: [anAttempt()] });
    const { cursor } = await learner.pull();

    expect(await learner.pull(cursor)).toMatchObject({ attempts: [], cursor, more: false });
  });
});
