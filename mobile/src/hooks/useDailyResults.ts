import { useMemo } from 'react';
import { outcomeOf, streakOf, type DailyOutcome, type Streak } from '@/practice/daily/streak';
import { useAttempts } from './useAttempts';

export function useStreak(today: string): Streak {
  const attempts = useAttempts();
  return useMemo(() => streakOf(attempts.ofDay, today), [attempts, today]);
}

/** How a daily problem went on its own day. */
export function useDailyOutcome(day: string, problemId: string | undefined): DailyOutcome {
  const ofDay = useAttempts().ofDay(day);
  return outcomeOf(ofDay.filter((attempt) => attempt.problemId === problemId));
}
