import { z } from 'zod';

/** Any shape that PostgreSQL's uuid type prints, since editors may type their own ids. */
export const idSchema = z.guid().lowercase();

/** A UTC instant as `toISOString` writes it, so that two of them compare as strings. */
export const instantSchema = z.iso.datetime({ precision: 3 });

/** A calendar day, `YYYY-MM-DD`. */
export const daySchema = z.iso.date();

/** A whole number that fits a PostgreSQL integer. */
export const countSchema = z.int32().nonnegative();
