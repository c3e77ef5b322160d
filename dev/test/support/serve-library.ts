/**
 * The child process behind a screen test: the real server on a database of its own. It takes a
 * library as its first message, answers with its addresses, and cleans up when its parent leaves.
 */
import { loadLibrary } from '@atamakin/editor/load/load-library';
import { scheduleDailies } from '@atamakin/editor/schedule/schedule-dailies';
import { dailyWindow } from '@atamakin/server/daily/rules';
import { startDevServer } from '../../server/dev-server';
import { createTemporaryDatabase } from '../../server/temporary-database';

const parentLeft = new Promise((resolve) => process.once('disconnect', resolve));

process.once('message', async (library) => {
  const database = await createTemporaryDatabase();
  try {
    await loadLibrary(database.db, library);
    await scheduleDailies(database.db, { from: dailyWindow(new Date()).from, days: 12 });
    const server = await startDevServer({ databaseUrl: database.url });
    process.send({ port: server.port, databaseUrl: database.url });
    await parentLeft;
    await server.close();
  } finally {
    await database.drop();
  }
});
