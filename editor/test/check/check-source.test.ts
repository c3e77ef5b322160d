import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { checkSource } from '../../src/check/check-source';
import { databaseSource } from '../../src/check/database-source';
import { fileSource } from '../../src/check/file-source';
import { readCollectionFile } from '../../src/library/collection-file';
import {
  aCollection,
  DEFLECTION,
  MATE_IN_1,
  PROMOTION_CHOICE,
  TWO_FIRST_MOVES,
} from '../support/content';
import { setUpDatabase } from '../support/database';
import { savedJson } from '../support/files';

const database = setUpDatabase();
const LICENSED = { origin: 'licensed' };
const WRITE = { writeAlternatives: true };

function checkFile(collection, options = {}) {
  return checkSource(fileSource([savedJson(collection)]), options);
}

test('lists only the flawed problems', async () => {
  const { flaws } = await checkFile(aCollection([MATE_IN_1, PROMOTION_CHOICE]));

  expect(flaws).toEqual(['Book #2: Move 1, 2c2b+, mates with or without promotion.']);
});

test('only remarks on a convention of books in a licensed collection', async () => {
  expect(await checkFile(aCollection([PROMOTION_CHOICE], LICENSED))).toMatchObject({
    flaws: [],
    remarks: ['Remark on problem 1 of Book: Move 1, 2c2b+, mates with or without promotion.'],
  });
});

test('counts an unlisted second answer against a licensed problem', async () => {
  const { flaws } = await checkFile(aCollection([TWO_FIRST_MOVES], LICENSED));

  expect(flaws).toEqual([expect.stringContaining('Book #1: Move 1 has more than one answer')]);
});

test("accepts a licensed problem's second answer once it is written", async () => {
  const { flaws } = await checkFile(aCollection([TWO_FIRST_MOVES], LICENSED), WRITE);

  expect(flaws).toEqual([]);
});

test('finds the mirror image of a problem in another collection', async () => {
  const mirrored = { sfen: '1ng6/1k7/2p6/+R8/9/9/9/9/9 b Sr2b3g3s3n4l17p 1', solution: ['S*8c'] };
  const books = [aCollection([MATE_IN_1]), aCollection([mirrored], { title: 'Sequel' })];

  const { flaws } = await checkSource(fileSource(books.map(savedJson)), {});

  expect(flaws).toEqual(['Sequel #1: It repeats problem 1 of Book.']);
});

test('does not pass a problem that it has too few nodes to prove', async () => {
  const { flaws } = await checkFile(aCollection([DEFLECTION]), { nodes: 2 });

  expect(flaws).toEqual(['Book #1: The solver could not settle move 1 within 2 nodes.']);
});

test('leaves a file alone unless asked to write', async () => {
  const book = aCollection([PROMOTION_CHOICE]);
  const path = savedJson(book);

  await checkSource(fileSource([path]), {});

  expect(readCollectionFile(path)).toEqual(book);
});

test('writes the alternatives into a file and keeps all else in it', async () => {
  const book = { ...aCollection([MATE_IN_1, PROMOTION_CHOICE]), rightsHolder: 'On file' };
  const path = savedJson(book);

  await checkSource(fileSource([path]), WRITE);

  expect(JSON.parse(readFileSync(path, 'utf8'))).toEqual({
    ...book,
    problems: [book.problems[0], { ...book.problems[1], altFirstMoves: ['2c2b'] }],
  });
});

test('writes the alternatives into the database', async () => {
  await database.load(aCollection([MATE_IN_1, PROMOTION_CHOICE]));

  await checkSource(await databaseSource(database.db), WRITE);

  expect(await database.query('select alt_first_moves from problems order by number')).toEqual([
    { alt_first_moves: [] },
    { alt_first_moves: ['2c2b'] },
  ]);
});
