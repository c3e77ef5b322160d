import { useTranslation } from 'react-i18next';
import type { Language } from '@/i18n/language';

/** The language on screen now. */
export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return i18n.language === 'ja' ? 'ja' : 'en';
}
