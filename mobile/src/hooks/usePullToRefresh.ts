import { useMutation } from '@tanstack/react-query';
import { useUserData } from './useUserData';

interface PullToRefresh {
  refreshing: boolean;
  onRefresh(): void;
}

/** The props of a list that syncs records and refreshes content when it is pulled down. */
export function usePullToRefresh(): PullToRefresh {
  const { mutate, isPending } = useMutation({ mutationFn: useUserData().catchUp });
  return { refreshing: isPending, onRefresh: mutate };
}
