import { expect, test } from 'vitest';
import { columnFlaws } from '../../src/check/columns';
import { aColumn } from '../support/content';

const GOOD = '{{diagram 4k4/9/4P4/9/9/9/9/9/9 b G 1 | Mate in 1 | G*5b}}';
const ILLEGAL = GOOD.replace('G*5b', 'G*5c');

test('finds nothing in a playable diagram', () => {
  expect(columnFlaws(aColumn({ body: `Look.\n\n${GOOD}` }))).toEqual([]);
});

test('numbers the diagram whose line is illegal', () => {
  expect(columnFlaws(aColumn({ body: `${GOOD}\n${ILLEGAL}` }))).toEqual([
    'Gold on the head #2: Move 1, G*5c, is illegal: the square is occupied.',
  ]);
});

test('checks the Japanese text too', () => {
  expect(columnFlaws(aColumn({ translations: { ja: { body: '{{diagram 9/9 b -}}' } } }))).toEqual([
    'Gold on the head (ja) #1: Invalid SFEN: the board needs 9 ranks and has 2.',
  ]);
});

test('finds a marker inside a sentence', () => {
  expect(columnFlaws(aColumn({ body: `See ${GOOD}` }))).toEqual([
    expect.stringContaining('is not a {{diagram …}} marker on a line of its own.'),
  ]);
});
