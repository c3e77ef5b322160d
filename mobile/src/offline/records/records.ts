import {
  RECORD_KINDS,
  type RecordKind,
  type RecordOf,
  type Refusal,
  type Session,
} from '@atamakin/models';
import { createStore } from 'zustand/vanilla';
import type { Saver } from '../storage/saver';
import { StoredValue } from '../storage/stored-value';
import type { UserStorage } from '../storage/user-storage';
import { AttemptIndex, type Attempts } from './attempt-index';
import { compareText, SortedRows } from './groups';
import { NoteIndex, type Notes } from './note-index';
import { Table } from './table';

type Tables = { [Kind in RecordKind]: Table<RecordOf<Kind>> };

export type RefusedRow<Kinds extends RecordKind = RecordKind> = {
  [Kind in Kinds]: { kind: Kind; row: RecordOf<Kind>; reason: Refusal };
}[Kinds];

export interface RecordsState {
  attempts: Attempts;
  /** Newest first. */
  sessions: readonly Session[];
  notes: Notes;
  /** How many rows are still to be uploaded. */
  waiting: number;
  refused: readonly RefusedRow[];
}

const NONE_REFUSED: readonly RefusedRow[] = [];

/** The device's copy of one user's records, held in memory and written through to storage. */
export class Records {
  private readonly attemptIndex = new AttemptIndex();
  private readonly sessionIndex = new SortedRows<Session>((a, b) =>
    compareText(b.startedAt, a.startedAt),
  );
  private readonly noteIndex = new NoteIndex();
  private readonly saver: Saver;

  readonly tables: Tables = {
    sessions: new Table('sessions', this.sessionIndex),
    attempts: new Table('attempts', this.attemptIndex),
    noteCollections: new Table('noteCollections', this.noteIndex.ofCollections),
    noteItems: new Table('noteItems', this.noteIndex.ofItems),
  };
  readonly store = createStore<RecordsState>(() => this.snapshot());
  /** The server's number for the last change pulled. Null asks for everything. */
  readonly cursor: StoredValue<number | null>;
  /** The last session started here. Any other running session is another device's. */
  readonly ownSessionId: StoredValue<string | null>;

  private constructor(
    saver: Saver,
    cursor: Records['cursor'],
    ownSessionId: Records['ownSessionId'],
  ) {
    this.saver = saver;
    this.cursor = cursor;
    this.ownSessionId = ownSessionId;
    // The cursor must never claim rows that the device lacks. So it is written after the rows
    // when it advances, and before them when it is rewound.
    const rewind = { pendingWrites: () => (cursor.value === null ? cursor.pendingWrites() : []) };
    saver.track(rewind, ownSessionId, ...RECORD_KINDS.map((kind) => this.tables[kind]), cursor);
  }

  static async open(storage: UserStorage, saver: Saver): Promise<Records> {
    const [cursor, ownSessionId] = await Promise.all([
      StoredValue.open<number | null>(storage, 'cursor', null),
      StoredValue.open<string | null>(storage, 'own-session', null),
    ]);
    const records = new Records(saver, cursor, ownSessionId);
    const whole = await Promise.all(RECORD_KINDS.map((kind) => records.tables[kind].load(storage)));
    // A pull from the start brings back what a damaged page held.
    if (whole.includes(false)) cursor.value = null;
    records.dropItemsOfDeletedNotes();
    records.store.setState(records.snapshot());
    return records;
  }

  /** Shows the tables' changes at once, and answers whether they reached the device. */
  commit(): Promise<boolean> {
    this.store.setState(this.snapshot());
    return this.saver.save();
  }

  /** The server erases a deleted note's items by itself, so they need no tombstones. */
  dropItemsOfDeletedNotes(): void {
    const { noteCollections, noteItems } = this.tables;
    const deleted = new Set(
      noteCollections.filter((note) => note.deletedAt !== null).map(({ id }) => id),
    );
    if (deleted.size > 0) noteItems.removeWhere((item) => deleted.has(item.noteCollectionId));
  }

  private snapshot(): RecordsState {
    const refused = RECORD_KINDS.flatMap((kind) => this.refusedOf(kind));
    return {
      attempts: this.attemptIndex.snapshot(),
      sessions: this.sessionIndex.snapshot(),
      notes: this.noteIndex.snapshot(),
      waiting: RECORD_KINDS.reduce((sum, kind) => sum + this.tables[kind].waiting.size, 0),
      refused: refused.length > 0 ? refused : NONE_REFUSED,
    };
  }

  private refusedOf<Kind extends RecordKind>(kind: Kind): RefusedRow<Kind>[] {
    return Array.from(this.tables[kind].refused.values(), (refused) => ({ kind, ...refused }));
  }
}
