import { describe, expect, test } from 'vitest';
import { POOL, PROBLEM, UNKNOWN_ID } from '../support/content';
import { DAY_MS } from '../support/phone';
import { setUpWorld } from '../support/world';

const world = setUpWorld();

async function phoneWithNotes(count = 1) {
  const phone = await world.signedInPhone();
  const notes = Array.from(
    { length: count },
    (_, index) => phone.notes.createNote(`Note ${index + 1}`).note,
  );
  await phone.settle();
  return { phone, notes, note: notes[0] };
}

describe('on one phone', () => {
  test('answers duplicate for a problem that the note holds', async () => {
    const { phone, note } = await phoneWithNotes();
    phone.addToNote(note);

    expect(phone.addToNote(note)).toEqual({ status: 'duplicate' });
  });

  test('answers limit for a 51st note', async () => {
    const { phone } = await phoneWithNotes(50);

    expect(phone.notes.createNote('One more')).toEqual({ status: 'limit' });
  });

  test('answers limit for a 501st item', async () => {
    const { phone, note } = await phoneWithNotes();
    POOL.problems.forEach((problem) => phone.addToNote(note, problem));

    expect(phone.addToNote(note)).toEqual({ status: 'limit' });
  });

  test('answers gone for a deleted note', async () => {
    const { phone, note } = await phoneWithNotes();
    phone.notes.deleteNote(note.id);

    expect(phone.addToNote(note)).toEqual({ status: 'gone' });
  });

  test('adds a removed problem again', async () => {
    const { phone, note } = await phoneWithNotes();
    phone.notes.removeItem(phone.addToNote(note).item.id);
    await phone.settle();

    phone.addToNote(note, PROBLEM, 'Again');
    await phone.settle();

    expect(phone.records.notes.itemsOf(note.id)).toMatchObject([{ memo: 'Again' }]);
  });

  test('keeps a problem noted while another note holds it', async () => {
    const { phone, notes } = await phoneWithNotes(2);
    notes.forEach((note) => phone.addToNote(note));

    phone.notes.deleteNote(notes[0].id);

    expect(phone.records.notes.itemsWith(PROBLEM.id)).toMatchObject([
      { noteCollectionId: notes[1].id },
    ]);
  });

  test("erases a deleted note's memos from the device", async () => {
    const { phone, note } = await phoneWithNotes();
    phone.addToNote(note, PROBLEM, 'A private memo');
    await phone.settle();

    phone.notes.deleteNote(note.id);
    await phone.settle();

    expect([...phone.disk.rows.values()].join()).not.toContain('A private memo');
  });

  test('swaps an item of a full note offline without a refusal', async () => {
    const { phone, note } = await phoneWithNotes();
    phone.notes.removeItem(phone.addToNote(note).item.id);
    const added = POOL.problems.map((problem) => phone.addToNote(note, problem));
    await phone.settle();
    phone.link.cut();
    phone.notes.removeItem(added[0].item.id);
    phone.addToNote(note);
    await phone.settle();
    await phone.restart();

    await phone.reconnect();

    expect(phone.records).toMatchObject({ waiting: 0, refused: [] });
  });
});

describe('on two phones', () => {
  async function twoPhonesOffline(noteCount = 1) {
    const { phone: first, ...made } = await phoneWithNotes(noteCount);
    const second = await world.signedInPhone();
    first.link.cut();
    second.link.cut();
    return { first, second, ...made };
  }

  async function meet(first, second) {
    for (const phone of [first, second, first]) await phone.reconnect();
  }

  test('the later rename wins, even when it arrives first', async () => {
    const { first, second, note } = await twoPhonesOffline();
    second.notes.renameNote(note.id, 'Earlier');
    await world.wait(1000);
    first.notes.renameNote(note.id, 'Later');

    await meet(first, second);

    expect(second.noteNames).toEqual(['Later']);
  });

  test('a later reorder does not undo a rename', async () => {
    const { first, second, notes } = await twoPhonesOffline(2);
    first.notes.renameNote(notes[0].id, 'Renamed');
    await world.wait(1000);
    second.notes.reorderNotes([notes[1].id, notes[0].id]);

    await meet(first, second);

    expect(first.noteNames).toEqual(['Note 2', 'Renamed']);
  });

  test('an edit from a slow clock replaces the version that it edited', async () => {
    const { first, second, note } = await twoPhonesOffline();
    second.clockSkewMs = -DAY_MS;
    second.notes.renameNote(note.id, 'From the slow phone');

    await meet(first, second);

    expect(first.noteNames).toEqual(['From the slow phone']);
  });

  test('adding the same problem on both gives one item', async () => {
    const { first, second, note } = await twoPhonesOffline();
    first.addToNote(note);
    second.addToNote(note);

    await meet(first, second);

    expect(first.records.notes.itemsOf(note.id)).toHaveLength(1);
  });

  test('an item under an id that was not derived is still a duplicate', async () => {
    const { first, second, note } = await twoPhonesOffline();
    first.addToNote(note);
    second.link.rewrite('GET /v1/sync', (page) => ({
      ...page,
      noteItems: page.noteItems.map((item) => ({ ...item, id: UNKNOWN_ID })),
    }));

    await meet(first, second);

    expect(second.addToNote(note)).toEqual({ status: 'duplicate' });
  });

  test('a deletion also takes an item added elsewhere', async () => {
    const { first, second, note } = await twoPhonesOffline();
    first.notes.deleteNote(note.id);
    second.addToNote(note);

    await meet(first, second);

    expect(second.records.notes.isNoted(PROBLEM.id)).toBe(false);
  });

  test('a note refused as the 51st is accepted on retry once there is room', async () => {
    const { first, second, note } = await twoPhonesOffline(49);
    first.notes.createNote('Fiftieth');
    second.notes.createNote('Fifty-first');
    await meet(first, second);
    second.notes.deleteNote(note.id);

    second.data.retryRefused();
    await meet(first, second);

    expect(first.noteNames).toContain('Fifty-first');
  });
});

test("discarding a refused edit brings back the server's version", async () => {
  const { phone, note } = await phoneWithNotes();
  const [page] = phone.disk.keysWith('noteCollections');
  const refusedEdit = { row: { ...note, name: 'Refused' }, synced: false, refusal: 'invalid' };
  phone.disk.rows.set(page, JSON.stringify([refusedEdit]));
  await phone.restart();

  phone.data.discardRefused(phone.records.refused[0]);
  await phone.settle();

  expect(phone.noteNames).toEqual(['Note 1']);
});
