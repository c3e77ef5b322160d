import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { describeContract } from '../support/api';
import { signUp } from '../support/client';
import { NOW, TODAY } from '../support/content';
import { anAttempt, anItem, aNote } from '../support/records';

describeContract('rows written by a client other than the app', (api) => {
  test('belong to the token, whatever their userId and synced say', async () => {
    const [learner, other, attempt] = [await signUp(api.app), await signUp(api.app), anAttempt()];

    await learner.upload({ attempts: [{ ...attempt, userId: other.user.id, synced: false }] });

    expect((await learner.pull()).attempts).toEqual([attempt]);
  });

  test('may leave out a field that is null', async () => {
    const [learner, attempt] = [await signUp(api.app), anAttempt()];

    await learner.upload({
      attempts: [{ ...attempt, sessionId: undefined, dailyDate: undefined }],
    });

    expect((await learner.pull()).attempts).toEqual([attempt]);
  });

  test('may give a time in another zone', async () => {
    const learner = await signUp(api.app);

    await learner.upload({ attempts: [anAttempt({ createdAt: `${TODAY}T21:00:00+09:00` })] });

    expect((await learner.pull()).attempts).toMatchObject([{ createdAt: NOW }]);
  });

  test('may write an id in capitals', async () => {
    const [learner, attempt] = [await signUp(api.app), anAttempt()];
    const ids = { id: attempt.id.toUpperCase(), problemId: attempt.problemId.toUpperCase() };

    await learner.upload({ attempts: [{ ...attempt, ...ids }] });

    expect((await learner.pull()).attempts).toEqual([attempt]);
  });

  test('may move a note without movedAt', async () => {
    const [learner, note] = [await signUp(api.app), aNote({ sortOrder: 9, movedAt: undefined })];
    await learner.upload({ noteCollections: [note] });

    await learner.upload({ noteCollections: [{ ...note, sortOrder: 2, updatedAt: NOW }] });

    expect((await learner.pull()).noteCollections).toMatchObject([{ sortOrder: 2 }]);
  });

  test('may edit an item without updatedAt', async () => {
    const [learner, note] = [await signUp(api.app), aNote()];
    const item = anItem(note, { updatedAt: undefined });
    await learner.upload({ noteCollections: [note], noteItems: [item] });

    await learner.upload({ noteItems: [{ ...item, tag: 'strong' }] });

    expect((await learner.pull()).noteItems).toMatchObject([{ tag: 'strong' }]);
  });

  test('may give an item a random id', async () => {
    const [learner, note] = [await signUp(api.app), aNote()];
    const item = anItem(note, { id: randomUUID() });

    await learner.upload({ noteCollections: [note], noteItems: [item] });

    expect((await learner.pull()).noteItems).toEqual([item]);
  });
});
