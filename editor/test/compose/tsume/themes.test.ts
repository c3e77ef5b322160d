import { describe, expect, test } from 'vitest';
import { THEMES } from '../../../src/compose/tsume/analysis/themes';
import * as problems from './problems';

describe("a piece's theme", () => {
  test('fully suits a problem whose every check the piece makes', () => {
    expect(THEMES.gold(problems.TAIL_GOLD)).toBe(1);
  });

  test('partly suits a problem whose key gives the piece up', () => {
    expect(THEMES.bishop(problems.DECOY)).toBe(0.5);
  });

  test('counts the promoted piece too', () => {
    const horseMates = problems.study('9/6ps1/4S1k2/7p1/5+B3/2B6/9/9/9 b - 1', '7f4c+ 3c4c 4e4d');

    expect(THEMES.bishop(horseMates)).toBe(1);
  });

  test('does not suit a problem that the piece only finishes', () => {
    expect(THEMES.gold(problems.DECOY)).toBe(0);
  });

  test('does not suit a problem that the piece only opens with one check', () => {
    expect(THEMES.bishop(problems.OPENED_LINE)).toBe(0);
  });
});

describe('the discovery theme', () => {
  test.each([
    ['a discovered check', problems.DISCOVERED_CHECK],
    ['a double check', problems.DOUBLE_CHECK],
  ])('suits a problem whose key is %s', (_, study) => {
    expect(THEMES.discovery(study)).toBeGreaterThan(0);
  });

  test('does not suit a pin', () => {
    expect(THEMES.discovery(problems.PIN)).toBe(0);
  });
});

describe('the escape theme', () => {
  test('suits a problem whose key blocks the escape', () => {
    expect(THEMES.escapeBlock(problems.ESCAPE_BLOCK)).toBeGreaterThan(0);
  });

  test('does not suit a problem that blocks an escape only on the way', () => {
    expect(THEMES.escapeBlock(problems.PAWN_DROP_TRAP)).toBe(0);
  });
});
