import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { describeContract } from '../support/api';
import { signUp } from '../support/client';
import { handbook, NOW, sampler } from '../support/content';
import { anItem, aNote, minutesFromNow } from '../support/records';

describeContract('note items', (api) => {
  async function withItem() {
    const [learner, note] = [await signUp(api.app), aNote()];
    const item = anItem(note);
    await learner.upload({ noteCollections: [note], noteItems: [item] });
    const edit = async (fields: object) =>
      (await learner.upload({ noteItems: [{ ...item, ...fields }] })).noteItems[0];
    const stored = async () => (await learner.pull()).noteItems;
    return { learner, note, edit, stored };
  }

  test('keeps one item, the later, when two devices add the same problem', async () => {
    const { edit, stored } = await withItem();

    await edit({ memo: 'From the tablet', addedAt: NOW, updatedAt: NOW });

    expect(await stored()).toMatchObject([{ memo: 'From the tablet' }]);
  });

  test("erases a removed item's memo", async () => {
    const { edit, stored } = await withItem();

    await edit({ updatedAt: NOW, deletedAt: NOW });

    expect(await stored()).toMatchObject([{ memo: '', deletedAt: NOW }]);
  });

  test('brings a removed item back when it is added again', async () => {
    const { edit, stored } = await withItem();
    await edit({ updatedAt: minutesFromNow(-1), deletedAt: minutesFromNow(-1) });

    await edit({ updatedAt: NOW });

    expect(await stored()).toMatchObject([{ deletedAt: null }]);
  });

  test('brings a future stamp back to now', async () => {
    const { edit, stored } = await withItem();

    await edit({ updatedAt: '9999-12-31T23:59:59.999Z' });

    expect(await stored()).toMatchObject([{ updatedAt: NOW }]);
  });

  test('keeps a memo exactly as it was typed', async () => {
    const { edit, stored } = await withItem();
    const memo = ` ☗５二金 🐉\r\n"'); drop table users; -- \\u0000 <b>$1</b>\t`;

    await edit({ memo, updatedAt: NOW });

    expect(await stored()).toMatchObject([{ memo }]);
  });

  test.each([
    ['a memo of 501 characters', 'invalid', { memo: 'x'.repeat(501) }],
    ['a NUL in its memo', 'invalid', { memo: 'a\0b' }],
    ['half an emoji in its memo', 'invalid', { memo: 'a\ud83d' }],
    ['a second id for its problem', 'invalid', { id: randomUUID() }],
    ['a change of problem', 'invalid', { problemId: sampler.problems[1].id }],
    ['an unknown problem', 'unknownContent', { problemId: randomUUID() }],
    ['an unknown note', 'unknownParent', { noteCollectionId: randomUUID() }],
  ])('refuses an item with %s as %s', async (_flaw, reason, fields) => {
    const { edit } = await withItem();

    expect(await edit(fields)).toMatchObject({ status: 'refused', reason });
  });

  test('answers an item of a deleted note as saved, and drops it', async () => {
    const { learner, note, edit, stored } = await withItem();
    await learner.upload({ noteCollections: [{ ...note, deletedAt: NOW }] });

    expect(await edit({ updatedAt: NOW })).toMatchObject({ status: 'saved' });
    expect(await stored()).toEqual([]);
  });

  test('takes a full batch of the longest memos up to the 500th item', async () => {
    const { learner, note } = await withItem();
    const memo = '\u0001'.repeat(500);
    const noteItems = handbook.problems
      .slice(1)
      .map(({ id }) => anItem(note, { problemId: id, memo }));

    const verdicts = await learner.upload({ noteItems });

    expect(verdicts.noteItems.slice(498)).toMatchObject([
      { status: 'saved' },
      { reason: 'noteFull' },
    ]);
  });
});
