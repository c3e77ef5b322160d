import { readFileSync } from 'node:fs';
import { beforeEach, describe, expect, test } from 'vitest';
import { checkSource } from '../src/check/check-source';
import { databaseSource } from '../src/check/database-source';
import { fileSource } from '../src/check/file-source';
import { setUpDatabase } from './support/database';
import { saved } from './support/files';

const MANUAL = readFileSync(new URL('../../docs/editing.md', import.meta.url), 'utf8');
const FLAWLESS = { flaws: [], remarks: [], unlistedMates: 0 };

function examplesIn(language) {
  const blocks = MANUAL.matchAll(new RegExp(`^\`{3}${language}\n(.*?)^\`{3}`, 'gms'));
  return [...blocks].map(([, code]) => code).join('\n');
}

describe('the SQL in docs/editing.md', () => {
  const database = setUpDatabase();
  const { query } = database;

  beforeEach(async () => {
    await query(examplesIn('sql'));
  });

  test('adds a licensed collection', async () => {
    expect(await query('select origin, problem_count from collections')).toEqual([
      { origin: 'licensed', problem_count: 1 },
    ]);
  });

  test('adds a problem', async () => {
    expect(await query('select number, mate_length, instruction from problems')).toEqual([
      { number: 1, mate_length: 3, instruction: 'Mate in 3' },
    ]);
  });

  test('adds a daily', async () => {
    expect(await query('select level from daily_problems')).toEqual([{ level: 'beginner' }]);
  });

  test('adds a published column', async () => {
    expect(await query('select title from columns where published_at <= now()')).toEqual([
      { title: 'Gold on the head' },
    ]);
  });

  test('adds rows that pass the check', async () => {
    expect(await checkSource(await databaseSource(database.db), {})).toEqual(FLAWLESS);
  });
});

test.each([
  ['json', 'book.json'],
  ['markdown', 'gold.md'],
])('the %s example in docs/editing.md passes the check', async (language, name) => {
  const source = fileSource([saved(name, examplesIn(language))]);

  expect(await checkSource(source, {})).toEqual(FLAWLESS);
});
