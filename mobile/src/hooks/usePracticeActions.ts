import type { PracticeActions } from '@/offline/records/practice-actions';
import { useUserData } from './useUserData';

/** The functions are the same on every render. */
export function usePracticeActions(): PracticeActions {
  return useUserData().practiceActions;
}
