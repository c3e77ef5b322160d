import type { DrillMode, Session } from '@atamakin/models';

const TREND_LENGTH = 30;

/** Null lets every mode, or every collection, through. */
export interface GradeFilter {
  mode: DrillMode | null;
  collectionId: string | null;
}

export const NO_FILTER: GradeFilter = { mode: null, collectionId: null };

export interface Score {
  correct: number;
  total: number;
}

/** Sessions compete for a personal best when these are the same. */
export type Contest = Pick<Session, 'collectionId' | 'mode' | 'answerSec'>;

/** As a whole percent. */
export function accuracyOf({ correct, total }: Score): number {
  return total === 0 ? 0 : Math.round((100 * correct) / total);
}

export function filterSessions(
  sessions: readonly Session[],
  { mode, collectionId }: GradeFilter,
): Session[] {
  return sessions.filter(
    (session) =>
      (mode === null || session.mode === mode) &&
      (collectionId === null || session.collectionId === collectionId),
  );
}

/** The sessions that the chart plots: the latest finished ones, oldest first. */
export function trendOf(newestFirst: readonly Session[]): Session[] {
  return newestFirst.filter(isFinished).slice(0, TREND_LENGTH).reverse();
}

/** The finished sessions that beat every earlier one of their contest. */
export function personalBestIds(newestFirst: readonly Session[]): Set<string> {
  const records = new Map<string, number>();
  const ids = new Set<string>();
  for (const session of newestFirst.filter(isFinished).reverse()) {
    const contest = keyOf(session);
    if (session.correct > (records.get(contest) ?? 0)) {
      records.set(contest, session.correct);
      ids.add(session.id);
    }
  }
  return ids;
}

/** The most correct answers in a finished session of the contest, or 0. */
export function bestScoreOf(sessions: readonly Session[], contest: Contest): number {
  const key = keyOf(contest);
  return sessions
    .filter((session) => isFinished(session) && keyOf(session) === key)
    .reduce((best, { correct }) => Math.max(best, correct), 0);
}

function keyOf({ collectionId, mode, answerSec }: Contest): string {
  return `${collectionId} ${mode} ${answerSec}`;
}

function isFinished(session: Session): boolean {
  return session.state === 'finished';
}
