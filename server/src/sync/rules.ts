import {
  attemptSchema,
  LIMITS,
  sessionSchema,
  type Changes,
  type Upload,
  type Verdicts,
} from '@atamakin/models';
import { ApiError } from '../api-error';
import type { Services } from '../services';
import { changesOf, startDraft } from './draft';
import { applyNote, applyNoteItem } from './note-rules';
import { applyAttempt, applySession } from './practice-rules';
import { countRows } from './records';
import { sentItemSchema, sentNoteSchema } from './sent-notes';
import { SentRows } from './sent-rows';

/** Safe to repeat. A row is answered as saved only after its transaction has committed. */
export async function saveUpload(
  { repositories, clock }: Services,
  userId: string,
  upload: Upload,
): Promise<Verdicts> {
  if (countRows(upload) > LIMITS.batchRows) {
    throw new ApiError('tooLarge', `A batch has at most ${LIMITS.batchRows} rows`);
  }
  const sessions = new SentRows(sessionSchema, upload.sessions);
  const attempts = new SentRows(attemptSchema, upload.attempts);
  const notes = new SentRows(sentNoteSchema, upload.noteCollections);
  const items = new SentRows(sentItemSchema, upload.noteItems);
  const sent = {
    sessions: sessions.rows,
    attempts: attempts.rows,
    noteCollections: notes.rows,
    noteItems: items.rows,
  };

  await repositories.records.save(userId, sent, (stored) => {
    const draft = startDraft(stored, clock());
    sessions.apply((session) => applySession(draft, session));
    attempts.apply((attempt) => applyAttempt(draft, attempt));
    notes.apply((note) => applyNote(draft, note));
    items.apply((item) => applyNoteItem(draft, item));
    return changesOf(draft);
  });

  return {
    sessions: sessions.verdicts,
    attempts: attempts.verdicts,
    noteCollections: notes.verdicts,
    noteItems: items.verdicts,
  };
}

export function readChanges(
  { repositories }: Services,
  userId: string,
  after: number,
): Promise<Changes> {
  return repositories.records.readChanges(userId, after, LIMITS.batchRows);
}
