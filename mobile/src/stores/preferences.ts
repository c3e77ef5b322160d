import type { DrillOrder } from '@atamakin/models';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Saver } from '@/offline/storage/saver';
import { StoredValue } from '@/offline/storage/stored-value';
import type { UserStorage } from '@/offline/storage/user-storage';

export type PieceStyle = 'kanji' | 'letters';

/** A user's choices that stay on this phone. The settings that follow them are in `useSettings`. */
export interface Preferences {
  pieceStyle: PieceStyle;
  /** Open the next problem after a correct answer, without the Result sheet. */
  autoAdvance: boolean;
  introSeen: boolean;
  timeAttack: { answerSec: number; order: DrillOrder; count: number | 'all' };
  flash: { displaySec: number; answerSec: number };
}

export const DEFAULT_PREFERENCES: Preferences = {
  pieceStyle: 'kanji',
  autoAdvance: false,
  introSeen: false,
  timeAttack: { answerSec: 30, order: 'sequential', count: 10 },
  flash: { displaySec: 3, answerSec: 10 },
};

/** A store whose every change is written to the device. */
export async function openPreferences(
  storage: UserStorage,
  saver: Saver,
): Promise<StoreApi<Preferences>> {
  const stored = await StoredValue.open(storage, 'preferences', DEFAULT_PREFERENCES);
  const store = createStore(() => stored.value);
  saver.track(stored);
  store.subscribe((preferences) => {
    stored.value = preferences;
    void saver.save();
  });
  return store;
}
