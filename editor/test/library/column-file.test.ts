import { writeFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { readColumnFile } from '../../src/library/column-file';
import { readLibrary } from '../../src/library/library';
import { saved } from '../support/files';

const TEXT = `---
title: Gold on the head
premium: false
publishedAt: 2026-01-05
---

Play G*5b.

Then S*4c.
`;

const COLUMN = {
  id: '00c8c1ad-2f2c-5bba-8de8-48674e07fc1a',
  title: 'Gold on the head',
  premium: false,
  publishedAt: '2026-01-05T00:00:00.000Z',
  motifs: [],
  body: 'Play G*5b.\n\nThen S*4c.',
  translations: {},
};

test.each([
  ['as it is', 'gold.md', TEXT],
  ['from Windows', 'gold.md', `\ufeff${TEXT.replaceAll('\n', '\r\n')}`],
  ['with carriage returns alone', 'gold.md', TEXT.replaceAll('\n', '\r')],
  ['with its extension in capitals', 'gold.MD', TEXT],
])('reads a column %s', (_, name, text) => {
  expect(readLibrary([saved(name, text)]).columns).toEqual([COLUMN]);
});

test('reads a column and its Japanese twin as one', () => {
  const path = saved('gold.md', TEXT);
  const twin = path.replace('.md', '.ja.md');
  writeFileSync(twin, '---\ntitle: 頭金\n---\n金を打ちます。');

  expect(readLibrary([path, twin]).columns).toEqual([
    { ...COLUMN, translations: { ja: { title: '頭金', body: '金を打ちます。' } } },
  ]);
});

test('turns a local time of publication into UTC', () => {
  const path = saved('gold.md', TEXT.replace('2026-01-05', '2026-01-05T06:00:00+09:00'));

  expect(readColumnFile(path).publishedAt).toBe('2026-01-04T21:00:00.000Z');
});

test('keeps the # of a quoted title', () => {
  const path = saved('gold.md', TEXT.replace('Gold on the head', "'Lesson #1'"));

  expect(readColumnFile(path).title).toBe('Lesson #1');
});

test.each([
  ['needs its title between two lines of ---', 'Play G*5b.'],
  ['put a title that has a # in quotes', TEXT.replace('Gold on the head', 'Lesson #1')],
  ['the heading is not valid YAML', TEXT.replace('Gold on the head', 'Mates: gold')],
  ['premium: Invalid input', TEXT.replace('false', 'no')],
  ['publishedAt: Write it like', TEXT.replace('2026-01-05', '05/01/2026')],
])('refuses a column with: %s', (cause, text) => {
  const path = saved('gold.md', text);

  expect(() => readColumnFile(path)).toThrow(`${path}: ${cause}`);
});

test('refuses two columns with one file name', () => {
  const [first, second] = [saved('gold.md', TEXT), saved('gold.md', TEXT)];

  expect(() => readLibrary([first, second])).toThrow(`is also used in ${first}`);
});
