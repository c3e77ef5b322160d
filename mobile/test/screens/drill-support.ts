import { act, screen } from '@testing-library/react-native';
import { COUNT_IN_MS } from '@/practice/drills/drill';
import { press } from '../support/app';

afterEach(() => void jest.useRealTimers());

export async function letTimePass(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Presses Start. From here on, the clock moves only by `letTimePass`. */
export async function startCountIn() {
  await screen.findByRole('button', { name: 'Start' });
  jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate'] });
  await press('Start');
}

export async function startDrill() {
  await startCountIn();
  await letTimePass(COUNT_IN_MS);
}
