import fc from 'fast-check';
import { expect, test } from 'vitest';
import { answerFor } from '../../src/solve/answer';
import { DEFLECTION } from '../support/content';

const FUTILE_BLOCK = '6Bnl/8k/7p1/7b1/9/9/9/9/9 b Rr4g4s3n3l17p 1';

test('gives the length and the moves of a mate', () => {
  expect(answerFor(DEFLECTION.sfen, { max: 5 })).toEqual({ text: '3 B*1b 1a1b G*2b' });
});

test('answers none when the mate is longer than the limit', () => {
  expect(answerFor(DEFLECTION.sfen, { max: 1 }).text).toBe('none');
});

test('answers unknown when the nodes run out', () => {
  expect(answerFor(DEFLECTION.sfen, { max: 3, nodes: 2 }).text).toBe('unknown');
});

test('leaves out a futile interposition', () => {
  expect(answerFor(FUTILE_BLOCK, { max: 5 }).text).toBe('1 R*3b');
});

test('counts a futile interposition when strict', () => {
  expect(answerFor(FUTILE_BLOCK, { max: 5, strict: true }).text).toMatch(/^3 R\*3b /);
});

test("remarks on a mate that rests on the defender's empty hand", () => {
  expect(answerFor('8k/9/7+P1/9/9/9/9/9/R8 b - 1', { max: 1 })).toEqual({
    text: expect.stringMatching(/^1 9i9a/),
    remark: 'If the defender holds all other pieces, as in a book, it is "none".',
  });
});

test("makes no remark when the defender's hand plays no part", () => {
  expect(answerFor('4k4/9/4P4/9/9/9/9/9/9 b G 1', { max: 1 })).toEqual({ text: '1 G*5b' });
});

test('reads full-width characters', () => {
  expect(answerFor('４ｋ４/9/4P4/9/9/9/9/9/9　ｂ　Ｇ', { max: 1 }).text).toBe('1 G*5b');
});

test('gives the same answer however the fields are spaced', () => {
  const gap = fc.string({ unit: fc.constantFrom(...' \t\u00a0\u3000'), minLength: 1 });
  const prefix = fc.constantFrom('', '\ufeff', 'sfen ', 'position sfen ');

  fc.assert(
    fc.property(prefix, gap, (start, space) => {
      const typed = start + DEFLECTION.sfen.replaceAll(' ', space) + space;
      expect(answerFor(typed, { max: 3 }).text).toBe('3 B*1b 1a1b G*2b');
    }),
    { seed: 1 },
  );
});

test.each([
  ['4k4/9/9 b G 1', 'the board needs 9 ranks'],
  ['4k4/4G4/9/9/9/9/9/9/9 b - 1', 'The side not to move is already in check.'],
])('refuses %s', (sfen, cause) => {
  expect(() => answerFor(sfen, { max: 1 })).toThrow(cause);
});
