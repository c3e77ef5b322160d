import {
  LIMITS,
  mergeNoteCollections,
  mergeNoteItems,
  mergeSessions,
  RECORD_KINDS,
  type Changes,
  type RecordBatch,
  type RecordKind,
  type RecordOf,
  type Verdict,
} from '@atamakin/models';
import type { AxiosInstance } from 'axios';
import { shallow } from 'zustand/vanilla/shallow';
import { fetchChanges, uploadRecords } from '@/services/sync';
import type { Records } from './records';
import type { Table } from './table';

/** Uploads what is waiting, then pulls what changed. It can be cut off and repeated at any point. */
export async function syncRecords(records: Records, http: AxiosInstance): Promise<void> {
  await upload(records, http);
  await pull(records, http);
}

async function upload(records: Records, http: AxiosInstance): Promise<void> {
  while (records.store.getState().waiting > 0) {
    const batch = nextBatch(records);
    const verdicts = await uploadRecords(http, batch);
    for (const kind of RECORD_KINDS) applyVerdicts(records, kind, batch[kind], verdicts[kind]);
    await records.commit();
  }
}

function nextBatch({ tables }: Records): RecordBatch {
  let room: number = LIMITS.batchRows;
  function take<Row>(waiting: Iterable<Row>): Row[] {
    const rows = Array.from(waiting).slice(0, room);
    room -= rows.length;
    return rows;
  }
  return {
    sessions: take(tables.sessions.waiting.values()),
    attempts: take(tables.attempts.waiting.values()),
    noteCollections: take(deletionsFirst(tables.noteCollections.waiting.values())),
    noteItems: take(deletionsFirst(tables.noteItems.waiting.values())),
  };
}

/** At a limit, the server must hear of a removal before the addition that it made room for. */
function deletionsFirst<Row extends { deletedAt: string | null }>(rows: Iterable<Row>): Row[] {
  return Array.from(rows).sort(
    (a, b) => Number(a.deletedAt === null) - Number(b.deletedAt === null),
  );
}

function applyVerdicts<Kind extends RecordKind>(
  records: Records,
  kind: Kind,
  sent: RecordOf<Kind>[],
  verdicts: Verdict[],
): void {
  const table = records.tables[kind];
  sent.forEach((row, position) => {
    // A row edited during the upload is not the version that was judged, so it goes on waiting.
    if (table.get(row.id)?.row !== row) return;
    const verdict = verdicts[position];
    if (verdict.status === 'saved') table.put({ row, synced: true });
    else table.put({ row, synced: false, refusal: verdict.reason });
  });
}

async function pull(records: Records, http: AxiosInstance): Promise<void> {
  let more = true;
  while (more) {
    const after = records.cursor.value;
    const changes = await fetchChanges(http, after);
    // Discarding a refused row rewinds the cursor, and this page must not undo that.
    if (records.cursor.value !== after) continue;
    applyChanges(records, changes);
    await records.commit();
    more = changes.more;
  }
}

function applyChanges(records: Records, changes: Changes): void {
  const { tables } = records;
  takeRows(tables.sessions, changes.sessions, mergeSessions);
  takeRows(tables.attempts, changes.attempts, (pulled) => pulled);
  takeRows(tables.noteCollections, changes.noteCollections, mergeNoteCollections);
  const items = changes.noteItems.filter(
    (item) => !tables.noteCollections.get(item.noteCollectionId)?.row.deletedAt,
  );
  takeRows(tables.noteItems, items, mergeNoteItems);
  if (changes.noteCollections.some((note) => note.deletedAt)) records.dropItemsOfDeletedNotes();
  records.cursor.value = changes.cursor;
}

/** The server's row replaces a synced copy, and is merged with an unsynced one. */
function takeRows<Row extends { id: string }>(
  table: Table<Row>,
  rows: Row[],
  merge: (pulled: Row, own: Row) => Row,
): void {
  for (const pulled of rows) {
    const own = table.get(pulled.id);
    if (own?.synced && shallow(own.row, pulled)) continue;
    const row = own && !own.synced ? merge(pulled, own.row) : pulled;
    if (shallow(row, pulled)) table.put({ row, synced: true });
    else table.put({ row, synced: false, refusal: own?.refusal });
  }
}
