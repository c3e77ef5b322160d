import { loadLibrary } from '@atamakin/editor/load/load-library';
import { buildApp } from '@atamakin/server/app';
import { dailyProblems } from '@atamakin/server/db/schema';
import { createRepositories, type Repositories } from '@atamakin/server/repositories';
import type { Services } from '@atamakin/server/services';
import type { FastifyInstance } from 'fastify';
import { afterAll, beforeAll, beforeEach, describe } from 'vitest';
import { createDevServices } from '../../../server/dev-server';
import { createMemoryRepositories } from '../../../server/memory/repositories';
import {
  createTemporaryDatabase,
  type TemporaryDatabase,
} from '../../../server/temporary-database';
import { clientOf, type Client } from './client';
import { CONTENT, NOW } from './content';

/** Its fields are filled in before the first test. Its clock stands at NOW when each test starts. */
interface TestApi {
  app: FastifyInstance;
  services: Services;
  guest: Client;
  advanceClock(milliseconds: number): void;
}

export function setUpApi(openRepositories: () => Repositories): TestApi {
  const api = {} as TestApi;
  let now = Date.parse(NOW);
  api.advanceClock = (milliseconds) => (now += milliseconds);

  beforeAll(async () => {
    api.services = createDevServices(openRepositories(), { clock: () => new Date(now) });
    api.app = await buildApp(api.services);
    api.guest = clientOf(api.app);
  });
  beforeEach(() => {
    now = Date.parse(NOW);
  });
  return api;
}

export function setUpMemoryApi() {
  return setUpApi(() => createMemoryRepositories(CONTENT));
}

export function setUpPostgresApi() {
  const database = {} as TemporaryDatabase;
  beforeAll(async () => {
    Object.assign(database, await createTemporaryDatabase());
    await loadLibrary(database.db, CONTENT);
    await database.db.insert(dailyProblems).values(CONTENT.dailies);
  });
  afterAll(() => database.drop());

  /** Runs SQL as an editor at a console would. */
  async function query(text: string, values: unknown[] = []) {
    return (await database.db.$client.query(text, values)).rows;
  }
  return Object.assign(
    setUpApi(() => createRepositories(database.db)),
    { database, query },
  );
}

/** Declares the same tests for PostgreSQL and for its in-memory stand-in. */
export function describeContract(subject: string, declareTests: (api: TestApi) => void) {
  describe(`${subject} on PostgreSQL`, () => declareTests(setUpPostgresApi()));
  describe(`${subject} in memory`, () => declareTests(setUpMemoryApi()));
}
