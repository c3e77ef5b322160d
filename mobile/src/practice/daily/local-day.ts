/** The calendar day that `instant` falls on in `timeZone`, as `YYYY-MM-DD`. */
export function localDayOf(instant: Date, timeZone: string | undefined): string {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  const [month, day, year] = format.format(instant).split('/');
  return `${year}-${month}-${day}`;
}
