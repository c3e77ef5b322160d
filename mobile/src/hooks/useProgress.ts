import type { Collection } from '@atamakin/models';
import { useCallback, useMemo } from 'react';
import { countSolved, progressOf, type ProblemProgress } from '@/offline/records/progress';
import { useAttempts } from './useAttempts';
import { useCollections, useOutlines, useProblemPlaces } from './useCollections';
import { useNotes } from './useNotes';

/** A lookup by problem id. It is a new function whenever any problem's progress may have changed. */
export function useProgress(): (problemId: string) => ProblemProgress {
  const attempts = useAttempts();
  const notes = useNotes();
  return useCallback((problemId) => progressOf(problemId, attempts, notes), [attempts, notes]);
}

/** How many problems the user has solved, by collection id. */
export function useSolvedCounts(): ReadonlyMap<string, number> {
  const outlines = useOutlines().data;
  const attempts = useAttempts();
  return useMemo(() => countSolved(outlines ?? [], attempts), [outlines, attempts]);
}

/** The collection practised last, on any of the user's devices. */
export function useLastCollection(): Collection | undefined {
  const attempt = useAttempts().lastInCollection;
  const places = useProblemPlaces();
  const collectionId = attempt && places.get(attempt.problemId)?.collectionId;
  return useCollections().data?.find(({ id }) => id === collectionId);
}
