import { z } from 'zod';

/** Any shape that PostgreSQL's uuid type prints, since editors may type their own ids. */
export const idSchema = z.guid().lowercase();

/** PostgreSQL has no year 0000. */
const hasRealYear = z.refine<string>((date) => !date.startsWith('0000'), 'There is no year 0000');

/** A UTC instant as `toISOString` writes it, so that two of them compare as strings. */
export const instantSchema = z.iso.datetime({ precision: 3 }).check(hasRealYear);

/** A calendar day, `YYYY-MM-DD`. */
export const daySchema = z.iso.date().check(hasRealYear);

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
