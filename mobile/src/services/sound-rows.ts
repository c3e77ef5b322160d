import { z } from 'zod';

/** A list that leaves out the rows that do not fit `schema`, so that one spoils no other. */
export function soundRows<Row>(schema: z.ZodType<Row>): z.ZodType<Row[]> {
  return z
    .array(z.unknown())
    .transform((rows) => rows.flatMap((row) => schema.safeParse(row).data ?? []));
}
