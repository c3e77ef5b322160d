import { t } from 'i18next';
import { phoneTimeZone } from '@/configs/time-zone';
import type { Language } from './language';

const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** Making a format costs far more than using one, and a list formats a date for every row. */
function formatDate(date: string, language: Language, options: Intl.DateTimeFormatOptions): string {
  const key = JSON.stringify([language, options]);
  const format = dateFormats.get(key) ?? new Intl.DateTimeFormat(language, options);
  dateFormats.set(key, format);
  return format.format(new Date(date));
}

/** An instant in the phone's time zone: "Jan 7, 2027" unless `options` ask for another form. */
export function formatInstant(
  instant: string,
  language: Language,
  options: Intl.DateTimeFormatOptions = { year: 'numeric', month: 'short', day: 'numeric' },
): string {
  return formatDate(instant, language, { ...options, timeZone: phoneTimeZone() });
}

/** A `YYYY-MM-DD` day, which reads the same in every time zone. */
export function formatDay(
  day: string,
  language: Language,
  options: Intl.DateTimeFormatOptions,
): string {
  return formatDate(day, language, { ...options, timeZone: 'UTC' });
}

/** A solving time: "4.2 s". */
export function formatDuration(milliseconds: number): string {
  return t('common.seconds', { seconds: (milliseconds / 1000).toFixed(1) });
}
