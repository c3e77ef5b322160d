import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { Library } from '@/offline/content/library';
import type { ShelfState } from '@/offline/content/shelf';
import { errorCodeOf, type ApiErrorCode } from '@/services/api-error';
import { useUserData } from './useUserData';

/** What every content hook answers. `Other` names a hook's own further states. */
export type Content<Data, Other extends string = never> = (
  | { status: 'ready'; data: Data }
  | { status: 'loading' | 'offline' | 'error' | Other; data: undefined }
) & {
  /** Asks the server again. It resolves when that has ended, well or badly. */
  retry(): Promise<void>;
};

export interface Refresh {
  outcome: 'running' | 'done' | ApiErrorCode;
  retry(): Promise<void>;
}

/** The device's copy, which is all that screens ever show. */
export function useShelf<Data>(select: (shelf: ShelfState) => Data): Data {
  return useStore(useUserData().library.shelf.store, select);
}

/** Keeps a part of the shelf fresh for as long as a screen shows it. */
export function useRefresh(
  key: readonly unknown[],
  refresh: (library: Library) => Promise<void>,
): Refresh {
  const { queryScope, library } = useUserData();
  const { isSuccess, isFetching, error, refetch } = useQuery({
    queryKey: [queryScope, ...key],
    queryFn: () => refresh(library).then(() => null),
  });
  const retry = useCallback(async () => void (await refetch()), [refetch]);
  if (isSuccess) return { outcome: 'done', retry };
  return { outcome: error && !isFetching ? errorCodeOf(error) : 'running', retry };
}

/** What the device has is ready, however its refresh is going. */
export function toContent<Data>(
  data: Data | undefined,
  { outcome, retry }: Refresh,
): Content<Data> {
  if (data !== undefined) return { status: 'ready', data, retry };
  if (outcome === 'running') return { status: 'loading', data: undefined, retry };
  return { status: outcome === 'unreachable' ? 'offline' : 'error', data: undefined, retry };
}
