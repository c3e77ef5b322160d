import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { drawRounds } from '@/practice/drills/draw';
import { COUNT_IN_MS, VERDICT_MS } from '@/practice/drills/drill';
import { createDrillStore } from '@/stores/drill';
import { aProblem, aSession } from './records';

const rounds = drawRounds([aProblem(1), aProblem(2)], 'all');

function startRun() {
  const actions = {
    startSession: vi.fn(() => aSession({ id: 'run' })),
    saveAttempt: vi.fn(),
    endSession: vi.fn(),
  };
  const setup = {
    mode: 'timeAttack',
    order: 'sequential',
    count: 10,
    answerSec: 10,
    displaySec: null,
  } as const;
  const run = createDrillStore({ collectionId: 'gold', setup, rounds }, actions).getState();
  run.keepTime();
  return { run, ...actions };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('a running drill', () => {
  test('records nothing when it is stopped during the count-in', () => {
    const { run, startSession } = startRun();

    run.stop();
    vi.runAllTimers();

    expect(startSession).not.toHaveBeenCalled();
  });

  test('saves an attempt as soon as it is answered', () => {
    const { run, saveAttempt } = startRun();
    vi.advanceTimersByTime(COUNT_IN_MS + 1200);

    run.answer('correct');

    expect(saveAttempt.mock.calls).toEqual([
      [{ problemId: 'p1', sessionId: 'run', mode: 'timeAttack', result: 'correct', timeMs: 1200 }],
    ]);
  });

  test("is not moved by a change of the phone's date", () => {
    const { run, saveAttempt } = startRun();
    vi.advanceTimersByTime(COUNT_IN_MS + 1200);

    vi.setSystemTime(Date.now() + 3_600_000);
    run.answer('correct');

    expect(saveAttempt.mock.calls).toMatchObject([[{ result: 'correct', timeMs: 1200 }]]);
  });

  test('stays finished when it is stopped during the last verdict', () => {
    const { run, endSession } = startRun();
    vi.advanceTimersByTime(COUNT_IN_MS + 10_000 + VERDICT_MS.timeAttack);
    run.answer('correct');

    run.stop();

    expect(endSession.mock.calls).toEqual([['run', 'finished']]);
  });

  test('leaves no timer behind when it is stopped', () => {
    const { run } = startRun();
    vi.advanceTimersByTime(COUNT_IN_MS);

    run.stop();

    expect(vi.getTimerCount()).toBe(0);
  });

  test('saves one attempt for each problem, whenever the answers come', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(12_000)), (pauses) => {
        const { run, saveAttempt } = startRun();

        for (const pause of pauses) {
          vi.advanceTimersByTime(pause);
          run.answer('wrong');
        }
        vi.runAllTimers();

        expect(saveAttempt.mock.calls.map(([attempt]) => attempt.problemId)).toEqual(['p1', 'p2']);
      }),
      { seed: 6 },
    );
  });
});
