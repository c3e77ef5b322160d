import AsyncStorage from '@react-native-async-storage/async-storage';
import { changeLanguage } from 'i18next';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { phoneLanguage } from '@/i18n';
import type { Language } from '@/i18n/language';
import { FORMAT } from '@/offline/storage/user-storage';

export type LanguageChoice = Language | 'phone';

/** The one choice that belongs to the phone and not to a user, since sign-in needs it too. */
export const useLanguageChoice = create<{ choice: LanguageChoice }>()(
  persist((): { choice: LanguageChoice } => ({ choice: 'phone' }), {
    name: `${FORMAT}/language`,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

useLanguageChoice.subscribe(({ choice }) => {
  void changeLanguage(choice === 'phone' ? phoneLanguage() : choice);
});
