import fc from 'fast-check';
import { formatMove, Position as TsshogiPosition } from 'tsshogi';
import { describe, expect, test } from 'vitest';
import {
  INITIAL_SFEN,
  legalMoves,
  parseSfen,
  parseUsi,
  toJapanese,
  toUsi,
  toWestern,
} from '../src';
import { after, anySfen, SEED } from './support/positions';

const PINNED_TWINS = '5l3/3S3S1/2b6/4GS3/2r1GK1G1/3G1S2G/9/3S3S1/5r3 b - 1';
const FOUR_SILVERS = 'k8/9/9/5S3/9/3SSS3/9/9/9 b - 1';
const TWO_DRAGONS = 'k8/9/9/9/9/9/9/9/7+R+R b - 1';
const GOTE_GOLDS = '3g1g3/9/9/9/9/9/9/9/K8 w g 1';

describe('toJapanese', () => {
  test.each([
    ['７六歩', INITIAL_SFEN, '7g7f'],
    ['５八金右', INITIAL_SFEN, '4i5h'],
    ['５二金右', GOTE_GOLDS, '6a5b'],
    ['５二金打', GOTE_GOLDS, 'G*5b'],
    ['５五金', GOTE_GOLDS, 'G*5e'],
    ['５五銀直', FOUR_SILVERS, '5f5e'],
    ['５五銀左', FOUR_SILVERS, '6f5e'],
    ['５五銀右上', FOUR_SILVERS, '4f5e'],
    ['５五銀引', FOUR_SILVERS, '4d5e'],
    ['４三銀成', FOUR_SILVERS, '4d4c+'],
    ['２八龍左', TWO_DRAGONS, '2i2h'],
  ])('writes %s', (text, sfen, usi) => {
    expect(toJapanese(parseSfen(sfen), parseUsi(usi))).toBe(text);
  });

  test.each([
    ['５三銀引不成', '6b5c'],
    ['６四金寄', '5d6d'],
    ['１五金上', '1f1e'],
  ])('tells %s apart from a pinned twin', (text, usi) => {
    expect(toJapanese(parseSfen(PINNED_TWINS), parseUsi(usi))).toBe(text);
  });

  test('writes 同 for a move to the square of the previous move', () => {
    const position = after(INITIAL_SFEN, '7g7f 3c3d 8h2b+');

    expect(toJapanese(position, parseUsi('3a2b'), parseUsi('8h2b+'))).toBe('同銀');
  });

  test('agrees with tsshogi', () => {
    const property = fc.property(anySfen, (sfen) => {
      const position = parseSfen(sfen);
      const referee = TsshogiPosition.newBySFEN(sfen);
      const moves = legalMoves(position);
      const expected = moves
        .map((move) => formatMove(referee, referee.createMoveByUSI(toUsi(move))))
        .map((text) => text.slice(1).replace('竜', '龍'));

      expect(moves.map((move) => toJapanese(position, move))).toEqual(expected);
    });

    fc.assert(property, { seed: SEED, numRuns: 300 });
  });
});

describe('toWestern', () => {
  test.each([
    ['P-7f', INITIAL_SFEN, '7g7f'],
    ['G*5b', GOTE_GOLDS, 'G*5b'],
    ['S6b-5c=', PINNED_TWINS, '6b5c'],
    ['Sx7c+', PINNED_TWINS, '6b7c+'],
    ['+R2i-2h', TWO_DRAGONS, '2i2h'],
  ])('writes %s', (text, sfen, usi) => {
    expect(toWestern(parseSfen(sfen), parseUsi(usi))).toBe(text);
  });
});
