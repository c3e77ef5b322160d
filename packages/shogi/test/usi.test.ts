import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { boardMove, dropMove, isSameMove, parseUsi, squareAt, toUsi } from '../src';
import { damaged, outcomeOf } from './support/fuzz';
import { SEED } from './support/positions';

const MOVES = [
  ['7g7f', boardMove(squareAt(7, 7), squareAt(7, 6))],
  ['8h2b+', boardMove(squareAt(8, 8), squareAt(2, 2), true)],
  ['G*5b', dropMove('gold', squareAt(5, 2))],
];

describe('USI moves', () => {
  test.each(MOVES)('reads %s', (usi, move) => {
    expect(parseUsi(usi)).toEqual(move);
  });

  test.each(MOVES)('writes %s', (usi, move) => {
    expect(toUsi(move)).toBe(usi);
  });

  test('ignores surrounding whitespace', () => {
    expect(toUsi(parseUsi(' G*5b\r\n'))).toBe('G*5b');
  });

  test.each(['', '7g', '7g7g', '0a1a', '7g7j', 'K*5e', 'G*5b+', '7g7f++'])(
    'refuses "%s"',
    (text) => {
      expect(() => parseUsi(text)).toThrow(`Invalid USI move "${text}"`);
    },
  );

  test('reads or clearly refuses any text', () => {
    const property = fc.property(damaged(fc.constantFrom('7g7f', '8h2b+', 'G*5b')), (text) => {
      expect(outcomeOf(parseUsi, toUsi, text)).toMatch(/^(read$|Invalid USI move )/);
    });

    fc.assert(property, { seed: SEED, numRuns: 3000 });
  });
});

describe('isSameMove', () => {
  test.each([
    ['8h2b+', '8h2b+', true],
    ['G*2b', 'G*2b', true],
    ['8h2b+', '8h2b', false],
    ['G*2b', 'S*2b', false],
    ['G*2b', '2c2b', false],
  ])('compares %s with %s', (first, second, isSame) => {
    expect(isSameMove(parseUsi(first), parseUsi(second))).toBe(isSame);
  });
});
