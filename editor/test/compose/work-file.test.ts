import { appendFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { openWorkFile } from '../../src/compose/work-file';

const folder = mkdtempSync(join(tmpdir(), 'work-file-'));
afterAll(() => rmSync(folder, { recursive: true }));

test('gives a later run the saved value', async () => {
  const path = join(folder, 'saved.jsonl');
  await openWorkFile(path).remember('key', async () => 'first');

  expect(await openWorkFile(path).remember('key', async () => 'second')).toBe('first');
});

test('goes on saving after the half line that a killed run left', async () => {
  const path = join(folder, 'killed.jsonl');
  appendFileSync(path, '["key","fir');
  await openWorkFile(path).remember('key', async () => 'second');

  expect(await openWorkFile(path).remember('key', async () => 'third')).toBe('second');
});
