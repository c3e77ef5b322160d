import { expect, test } from 'vitest';
import { readConfig } from '../src/config';

const DATABASE_URL = 'postgres://localhost/atamakin';

test('needs only the database address', () => {
  expect(readConfig({ DATABASE_URL })).toMatchObject({ PORT: 3000, APPLE_CLIENT_IDS: [] });
});

test('treats a blank variable as unset', () => {
  expect(readConfig({ DATABASE_URL, PORT: ' ' }).PORT).toBe(3000);
});

test('reads a list with spaces and a trailing comma', () => {
  const config = readConfig({ DATABASE_URL, GOOGLE_CLIENT_IDS: 'one, two,' });

  expect(config.GOOGLE_CLIENT_IDS).toEqual(['one', 'two']);
});

test.each([
  ['DATABASE_URL', undefined],
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['TRUSTED_PROXIES', 'true'],
  ['LOG_LEVEL', 'loud'],
])('names %s when it is %s', (name, value) => {
  expect(() => readConfig({ DATABASE_URL, [name]: value })).toThrow(name);
});

test('does not repeat a bad database address, which may hold a password', () => {
  expect(() => readConfig({ DATABASE_URL: 'mysql://root:hunter2@db/atamakin' })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('hunter2') }),
  );
});
