import { parseSfen } from '@atamakin/shogi';
import { describe, expect, test } from 'vitest';
import { shapeKey } from '../../src/soundness';

const keyOf = (sfen: string) => shapeKey(parseSfen(sfen));
const ORIGINAL = '6lks/9/7S1/9/9/9/9/9/9 b BG 1';

describe('shapeKey', () => {
  test.each([
    ['its mirror image', 'skl6/9/1S7/9/9/9/9/9/9 b BG 1'],
    ['a shift along the rank', '4lks2/9/5S3/9/9/9/9/9/9 b BG 1'],
    ['a shift along the file', '9/6lks/9/7S1/9/9/9/9/9 b BG 1'],
    ['a later move number', '6lks/9/7S1/9/9/9/9/9/9 b BG 41'],
  ])('equates a position with %s', (_, sfen) => {
    expect(keyOf(sfen)).toBe(keyOf(ORIGINAL));
  });

  test.each([
    ['a moved piece', '6lks/9/6S2/9/9/9/9/9/9 b BG 1'],
    ['a piece of the other side', '6lks/9/7s1/9/9/9/9/9/9 b BG 1'],
    ['another hand', '6lks/9/7S1/9/9/9/9/9/9 b 2G 1'],
  ])('tells apart a position with %s', (_, sfen) => {
    expect(keyOf(sfen)).not.toBe(keyOf(ORIGINAL));
  });
});
