import { INITIAL_SFEN, parseSfen } from '@atamakin/shogi';
import { expect, test } from 'vitest';
import { frame } from '@/components/board/diagrams/framing';
import { GOTE_HEAD_GOLD, HEAD_GOLD } from '../../practice/solving/puzzles';

const cropped = (bottom, ...sfens) => frame(sfens.map(parseSfen), bottom, true);

test('a sparse position is cropped to its corner', () => {
  expect(cropped('sente', HEAD_GOLD.sfen).region).toEqual({ column: 4, row: 0, size: 5 });
});

test("gote's problem is cropped as gote sees it", () => {
  expect(cropped('gote', GOTE_HEAD_GOLD.sfen).region).toEqual({ column: 4, row: 0, size: 5 });
});

test.each([INITIAL_SFEN, '9/9/9/9/9/9/9/9/9 b - 1'])('%s is shown whole', (sfen) => {
  expect(cropped('sente', sfen).region.size).toBe(9);
});

test('the crop holds every position of a line', () => {
  expect(cropped('sente', HEAD_GOLD.sfen, '8k/9/9/9/9/7+R1/9/9/9 w - 2').region.size).toBe(7);
});

test("a tsume defender's hand of all the rest is left out", () => {
  expect(cropped('sente', HEAD_GOLD.sfen).showsUpperHand).toBe(false);
});

test("any other opponent's hand is shown", () => {
  expect(cropped('sente', '8k/9/7+R1/9/9/9/9/9/9 b Gp 1').showsUpperHand).toBe(true);
});
