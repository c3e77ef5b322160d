import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { visitInSlices } from '@/practice/coach/slices';

/** A visitor that takes 5 ms over each item. */
function slowVisitor() {
  const visit = vi.fn();
  vi.spyOn(performance, 'now').mockImplementation(() => 5 * visit.mock.calls.length);
  return visit;
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
});

describe('work in slices', () => {
  test('does nothing before its caller has returned', () => {
    const visit = slowVisitor();

    void visitInSlices([1, 2, 3], visit);

    expect(visit).not.toHaveBeenCalled();
  });

  test('hands the thread back once a slice is spent', async () => {
    const visit = slowVisitor();

    void visitInSlices([1, 2, 3, 4, 5], visit);
    await vi.advanceTimersToNextTimerAsync();

    expect(visit.mock.calls.flat()).toEqual([1, 2]);
  });

  test('stops when it is aborted', async () => {
    const visit = slowVisitor();
    const run = new AbortController();
    void visitInSlices([1, 2, 3, 4, 5], visit, run.signal);
    await vi.advanceTimersToNextTimerAsync();

    run.abort();
    await vi.runAllTimersAsync();

    expect(visit.mock.calls.flat()).toEqual([1, 2]);
  });
});
