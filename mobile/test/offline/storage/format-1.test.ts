// format-1.json is a phone's storage as the first release wrote it. Every release must open it,
// so it is never regenerated.
import { describe, expect, test } from 'vitest';
import { DEFAULT_PREFERENCES } from '@/stores/preferences';
import { setUpWorld } from '../support/world';
import stored from './format-1.json';

const world = setUpWorld();

async function launchOnFixture() {
  const phone = await world.freshInstall();
  phone.link.cut();
  phone.token = 'from the keychain';
  for (const [key, value] of Object.entries(stored))
    phone.disk.rows.set(key, JSON.stringify(value));
  await phone.restart();
  return phone;
}

describe('device storage of format 1 opens with', () => {
  test('its attempts', async () => {
    const { attempts } = (await launchOnFixture()).records;

    expect(attempts.all()).toMatchObject([
      { mode: 'daily', result: 'wrong', dailyDate: '2027-03-10' },
      { mode: 'normal', result: 'correct' },
      { mode: 'timeAttack', result: 'correct' },
    ]);
  });

  test('its running session, now abandoned', async () => {
    const { sessions } = (await launchOnFixture()).records;

    expect(sessions).toMatchObject([{ state: 'abandoned', correct: 1, total: 3 }]);
  });

  test('its notes', async () => {
    const { collections, itemsOf } = (await launchOnFixture()).records.notes;

    expect(collections).toMatchObject([{ name: 'Weak silvers' }]);
    expect(itemsOf(collections[0].id)).toMatchObject([{ memo: '金はとどめに残す' }]);
  });

  test('its waiting and refused rows', async () => {
    const { records } = await launchOnFixture();

    expect(records).toMatchObject({ waiting: 3, refused: [{ reason: 'unknownContent' }] });
  });

  test('its unsent settings', async () => {
    const { profile } = (await launchOnFixture()).data;

    expect(profile.getState()).toMatchObject({
      user: { soundOn: false },
      unsent: { soundOn: false },
    });
  });

  test('its preferences', async () => {
    const { preferences } = (await launchOnFixture()).data;

    expect(preferences.getState()).toMatchObject({
      pieceStyle: 'letters',
      autoAdvance: true,
      introSeen: true,
      timeAttack: { answerSec: 20, order: 'unsolvedFirst', count: 'all' },
      flash: { displaySec: 2, answerSec: 5 },
    });
  });

  test('a value for every preference that the app now has', async () => {
    const { preferences } = (await launchOnFixture()).data;

    expect(Object.keys(preferences.getState())).toEqual(
      expect.arrayContaining(Object.keys(DEFAULT_PREFERENCES)),
    );
  });

  test('its subscription and unsent proof', async () => {
    const { subscription } = (await launchOnFixture()).data;

    expect(subscription.store.getState()).toMatchObject({ subscribed: true, proofWaiting: true });
  });

  test.each([
    ['collections', 2],
    ['outlines', 2],
    ['dailies', 1],
    ['lookups', 1],
    ['columns', 2],
    ['problems/00000001-0000-4000-8000-000000000000', 3],
    ['column/00000009-0000-4000-8000-000000000001', 1],
  ])('its copy of %s', async (name, rows) => {
    const { library } = (await launchOnFixture()).data;

    await library.shelf.load(name);

    expect(library.lists[name]).toHaveLength(rows);
  });
});
