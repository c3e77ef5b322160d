import type { Changes, RecordBatch } from '@atamakin/models';
import type { PoolClient } from 'pg';
import { ApiError } from '../api-error';
import { inTransaction, type Database } from '../db/connection';
import { countRows, deletedNoteIds, idsNamedBy, type StoredRecords } from './records';
import {
  eraseItemsOfNotes,
  reserveChangeNumbers,
  selectPage,
  selectStored,
  upserts,
} from './statements';

export interface RecordRepository {
  /**
   * Shows `decide` what is stored under the ids that `sent` names, then stores the records that it
   * returns, at most one for each that was sent, under new change numbers. A deleted note loses
   * its items. All of this happens or none, and one user's calls take turns.
   */
  save(
    userId: string,
    sent: RecordBatch,
    decide: (stored: StoredRecords) => RecordBatch,
  ): Promise<void>;
  /** The `count` records whose change numbers come next after `after`. */
  readChanges(userId: string, after: number, count: number): Promise<Changes>;
}

export function createRecordRepository(db: Database): RecordRepository {
  return {
    async save(userId, sent, decide) {
      await inTransaction(db, async (client) => {
        const reserved = await reserveChangeNumbers(client, { userId, count: countRows(sent) });
        const stored = await selectStored(client, { userId, ...idsNamedBy(sent) });
        await write(client, userId, decide(stored.rows[0]), Number(reserved.rows[0].previous));
      });
    },

    async readChanges(userId, after, count) {
      const { rows } = await selectPage(db.$client, { userId, after, count });
      const [{ records, last, more }] = rows;
      return { ...records, cursor: Number(last ?? after), more };
    },
  };
}

async function write(
  client: PoolClient,
  userId: string,
  batch: RecordBatch,
  previousChangeNumber: number,
): Promise<void> {
  let changeNumber = previousChangeNumber;
  for (const { kind, upsert } of upserts) {
    if (batch[kind].length === 0) continue;
    const rows = batch[kind].map((record) => ({ userId, changeNumber: ++changeNumber, ...record }));
    const { rowCount } = await upsert(client, { rows: JSON.stringify(rows) });
    // Another user took one of these ids a moment ago. The next try refuses that row alone.
    if (rowCount !== rows.length) throw new ApiError('unavailable', 'Send this batch again');
  }
  const noteCollections = deletedNoteIds(batch);
  if (noteCollections.length > 0) await eraseItemsOfNotes(client, { noteCollections });
}
