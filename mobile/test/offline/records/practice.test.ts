import { describe, expect, test } from 'vitest';
import { countSolved, progressOf } from '@/offline/records/progress';
import { FREE, PREMIUM, PROBLEM, TODAY, TODAYS_DAILY } from '../support/content';
import { setUpWorld } from '../support/world';

const world = setUpWorld();

describe('sessions', () => {
  async function phoneInDrill() {
    const phone = await world.signedInPhone();
    const { id } = phone.startDrill();
    await phone.solve({ sessionId: id, result: 'correct', timeMs: 2000 });
    await phone.solve({ sessionId: id, result: 'timeout', timeMs: 10_000 });
    return { phone, id };
  }

  test('scores a session from all of its attempts', async () => {
    const { phone, id } = await phoneInDrill();

    const session = phone.data.practiceActions.endSession(id, 'finished');

    expect(session).toMatchObject({ state: 'finished', correct: 1, avgTimeMs: 6000 });
  });

  test('abandons its own running session at launch, with its score', async () => {
    const { phone } = await phoneInDrill();

    await phone.restart();

    expect(phone.records.sessions).toMatchObject([{ state: 'abandoned', correct: 1, total: 3 }]);
  });

  test("leaves another device's running session alone at launch", async () => {
    await phoneInDrill();
    const other = await world.signedInPhone();

    await other.restart();

    expect(other.records.sessions).toMatchObject([{ state: 'running' }]);
  });

  test('never changes a session that has ended', async () => {
    const { phone, id } = await phoneInDrill();
    const finished = phone.data.practiceActions.endSession(id, 'finished');

    expect(phone.data.practiceActions.endSession(id, 'abandoned')).toBe(finished);
  });
});

describe('attempts', () => {
  test('rounds the fraction that a monotonic clock gives', async () => {
    const phone = await world.signedInPhone();

    await phone.solve({ timeMs: 1234.56 });

    expect((await world.signedInPhone()).records.attempts.all()).toMatchObject([{ timeMs: 1235 }]);
  });

  test('keeps a problem solved after a later miss', async () => {
    const phone = await world.signedInPhone();
    await phone.solve({ result: 'correct' });
    await world.wait(1000);
    await phone.solve({ result: 'wrong' });

    const progress = progressOf(PROBLEM.id, phone.records.attempts, phone.records.notes);

    expect(progress).toEqual({ solved: true, latest: 'wrong', noted: false });
  });

  test('orders attempts by when they were made, not when they arrived', async () => {
    const [tunnel, online] = [await world.signedInPhone(), await world.signedInPhone()];
    tunnel.link.cut();
    const earlier = await tunnel.solve();
    await world.wait(1000);
    const later = await online.solve();

    await tunnel.reconnect();
    await online.reconnect();

    expect(online.records.attempts.ofProblem(PROBLEM.id)).toEqual([earlier, later]);
  });

  test('counts a problem solved twice once', async () => {
    const phone = await world.signedInPhone();
    await phone.solve();
    await phone.solve();

    const counts = countSolved(phone.data.library.lists.outlines, phone.records.attempts);

    expect(Object.fromEntries(counts)).toEqual({ [FREE.id]: 1, [PREMIUM.id]: 0 });
  });

  test('finds daily attempts by their day', async () => {
    const phone = await world.signedInPhone();
    await phone.solve();
    const daily = await phone.solve({
      problemId: TODAYS_DAILY.id,
      mode: 'daily',
      dailyDate: TODAY,
    });

    expect(phone.records.attempts.ofDay(TODAY)).toEqual([daily]);
  });

  test.each(['daily', 'review'])(
    'does not take a %s for the last collection practised',
    async (mode) => {
      const phone = await world.signedInPhone();
      const inCollection = await phone.solve();
      await world.wait(1000);

      await phone.solve({ mode });

      expect(phone.records.attempts.lastInCollection).toEqual(inCollection);
    },
  );
});

describe('snapshots', () => {
  test('a new attempt changes only the attempts', async () => {
    const phone = await world.signedInPhone();
    const before = phone.records;

    await phone.solve();

    expect(phone.records.attempts).not.toBe(before.attempts);
    expect(phone.records.sessions).toBe(before.sessions);
    expect(phone.records.notes).toBe(before.notes);
  });

  test("a new attempt leaves other problems' lists the same arrays", async () => {
    const phone = await world.signedInPhone();
    await phone.solve();
    const before = phone.records.attempts.ofProblem(PROBLEM.id);

    await phone.solve({ problemId: FREE.problems[1].id });

    expect(phone.records.attempts.ofProblem(PROBLEM.id)).toBe(before);
  });

  test('syncing an attempt does not change the attempts', async () => {
    const phone = await world.signedInPhone();
    phone.link.cut();
    await phone.solve();
    const before = phone.records.attempts;

    await phone.reconnect();

    expect(phone.records.attempts).toBe(before);
  });
});
