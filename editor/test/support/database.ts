import { afterAll, beforeAll, beforeEach } from 'vitest';
import { createTemporaryDatabase } from '../../../dev/server/temporary-database';
import { loadLibrary } from '../../src/load/load-library';

/** One migrated database for the test file, emptied before each test. */
export function setUpDatabase() {
  const database = {
    query: async (text, values?) => (await database.db.$client.query(text, values)).rows,
    load: (...collections) => loadLibrary(database.db, { collections, columns: [] }),
    empty: () =>
      database.query(
        'delete from users; delete from daily_problems; delete from collections; delete from columns',
      ),
  };
  beforeAll(async () => {
    Object.assign(database, await createTemporaryDatabase());
  });
  beforeEach(async () => {
    await database.empty();
  });
  afterAll(() => database.drop());
  return database;
}
