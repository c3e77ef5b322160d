import { RECORD_KINDS, type RecordBatch, type RecordKind, type RecordOf } from '@atamakin/models';
import { deletedNoteIds, idsNamedBy, type StoredRecords } from '@atamakin/server/sync/records';
import type { RecordRepository } from '@atamakin/server/sync/repository';
import type { Content } from './content';
import { deleteWhere } from './delete-where';
import { recordsIn, userOf, type MemoryUser, type RecordTable, type Users } from './users';

/** Neither method awaits anything, so each call is whole and calls take turns. */
export function createMemoryRecords({ collections }: Content, users: Users): RecordRepository {
  const collectionIds = collections.map(({ id }) => id);
  const problemIds = new Set(collections.flatMap(({ problems }) => problems.map(({ id }) => id)));

  function readStored(owner: MemoryUser, sent: RecordBatch): StoredRecords {
    const named = idsNamedBy(sent);
    const others = [...users.values()].filter((user) => user !== owner);
    return {
      own: batchOf(owner, (table, kind) =>
        kind === 'noteItems'
          ? recordsIn(table)
          : named[kind].flatMap((id) => table.get(id)?.record ?? []),
      ),
      foreignIds: RECORD_KINDS.flatMap((kind) =>
        named[kind].filter((id) => others.some((user) => user.records[kind].has(id))),
      ),
      problemIds: named.problems.filter((id) => problemIds.has(id)),
      collectionIds,
      ...countNotes(owner),
    };
  }

  return {
    async save(userId, sent, decide) {
      const owner = userOf(users, userId);
      const batch = decide(readStored(owner, sent));
      for (const kind of RECORD_KINDS) write(owner, kind, batch[kind]);
      const deleted = deletedNoteIds(batch);
      deleteWhere(owner.records.noteItems, ({ record }) =>
        deleted.includes(record.noteCollectionId),
      );
    },

    async readChanges(userId, after, count) {
      const owner = userOf(users, userId);
      const upcoming = changeNumbersOf(owner).filter((changeNumber) => changeNumber > after);
      const cursor = upcoming.slice(0, count).at(-1) ?? after;
      const page = batchOf(owner, (table) =>
        [...table.values()]
          .filter(({ changeNumber }) => changeNumber > after && changeNumber <= cursor)
          .sort((a, b) => a.changeNumber - b.changeNumber)
          .map(({ record }) => record),
      );
      return { ...page, cursor, more: upcoming.length > count };
    },
  };
}

function batchOf(
  { records }: MemoryUser,
  select: <Row>(table: RecordTable<Row>, kind: RecordKind) => Row[],
): RecordBatch {
  return {
    sessions: select(records.sessions, 'sessions'),
    attempts: select(records.attempts, 'attempts'),
    noteCollections: select(records.noteCollections, 'noteCollections'),
    noteItems: select(records.noteItems, 'noteItems'),
  };
}

function countNotes({ records }: MemoryUser): Pick<StoredRecords, 'noteCount' | 'itemCounts'> {
  const itemCounts: Record<string, number> = {};
  for (const { noteCollectionId, deletedAt } of recordsIn(records.noteItems)) {
    if (deletedAt === null) itemCounts[noteCollectionId] = (itemCounts[noteCollectionId] ?? 0) + 1;
  }
  const notes = recordsIn(records.noteCollections).filter((note) => note.deletedAt === null);
  return { noteCount: notes.length, itemCounts };
}

function write<Kind extends RecordKind>(
  owner: MemoryUser,
  kind: Kind,
  records: RecordOf<Kind>[],
): void {
  for (const record of records) {
    owner.records[kind].set(record.id, { record, changeNumber: ++owner.lastChangeNumber });
  }
}

function changeNumbersOf({ records }: MemoryUser): number[] {
  return RECORD_KINDS.flatMap((kind) =>
    [...records[kind].values()].map((row) => row.changeNumber),
  ).sort((a, b) => a - b);
}
