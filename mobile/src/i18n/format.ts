import { t } from 'i18next';
import { phoneTimeZone } from '@/configs/time-zone';
import type { Language } from './language';

/** An instant in the phone's time zone: "Jan 7, 2027" unless `options` ask for another form. */
export function formatInstant(
  instant: string,
  language: Language,
  options: Intl.DateTimeFormatOptions = { year: 'numeric', month: 'short', day: 'numeric' },
): string {
  const format = new Intl.DateTimeFormat(language, { ...options, timeZone: phoneTimeZone() });
  return format.format(new Date(instant));
}

/** A `YYYY-MM-DD` day, which reads the same in every time zone. */
export function formatDay(
  day: string,
  language: Language,
  options: Intl.DateTimeFormatOptions,
): string {
  return new Intl.DateTimeFormat(language, { ...options, timeZone: 'UTC' }).format(new Date(day));
}

/** A solving time: "4.2 s". */
export function formatDuration(milliseconds: number): string {
  return t('common.seconds', { seconds: (milliseconds / 1000).toFixed(1) });
}
