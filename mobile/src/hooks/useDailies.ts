import type { DailyLevel, Problem } from '@atamakin/models';
import { toContent, useRefresh, useShelf, type Content } from './useContent';

/** `none` is the server's word that nothing is scheduled. Not downloaded is `offline`. */
export type DailyContent = Content<Problem, 'none'>;

/** The daily problem of each named day (`YYYY-MM-DD`), in the order named. */
export function useDailies(days: readonly string[], level: DailyLevel): DailyContent[] {
  const refresh = useRefresh(['dailies', days], (library) => library.refreshDailies());
  const dailies = useShelf(({ lists }) => lists.dailies);
  return days.map((day) => {
    const daily = dailies?.find((each) => each.date === day && each.level === level);
    if (!daily && refresh.outcome === 'done')
      return { status: 'none', data: undefined, retry: refresh.retry };
    return toContent(daily?.problem, refresh);
  });
}

export function useDaily(day: string, level: DailyLevel): DailyContent {
  return useDailies([day], level)[0];
}
