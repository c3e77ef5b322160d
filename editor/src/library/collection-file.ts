import { InputError, messageOf } from '../input-error';
import { readTextFile, writeTextFile } from '../text-file';
import { collectionFileSchema, type CollectionFile } from './collection';
import { parseFields } from './fields';

const MAX_MEGABYTES = 50;

/** Throws an InputError that names the file and the fields at fault. */
export function readCollectionFile(path: string): CollectionFile {
  return parseFields(collectionFileSchema, readJson(path), path);
}

function readJson(path: string): unknown {
  const text = readTextFile(path, MAX_MEGABYTES);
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
  writeTextFile(path, formatCollection(collection));
}

/**
 * Sets `altFirstMoves` by problem id in a file that `readCollectionFile` has accepted. It edits the
 * JSON as it now stands, so fields of the editor's own, and edits made meanwhile, are kept.
 */
export function writeAlternatives(path: string, movesById: Map<string, string[]>): void {
  const collection = readJson(path) as CollectionFile;
  if (!collection.problems.some(({ id }) => movesById.has(id))) return;
  for (const problem of collection.problems) {
    problem.altFirstMoves = movesById.get(problem.id) ?? problem.altFirstMoves;
  }
  writeCollectionFile(path, collection);
}
