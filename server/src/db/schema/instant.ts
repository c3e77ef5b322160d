import { sql, type SQL } from 'drizzle-orm';
import { customType, type PgColumn } from 'drizzle-orm/pg-core';

/** A timestamp that is read and written as the ISO string which the shared models use. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (text) => new Date(text).toISOString(),
});

/** For a time that people type at a console, where 'infinity' would pass and have no ISO string. */
export function isRealDate(column: PgColumn): SQL {
  return sql`${column} between '1900-01-01Z' and '9999-12-31 23:59:59.999Z'`;
}
