import type { Attempt, Problem, Session } from '@atamakin/models';
import { randomUUID } from 'node:crypto';

export const DAY_MS = 24 * 60 * 60 * 1000;

export function aProblem(number: number): Problem {
  return {
    id: `p${number}`,
    collectionId: 'gold',
    number,
    sfen: '4k4/9/4P4/9/9/9/9/9/9 b G2r2b3g4s4n4l17p 1',
    mateLength: 1,
    instruction: 'Mate in 1',
    solution: ['G*5b'],
    altFirstMoves: [],
    hint: null,
    explanation: '',
    motifs: [],
    translations: {},
  };
}

export function aSession(fields: Partial<Session> = {}): Session {
  return {
    id: randomUUID(),
    mode: 'timeAttack',
    collectionId: 'gold',
    order: 'sequential',
    answerSec: 10,
    displaySec: null,
    total: 10,
    correct: 5,
    avgTimeMs: 4000,
    startedAt: '2026-03-01T09:00:00.000Z',
    endedAt: '2026-03-01T09:01:00.000Z',
    state: 'finished',
    ...fields,
  };
}

export function anAttempt(fields: Partial<Attempt> = {}): Attempt {
  return {
    id: randomUUID(),
    problemId: 'problem',
    sessionId: null,
    mode: 'normal',
    result: 'wrong',
    timeMs: 4000,
    createdAt: '2026-03-01T09:00:00.000Z',
    dailyDate: null,
    ...fields,
  };
}

/** The instant this many days after the epoch. */
export function onDay(day: number): string {
  return new Date(day * DAY_MS).toISOString();
}
