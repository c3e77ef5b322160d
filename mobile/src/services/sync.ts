import {
  attemptSchema,
  changesSchema,
  noteCollectionSchema,
  noteItemSchema,
  sessionSchema,
  verdictsSchema,
  type Changes,
  type RecordBatch,
  type Verdicts,
} from '@atamakin/models';
import type { AxiosInstance } from 'axios';
import { soundRows } from './sound-rows';

const pageSchema = changesSchema.extend({
  attempts: soundRows(attemptSchema),
  sessions: soundRows(sessionSchema),
  noteCollections: soundRows(noteCollectionSchema),
  noteItems: soundRows(noteItemSchema),
});

export async function uploadRecords(http: AxiosInstance, batch: RecordBatch): Promise<Verdicts> {
  const { data } = await http.post('/v1/sync', batch);
  return verdictsSchema.parse(data);
}

/** One page of what changed after the cursor. A first pull has no cursor. */
export async function fetchChanges(http: AxiosInstance, after: number | null): Promise<Changes> {
  const { data } = await http.get('/v1/sync', { params: { after } });
  return pageSchema.parse(data);
}
