import type { RecordKind } from '@atamakin/models';
import type { Records, RefusedRow } from './records';

/** Puts every refused row back in the queue: a refused parent's children were refused with it. */
export function requeueRefused(records: Records): void {
  for (const refused of records.store.getState().refused) requeue(records, refused);
}

function requeue<Kind extends RecordKind>(records: Records, { kind, row }: RefusedRow<Kind>): void {
  records.tables[kind].put({ row, synced: false });
}

/** Gives up the device's version of a row. A note's items go with it. */
export function discardRefused(records: Records, { kind, row }: RefusedRow): void {
  const { tables } = records;
  if (!tables[kind].refused.has(row.id)) return;
  tables[kind].remove(row.id);
  if (kind === 'noteCollections') {
    tables.noteItems.removeWhere((item) => item.noteCollectionId === row.id);
  }
  // Only an attempt has no earlier version, which a pull from the start would bring back.
  if (kind !== 'attempts') records.cursor.value = null;
}
