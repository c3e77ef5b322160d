import type { Problem } from '@atamakin/models';
import { useMemo } from 'react';
import { findOpenProblems } from '@/offline/content/find-problem';
import { refreshProblems } from '@/offline/content/lookups';
import { toContent, useRefresh, useShelf, type Content, type Refresh } from './useContent';
import { useSubscribed } from './useSubscription';

interface FoundProblems {
  /** Not ready while a problem that the user may open is still missing. */
  status: Content<never>['status'];
  /** The open problems found so far, whatever the status. */
  data: ReadonlyMap<string, Problem>;
  /** The ids of those that need a subscription. */
  locked: ReadonlySet<string>;
  retry: Refresh['retry'];
}

export function useProblems(ids: readonly string[]): FoundProblems {
  const subscribed = useSubscribed();
  const refresh = useRefresh(['problems', ids, subscribed], (library) =>
    refreshProblems(library, ids),
  );
  const lists = useShelf((shelf) => shelf.lists);
  const { open, locked, complete } = useMemo(
    () => findOpenProblems(lists, ids, subscribed),
    [lists, ids, subscribed],
  );
  const { status } = toContent(complete || refresh.outcome === 'done' ? open : undefined, refresh);
  return { status, data: open, locked, retry: refresh.retry };
}

/** `error` also covers a problem that the server does not have. */
export function useProblem(id: string): Content<Problem, 'locked'> {
  const { status, data, locked, retry } = useProblems([id]);
  const problem = data.get(id);
  if (problem) return { status: 'ready', data: problem, retry };
  if (locked.has(id)) return { status: 'locked', data: undefined, retry };
  return { status: status === 'ready' ? 'error' : status, data: undefined, retry };
}
