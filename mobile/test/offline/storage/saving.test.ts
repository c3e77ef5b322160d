import { describe, expect, test } from 'vitest';
import { FREE, POOL, PREMIUM } from '../support/content';
import { setUpWorld } from '../support/world';

const world = setUpWorld();

async function offlinePhone() {
  const phone = await world.signedInPhone();
  phone.link.cut();
  return phone;
}

test('keeps an attempt when the app is killed as soon as it is saved', async () => {
  const phone = await offlinePhone();
  const attempt = { problemId: FREE.problems[0].id, mode: 'normal', result: 'correct', timeMs: 1 };
  const saved = await phone.data.practiceActions.saveAttempt(attempt);

  await phone.restart();

  expect(phone.records.attempts.all()).toEqual([saved]);
});

test('writes as much for one attempt with 5,050 stored as with 50', async () => {
  async function writtenForOneMoreThan(count) {
    const phone = await offlinePhone();
    await Promise.all(Array.from({ length: count }, () => phone.solve()));
    phone.disk.charactersWritten = 0;
    await phone.solve();
    return phone.disk.charactersWritten;
  }

  expect(await writtenForOneMoreThan(5050)).toBe(await writtenForOneMoreThan(50));
});

test('reads back full notes of the longest memos', async () => {
  const phone = await offlinePhone();
  const notes = ['First', 'Second'].map((name) => phone.notes.createNote(name).note);
  const { problems } = POOL;
  notes.forEach((note) =>
    problems.forEach((problem) => phone.addToNote(note, problem, '𠮷'.repeat(500))),
  );
  await phone.settle();

  await phone.restart();

  expect(notes.flatMap(({ id }) => phone.records.notes.itemsOf(id))).toHaveLength(1000);
});

describe('a write that fails', () => {
  async function solveOnFailingDisk() {
    const phone = await offlinePhone();
    phone.disk.writesLeft = 0;
    return { phone, attempt: await phone.solve() };
  }

  test('is told to the user once, however often it is tried', async () => {
    const { phone } = await solveOnFailingDisk();

    await world.wait(30_000);

    expect(phone.failureNotices).toBe(1);
  });

  test('is tried again until the device takes it', async () => {
    const { phone, attempt } = await solveOnFailingDisk();
    phone.disk.writesLeft = Infinity;

    await world.wait(2000);
    await phone.restart();

    expect(phone.records.attempts.all()).toEqual([attempt]);
  });

  test('does not keep the record from the server', async () => {
    const { phone, attempt } = await solveOnFailingDisk();

    await phone.reconnect();

    expect((await world.signedInPhone()).records.attempts.all()).toEqual([attempt]);
  });
});

test('evicts content to make room for a record', async () => {
  const phone = await world.signedInPhone();
  await phone.data.library.refreshCollection(PREMIUM.id);
  phone.link.cut();
  phone.disk.capacity = phone.disk.size;

  const attempt = await phone.solve();
  await phone.restart();

  expect(phone.records.attempts.all()).toEqual([attempt]);
});

test('pulls again what a damaged page held', async () => {
  const phone = await world.signedInPhone();
  const attempt = await phone.solve();
  phone.disk.rows.set(phone.disk.keysWith('records/attempts')[0], '[{"row":{"id');

  await phone.restart();

  expect(phone.records.attempts.all()).toEqual([attempt]);
});

test('loses nothing to a launch on which storage cannot be read', async () => {
  const phone = await offlinePhone();
  const attempt = await phone.solve();
  await phone.account.stop();
  phone.disk.readable = false;
  await phone.launch();

  await phone.restart();

  expect(phone.records.attempts.all()).toEqual([attempt]);
});
