import { mergeSessions, type Attempt, type Session } from '@atamakin/models';
import type { Draft } from './draft';
import { REFUSALS, type RowRefusal } from './refusals';

export function applySession(draft: Draft, sent: Session): RowRefusal | undefined {
  if (draft.foreignIds.has(sent.id)) return REFUSALS.notYours;
  if (!draft.collectionIds.has(sent.collectionId)) return REFUSALS.unknownCollection;
  draft.sessions.accept(sent, mergeSessions(draft.sessions.get(sent.id) ?? sent, sent));
}

/** An attempt never changes once it is stored. */
export function applyAttempt(draft: Draft, sent: Attempt): RowRefusal | undefined {
  if (draft.foreignIds.has(sent.id)) return REFUSALS.notYours;
  if (sent.sessionId !== null && !draft.sessions.get(sent.sessionId)) {
    return draft.foreignIds.has(sent.sessionId) ? REFUSALS.notYours : REFUSALS.unknownSession;
  }
  if (!draft.problemIds.has(sent.problemId)) return REFUSALS.unknownProblem;
  draft.attempts.accept(sent, draft.attempts.get(sent.id) ?? sent);
}
