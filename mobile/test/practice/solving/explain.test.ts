import { toUsi } from '@atamakin/shogi';
import { describe, expect, test } from 'vitest';
import { answerLine, explainMiss, leavesFutileBlocks } from '@/practice/solving/explain';
import {
  FAR_LANCE,
  FUTILE_BLOCK,
  HEAD_GOLD,
  ROOK_SACRIFICE,
  SILVER_FORK,
  solve,
  TWO_SILVERS,
} from './puzzles';

const usiOf = (line) => line.map(({ move }) => toUsi(move));

describe('a miss', () => {
  test('that gives no check is explained as that', () => {
    expect(explainMiss(solve(ROOK_SACRIFICE, 'S*5e'))).toEqual({ kind: 'notCheck' });
  });

  test('that lets the king out comes with the escape', () => {
    const miss = explainMiss(solve(HEAD_GOLD, '2c2b'));

    expect(usiOf([miss.reply])).toEqual(['1a2b']);
  });

  test('that mates too is admitted to mate', () => {
    expect(explainMiss(solve(TWO_SILVERS, 'S*2b', 'S*2a'))).toEqual({ kind: 'alsoMates' });
  });

  test('in a tesuji is not blamed for giving no check', () => {
    expect(explainMiss(solve(SILVER_FORK, 'S*5e'))).toEqual({ kind: 'notTheAnswer' });
  });
});

describe('the line to replay', () => {
  test("is the learner's own after an alternative", () => {
    expect(usiOf(answerLine(solve(FAR_LANCE, 'L*1d', '1d1b+')))).toEqual(['L*1d', '1a2a', '1d1b+']);
  });

  test("is the editor's after a miss", () => {
    expect(usiOf(answerLine(solve(FAR_LANCE, 'L*1d', '2c2b')))).toEqual(FAR_LANCE.solution);
  });
});

describe('futile blocks', () => {
  test('are left after a mate by convention', () => {
    expect(leavesFutileBlocks(solve(FUTILE_BLOCK, 'R*3b'))).toBe(true);
  });

  test('are not left after a strict mate', () => {
    expect(leavesFutileBlocks(solve(HEAD_GOLD, 'G*1b'))).toBe(false);
  });
});
