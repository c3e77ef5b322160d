import { getCalendars } from 'expo-localization';

/** Asked of the phone each time: Hermes keeps the zone that it started in, even after travel. */
export function phoneTimeZone(): string | undefined {
  return getCalendars()[0].timeZone ?? undefined;
}
