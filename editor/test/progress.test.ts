import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { withProgress } from '../src/progress';

beforeEach(() => {
  vi.useFakeTimers();
});

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

async function printedDuring(milliseconds) {
  const write = vi.spyOn(process.stderr, 'write').mockReturnValue(true);
  await withProgress('Checking', 10, async (advance) => {
    advance(3);
    vi.advanceTimersByTime(milliseconds);
  });
  return write.mock.calls.map(([text]) => text).join('');
}

test('shows nothing for quick work', async () => {
  expect(await printedDuring(100)).toBe('');
});

test('shows how far slow work has come', async () => {
  expect(await printedDuring(2000)).toMatch(/Checking .* 3\/10/);
});
