import { expect, test } from 'vitest';
import { credentialsSchema, memoSchema, noteNameSchema } from '../src';

const FIELDS = {
  name: noteNameSchema,
  memo: memoSchema,
  password: credentialsSchema.shape.password,
};

test.each([
  ['name', 1],
  ['name', 40],
  ['memo', 0],
  ['memo', 500],
  ['password', 8],
  ['password', 128],
] as const)('accepts a %s of %i emoji', (field, length) => {
  expect(FIELDS[field].safeParse('🐉'.repeat(length)).success).toBe(true);
});

test.each([
  ['name', 0, '1 to 40'],
  ['name', 41, '1 to 40'],
  ['memo', 501, 'at most 500'],
  ['password', 7, '8 to 128'],
  ['password', 129, '8 to 128'],
] as const)('refuses a %s of %i emoji, naming the limit', (field, length, limit) => {
  expect(() => FIELDS[field].parse('🐉'.repeat(length))).toThrow(limit);
});

test('refuses a name of nothing but full-width spaces', () => {
  expect(noteNameSchema.safeParse('\u3000\u3000').success).toBe(false);
});
