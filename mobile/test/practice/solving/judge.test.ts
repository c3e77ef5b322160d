import { parseUsi, toUsi } from '@atamakin/shogi';
import { describe, expect, test } from 'vitest';
import { judgeMove, playReply, startSolving } from '@/practice/solving/judge';
import { readPuzzle } from '@/practice/solving/puzzle';
import {
  EITHER_FACE,
  FAR_LANCE,
  FUTILE_BLOCK,
  GOTE_HEAD_GOLD,
  HEAD_GOLD,
  ROOK_SACRIFICE,
  SILVER_FORK,
  solve,
  TWO_SILVERS,
} from './puzzles';

describe('the scripted line', () => {
  test('waits for the reply after a right move', () => {
    expect(judgeMove(solve(ROOK_SACRIFICE), parseUsi('R*2b')).phase).toBe('replying');
  });

  test("answers with the editor's reply", () => {
    const { played } = solve(ROOK_SACRIFICE, 'R*2b');

    expect(played.map(({ move }) => toUsi(move))).toEqual(['R*2b', '3a2b']);
  });

  test('is correct after its last move', () => {
    expect(solve(ROOK_SACRIFICE, 'R*2b', 'S*3b').phase).toBe('correct');
  });

  test('is played by gote when gote moves first', () => {
    expect(solve(GOTE_HEAD_GOLD, 'G*9h').phase).toBe('correct');
  });

  test('is correct when only futile blocks are left', () => {
    expect(solve(FUTILE_BLOCK, 'R*3b').phase).toBe('correct');
  });

  test('takes no move while the reply is due', () => {
    const waiting = judgeMove(solve(ROOK_SACRIFICE), parseUsi('R*2b'));

    expect(judgeMove(waiting, parseUsi('3a2b'))).toBe(waiting);
  });

  test('plays no reply to a wrong move', () => {
    const missed = judgeMove(solve(ROOK_SACRIFICE), parseUsi('S*3b'));

    expect(playReply(missed)).toBe(missed);
  });
});

describe('a deviation', () => {
  test('that gives no check is wrong, not illegal', () => {
    expect(solve(ROOK_SACRIFICE, 'S*5e').phase).toBe('wrong');
  });

  test('that is illegal does not count', () => {
    const start = solve(HEAD_GOLD);

    expect(judgeMove(start, parseUsi('P*1b'))).toBe(start);
  });

  test('in promotion alone is wrong', () => {
    expect(solve(EITHER_FACE, '2c2b').phase).toBe('wrong');
  });

  test('that mates but is not listed is wrong', () => {
    expect(solve(TWO_SILVERS, 'S*2b', 'S*2a').phase).toBe('wrong');
  });
});

describe("a tsume's listed alternative", () => {
  test('is right on the first move', () => {
    expect(solve({ ...EITHER_FACE, altFirstMoves: ['2c2b'] }, '2c2b').phase).toBe('correct');
  });

  test.each(['S*2a', 'S*1c'])('%s is right on the last move', (usi) => {
    expect(solve({ ...TWO_SILVERS, altFirstMoves: ['S*2a', 'S*1c'] }, 'S*2b', usi).phase).toBe(
      'correct',
    );
  });

  test('is wrong at a turn where it does not mate in time', () => {
    expect(solve({ ...TWO_SILVERS, altFirstMoves: ['S*2a'] }, 'S*2a').phase).toBe('wrong');
  });

  test('plays on to a mate that the script does not hold', () => {
    expect(solve(FAR_LANCE, 'L*1d', '1d1b+').phase).toBe('correct');
  });

  test('must still be followed by a mate in time', () => {
    expect(solve(FAR_LANCE, 'L*1d', '2c2b').phase).toBe('wrong');
  });

  test('is found despite stray spaces', () => {
    expect(solve({ ...EITHER_FACE, altFirstMoves: [' 2c2b '] }, '2c2b').phase).toBe('correct');
  });
});

describe('a tesuji', () => {
  test('is correct after its whole line', () => {
    expect(solve(SILVER_FORK, 'S*4b', '4b5a+').phase).toBe('correct');
  });

  test('ends as correct on a listed first move', () => {
    expect(solve(SILVER_FORK, 'S*2b').phase).toBe('correct');
  });

  test('does not take a listed move later on', () => {
    expect(solve({ ...SILVER_FORK, altFirstMoves: ['4b5a'] }, 'S*4b', '4b5a').phase).toBe('wrong');
  });

  test("that closes with the opponent's move is correct after the learner's last", () => {
    expect(solve({ ...SILVER_FORK, solution: ['S*4b', '3a3b'] }, 'S*4b').phase).toBe('correct');
  });
});

describe('judging the first move only', () => {
  test.each([
    ['L*1c', 'correct'],
    ['L*1d', 'correct'],
    ['2c1b', 'wrong'],
  ])('ends with %s as %s', (usi, phase) => {
    const start = startSolving(readPuzzle(FAR_LANCE), true);

    expect(judgeMove(start, parseUsi(usi)).phase).toBe(phase);
  });
});
