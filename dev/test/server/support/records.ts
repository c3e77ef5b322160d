import { randomUUID } from 'node:crypto';
import {
  MINUTE_MS,
  noteItemId,
  type Attempt,
  type NoteCollection,
  type NoteItem,
  type Session,
} from '@atamakin/models';
import { instantAfter } from '@atamakin/server/time';
import { fakeReceipt, type FakePurchase } from '../../../server/fake-formats';
import { NOW, sampler } from './content';

export function minutesFromNow(minutes: number) {
  return instantAfter(new Date(NOW), minutes * MINUTE_MS);
}

export function times<Value>(count: number, make: (index: number) => Value) {
  return Array.from({ length: count }, (_, index) => make(index));
}

export function idsOf(rows: { id: string }[]) {
  return rows.map((row) => row.id);
}

const AN_HOUR_AGO = minutesFromNow(-60);

export function anAttempt(fields: Partial<Attempt> = {}): Attempt {
  return {
    id: randomUUID(),
    problemId: sampler.problems[0].id,
    sessionId: null,
    mode: 'normal',
    result: 'correct',
    timeMs: 4200,
    createdAt: AN_HOUR_AGO,
    dailyDate: null,
    ...fields,
  };
}

export function aSession(fields: Partial<Session> = {}): Session {
  return {
    id: randomUUID(),
    mode: 'timeAttack',
    collectionId: sampler.id,
    order: 'random',
    answerSec: 10,
    displaySec: null,
    total: 3,
    correct: 2,
    avgTimeMs: 5100,
    startedAt: AN_HOUR_AGO,
    endedAt: minutesFromNow(-59),
    state: 'finished',
    ...fields,
  };
}

export function aNote(fields: Partial<NoteCollection> = {}): NoteCollection {
  return {
    id: randomUUID(),
    name: 'Weak silvers',
    sortOrder: 0,
    createdAt: AN_HOUR_AGO,
    updatedAt: AN_HOUR_AGO,
    movedAt: null,
    deletedAt: null,
    ...fields,
  };
}

export function anItem(note: NoteCollection, fields: Partial<NoteItem> = {}): NoteItem {
  const { problemId = sampler.problems[0].id } = fields;
  return {
    id: noteItemId(note.id, problemId),
    noteCollectionId: note.id,
    problemId,
    tag: 'weak',
    memo: 'Look at the gold first',
    sortOrder: 0,
    addedAt: AN_HOUR_AGO,
    updatedAt: AN_HOUR_AGO,
    deletedAt: null,
    ...fields,
  };
}

export function newCredentials() {
  return { email: `${randomUUID()}@example.com`, password: 'correct horse' };
}

/** A purchase that lasts an hour. */
export function aProof(fields: Partial<FakePurchase> = {}) {
  const purchase = {
    purchaseId: randomUUID(),
    productId: 'monthly',
    expiresAt: minutesFromNow(60),
  };
  return { store: 'appStore', receipt: fakeReceipt({ ...purchase, ...fields }) };
}

export function oneOfEach() {
  const [session, note] = [aSession(), aNote()];
  return {
    sessions: [session],
    attempts: [anAttempt({ sessionId: session.id })],
    noteCollections: [note],
    noteItems: [anItem(note)],
  };
}
