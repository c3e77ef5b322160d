import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, daySchema, instantSchema, noteItemId, textSchema } from '../src';

test.each(['0000-01-01', '2030-02-29', '2030-1-1'])('refuses the day %s', (day) => {
  expect(daySchema.safeParse(day).success).toBe(false);
});

test.each([
  '2030-01-01T00:00:00Z',
  '2030-01-01T09:00:00+09:00',
  '2029-12-31T19:00:00.000400-05:00',
])('reads the instant %s into UTC with milliseconds', (instant) => {
  expect(instantSchema.parse(instant)).toBe('2030-01-01T00:00:00.000Z');
});

test.each([
  ['2030-01-01T00:00:00', 'its zone'],
  ['2030-02-30T00:00:00Z', 'Give a time'],
  ['yesterday', 'Give a time'],
  ['0001-01-01T00:00:00+09:00', '0001 to 9999'],
  ['9999-12-31T23:00:00-09:00', '0001 to 9999'],
])('refuses the instant %s, saying "%s"', (instant, advice) => {
  expect(() => instantSchema.parse(instant)).toThrow(advice);
});

test('accepts exactly the text that is well formed and has no NUL', () => {
  const anyText = fc.string({
    unit: fc.constantFrom('a', '金', '\n', '🐉', '\0', '\ud83d', '\udc09'),
    maxLength: 4,
  });

  fc.assert(
    fc.property(anyText, (text) => {
      expect(textSchema.safeParse(text).success).toBe(text.isWellFormed() && !text.includes('\0'));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['2028-02-28', 1, '2028-02-29'],
  ['2030-01-01', -1, '2029-12-31'],
])('%s plus %i days is %s', (day, days, expected) => {
  expect(addDays(day, days)).toBe(expected);
});

test('derives the item ids that users have already stored', () => {
  const id = noteItemId(
    '00000000-0000-4000-8000-000000000001',
    '00000000-0000-4000-8000-000000000002',
  );

  expect(id).toBe('bfb54d91-6998-59bf-9458-d2ce977a3d39');
});
