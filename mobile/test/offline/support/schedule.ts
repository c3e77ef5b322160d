import fc from 'fast-check';
import { FREE } from './content';
import { HOUR_MS } from './phone';

/** What the user did on either phone, kept apart from the code under test. */
export class Ledger {
  attempts = [];
  sessions = [];
  notes = [];
  items = [];
  removedIds = new Set();

  survivingNotes() {
    return this.notes.filter(({ id }) => !this.removedIds.has(id));
  }

  /** An item that was both removed and added again may end either way, so it is left out. */
  survivingItems() {
    return this.items.filter(
      (item) => !this.removedIds.has(item.id) && !this.removedIds.has(item.noteCollectionId),
    );
  }
}

function pick(rows, choice) {
  return rows[choice % rows.length];
}

function onNote(act) {
  return (context, choice) => {
    const note = pick(context.phone.records.notes.collections, choice);
    if (note) act(context, note, choice);
  };
}

function onItem(act) {
  return (context, choice) => {
    const { collections, itemsOf } = context.phone.records.notes;
    const item = pick(
      collections.flatMap(({ id }) => itemsOf(id)),
      choice,
    );
    if (item) act(context, item, choice);
  };
}

const EDITS = {
  async solve({ phone, ledger }, choice) {
    ledger.attempts.push(await phone.solve({ problemId: pick(FREE.problems, choice).id }));
  },
  async drill({ phone, ledger }, choice) {
    const session = phone.startDrill();
    ledger.sessions.push(session);
    ledger.attempts.push(await phone.solve({ mode: 'timeAttack', sessionId: session.id }));
    if (choice % 2 === 0) phone.data.practiceActions.endSession(session.id, 'finished');
  },
  createNote({ phone, ledger }, choice) {
    ledger.notes.push(phone.notes.createNote(`Note ${choice}`).note);
  },
  renameNote: onNote(({ phone }, note, choice) =>
    phone.notes.renameNote(note.id, `Renamed ${choice}`),
  ),
  deleteNote: onNote(({ phone, ledger }, note) => {
    phone.notes.deleteNote(note.id);
    ledger.removedIds.add(note.id);
  }),
  reverseNotes({ phone }) {
    phone.notes.reorderNotes(phone.records.notes.collections.map(({ id }) => id).reverse());
  },
  addItem: onNote(({ phone, ledger }, note, choice) => {
    const { item } = phone.addToNote(note, pick(FREE.problems, choice));
    if (item) ledger.items.push(item);
  }),
  editItem: onItem(({ phone }, item, choice) =>
    phone.notes.editItem(item.id, { memo: `Memo ${choice}` }),
  ),
  removeItem: onItem(({ phone, ledger }, item) => {
    phone.notes.removeItem(item.id);
    ledger.removedIds.add(item.id);
  }),
};

const EVENTS = {
  loseRequests: ({ phone }, choice) => (phone.link.requestsLeft = choice % 3),
  loseReplies: ({ phone }) => (phone.link.losesReplies = true),
  skewClock: ({ phone }, choice) => (phone.clockSkewMs = (choice - 50) * HOUR_MS),
  wait: ({ world }, choice) => world.wait(choice * 100),
  restart: ({ phone }) => phone.restart(),
  async reconnect({ phone }) {
    phone.link.mend();
    await phone.data.syncNow();
  },
  async dieWhileSyncing({ phone }, choice) {
    phone.disk.writesLeft = choice % 6;
    phone.link.mend();
    await phone.data.syncNow();
    phone.link.cut();
    await phone.restart();
  },
  async editDuringUpload(context, choice) {
    const edit = pick(Object.values(EDITS), choice);
    const release = context.phone.link.hold(pick(['POST /v1/sync', 'GET /v1/sync'], choice));
    await edit(context, choice);
    await context.phone.settle();
    // Adding 60 picks the same row from a list of up to six, and gives it other text.
    await edit(context, choice + 60);
    release();
  },
};

const STEPS = { ...EDITS, ...EVENTS };

export const stepArbitrary = fc.record({
  phone: fc.constantFrom(0, 1),
  name: fc.noBias(fc.constantFrom(...Object.keys(STEPS))),
  choice: fc.nat(100),
});

/** Gives both phones a note with an item, so that even a short schedule can conflict. */
export const OPENING_STEPS = [
  { phone: 0, name: 'createNote', choice: 0 },
  { phone: 0, name: 'addItem', choice: 0 },
  { phone: 1, name: 'reconnect', choice: 0 },
];

export async function takeStep({ name, choice }, context) {
  await STEPS[name](context, choice);
  await context.phone.settle();
}
