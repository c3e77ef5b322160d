import type { Session } from '@atamakin/models';
import { useStore } from 'zustand';
import { useUserData } from './useUserData';

/** Newest first. Those still `running`, here or on another device, are among them. */
export function useSessions(): readonly Session[] {
  return useStore(useUserData().records, (state) => state.sessions);
}
