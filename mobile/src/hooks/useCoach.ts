import { useCallback, useEffect, useMemo } from 'react';
import { phoneTimeZone } from '@/configs/time-zone';
import { findProblem, placesById } from '@/offline/content/find-problem';
import { dayEndOf } from '@/practice/coach/day-end';
import { findReviewQueue, type ReviewQueue } from '@/practice/coach/review-queue';
import { findStrengths, type Strengths } from '@/practice/coach/strengths';
import { useAttempts } from './useAttempts';
import { useProblemPlaces } from './useCollections';
import { useShelf } from './useContent';
import { useSubscribed } from './useSubscription';
import { useToday } from './useToday';
import { useUserData } from './useUserData';
import { useWorkedOut } from './useWorkedOut';

/** False for a problem that is locked, or that the editors have removed. */
export function useCanOpen(): (problemId: string) => boolean {
  const lists = useShelf((shelf) => shelf.lists);
  const subscribed = useSubscribed();
  return useCallback(
    (problemId) => {
      const { problem, needsSubscription } = findProblem(lists, problemId);
      const exists = problem !== undefined || placesById(lists.outlines).has(problemId);
      return exists && (subscribed || !needsSubscription);
    },
    [lists, subscribed],
  );
}

/** The missed problems that fall due today or earlier. Undefined until they are worked out. */
export function useReviewQueue(): ReviewQueue | undefined {
  const attempts = useAttempts();
  const canOpen = useCanOpen();
  const today = useToday();
  const dueBefore = useMemo(() => dayEndOf(today, phoneTimeZone()), [today]);
  const { shelf } = useUserData().library;

  // Past dailies are in no outline: only the problems kept one by one tell of them.
  useEffect(() => void shelf.load('lookups'), [shelf]);

  return useWorkedOut(
    useCallback(
      (signal) => findReviewQueue(attempts, { dueBefore, canOpen, signal }),
      [attempts, dueBefore, canOpen],
    ),
  );
}

/** Undefined until they are worked out. */
export function useStrengths(): Strengths | undefined {
  const attempts = useAttempts();
  const places = useProblemPlaces();
  return useWorkedOut(
    useCallback(
      (signal) => findStrengths(places.values(), attempts.ofProblem, signal),
      [attempts, places],
    ),
  );
}
