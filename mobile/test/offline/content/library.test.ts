import { describe, expect, test } from 'vitest';
import { downloadEverything } from '@/offline/content/downloads';
import { FREE, FREE_COLUMN, PREMIUM, PROBLEM } from '../support/content';
import { setUpWorld } from '../support/world';

const world = setUpWorld();

const LIST = `problems/${FREE.id}`;
const ROUTE = `GET /v1/collections/${FREE.id}/problems`;

async function phoneWithCollection() {
  const phone = await world.signedInPhone();
  await phone.data.library.refreshCollection(FREE.id);
  return phone;
}

async function keptAfterRestart(phone, name = LIST) {
  phone.link.cut();
  await phone.restart();
  await phone.data.library.shelf.load(name);
  return phone.data.library.lists[name];
}

/** The in-memory server's content is fixed, so an editor's change is made to its replies. */
function editFirstHint({ link }) {
  link.rewrite('GET /v1/collections', (rows) => rows.map((row) => ({ ...row, version: 2 })));
  link.rewrite(ROUTE, ([first, ...rest]) => [{ ...first, hint: 'Edited' }, ...rest]);
}

describe('a kept collection', () => {
  test('is not fetched again while its version stands', async () => {
    const phone = await phoneWithCollection();
    await phone.restart();

    await phone.data.library.refreshCollection(FREE.id);

    expect(phone.link.log.filter((request) => request === ROUTE)).toHaveLength(1);
  });

  test("gets an editor's change without being opened", async () => {
    const phone = await phoneWithCollection();
    editFirstHint(phone);

    await phone.reconnect();

    expect((await keptAfterRestart(phone))[0].hint).toBe('Edited');
  });

  test('keeps its unchanged problems the same objects through a refresh', async () => {
    const phone = await phoneWithCollection();
    const before = phone.data.library.lists[LIST][1];
    editFirstHint(phone);

    await phone.reconnect();

    expect(phone.data.library.lists[LIST][1]).toBe(before);
  });

  test('stays whole when the app dies while replacing it', async () => {
    const phone = await phoneWithCollection();
    editFirstHint(phone);
    await phone.data.library.refreshCatalogue();
    phone.disk.writesLeft = 1;

    await phone.data.library.refreshCollection(FREE.id);

    expect(await keptAfterRestart(phone)).toEqual(FREE.problems);
  });

  test('is fetched again when its copy is damaged', async () => {
    const phone = await phoneWithCollection();
    phone.disk.keysWith('content/parts').forEach((key) => phone.disk.rows.set(key, '[{'));
    await phone.restart();

    await phone.data.library.refreshCollection(FREE.id);

    expect(await keptAfterRestart(phone)).toEqual(FREE.problems);
  });

  test('loses only a malformed row', async () => {
    const phone = await world.signedInPhone();
    phone.link.rewrite(ROUTE, ([first, ...rest]) => [{ ...first, solution: null }, ...rest]);

    await phone.data.library.refreshCollection(FREE.id);

    expect(phone.data.library.lists[LIST]).toEqual(FREE.problems.slice(1));
  });

  test("is read back when it is larger than Android's row limit", async () => {
    const phone = await world.signedInPhone();
    const long = { ...PROBLEM, explanation: '詰'.repeat(1000) };
    phone.link.rewrite(ROUTE, () => Array(1000).fill(long));

    await phone.data.library.refreshCollection(FREE.id);

    expect(await keptAfterRestart(phone)).toHaveLength(1000);
  });

  test('is not cut back to the sample by a slow reply from before subscribing', async () => {
    const phone = await world.signedInPhone();
    const route = `GET /v1/collections/${PREMIUM.id}/problems`;
    const releaseSample = phone.link.hold(route);
    const sample = phone.data.library.refreshCollection(PREMIUM.id);
    await phone.settle();
    phone.link.hold(route)();
    await phone.subscribe();
    const whole = phone.data.library.refreshCollection(PREMIUM.id);
    await phone.settle();

    releaseSample();
    await Promise.all([sample, whole]);

    expect(phone.data.library.lists[`problems/${PREMIUM.id}`]).toEqual(PREMIUM.problems);
  });
});

describe('downloading everything', () => {
  const ignoreProgress = () => {};

  test('counts through the collections and the columns that the user may open', async () => {
    const phone = await world.signedInPhone();
    const reports = [];

    await downloadEverything(phone.data.library, ({ done, total }) =>
      reports.push(`${done}/${total}`),
    );

    expect(reports).toEqual(['0/3', '1/3', '2/3', '3/3']);
  });

  test('keeps columns for reading offline', async () => {
    const phone = await world.signedInPhone();

    await downloadEverything(phone.data.library, ignoreProgress);

    expect(await keptAfterRestart(phone, `column/${FREE_COLUMN.id}`)).toMatchObject([FREE_COLUMN]);
  });

  test('passes over what the device already has', async () => {
    const phone = await phoneWithCollection();
    phone.link.log = [];

    await downloadEverything(phone.data.library, ignoreProgress);

    expect(phone.link.log).not.toContain(ROUTE);
  });

  test('fails when the device has no room', async () => {
    const phone = await world.signedInPhone();
    phone.disk.capacity = phone.disk.size;

    await expect(downloadEverything(phone.data.library, ignoreProgress)).rejects.toThrow('refused');
  });
});
