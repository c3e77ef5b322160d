import { describe, expect, test } from 'vitest';
import { COUNT_IN_MS, giveAnswer, passTime, startDrill } from '@/practice/drills/drill';
import type { DrillSetup } from '@/practice/drills/setup';

const TIME_ATTACK: DrillSetup = {
  mode: 'timeAttack',
  order: 'sequential',
  count: 10,
  answerSec: 10,
  displaySec: null,
};
const FLASH: DrillSetup = {
  mode: 'flash',
  order: 'random',
  count: 10,
  answerSec: 5,
  displaySec: 2,
};

/** A drill whose first problem was shown when the clock read 0. */
function onFirstProblem(setup: DrillSetup, total = 3) {
  return passTime(startDrill(setup, total, -COUNT_IN_MS), 0);
}

describe('Time attack', () => {
  test('counts in before the first problem', () => {
    expect(passTime(startDrill(TIME_ATTACK, 3, 0), COUNT_IN_MS - 1).phase).toBe('countIn');
  });

  test('an answer just before the deadline counts', () => {
    const drill = giveAnswer(onFirstProblem(TIME_ATTACK), 'correct', 9999);

    expect(drill.outcomes).toEqual([{ result: 'correct', timeMs: 9999 }]);
  });

  test('a move at the deadline is a timeout', () => {
    const drill = giveAnswer(onFirstProblem(TIME_ATTACK), 'correct', 10_000);

    expect(drill.outcomes).toEqual([{ result: 'timeout', timeMs: 10_000 }]);
  });

  test('a timer that fires late times out one problem, at its answer time', () => {
    const drill = passTime(onFirstProblem(TIME_ATTACK), 60_000);

    expect(drill.outcomes).toEqual([{ result: 'timeout', timeMs: 10_000 }]);
  });

  test('an answer during the verdict changes nothing', () => {
    const timedOut = passTime(onFirstProblem(TIME_ATTACK), 10_000);

    expect(giveAnswer(timedOut, 'correct', 10_001)).toBe(timedOut);
  });

  test('the next problem gets its whole time, however late it opens', () => {
    const answered = giveAnswer(onFirstProblem(TIME_ATTACK), 'wrong', 500);

    expect(passTime(answered, 7000)).toMatchObject({ index: 1, phase: 'answer', deadline: 17_000 });
  });

  test('is over after the last verdict', () => {
    const answered = giveAnswer(onFirstProblem(TIME_ATTACK, 1), 'correct', 500);

    expect(passTime(answered, answered.deadline).phase).toBe('over');
  });
});

describe('Flash', () => {
  test('takes no answer while the position is on display', () => {
    expect(giveAnswer(onFirstProblem(FLASH), 'correct', 1999).outcomes).toEqual([]);
  });

  test('starts the countdown when the display time ends', () => {
    expect(passTime(onFirstProblem(FLASH), 2000)).toMatchObject({
      phase: 'answer',
      deadline: 7000,
    });
  });

  test('a timeout lasts the whole time that the board was up', () => {
    const hidden = passTime(onFirstProblem(FLASH), 2000);

    expect(passTime(hidden, 7000).outcomes).toEqual([{ result: 'timeout', timeMs: 7000 }]);
  });
});
