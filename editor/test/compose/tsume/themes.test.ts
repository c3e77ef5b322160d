import { describe, expect, test } from 'vitest';
import { THEMES } from '../../../src/compose/tsume/analysis/themes';
import * as problems from './problems';

describe("a piece's theme", () => {
  test('suits a problem whose key and mate the piece makes', () => {
    expect(THEMES.gold(problems.TAIL_GOLD)).toBe(true);
  });

  test('counts the promoted piece too', () => {
    const dragonMate = problems.study('9/9/9/8k/9/5B3/7+R1/9/9 b rb4g4s4n4l18p 1', '2g2d');

    expect(THEMES.rook(dragonMate)).toBe(true);
  });

  test('does not suit a problem that the piece only finishes', () => {
    expect(THEMES.gold(problems.DECOY)).toBe(false);
  });

  test('does not suit a problem that the piece only starts', () => {
    expect(THEMES.bishop(problems.DECOY)).toBe(false);
  });
});

describe('the discovery theme', () => {
  test.each([
    ['a discovered check', problems.DISCOVERED_CHECK],
    ['a double check', problems.DOUBLE_CHECK],
  ])('suits a problem whose key is %s', (_, study) => {
    expect(THEMES.discovery(study)).toBe(true);
  });

  test('does not suit a pin', () => {
    expect(THEMES.discovery(problems.PIN)).toBe(false);
  });
});

describe('the escape theme', () => {
  test('suits a problem whose key blocks the escape', () => {
    expect(THEMES.escapeBlock(problems.ESCAPE_BLOCK)).toBe(true);
  });

  test('does not suit a problem that blocks an escape only on the way', () => {
    expect(THEMES.escapeBlock(problems.PAWN_DROP_TRAP)).toBe(false);
  });
});
