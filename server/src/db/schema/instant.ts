import { customType } from 'drizzle-orm/pg-core';

/** A timestamp that is read and written as the ISO string which the shared models use. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (text) => new Date(text).toISOString(),
});
