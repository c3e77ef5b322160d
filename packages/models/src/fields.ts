import { z } from 'zod';

/** A UUID of any version, since editors may type their own, in PostgreSQL's lower case. */
export const idSchema = z.guid('Give a UUID').toLowerCase();

/** PostgreSQL has no year 0000, and a fifth digit would not compare as text. */
const hasRealYear = z.refine<string>(
  (date) => /^(?!0000)\d{4}-/.test(date),
  'Give a year from 0001 to 9999',
);

/** An instant in any zone, read into UTC as `toISOString` writes it, so that two compare as text. */
export const instantSchema = z.iso
  .datetime({
    offset: true,
    abort: true,
    error: 'Give a time with its zone, such as 2027-03-10T18:00:00+09:00',
  })
  .overwrite((instant) => new Date(instant).toISOString())
  .check(hasRealYear);

export const daySchema = z.iso
  .date({ abort: true, error: 'Give a day such as 2027-03-10' })
  .check(hasRealYear);

/** A whole number that fits a PostgreSQL integer. */
export const countSchema = z.int32().nonnegative();

/** False for NUL, which PostgreSQL cannot store, and for half of a surrogate pair. */
function isCharacter(codePoint: string): boolean {
  return !/^[\0\ud800-\udfff]$/.test(codePoint);
}

/** Text that can be stored exactly as it was typed. */
export const textSchema = z
  .string()
  .refine((text) => Array.from(text).every(isCharacter), 'The text has a broken character');
