import { expect, test } from 'vitest';
import { entriesOf } from '../../src/import/entries';
import { DEFLECTION } from '../support/content';
import { fixtureText } from '../support/files';
import { recordOf } from '../support/import';

const CSA = fixtureText('deflection.csa');

test.each([
  ['a list of pieces', 'P-31KY21OU11GI\nP+23GI00KA00KI\nP-00AL\n+\n+0012KA\n-1112GI\n+0022KI'],
  ['clocks after commas', CSA.replace('-1112GI\n', '-1112GI,T2, ')],
  ['spaces that a web page ran together', CSA.replace(/ +/g, ' ')],
  ['no-break spaces', CSA.replaceAll(' ', '\u00a0')],
])('reads a record with %s', (_, text) => {
  expect(recordOf(text)).toMatchObject({ sfen: DEFLECTION.sfen, moves: DEFLECTION.solution });
});

test('leaves notes for programs out of the comments', () => {
  expect(recordOf(`'encoding=UTF-8\n${CSA}`).comments).toEqual(recordOf(CSA).comments);
});

test('finds each record between slashes', () => {
  const entries = entriesOf('book.csa', Buffer.from(`${CSA}/\n${CSA}/\n`));

  expect(entries.map(({ label }) => label)).toEqual(['book.csa, record 1', 'book.csa, record 2']);
});

test.each([
  ['+0022KI', '+0022ki', '"+0022ki" cannot be read as CSA.'],
  ['+0012KA', '+0010KA', '"+0010KA" cannot be read as CSA.'],
  ['P5', 'P4', 'The board needs the rows P1 to P9'],
  ['\n+\n', '\n', 'A record needs one line with + or -'],
  ['%TSUMI', '%SENNICHITE', 'It ends in %SENNICHITE'],
])('refuses %j written as %j', (usual, typed, cause) => {
  expect(() => recordOf(CSA.replace(usual, typed))).toThrow(cause);
});
