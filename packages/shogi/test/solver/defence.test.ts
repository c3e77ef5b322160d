import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  checkingMoves,
  findDefence,
  isMateByConvention,
  parseSfen,
  parseUsi,
  playMove,
  toUsi,
} from '../../src';
import { after, SEED, siegeSfen } from '../support/positions';
import { DISTANT_BLOCK, FUTILE_BLOCK, LANCE_DROPS, MATE_IN_FIVE } from '../support/problems';
import { plainMateLength } from '../support/referees';

describe('findDefence', () => {
  test('plays the longest defence when every reply is mated', () => {
    const [check, ...rest] = MATE_IN_FIVE.solution;

    const { line } = findDefence(after(MATE_IN_FIVE.sfen, check), { maxLength: 4 });

    expect(line.map(toUsi)).toEqual(rest);
  });

  test('reports a checkmate', () => {
    const defence = findDefence(after(LANCE_DROPS, 'L*1c 1a2a 1c1b+'), { maxLength: 0 });

    expect(defence).toMatchObject({ status: 'mated', onlyFutileInterpositions: false });
  });

  test('says when only futile interpositions are left', () => {
    const defence = findDefence(after(FUTILE_BLOCK, 'R*3b'), { maxLength: 0 });

    expect(defence).toMatchObject({ status: 'mated', onlyFutileInterpositions: true });
  });

  test('takes a loose piece rather than running', () => {
    const defence = findDefence(after('9/4k4/9/9/9/9/9/9/9 b G 1', 'G*5c'), { maxLength: 0 });

    expect(defence).toMatchObject({ status: 'escapes', reply: parseUsi('5b5c') });
  });

  test('prefers the escape that also outlasts the next few moves', () => {
    const defence = findDefence(after('7k1/4s1ln1/8S/9/9/9/9/9/9 b RGr2b3g2s3n3l18p 1', 'G*1a'), {
      maxLength: 0,
    });

    expect(defence).toMatchObject({ status: 'escapes', reply: parseUsi('2a3a') });
  });

  test('names an escape only if a plain search finds no mate after it', () => {
    const property = fc.property(siegeSfen, fc.nat(), (sfen, choice) => {
      const checks = checkingMoves(parseSfen(sfen));
      fc.pre(checks.length > 0);
      const checked = playMove(parseSfen(sfen), checks[choice % checks.length]);

      const defence = findDefence(checked, { maxLength: 4 });
      fc.pre(defence.status === 'escapes');

      expect(plainMateLength(playMove(checked, defence.reply), 3)).toBeUndefined();
    });

    fc.assert(property, { seed: SEED, numRuns: 150 });
  });

  test('refuses a position with no check', () => {
    expect(() => findDefence(after(LANCE_DROPS, 'L*5e'), { maxLength: 2 })).toThrow('not in check');
  });
});

describe('isMateByConvention', () => {
  test.each([
    ['a check with only futile blocks', FUTILE_BLOCK, 'R*3b', true],
    ['a check with a real block', DISTANT_BLOCK, '7g7e', false],
    ['a quiet move', LANCE_DROPS, 'L*5e', false],
  ])('judges %s', (_, sfen, usi, isMate) => {
    expect(isMateByConvention(after(sfen, usi))).toBe(isMate);
  });
});
