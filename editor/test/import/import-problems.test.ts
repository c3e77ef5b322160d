import { writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { expect, test } from 'vitest';
import { importProblems } from '../../src/import/import-problems';
import { DEFLECTION, MATE_IN_1 } from '../support/content';
import { fixturePath, saved, scratchPath } from '../support/files';

test('takes file 2 before file 10', async () => {
  const tenth = saved('10.sfen', MATE_IN_1.sfen);
  const second = tenth.replace('10.sfen', '2.sfen');
  writeFileSync(second, DEFLECTION.sfen);

  const { drafts } = await importProblems([tenth, second], 'tsume');

  expect(drafts).toMatchObject([DEFLECTION, MATE_IN_1]);
});

test('passes over blank and comment lines among SFEN lines', async () => {
  const file = saved('book.txt', `# Chapter 1\n\n${MATE_IN_1.sfen}\n`);

  expect(await importProblems([file], 'tsume')).toMatchObject({
    drafts: [MATE_IN_1],
    failures: [],
  });
});

test('names the file and line of every bad problem', async () => {
  const file = saved('book.txt', `9/9/9/9/9 b -\n${MATE_IN_1.sfen}\n${DEFLECTION.sfen} moves B*1b`);

  const { failures } = await importProblems([file], 'tsume');

  expect(failures).toEqual([
    `${file}, line 1: Invalid SFEN: the board needs 9 ranks and has 5`,
    `${file}, line 3: The line does not end in checkmate.`,
  ]);
});

test('refuses a position that an earlier file holds', async () => {
  const [first, second] = ['deflection.csa', 'deflection.kif'].map(fixturePath);

  const { failures } = await importProblems([first, second], 'tsume');

  expect(failures).toEqual([`${second}: It has the same position as ${first}.`]);
});

test.each([
  ['holds no KIF, KI2, CSA or SFEN position', () => saved('empty.kif', '')],
  ['is larger than the limit of 1 MB', () => saved('large.kif', Buffer.alloc(2 ** 20 + 1))],
  ['there is no such file', () => scratchPath('missing.kif')],
  ['is a folder; name the files in it', () => dirname(scratchPath('1.kif'))],
])('says of a path: %s', async (cause, makePath) => {
  const path = makePath();

  expect((await importProblems([path], 'tsume')).failures).toEqual([`${path}: ${cause}`]);
});
