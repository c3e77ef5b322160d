import type { User } from '@atamakin/models';
import { useStore } from 'zustand';
import { useUserData } from './useUserData';

export function useUser(): User {
  return useStore(useUserData().profile, (state) => state.user);
}
