import { expect, test } from 'vitest';
import { describeContract } from '../support/api';
import { signUp } from '../support/client';
import { NOW } from '../support/content';
import { anItem, aNote, minutesFromNow, times } from '../support/records';

describeContract('notes', (api) => {
  /** A learner who has one note with one item, and has pulled up to `cursor`. */
  async function withNote() {
    const [learner, note] = [await signUp(api.app), aNote()];
    await learner.upload({ noteCollections: [note], noteItems: [anItem(note)] });
    const edit = (fields: object) => learner.upload({ noteCollections: [{ ...note, ...fields }] });
    return { learner, note, edit, cursor: (await learner.pull()).cursor };
  }

  test('keeps the later name when the earlier one arrives last', async () => {
    const { learner, edit } = await withNote();

    await edit({ name: 'Later', updatedAt: minutesFromNow(-1) });
    await edit({ name: 'Earlier', updatedAt: minutesFromNow(-2) });

    expect((await learner.pull()).noteCollections).toMatchObject([{ name: 'Later' }]);
  });

  test('sends the winner again to a device whose edit lost', async () => {
    const { learner, note, edit, cursor } = await withNote();

    await edit({ name: 'Stale', updatedAt: minutesFromNow(-120) });

    expect((await learner.pull(cursor)).noteCollections).toEqual([note]);
  });

  test('keeps a rename when another device reorders afterwards', async () => {
    const { learner, edit } = await withNote();

    await edit({ name: 'Renamed', updatedAt: minutesFromNow(-2) });
    await edit({ sortOrder: 7, movedAt: minutesFromNow(-1) });

    expect((await learner.pull()).noteCollections).toMatchObject([
      { name: 'Renamed', sortOrder: 7 },
    ]);
  });

  test('brings future stamps back to now', async () => {
    const { learner, edit } = await withNote();

    await edit({ updatedAt: minutesFromNow(600), movedAt: minutesFromNow(600) });

    expect((await learner.pull()).noteCollections).toMatchObject([
      { updatedAt: NOW, movedAt: NOW },
    ]);
  });

  test('keeps the second of two edits that a fast clock makes in one millisecond', async () => {
    const { learner, edit } = await withNote();

    await edit({ name: 'Z first', updatedAt: minutesFromNow(600) });
    await edit({ name: 'A second', updatedAt: minutesFromNow(601) });

    expect((await learner.pull()).noteCollections).toMatchObject([{ name: 'A second' }]);
  });

  test("erases a deleted note's name and items", async () => {
    const { learner, edit } = await withNote();

    await edit({ deletedAt: NOW });

    expect(await learner.pull()).toMatchObject({ noteCollections: [{ name: '' }], noteItems: [] });
  });

  test('does not bring a deleted note back for a later rename', async () => {
    const { learner, edit } = await withNote();
    const deletedAt = minutesFromNow(-5);
    await edit({ deletedAt });

    await edit({ name: 'Back again', updatedAt: NOW });

    expect((await learner.pull()).noteCollections).toMatchObject([{ name: '', deletedAt }]);
  });

  test.each([
    [40, 'saved'],
    [41, 'refused'],
  ])('counts a name in code points: %i emoji are %s', async (length, status) => {
    const { edit } = await withNote();

    const verdicts = await edit({ name: '🐉'.repeat(length), updatedAt: NOW });

    expect(verdicts.noteCollections).toMatchObject([{ status }]);
  });

  test('refuses a 51st note', async () => {
    const { learner } = await withNote();

    const verdicts = await learner.upload({ noteCollections: times(50, () => aNote()) });

    expect(verdicts.noteCollections.slice(48)).toMatchObject([
      { status: 'saved' },
      { reason: 'tooManyNotes' },
    ]);
  });

  test('lets a deletion make room for a note that comes before it in the batch', async () => {
    const { learner, note } = await withNote();
    await learner.upload({ noteCollections: times(49, () => aNote()) });

    const verdicts = await learner.upload({
      noteCollections: [aNote(), { ...note, deletedAt: NOW }],
    });

    expect(verdicts.noteCollections).toMatchObject([{ status: 'saved' }, { status: 'saved' }]);
  });

  test('holds the limit when several devices upload at once', async () => {
    const learner = await signUp(api.app);

    await Promise.all(
      times(6, () => learner.upload({ noteCollections: times(10, () => aNote()) })),
    );

    expect((await learner.pull()).noteCollections).toHaveLength(50);
  });
});
