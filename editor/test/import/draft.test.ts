import { INITIAL_SFEN } from '@atamakin/shogi';
import { expect, test } from 'vitest';
import { DEFLECTION, KNIGHT_FORK, PROMOTION_CHOICE } from '../support/content';
import { draftOf } from '../support/import';

const AS_IN_A_BOOK = '6lks/9/7S1/9/9/9/9/9/9 b BG 1';

test("fills the defender's hand", () => {
  expect(draftOf(AS_IN_A_BOOK).sfen).toBe(DEFLECTION.sfen);
});

test("fills sente's hand when gote attacks", () => {
  expect(draftOf('9/9/9/9/9/9/4p4/9/4K4 w g 1').sfen).toBe(
    '9/9/9/9/9/9/4p4/9/4K4 w 2R2B3G4S4N4L17Pg 1',
  );
});

test('solves a position that comes without moves', () => {
  expect(draftOf(AS_IN_A_BOOK).solution).toEqual(DEFLECTION.solution);
});

test('states the length in both languages', () => {
  expect(draftOf(AS_IN_A_BOOK)).toMatchObject({
    mateLength: 3,
    instruction: 'Mate in 3',
    translations: { ja: { instruction: '3手詰' } },
  });
});

test.each([
  ['promotion', `${PROMOTION_CHOICE.sfen} moves 2c2b+`, ['2c2b']],
  ['last move', '8k/9/6+P2/9/9/9/9/9/9 b 2S 1 moves S*2b 1a1b S*2c', ['S*1c', 'S*2a']],
  [
    'first move',
    '6p1k/9/7+P1/9/9/9/9/9/9 b L 1 moves L*1c 1a2a 1c1b+',
    ['L*1d', 'L*1e', 'L*1f', 'L*1g', 'L*1h', 'L*1i'],
  ],
])('lists the other choices of %s', (_, line, alternatives) => {
  expect(draftOf(line).altFirstMoves.toSorted()).toEqual(alternatives);
});

test('accepts a line that ends with only futile interpositions left', () => {
  expect(draftOf('6Bnl/8k/7p1/7b1/9/9/9/9/9 b R 1 moves R*3b').mateLength).toBe(1);
});

test('takes a tesuji as it is written', () => {
  expect(draftOf(`${KNIGHT_FORK.sfen} moves N*5e`, 'tesuji')).toMatchObject(KNIGHT_FORK);
});

test('refuses a tesuji without its answer', () => {
  expect(() => draftOf(KNIGHT_FORK.sfen, 'tesuji')).toThrow('a tesuji needs its answer');
});

test.each([
  ['It is a game from the opening', `${INITIAL_SFEN} moves 7g7f`],
  ['It has 17 moves, and the limit is 15.', `${AS_IN_A_BOOK} moves ${'2c2b '.repeat(17)}`],
  ['The defender has no king.', '9/9/9/9/9/9/9/9/4K4 b G 1'],
  ['there is no mate within 15', '4k4/9/9/9/9/9/9/9/9 b G 1'],
  ['Move 1, R*1b, is illegal', `${AS_IN_A_BOOK} moves R*1b`],
  ['Move 1, G*5e, is not a check.', `${AS_IN_A_BOOK} moves G*5e`],
  ['The line does not end in checkmate.', `${AS_IN_A_BOOK} moves B*1b`],
  ["The line ends on the defender's move.", `${AS_IN_A_BOOK} moves B*1b 1a1b`],
  [
    'Move 1, G*4b, does not force mate within 3.',
    '4k4/9/3P5/9/9/9/9/9/9 b 2G 1 moves G*4b 5a6a G*6b',
  ],
])('refuses a tsume with: %s', (cause, line) => {
  expect(() => draftOf(line)).toThrow(cause);
});
