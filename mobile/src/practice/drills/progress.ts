import type { Session } from '@atamakin/models';
import { accuracyOf } from './grades';

export interface Figures {
  /** As a whole percent. */
  accuracy: number;
  avgTimeMs: number;
}

export interface Progress {
  /** How many of the latest sessions `recent` covers. */
  span: number;
  recent: Figures;
  /** Covers as many sessions before those. A lone session is compared with itself. */
  earlier: Figures;
}

/** Sets the newer half of a trend against the older, so that one lucky session decides nothing. */
export function progressOf(oldestFirst: readonly Session[]): Progress {
  const span = Math.max(1, Math.floor(oldestFirst.length / 2));
  const recent = figuresOf(oldestFirst.slice(-span));
  if (oldestFirst.length === 1) return { span, recent, earlier: recent };
  return { span, recent, earlier: figuresOf(oldestFirst.slice(-2 * span, -span)) };
}

/** Over every problem of the sessions. The time is rounded to the tenth of a second that is shown. */
function figuresOf(sessions: readonly Session[]): Figures {
  let correct = 0;
  let total = 0;
  let timeMs = 0;
  for (const session of sessions) {
    correct += session.correct;
    total += session.total;
    timeMs += session.avgTimeMs * session.total;
  }
  return {
    accuracy: accuracyOf({ correct, total }),
    avgTimeMs: total === 0 ? 0 : 100 * Math.round(timeMs / total / 100),
  };
}
