import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { InputError } from '../input-error';
import type { CollectionFile } from './collection';
import { readCollectionFile } from './collection-file';
import { mainColumnPath, readColumnFile, type ColumnFile } from './column-file';
import { COLLECTIONS_FOLDER, COLUMNS_FOLDER } from './paths';

export interface Library {
  collections: CollectionFile[];
  columns: ColumnFile[];
}

function filesIn(folder: string, extension: string): string[] {
  const names = existsSync(folder) ? readdirSync(folder).sort() : [];
  return names.filter((name) => name.endsWith(extension)).map((name) => join(folder, name));
}

/** Sorts files into collections and columns. No files at all stands for everything in content/. */
export function libraryPaths(files: string[]): Record<keyof Library, string[]> {
  const paths =
    files.length > 0
      ? files
      : [...filesIn(COLLECTIONS_FOLDER, '.json'), ...filesIn(COLUMNS_FOLDER, '.md')];
  const distinct = [...new Set(paths.map(mainColumnPath))];
  return {
    collections: distinct.filter((path) => !path.endsWith('.md')),
    columns: distinct.filter((path) => path.endsWith('.md')),
  };
}

/** The given collection and column files as plain data; without any, all of content/. */
export function readLibrary(files: string[] = []): Library {
  const paths = libraryPaths(files);
  const collections = paths.collections.map(readCollectionFile);
  refuseSharedIds(collections, paths.collections);
  return { collections, columns: paths.columns.map(readColumnFile) };
}

/** A file copied to start another would otherwise overwrite its original when both are loaded. */
function refuseSharedIds(collections: CollectionFile[], paths: string[]): void {
  const pathById = new Map<string, string>();
  collections.forEach((collection, index) => {
    for (const { id } of [collection, ...collection.problems]) {
      const other = pathById.get(id);
      if (other !== undefined && other !== paths[index]) {
        throw new InputError(`${paths[index]}: the id ${id} is also used in ${other}`);
      }
      pathById.set(id, paths[index]);
    }
  });
}
