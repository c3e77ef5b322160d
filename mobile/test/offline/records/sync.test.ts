import { describe, expect, test } from 'vitest';
import { UNKNOWN_ID } from '../support/content';
import { setUpWorld } from '../support/world';

const world = setUpWorld();

async function solveOffline(phone, count) {
  phone.link.cut();
  await Promise.all(Array.from({ length: count }, () => phone.solve()));
}

describe('uploading', () => {
  test('brings three solves made offline to a second phone as three', async () => {
    const phone = await world.signedInPhone();
    await solveOffline(phone, 3);

    await phone.reconnect();

    expect((await world.signedInPhone()).records.attempts.count).toBe(3);
  });

  test('counts what is waiting', async () => {
    const phone = await world.signedInPhone();

    await solveOffline(phone, 2);

    expect(phone.records.waiting).toBe(2);
  });

  test('tries again by itself when nothing announces that the network is back', async () => {
    const phone = await world.signedInPhone();
    await solveOffline(phone, 1);
    phone.link.mend();

    await world.wait(2000);

    expect(phone.records.waiting).toBe(0);
  });

  test('saves an attempt without waiting for a reply that hangs', async () => {
    const phone = await world.signedInPhone();
    phone.link.hold('POST /v1/sync');

    const attempt = await phone.solve();

    expect([...phone.disk.rows.values()].join()).toContain(attempt.id);
  });

  test('stores an attempt once when its reply was lost', async () => {
    const phone = await world.signedInPhone();
    phone.link.losesReplies = true;
    await phone.solve();

    await phone.reconnect();

    expect((await world.signedInPhone()).records.attempts.count).toBe(1);
  });

  test('sends 501 rows in two batches', async () => {
    const phone = await world.signedInPhone();
    await solveOffline(phone, 501);

    await phone.reconnect();

    expect(phone.link.log.filter((request) => request === 'POST /v1/sync')).toHaveLength(2);
    expect(phone.records.waiting).toBe(0);
  });

  test('also sends an edit made during an upload', async () => {
    const phone = await world.signedInPhone();
    const release = phone.link.hold('POST /v1/sync');
    const { note } = phone.notes.createNote('Before');
    await phone.settle();

    phone.notes.renameNote(note.id, 'During');
    release();
    await phone.settle();

    expect((await world.signedInPhone()).noteNames).toEqual(['During']);
  });
});

describe('a bad row in a batch', () => {
  async function uploadBadAndGood() {
    const phone = await world.signedInPhone();
    phone.link.cut();
    const bad = await phone.solve({ problemId: UNKNOWN_ID });
    const good = await phone.solve();
    await phone.reconnect();
    return { phone, bad, good };
  }

  test('does not block the rest', async () => {
    const { good } = await uploadBadAndGood();

    expect((await world.signedInPhone()).records.attempts.all()).toEqual([good]);
  });

  test('stays on the device with its reason', async () => {
    const { phone, bad } = await uploadBadAndGood();

    await phone.restart();

    expect(phone.records.refused).toEqual([
      { kind: 'attempts', row: bad, reason: 'unknownContent' },
    ]);
  });

  test('is not sent again by itself', async () => {
    const { phone } = await uploadBadAndGood();
    phone.link.log = [];

    await phone.data.syncNow();

    expect(phone.link.log).not.toContain('POST /v1/sync');
  });

  test('no longer counts as solved once discarded', async () => {
    const { phone, good } = await uploadBadAndGood();

    phone.data.discardRefused(phone.records.refused[0]);

    expect(phone.records.attempts.all()).toEqual([good]);
    expect(phone.records.attempts.isSolved(UNKNOWN_ID)).toBe(false);
  });
});

describe('pulling', () => {
  async function phoneBehindBy(count) {
    const [ahead, behind] = [await world.signedInPhone(), await world.signedInPhone()];
    await solveOffline(ahead, count);
    await ahead.reconnect();
    return behind;
  }

  test('carries on from the last saved page after a restart', async () => {
    const phone = await phoneBehindBy(1200);
    phone.link.rewrite('GET /v1/sync', () => phone.link.cut());
    await phone.data.syncNow();
    phone.link.rewrite('GET /v1/sync', undefined);
    phone.link.mend();
    phone.link.log = [];

    await phone.restart();

    const pulls = phone.link.log.filter((request) => request.startsWith('GET /v1/sync'));
    expect(pulls).toEqual(['GET /v1/sync?after=500', 'GET /v1/sync?after=1000']);
    expect(phone.records.attempts.count).toBe(1200);
  });

  test.each([0, 1, 2, 3, 4])('loses no row when the app dies after %i writes', async (writes) => {
    const phone = await phoneBehindBy(250);
    phone.disk.writesLeft = writes;
    await phone.data.syncNow();

    await phone.restart();

    expect(phone.records.attempts.count).toBe(250);
  });

  test('passes over a malformed row', async () => {
    const phone = await phoneBehindBy(1);
    phone.link.rewrite('GET /v1/sync', (page) => ({
      ...page,
      attempts: [{ id: 7 }, ...page.attempts],
    }));

    await phone.data.syncNow();

    expect(phone.records.attempts.count).toBe(1);
  });
});
