import type { NoteItem } from '@atamakin/models';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useProblemPlaces } from '@/hooks/useCollections';
import { useCollectionTitle } from '@/hooks/useCollectionTitle';
import { useLanguage } from '@/hooks/useLanguage';
import { useProblems } from '@/hooks/useProblems';
import { localize } from '@/i18n/language';

export type Absence = 'locked' | 'offline' | 'loading' | 'error';

export interface NotedProblem {
  name: string;
  /** Its collection, or a daily's instruction. Empty when the device knows neither. */
  detail: string;
  sfen: string | undefined;
  /** Why there is no `sfen`, when there is none. */
  absence: Absence;
}

/** Loads the items' problems, and says as much of each as the device knows. */
export function useNotedProblems(items: readonly NoteItem[]): (item: NoteItem) => NotedProblem {
  const { t } = useTranslation();
  const language = useLanguage();
  const places = useProblemPlaces();
  const titleOf = useCollectionTitle();
  const ids = useMemo(() => items.map(({ problemId }) => problemId), [items]);
  const { status, data: problems, locked } = useProblems(ids);
  const whyMissing = status === 'ready' ? 'error' : status;

  function namesOf(problemId: string): Pick<NotedProblem, 'name' | 'detail'> {
    const place = places.get(problemId);
    if (place) {
      return {
        name: t('library.problem', { number: place.number }),
        detail: titleOf(place.collectionId),
      };
    }
    // Only a daily opens without a place in the Library.
    const daily = problems.get(problemId);
    if (daily) return { name: t('daily.title'), detail: localize(daily, language).instruction };
    return { name: t('notes.item.unplaced'), detail: '' };
  }

  return ({ problemId }) => ({
    ...namesOf(problemId),
    sfen: problems.get(problemId)?.sfen,
    absence: locked.has(problemId) ? 'locked' : whyMissing,
  });
}
