import { useStore } from 'zustand';
import type { Attempts } from '@/offline/records/attempt-index';
import { useUserData } from './useUserData';

export function useAttempts(): Attempts {
  return useStore(useUserData().records, (state) => state.attempts);
}
