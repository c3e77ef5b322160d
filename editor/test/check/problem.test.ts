import fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkProblem } from '../../src/check/problem';
import {
  aCollection,
  DEFLECTION,
  KNIGHT_FORK,
  MATE_IN_1,
  PROMOTION_CHOICE,
} from '../support/content';

function reportOn(fields, kind = 'tsume') {
  return checkProblem({ kind, problem: aCollection([fields], { kind }).problems[0] });
}

function messagesOn(fields, kind?) {
  return reportOn(fields, kind).findings.map(({ message }) => message);
}

test('finds nothing in a sound tsume', () => {
  expect(reportOn(DEFLECTION)).toEqual({ findings: [], missingAlternatives: [] });
});

test('finds the mates that altFirstMoves lacks', () => {
  expect(reportOn(PROMOTION_CHOICE).missingAlternatives).toEqual(['2c2b']);
});

test('does not ask again for a listed mate', () => {
  expect(reportOn({ ...PROMOTION_CHOICE, altFirstMoves: ['2c2b'] }).missingAlternatives).toEqual(
    [],
  );
});

test.each([
  ['In altFirstMoves, S*1c never mates in time.', { altFirstMoves: ['S*1c'] }],
  ['The instruction is "Mate in 3", but mateLength is 1.', { instruction: 'Mate in 3' }],
  ["mateLength is 3, but the solution's length is 1.", { mateLength: 3 }],
])('says of a tsume: %s', (message, fields) => {
  expect(messagesOn({ ...MATE_IN_1, ...fields })).toEqual([message]);
});

test('finds nothing in a legal tesuji', () => {
  expect(messagesOn(KNIGHT_FORK, 'tesuji')).toEqual([]);
});

test.each([
  ['The solution has no moves.', { solution: [] }],
  ['Move 1, N*1a, is illegal: the piece could never move again.', { solution: ['N*1a'] }],
  ['A tesuji has no mateLength.', { mateLength: 1 }],
  [
    'In altFirstMoves: Move 1, N*4c, is illegal: the square is occupied.',
    { altFirstMoves: ['N*4c'] },
  ],
  ['A king is missing from the board.', { sfen: '4k4/9/3g1g3/9/9/9/9/9/9 b N 1' }],
])('says of a tesuji: %s', (message, fields) => {
  expect(messagesOn({ ...KNIGHT_FORK, ...fields }, 'tesuji')).toEqual([message]);
});

test('finds a flaw whenever one move of a sound tsume is replaced', () => {
  const otherText = fc
    .oneof(fc.stringMatching(/^([BG]\*|[1-3][a-c])[1-3][a-c]\+?$/), fc.string())
    .filter((text) => !DEFLECTION.solution.includes(text));

  fc.assert(
    fc.property(fc.nat(2), otherText, (index, text) => {
      const solution = DEFLECTION.solution.with(index, text);
      expect(messagesOn({ ...DEFLECTION, solution })).not.toEqual([]);
    }),
    { seed: 1, numRuns: 300 },
  );
});
