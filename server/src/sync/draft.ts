import { isDeepStrictEqual } from 'node:util';
import type { Attempt, NoteCollection, NoteItem, RecordBatch, Session } from '@atamakin/models';
import type { StoredRecords } from './records';

/** One kind of a user's records: those that were stored, overlaid with those accepted so far. */
class DraftTable<Row extends { id: string }> {
  private readonly rows: Map<string, Row>;
  private readonly changed = new Map<string, Row>();

  constructor(stored: Row[]) {
    this.rows = new Map(stored.map((row) => [row.id, row]));
  }

  get(id: string): Row | undefined {
    return this.rows.get(id);
  }

  /**
   * Accepts `merged` as the outcome of `sent`. When they differ it counts as a change even if it
   * is what was stored, so that the sender's next pull corrects its copy.
   */
  accept(sent: Row, merged: Row): void {
    if (isDeepStrictEqual(merged, this.get(sent.id)) && isDeepStrictEqual(merged, sent)) return;
    this.rows.set(sent.id, merged);
    this.changed.set(sent.id, merged);
  }

  changes(): Row[] {
    return [...this.changed.values()];
  }
}

/** A user's records while an upload is applied to them, row by row, in memory. */
export interface Draft {
  sessions: DraftTable<Session>;
  attempts: DraftTable<Attempt>;
  noteCollections: DraftTable<NoteCollection>;
  noteItems: DraftTable<NoteItem>;
  foreignIds: Set<string>;
  problemIds: Set<string>;
  collectionIds: Set<string>;
  noteCount: number;
  itemCounts: Map<string, number>;
  takenSlots: Set<string>;
  now: Date;
}

/** A note has room for one item of each problem. */
export function slotOf(item: NoteItem): string {
  return `${item.noteCollectionId}/${item.problemId}`;
}

export function startDraft({ own, ...stored }: StoredRecords, now: Date): Draft {
  return {
    sessions: new DraftTable(own.sessions),
    attempts: new DraftTable(own.attempts),
    noteCollections: new DraftTable(own.noteCollections),
    noteItems: new DraftTable(own.noteItems),
    foreignIds: new Set(stored.foreignIds),
    problemIds: new Set(stored.problemIds),
    collectionIds: new Set(stored.collectionIds),
    noteCount: stored.noteCount,
    itemCounts: new Map(Object.entries(stored.itemCounts)),
    takenSlots: new Set(own.noteItems.map(slotOf)),
    now,
  };
}

export function changesOf(draft: Draft): RecordBatch {
  return {
    sessions: draft.sessions.changes(),
    attempts: draft.attempts.changes(),
    noteCollections: draft.noteCollections.changes(),
    noteItems: draft.noteItems.changes(),
  };
}
