import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { readCollectionFile, writeCollectionFile } from '../../src/library/collection-file';
import { readLibrary } from '../../src/library/library';
import { aCollection, DEFLECTION, MATE_IN_1 } from '../support/content';
import { saved, savedJson, scratchPath } from '../support/files';

const BOOK = aCollection([MATE_IN_1, DEFLECTION]);
const [FIRST, SECOND] = BOOK.problems;

test('reads back any text that it wrote', () => {
  const path = scratchPath('book.json');

  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      const book = aCollection([{ ...MATE_IN_1, hint: text, explanation: text }], { theme: text });
      writeCollectionFile(path, book);
      expect(readCollectionFile(path)).toEqual(book);
    }),
    { seed: 1 },
  );
});

test('writes one problem a line', () => {
  const path = scratchPath('book.json');

  writeCollectionFile(path, BOOK);

  expect(readFileSync(path, 'utf8').split('\n')).toContain(`    ${JSON.stringify(SECOND)}`);
});

test('keeps the ids that records of learners point at', () => {
  expect([BOOK.id, FIRST.id]).toEqual([
    'daf19313-65c3-507e-9b66-307b691bd205',
    'c3bd3eb3-91b7-5d16-af73-aa50f05016b7',
  ]);
});

test("keeps a problem's id when it is renumbered", () => {
  expect(aCollection([DEFLECTION, MATE_IN_1]).problems[1].id).toBe(FIRST.id);
});

test('reads a file with a byte order mark', () => {
  expect(readCollectionFile(saved('book.json', `\ufeff${JSON.stringify(BOOK)}`))).toEqual(BOOK);
});

test('fills in the fields that a problem may leave out', () => {
  const { id, number, sfen, solution, instruction, explanation } = SECOND;
  const problems = [{ id, number, sfen, solution, instruction, explanation }];

  expect(readCollectionFile(savedJson({ ...BOOK, problems })).problems).toEqual([
    {
      ...problems[0],
      collectionId: BOOK.id,
      mateLength: 3,
      altFirstMoves: [],
      hint: null,
      motifs: [],
      translations: {},
    },
  ]);
});

test('names an unknown field once', () => {
  const printed = vi.spyOn(console, 'error').mockImplementation(() => {});
  onTestFinished(() => printed.mockRestore());
  const problems = BOOK.problems.map((problem) => ({ ...problem, hnit: 'Look left' }));
  const path = savedJson({ ...BOOK, problems });

  readCollectionFile(path);

  expect(printed.mock.calls).toEqual([[`${path}: the field "hnit" is unknown, and is ignored`]]);
});

test.each([
  ['title: A collection needs a title', { title: ' ' }],
  ['kind: Invalid option', { kind: 'Tsume' }],
  ['problems[1].number: 1 is used twice', { problems: [FIRST, { ...SECOND, number: 1 }] }],
  ['problems[0].solution: Invalid input', { problems: [{ ...FIRST, solution: 'S*2c' }] }],
])('refuses a file with %s', (fault, fields) => {
  const path = savedJson({ ...BOOK, ...fields });

  expect(() => readCollectionFile(path)).toThrow(`${path}: ${fault}`);
});

test.each([
  ['is not valid JSON', '{"title": "Book",}'],
  ['is not UTF-8 text', Buffer.from([0x8b, 0x6c])],
])('refuses a file that %s', (cause, content) => {
  const path = saved('book.json', content);

  expect(() => readCollectionFile(path)).toThrow(`${path}: ${cause}`);
});

test('names a file that cannot be written', () => {
  const path = join(saved('not-a-folder', ''), 'book.json');

  expect(() => writeCollectionFile(path, BOOK)).toThrow(`${path}: `);
});

test('refuses two files that share an id', () => {
  const [original, copy] = [savedJson(BOOK), savedJson({ ...BOOK, title: 'Volume 2' })];

  expect(() => readLibrary([original, copy])).toThrow(
    `${copy}: the id ${BOOK.id} is also used in ${original}`,
  );
});
