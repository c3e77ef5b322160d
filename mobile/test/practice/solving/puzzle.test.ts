import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readPuzzle } from '@/practice/solving/puzzle';
import { ROOK_SACRIFICE, tsume } from './puzzles';

test.each([
  ['text that is no position', { sfen: 'mate in three' }],
  [
    'a defender who is already in check',
    { sfen: '8k/7+R1/9/9/9/9/9/9/9 b G 1', solution: ['G*1b'] },
  ],
  ['no solution', { solution: [] }],
  ['a mistyped move', { solution: ['R2b', '3a2b', 'S*3b'] }],
  ['an illegal reply', { solution: ['R*2b', '1a2c', 'S*3b'] }],
  ['a line that stops at the reply', { solution: ['R*2b', '3a2b'] }],
  ['a line that stops short of mate', { solution: ['R*2b'] }],
  [
    'a check that a distant block answers',
    tsume('9/9/9/6rp1/6k2/3B2B2/2R3S2/9/9 b 4g3s4n4l17p 1', '7g7e'),
  ],
])('a row with %s is malformed', (_, fields) => {
  expect(readPuzzle({ ...ROOK_SACRIFICE, ...fields })).toBeUndefined();
});

test('stray spaces in a row change nothing', () => {
  const spaced = {
    ...ROOK_SACRIFICE,
    sfen: ` ${ROOK_SACRIFICE.sfen}\n`,
    solution: ['R*2b ', ' 3a2b', 'S*3b'],
  };

  expect(readPuzzle(spaced)).toEqual(readPuzzle(ROOK_SACRIFICE));
});

test('a mistyped alternative does not spoil its row', () => {
  expect(readPuzzle({ ...ROOK_SACRIFICE, altFirstMoves: ['silver 3b'] })).toBeDefined();
});

test('no row makes reading throw', () => {
  const sfens = fc.oneof(fc.string(), fc.constant(ROOK_SACRIFICE.sfen));
  const lines = fc.array(fc.oneof(fc.string(), fc.constantFrom(...ROOK_SACRIFICE.solution)));
  const property = fc.property(sfens, lines, (sfen, solution) => {
    expect(() => readPuzzle({ ...ROOK_SACRIFICE, sfen, solution })).not.toThrow();
  });
  fc.assert(property, { seed: 20270107 });
});
