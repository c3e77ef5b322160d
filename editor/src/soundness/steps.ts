import { stepsOf, type Move, type Position, type Step as PlayedStep } from '@atamakin/shogi';

/** A step that knows its place in the line. */
export interface Step extends PlayedStep {
  /** Counts from 1. */
  number: number;
  /** The moves left in the line, this one included. */
  left: number;
}

/** Throws if a move is illegal. */
export function numberedStepsOf(start: Position, line: readonly Move[]): Step[] {
  return stepsOf(start, line).map((step, index) => ({
    ...step,
    number: index + 1,
    left: line.length - index,
  }));
}

export function isAttack(step: Step): boolean {
  return step.number % 2 === 1;
}
