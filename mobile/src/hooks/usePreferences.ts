import { useStore } from 'zustand';
import type { Preferences } from '@/stores/preferences';
import { useUserData } from './useUserData';

interface PreferenceControls {
  preferences: Preferences;
  change(changes: Partial<Preferences>): void;
}

export function usePreferences(): PreferenceControls {
  const store = useUserData().preferences;
  return { preferences: useStore(store), change: store.setState };
}
