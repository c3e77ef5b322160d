import { useStore } from 'zustand';
import type { RefusedRow } from '@/offline/records/records';
import type { UserData } from '@/offline/user-data';
import { useUserData } from './useUserData';

interface SyncStatus extends Pick<UserData, 'syncNow' | 'retryRefused' | 'discardRefused'> {
  /** How many changes are still to be uploaded. Changed settings count as one. */
  waiting: number;
  /** Rows that the server refused. They stay on the device until retried or discarded. */
  refused: readonly RefusedRow[];
}

export function useSyncStatus(): SyncStatus {
  const { records, profile, syncNow, retryRefused, discardRefused } = useUserData();
  const waitingRows = useStore(records, (state) => state.waiting);
  const refused = useStore(records, (state) => state.refused);
  const waitingSettings = useStore(profile, (state) => (state.unsent ? 1 : 0));
  return { waiting: waitingRows + waitingSettings, refused, syncNow, retryRefused, discardRefused };
}
