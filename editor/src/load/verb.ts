import { withDatabase } from '../database';
import { readLibrary, type Library } from '../library/library';
import { withProgress } from '../progress';
import { loadLibrary } from './load-library';

export async function load(files: string[]): Promise<void> {
  const library = readLibrary(files);
  const { kept, ...tallies } = await withDatabase((db) =>
    withProgress('Loading', countRows(library), (advance) => loadLibrary(db, library, advance)),
  );
  for (const [table, { added, changed, unchanged }] of Object.entries(tallies)) {
    console.log(`${table}: ${added} added, ${changed} changed, ${unchanged} unchanged`);
  }
  for (const { collectionTitle, number } of kept) {
    console.log(`${collectionTitle} #${number}: is not in the file, and stays in the database`);
  }
}

function countRows({ collections, columns }: Library): number {
  return collections.reduce((rows, { problems }) => rows + 1 + problems.length, columns.length);
}
