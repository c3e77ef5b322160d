import type { Attempt, Session } from '@atamakin/models';
import type { Device } from '../device';
import type { Records } from './records';

export type NewAttempt = Pick<Attempt, 'problemId' | 'mode' | 'result' | 'timeMs'> &
  Partial<Pick<Attempt, 'sessionId' | 'dailyDate'>>;

export type NewSession = Pick<
  Session,
  'mode' | 'collectionId' | 'order' | 'answerSec' | 'displaySec' | 'total'
>;

/** Each action shows in the snapshots before it returns. */
export interface PracticeActions {
  /** Resolves once the attempt is on the device, or the user has been told that it is not yet. */
  saveAttempt(attempt: NewAttempt): Promise<Attempt>;
  startSession(session: NewSession): Session;
  /** Scores the session from its attempts. One that has already ended is answered as it is. */
  endSession(id: string, state: 'finished' | 'abandoned'): Session;
  /** Abandons the session that this device left running, if there is one. */
  abandonOwnSession(): void;
}

export function createPracticeActions(
  records: Records,
  device: Device,
  commit: () => Promise<unknown>,
): PracticeActions {
  const { attempts, sessions } = records.tables;

  async function saveAttempt(attempt: NewAttempt): Promise<Attempt> {
    const row: Attempt = {
      id: device.newId(),
      problemId: attempt.problemId,
      sessionId: attempt.sessionId ?? null,
      mode: attempt.mode,
      result: attempt.result,
      timeMs: Math.round(attempt.timeMs),
      createdAt: device.now().toISOString(),
      dailyDate: attempt.dailyDate ?? null,
    };
    attempts.put({ row, synced: false });
    await commit();
    return row;
  }

  function startSession(session: NewSession): Session {
    abandonOwnSession();
    const id = device.newId();
    const startedAt = device.now().toISOString();
    records.ownSessionId.value = id;
    return saveSession({
      ...session,
      ...scoreOf([]),
      id,
      startedAt,
      endedAt: null,
      state: 'running',
    });
  }

  function endSession(id: string, state: 'finished' | 'abandoned'): Session {
    const session = sessions.get(id)?.row;
    if (!session) throw new Error('This session was never started');
    if (session.state !== 'running') return session;
    const score = scoreOf(records.store.getState().attempts.ofSession(id));
    return saveSession({ ...session, ...score, endedAt: device.now().toISOString(), state });
  }

  function abandonOwnSession(): void {
    const id = records.ownSessionId.value;
    if (id !== null && sessions.get(id)) endSession(id, 'abandoned');
  }

  function saveSession(row: Session): Session {
    sessions.put({ row, synced: false });
    void commit();
    return row;
  }

  return { saveAttempt, startSession, endSession, abandonOwnSession };
}

function scoreOf(attempts: readonly Attempt[]): Pick<Session, 'correct' | 'avgTimeMs'> {
  const totalMs = attempts.reduce((sum, { timeMs }) => sum + timeMs, 0);
  return {
    correct: attempts.filter(({ result }) => result === 'correct').length,
    avgTimeMs: attempts.length === 0 ? 0 : Math.round(totalMs / attempts.length),
  };
}
