import { describe, expect, test } from 'vitest';
import { findOpenProblems } from '@/offline/content/find-problem';
import { refreshProblems } from '@/offline/content/lookups';
import {
  FREE,
  LOCKED_PROBLEM,
  OLD_DAILY,
  POOL,
  PREMIUM,
  PROBLEM,
  TODAYS_DAILY,
} from '../support/content';
import { DAY_MS } from '../support/phone';
import { setUpWorld } from '../support/world';

const world = setUpWorld();

/** What a screen that asks for the problem ends up with. */
async function open(phone, { id }) {
  const { library } = phone.data;
  const failure = await refreshProblems(library, [id]).catch((error) => error.code);
  const found = findOpenProblems(library.lists, [id], phone.subscribed);
  return found.locked.has(id) ? 'locked' : (found.open.get(id) ?? failure);
}

async function restartOffline(phone) {
  phone.link.cut();
  await phone.restart();
}

describe('offline', () => {
  test('opens a problem of a collection that was opened before', async () => {
    const phone = await world.signedInPhone();
    await phone.data.library.refreshCollection(FREE.id);

    await restartOffline(phone);

    expect(await open(phone, PROBLEM)).toEqual(PROBLEM);
  });

  test('answers unreachable for a problem that was never downloaded', async () => {
    const phone = await world.signedInPhone();

    await restartOffline(phone);

    expect(await open(phone, PROBLEM)).toBe('unreachable');
  });

  test("opens today's daily with no subscription", async () => {
    const phone = await world.signedInPhone();

    await restartOffline(phone);

    expect(await open(phone, TODAYS_DAILY)).toEqual(TODAYS_DAILY);
  });

  test('opens on a second phone a problem missed on the first', async () => {
    await (await world.signedInPhone()).solve({ result: 'wrong' });
    const second = await world.signedInPhone();

    await restartOffline(second);

    expect(await open(second, PROBLEM)).toEqual(PROBLEM);
  });

  test('opens on a second phone a past daily noted on the first', async () => {
    const first = await world.signedInPhone();
    first.addToNote(first.notes.createNote('Dailies').note, OLD_DAILY);
    await first.settle();
    const second = await world.signedInPhone();

    await restartOffline(second);

    expect(await open(second, OLD_DAILY)).toEqual(OLD_DAILY);
  });
});

describe('locks', () => {
  test('the sixth problem of a premium collection is locked', async () => {
    expect(await open(await world.signedInPhone(), LOCKED_PROBLEM)).toBe('locked');
  });

  test('subscribing completes a collection of which the device had the sample', async () => {
    const phone = await world.signedInPhone();
    await phone.data.library.refreshCollection(PREMIUM.id);

    await phone.subscribe();
    await restartOffline(phone);

    expect(await open(phone, LOCKED_PROBLEM)).toEqual(LOCKED_PROBLEM);
  });

  test.each([
    ['locks the sixth', LOCKED_PROBLEM, 'locked'],
    ['leaves open the fifth', PREMIUM.problems[4], PREMIUM.problems[4]],
  ])('expiry %s problem of a downloaded collection', async (_, problem, expected) => {
    const phone = await world.signedInPhone();
    await phone.subscribe(phone.proofLasting(DAY_MS));
    await phone.data.library.refreshCollection(PREMIUM.id);
    phone.link.cut();

    await world.wait(DAY_MS);

    expect(await open(phone, problem)).toEqual(expected);
  });

  test('expiry locks a problem fetched before this phone knew of the subscription', async () => {
    const [buyer, phone] = [await world.signedInPhone(), await world.signedInPhone()];
    await buyer.subscribe(buyer.proofLasting(DAY_MS));
    await open(phone, LOCKED_PROBLEM);
    await phone.reconnect();
    phone.link.cut();

    await world.wait(DAY_MS);

    expect(await open(phone, LOCKED_PROBLEM)).toBe('locked');
  });
});

test('looks up 101 problems in two requests', async () => {
  const phone = await world.signedInPhone();
  const ids = POOL.problems.slice(1, 102).map(({ id }) => id);

  await refreshProblems(phone.data.library, ids);

  expect(phone.link.log.filter((request) => request.startsWith('GET /v1/problems'))).toHaveLength(
    2,
  );
});

test('a mistyped id spoils no other in the same lookup', async () => {
  const { library } = (await world.signedInPhone()).data;

  await refreshProblems(library, ['not-an-id', PROBLEM.id]);

  expect(findOpenProblems(library.lists, [PROBLEM.id], false).complete).toBe(true);
});
