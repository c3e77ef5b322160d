import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { handCount, parseSfen, toSfen } from '../src';
import { damaged, outcomeOf } from './support/fuzz';
import { anySfen, SEED } from './support/positions';

const BOARD = '8k/9/7+R1/9/9/9/9/9/9';
const CLEAN = `${BOARD} b G2p 1`;

describe('parseSfen', () => {
  test.each([
    ['surrounding whitespace', `  ${CLEAN}\r\n`],
    ['a byte order mark', `\uFEFF${CLEAN}`],
    ['tabs and wide spaces', `${BOARD}\tb\u3000G2p  1`],
    ['no move number', `${BOARD} b G2p`],
    ['a leading "sfen"', `sfen ${CLEAN}`],
    ['a leading "position sfen"', `position sfen ${CLEAN}`],
  ])('reads text with %s like clean text', (_, text) => {
    expect(toSfen(parseSfen(text))).toBe(CLEAN);
  });

  test('reads a count of two digits', () => {
    const position = parseSfen('7k1/9/7P1/9/9/9/9/9/9 b G2r2b3g4s4n4l17p 1');

    expect(handCount(position, 'gote', 'pawn')).toBe(17);
  });

  test.each([
    ['', 'needs a board'],
    [`${BOARD} b`, 'the hands'],
    ['8k/9/9 b - 1', 'needs 9 ranks and has 3'],
    ['7k/9/9/9/9/9/9/9/9 b - 1', 'rank 1 needs 9 squares and has 8'],
    ['8k/9P/9/9/9/9/9/9/9 b - 1', 'rank 2 needs 9 squares and has 10'],
    ['8q/9/9/9/9/9/9/9/9 b - 1', '"q" on rank 1 is not a piece'],
    ['8+g/9/9/9/9/9/9/9/9 b - 1', '"+g" on rank 1 is not a piece'],
    ['k7k/9/9/9/9/9/9/9/9 b - 1', 'gote has more than one king'],
    [`${BOARD} x - 1`, 'the side to move is "x"'],
    [`${BOARD} b K 1`, 'the hands "K"'],
    [`${BOARD} b P2 1`, 'the hands "P2"'],
    [`${BOARD} b 10P9p 1`, 'hold 19 pawns'],
    [`${BOARD} b - one`, '"one" is not a move number'],
    [`${CLEAN} moves G*1b`, 'unexpected "moves"'],
  ])('refuses "%s" and names the cause', (text, cause) => {
    expect(() => parseSfen(text)).toThrow(cause);
  });

  test('refuses text past its size limit', () => {
    expect(() => parseSfen('9'.repeat(1001))).toThrow('longer than 1000 characters');
  });

  test('reads or clearly refuses any text', () => {
    const property = fc.property(damaged(anySfen), (text) => {
      expect(outcomeOf(parseSfen, toSfen, text)).toMatch(/^(read$|Invalid SFEN: )/);
    });

    fc.assert(property, { seed: SEED, numRuns: 1500 });
  });
});

describe('toSfen', () => {
  test('writes a jumbled hand in the standard order', () => {
    expect(toSfen(parseSfen(`${BOARD} b PSPpbpb 1`))).toBe(`${BOARD} b S2P2b2p 1`);
  });

  test('writes back what was read', () => {
    const property = fc.property(anySfen, (sfen) => {
      expect(toSfen(parseSfen(sfen))).toBe(sfen);
    });

    fc.assert(property, { seed: SEED });
  });
});
