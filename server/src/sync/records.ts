import { RECORD_KINDS, type RecordBatch, type RecordKind } from '@atamakin/models';

/** The ids that a batch holds or refers to. */
export type NamedIds = Record<RecordKind | 'problems' | 'collections', string[]>;

/** What is stored under the ids that a batch names. */
export interface StoredRecords {
  /** The user's records. Note items are also found by their note and problem. */
  own: RecordBatch;
  /** The ids that belong to other users. */
  foreignIds: string[];
  problemIds: string[];
  collectionIds: string[];
  /** How many notes the user has in all. Deleted notes and removed items are never counted. */
  noteCount: number;
  /** How many items each named note has, where it has any. */
  itemCounts: Record<string, number>;
}

export function idsNamedBy({
  sessions,
  attempts,
  noteCollections,
  noteItems,
}: RecordBatch): NamedIds {
  return {
    sessions: [...idsOf(sessions), ...attempts.flatMap((attempt) => attempt.sessionId ?? [])],
    attempts: idsOf(attempts),
    noteCollections: [...idsOf(noteCollections), ...noteItems.map((item) => item.noteCollectionId)],
    noteItems: idsOf(noteItems),
    problems: [...attempts, ...noteItems].map((record) => record.problemId),
    collections: sessions.map((session) => session.collectionId),
  };
}

export function countRows(batch: Record<RecordKind, unknown[]>): number {
  return RECORD_KINDS.reduce((count, kind) => count + batch[kind].length, 0);
}

export function deletedNoteIds({ noteCollections }: RecordBatch): string[] {
  return idsOf(noteCollections.filter((note) => note.deletedAt !== null));
}

function idsOf(records: { id: string }[]): string[] {
  return records.map((record) => record.id);
}
