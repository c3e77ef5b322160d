import { useMemo, useState } from 'react';
import { downloadEverything, type DownloadProgress } from '@/offline/content/downloads';
import { isOnDevice } from '@/offline/content/library';
import { errorCodeOf } from '@/services/api-error';
import { useShelf } from './useContent';
import { useSubscribed } from './useSubscription';
import { useUserData } from './useUserData';

/** The collections of which the device has every problem that the user may open. */
export function useDownloadedCollectionIds(): ReadonlySet<string> {
  const subscribed = useSubscribed();
  const collections = useShelf(({ lists }) => lists.collections);
  const labels = useShelf((shelf) => shelf.labels);
  return useMemo(() => {
    const ids = collections?.map(({ id }) => id);
    return new Set(ids?.filter((id) => isOnDevice(labels, `problems/${id}`, subscribed)));
  }, [collections, labels, subscribed]);
}

interface DownloadAll extends DownloadProgress {
  status: 'idle' | 'running' | 'done' | 'offline' | 'error';
  /** Answers the status that it ends in. It never rejects. */
  start(): Promise<'done' | 'offline' | 'error'>;
}

/** Downloads every collection and column that the user may open. Progress counts those. */
export function useDownloadAll(): DownloadAll {
  const { library } = useUserData();
  const [status, setStatus] = useState<DownloadAll['status']>('idle');
  const [progress, setProgress] = useState<DownloadProgress>({ done: 0, total: 0 });

  const start: DownloadAll['start'] = async () => {
    setStatus('running');
    const ending = await downloadEverything(library, setProgress).then(
      () => 'done' as const,
      (error) => (errorCodeOf(error) === 'unreachable' ? ('offline' as const) : ('error' as const)),
    );
    setStatus(ending);
    return ending;
  };
  return { status, ...progress, start };
}
