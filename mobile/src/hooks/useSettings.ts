import type { Settings } from '@atamakin/models';
import { useUser } from './useUser';
import { useUserData } from './useUserData';

interface SettingsControls extends Settings {
  /** Takes effect at once, and reaches the user's other devices when it can. */
  changeSettings(changes: Partial<Settings>): void;
}

export function useSettings(): SettingsControls {
  const { dailyLevel, soundOn, showCoords } = useUser();
  const { changeSettings } = useUserData();
  return { dailyLevel, soundOn, showCoords, changeSettings };
}
