export const MINUTE_MS = 60 * 1000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** The calendar day in UTC, as `YYYY-MM-DD`. */
export function utcDayOf(instant: Date): string {
  return instant.toISOString().slice(0, 10);
}

/** Calendar arithmetic on a `YYYY-MM-DD` day. No time zone takes part. */
export function addDays(day: string, days: number): string {
  return utcDayOf(new Date(Date.parse(day) + days * DAY_MS));
}
