// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Language } from './language';
import { en, ja } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The first of the phone's preferred languages that the app speaks. */
export function phoneLanguage(): Language {
  const codes = getLocales().map((locale) => locale.languageCode);
  return codes.find((code) => code === 'en' || code === 'ja') ?? 'en';
}

void i18next.use(initReactI18next).init({
  resources: { en: { translation: en }, ja: { translation: ja } },
  lng: phoneLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  // React Native draws strings as text, so there is nothing to escape.
  interpolation: { escapeValue: false },
});
