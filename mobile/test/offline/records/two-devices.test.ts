import fc from 'fast-check';
import { expect, test } from 'vitest';
import { setUpWorld } from '../support/world';
import { Ledger, OPENING_STEPS, stepArbitrary, takeStep } from '../support/schedule';

const world = setUpWorld();

const numRuns = Number(process.env.SYNC_SCHEDULES ?? 100);

function contentsOf({ records: { attempts, sessions, notes, waiting, refused } }) {
  const byId = (a, b) => a.id.localeCompare(b.id);
  return {
    attempts: [...attempts.all()].sort(byId),
    sessions: [...sessions].sort(byId),
    notes: notes.collections,
    items: notes.problemIds().flatMap(notes.itemsWith).sort(byId),
    waiting,
    refused,
  };
}

function idsOf(rows) {
  return rows.map(({ id }) => id).sort();
}

async function runSchedule(steps) {
  const phones = [await world.signedInPhone(), await world.signedInPhone()];
  const ledger = new Ledger();
  for (const step of steps) await takeStep(step, { world, phone: phones[step.phone], ledger });
  for (const phone of [...phones, phones[0]]) {
    phone.link.mend();
    await phone.data.syncNow();
  }
  const newPhone = await world.signedInPhone();
  return { ledger, copies: [...phones, newPhone].map(contentsOf) };
}

test(
  'two devices converge, with no record lost or doubled',
  { timeout: 60_000 + numRuns * 1000 },
  async () => {
    const schedules = fc.array(stepArbitrary, { minLength: 5, maxLength: 40, size: 'max' });
    const converges = fc.asyncProperty(schedules, async (steps) => {
      const { ledger, copies } = await runSchedule([...OPENING_STEPS, ...steps]);
      const [first, second, fromServer] = copies;

      expect(first).toEqual(fromServer);
      expect(second).toEqual(fromServer);
      expect(idsOf(fromServer.attempts)).toEqual(idsOf(ledger.attempts));
      expect(idsOf(fromServer.sessions)).toEqual(idsOf(ledger.sessions));
      expect(idsOf(fromServer.notes)).toEqual(idsOf(ledger.survivingNotes()));
      expect(idsOf(fromServer.items)).toEqual(
        expect.arrayContaining(idsOf(ledger.survivingItems())),
      );
    });

    await fc.assert(
      converges.afterEach(() => world.reset()),
      { seed: 5, numRuns },
    );
  },
);
