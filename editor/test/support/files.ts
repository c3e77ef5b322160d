import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';

export function fixturePath(name) {
  return fileURLToPath(new URL(`../fixtures/${name}`, import.meta.url));
}

export function fixtureText(name) {
  return readFileSync(fixturePath(name), 'utf8');
}

/** A path in a new folder, which is removed when the test ends. */
export function scratchPath(name) {
  const folder = mkdtempSync(join(tmpdir(), 'atamakin-editor-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return join(folder, name);
}

export function saved(name, content) {
  const path = scratchPath(name);
  writeFileSync(path, content);
  return path;
}

export function savedJson(value) {
  return saved('book.json', JSON.stringify(value));
}
