import { addDays, type Attempt } from '@atamakin/models';

/** The attempts whose `dailyDate` is a day. A replay of a past daily has none, so it repairs nothing. */
type AttemptsOfDay = (day: string) => readonly Attempt[];

export type DailyOutcome = 'solved' | 'missed' | 'open';

export interface Streak {
  days: number;
  includesToday: boolean;
}

export function outcomeOf(attempts: readonly Attempt[]): DailyOutcome {
  if (attempts.length === 0) return 'open';
  return attempts.some(({ result }) => result === 'correct') ? 'solved' : 'missed';
}

/** Days in a row with a correct daily of either level, back from today, or from yesterday while today is open. */
export function streakOf(attemptsOfDay: AttemptsOfDay, today: string): Streak {
  const isSolved = (day: string): boolean => outcomeOf(attemptsOfDay(day)) === 'solved';
  const includesToday = isSolved(today);
  const lastDay = includesToday ? today : addDays(today, -1);
  let days = 0;
  while (isSolved(addDays(lastDay, -days))) days += 1;
  return { days, includesToday };
}
