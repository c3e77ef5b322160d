import { act, renderHook } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';
import { useToday } from '@/hooks/useToday';

let resume;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-05-01T23:59:30+09:00') });
  getCalendars.mockReturnValue([{ timeZone: 'Asia/Tokyo' }]);
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    resume = () => act(() => listener('active'));
    return { remove() {} };
  });
});

afterEach(() => void jest.useRealTimers());

describe('the day', () => {
  test('turns at local midnight with the app open', () => {
    const { result } = renderHook(useToday);

    act(() => jest.advanceTimersByTime(30_000));

    expect(result.current).toBe('2026-05-02');
  });

  test('does not turn a moment early', () => {
    const { result } = renderHook(useToday);

    act(() => jest.advanceTimersByTime(29_999));

    expect(result.current).toBe('2026-05-01');
  });

  test('turns on resume, although timers stood still', () => {
    const { result } = renderHook(useToday);
    jest.setSystemTime(new Date('2026-05-04T08:00+09:00'));

    resume();

    expect(result.current).toBe('2026-05-04');
  });

  test("follows the phone's zone after travel", () => {
    const { result } = renderHook(useToday);
    getCalendars.mockReturnValue([{ timeZone: 'Pacific/Auckland' }]);

    resume();

    expect(result.current).toBe('2026-05-02');
  });
});
