import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { hasPendingMigrations, migrateDatabase } from '@atamakin/server/db/migrations';
import { createRepositories } from '@atamakin/server/repositories';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createBlankDatabase, type TemporaryDatabase } from '../../../server/temporary-database';
import release1 from '../fixtures/database-v1.json';
import { setUpApi } from '../support/api';
import { clientOf } from '../support/client';

describe('a blank database', () => {
  async function blankDatabase() {
    const { db, drop } = await createBlankDatabase();
    onTestFinished(drop);
    return db;
  }

  test('has pending migrations', async () => {
    expect(await hasPendingMigrations(await blankDatabase())).toBe(true);
  });

  test('can be migrated by two runs at once', async () => {
    const db = await blankDatabase();

    await Promise.all([migrateDatabase(db), migrateDatabase(db)]);

    expect(await hasPendingMigrations(db)).toBe(false);
  });
});

describe('a database written by release 1.0, once migrated', () => {
  let database: TemporaryDatabase;
  beforeAll(async () => {
    database = await createBlankDatabase();
    const dump = await readFile(join(__dirname, '../fixtures/database-v1.sql'), 'utf8');
    await database.db.$client.query(dump);
    await migrateDatabase(database.db);
  });
  afterAll(() => database.drop());
  const api = setUpApi(() => createRepositories(database.db));

  test.each(Object.entries(release1.replies))('answers %s as it did then', async (url, reply) => {
    const { body } = await clientOf(api.app, release1.token).get(url);

    expect(body).toMatchObject(reply);
  });

  test('accepts the same password', async () => {
    expect((await api.guest.post('/v1/auth/sign-in', release1.credentials)).status).toBe(200);
  });
});
