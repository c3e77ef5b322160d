import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { InputError, messageOf } from '../input-error';
import { readTextFile } from '../text-file';
import { collectionFileSchema, type CollectionFile } from './collection';
import { parseFields } from './fields';

const MAX_MEGABYTES = 50;

/** Throws an InputError that names the file and the fields at fault. */
export function readCollectionFile(path: string): CollectionFile {
  return parseFields(
    collectionFileSchema,
    parseJson(readTextFile(path, MAX_MEGABYTES), path),
    path,
  );
}

function parseJson(text: string, path: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new InputError(`${path}: is not valid JSON (${messageOf(error)})`);
  }
}

/** JSON with one problem a line, so that a diff shows which problems changed. */
export function formatCollection({ problems, ...heading }: CollectionFile): string {
  const fields = Object.entries(heading).map(
    ([key, value]) => `  "${key}": ${JSON.stringify(value)},`,
  );
  const lines = problems.map((problem) => `    ${JSON.stringify(problem)}`);
  return ['{', ...fields, '  "problems": [', lines.join(',\n'), '  ]', '}', ''].join('\n');
}

export function writeCollectionFile(path: string, collection: CollectionFile): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, formatCollection(collection));
}
