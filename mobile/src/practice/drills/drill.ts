/** The course of a drill. Every `now` is a reading of one monotonic clock, in milliseconds. */
import type { DrillSetup } from './setup';

export const COUNT_IN_MS = 3000;

/** Flash's verdict is longer, to leave time to look at the position again. */
export const VERDICT_MS = { timeAttack: 1000, flash: 2000 } as const;

export type DrillResult = 'correct' | 'wrong' | 'timeout';

export interface Outcome {
  result: DrillResult;
  timeMs: number;
}

export interface Drill {
  setup: DrillSetup;
  total: number;
  /** Only Flash has `display`. */
  phase: 'countIn' | 'display' | 'answer' | 'verdict' | 'over';
  /** When the phase ends by itself. */
  deadline: number;
  /** The problem on the board, counted from 0, and when it was put there. */
  index: number;
  shownAt: number;
  /** One for each problem that has ended. */
  outcomes: readonly Outcome[];
}

export function startDrill(setup: DrillSetup, total: number, now: number): Drill {
  const deadline = now + COUNT_IN_MS;
  return { setup, total, phase: 'countIn', deadline, index: 0, shownAt: deadline, outcomes: [] };
}

/** Takes one step once the deadline has come, so a late call never skips a problem unseen. */
export function passTime(drill: Drill, now: number): Drill {
  if (now < drill.deadline) return drill;
  switch (drill.phase) {
    case 'countIn':
      return showProblem(drill, 0, now);
    case 'display':
      return { ...drill, phase: 'answer', deadline: drill.deadline + drill.setup.answerSec * 1000 };
    case 'answer':
      return endProblem(drill, 'timeout', now);
    case 'verdict':
      return isComplete(drill) ? stopDrill(drill) : showProblem(drill, drill.index + 1, now);
    case 'over':
      return drill;
  }
}

/** An answer at the deadline or after it is a timeout, whether or not a timer has fired yet. */
export function giveAnswer(drill: Drill, result: 'correct' | 'wrong', now: number): Drill {
  if (drill.phase !== 'answer') return drill;
  return endProblem(drill, now < drill.deadline ? result : 'timeout', now);
}

export function stopDrill(drill: Drill): Drill {
  return { ...drill, phase: 'over' };
}

export function isComplete(drill: Drill): boolean {
  return drill.outcomes.length === drill.total;
}

function showProblem(drill: Drill, index: number, now: number): Drill {
  const { displaySec, answerSec } = drill.setup;
  const phase = displaySec === null ? 'answer' : 'display';
  return { ...drill, phase, deadline: now + (displaySec ?? answerSec) * 1000, index, shownAt: now };
}

function endProblem(drill: Drill, result: DrillResult, now: number): Drill {
  const timeMs = Math.round(Math.min(now, drill.deadline) - drill.shownAt);
  const outcomes = [...drill.outcomes, { result, timeMs }];
  return { ...drill, phase: 'verdict', deadline: now + VERDICT_MS[drill.setup.mode], outcomes };
}
