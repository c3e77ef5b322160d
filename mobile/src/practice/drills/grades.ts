import type { DrillMode, Session } from '@atamakin/models';

export const TREND_LENGTH = 30;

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

/** The finished sessions that beat every earlier one of their collection, mode and answer time. */
export function personalBestIds(newestFirst: readonly Session[]): Set<string> {
  const records = new Map<string, number>();
  const ids = new Set<string>();
  for (const session of newestFirst.filter(isFinished).reverse()) {
    const contest = `${session.collectionId} ${session.mode} ${session.answerSec}`;
    if (session.correct > (records.get(contest) ?? 0)) {
      records.set(contest, session.correct);
      ids.add(session.id);
    }
  }
  return ids;
}

function isFinished(session: Session): boolean {
  return session.state === 'finished';
}
