import { playMove, type Move, type Position } from '@atamakin/shogi';

/** One move of a line, with the positions on either side of it. */
export interface Step {
  before: Position;
  move: Move;
  after: Position;
  /** Counts from 1. */
  number: number;
  /** The moves left in the line, this one included. */
  left: number;
}

/** Throws if a move is illegal. */
export function stepsOf(start: Position, line: readonly Move[]): Step[] {
  let after = start;
  return line.map((move, index) => {
    const before = after;
    after = playMove(before, move);
    return { before, move, after, number: index + 1, left: line.length - index };
  });
}

export function isAttack(step: Step): boolean {
  return step.number % 2 === 1;
}
