import { describe, expect, test } from 'vitest';
import { explanationOf } from '../../../src/compose/tsume/text/explanation';
import { hintOf } from '../../../src/compose/tsume/text/hint';
import { writeProblem } from '../../../src/compose/tsume/text/problem';
import { speaker } from '../../../src/compose/words';
import * as problems from './problems';

describe('an explanation', () => {
  test('tells the solution in order', () => {
    expect(explanationOf(problems.DECOY).en).toMatch(/B\*3a.*Kx3a.*G\*3b/);
  });

  test('writes Japanese moves as books do', () => {
    expect(explanationOf(problems.DECOY).ja).toMatch(/▲３一角.*△同玉.*▲３二金/);
  });

  test.each([
    ['the square that a deflected guard was watching', problems.DEFLECTION, 'protects 1b'],
    ['the square that a guard has to leave', problems.VACATED_SQUARE, 'standing on 5a'],
    ['the line that a sacrifice opens', problems.OPENED_LINE, 'the line through 2d'],
    ['the piece that was in the way', problems.CLEARANCE, 'if the silver on 2d were not there'],
    ['both ends of a pin', problems.PIN, 'the gold on 3b is pinned by the bishop on 2c'],
    ['the piece that gives a discovered check', problems.DISCOVERED_CHECK, 'from the dragon on 1d'],
    ['the squares that a mate in 1 covers', problems.SUPPORTED_SILVER, '3a and 1a'],
  ])('names %s', (_, study, words) => {
    expect(explanationOf(study).en).toContain(words);
  });

  test('says why a piece stays unpromoted', () => {
    expect(explanationOf(problems.NON_PROMOTION).en).toContain('would not give check');
  });

  test('refutes the most tempting other check', () => {
    const [, alternatives] = explanationOf(problems.DEFLECTION).en.split('\n\n');

    expect(alternatives).toMatch(/G\*1b.*Sx1b/);
  });

  test('shows the mate when the sacrifice is declined', () => {
    const [, alternatives] = explanationOf(problems.DECOY).en.split('\n\n');

    expect(alternatives).toMatch(/K-2a.*G\*2b/);
  });

  test('warns of a pawn drop that would mate', () => {
    expect(explanationOf(problems.PAWN_DROP_TRAP).ja).toMatch(/▲１三歩[^。]*打ち歩詰め/);
  });
});

describe('a hint', () => {
  test.each([
    ['a pinned guard', problems.ONE_GAP_DRAGON, 'silver on 2a'],
    ['the guard that can be made to block its king', problems.ESCAPE_BLOCK, 'silver on 3c'],
    ['the escapes from a mate in 1', problems.PROMOTION, '5c and 3c'],
    ['the forbidden pawn drop', problems.PAWN_DROP_TRAP, 'pawn'],
  ])('points at %s', (_, study, words) => {
    expect(hintOf(study).en).toContain(words);
  });
});

describe('writeProblem', () => {
  test('gives the instruction in both languages', () => {
    expect(writeProblem(problems.DECOY)).toMatchObject({
      instruction: 'Mate in 3',
      translations: { ja: { instruction: '3手詰' } },
    });
  });

  test('words a problem the same way every time', () => {
    expect(writeProblem(problems.OPENED_LINE)).toEqual(writeProblem(problems.OPENED_LINE));
  });
});

describe('a speaker', () => {
  test('repeats no phrase while another is left', () => {
    const phrases = [
      ['first', '一'],
      ['second', '二'],
    ] as const;
    const say = speaker('any seed');

    expect(say(phrases, {})).not.toEqual(say(phrases, {}));
  });

  test('refuses a phrase whose fact is missing', () => {
    expect(() => speaker('any seed')([['{move} mates.', '{move}まで。']], {})).toThrow('"move"');
  });
});
