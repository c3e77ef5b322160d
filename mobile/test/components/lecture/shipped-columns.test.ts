import { columnFlaws } from '@atamakin/editor/check/columns';
import { readColumnFile } from '@atamakin/editor/library/column-file';
import { libraryPaths } from '@atamakin/editor/library/library';
import { MOTIF_NAMES, splitColumnBody } from '@atamakin/models';
import {
  findMatingMoves,
  isCheckmate,
  parseSfen,
  parseUsi,
  playMove,
  toUsi,
} from '@atamakin/shogi';
import { expect, test } from 'vitest';

const columns = libraryPaths([]).columns.map(readColumnFile);

function linesOf(body) {
  return splitColumnBody(body)
    .filter((part) => part.kind === 'diagram')
    .map(({ sfen, moves }) => ({ sfen, moves }));
}

function endsInMate({ sfen, moves }) {
  return isCheckmate(
    moves.reduce((position, move) => playMove(position, parseUsi(move)), parseSfen(sfen)),
  );
}

const mates = columns.flatMap((column) => linesOf(column.body)).filter(endsInMate);

test('every technique is taught by exactly one column', () => {
  const taught = columns.flatMap((column) => column.motifs);

  expect(taught.sort()).toEqual(Object.keys(MOTIF_NAMES).sort());
});

test('every diagram can be set up and played through', () => {
  expect(columns.flatMap(columnFlaws)).toEqual([]);
});

test.each(columns)('$title shows the same diagrams in both languages', (column) => {
  expect(linesOf(column.translations.ja.body)).toEqual(linesOf(column.body));
});

test.each(mates)('no other first move mates as quickly as $moves', ({ sfen, moves }) => {
  const found = findMatingMoves(parseSfen(sfen), { maxLength: moves.length });

  expect(found.moves.map(toUsi)).toEqual([moves[0]]);
});
