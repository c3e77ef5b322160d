import { mayOpen, type Column, type ColumnSummary } from '@atamakin/models';
import { toContent, useRefresh, useShelf, type Content } from './useContent';
import { useSubscribed } from './useSubscription';

/** Newest first. */
export function useColumns(): Content<ColumnSummary[]> {
  const columns = useShelf(({ lists }) => lists.columns);
  const refresh = useRefresh(['columns'], (library) => library.refreshColumns());
  return toContent(columns, refresh);
}

export function useColumn(id: string): Content<Column, 'locked'> {
  const subscribed = useSubscribed();
  const refresh = useRefresh(['column', id, subscribed], (library) => library.refreshColumn(id));
  const summary = useShelf(({ lists }) => lists.columns?.find((each) => each.id === id));
  const column = useShelf(({ lists }) => lists[`column/${id}`]?.[0]);
  const premium = (summary ?? column)?.premium ?? false;
  if (refresh.outcome === 'locked' || !mayOpen({ kind: 'column', premium }, subscribed)) {
    return { status: 'locked', data: undefined, retry: refresh.retry };
  }
  return toContent(column, refresh);
}
