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

function hasExtension(path: string, extension: string): boolean {
  return path.toLowerCase().endsWith(extension);
}

function filesIn(folder: string, extension: string): string[] {
  const names = existsSync(folder) ? readdirSync(folder).sort() : [];
  return names.filter((name) => hasExtension(name, extension)).map((name) => join(folder, name));
}

/** Sorts files into collections and columns. No files at all stands for everything in content/. */
export function libraryPaths(files: string[]): Record<keyof Library, string[]> {
  const paths =
    files.length > 0
      ? files
      : [...filesIn(COLLECTIONS_FOLDER, '.json'), ...filesIn(COLUMNS_FOLDER, '.md')];
  const distinct = [...new Set(paths.map(mainColumnPath))];
  return {
    collections: distinct.filter((path) => !hasExtension(path, '.md')),
    columns: distinct.filter((path) => hasExtension(path, '.md')),
  };
}

/** The given collection and column files as plain data; without any, all of content/. */
export function readLibrary(files: string[] = []): Library {
  const paths = libraryPaths(files);
  const collections = paths.collections.map(readCollectionFile);
  const columns = paths.columns.map(readColumnFile);
  refuseSharedIds(
    paths.collections,
    collections.map((collection) => [collection, ...collection.problems]),
  );
  refuseSharedIds(
    paths.columns,
    columns.map((column) => [column]),
  );
  return { collections, columns };
}

/** A file copied to start another would otherwise overwrite its original when both are loaded. */
function refuseSharedIds(paths: string[], rowsOfEachFile: { id: string }[][]): void {
  const pathById = new Map<string, string>();
  paths.forEach((path, index) => {
    for (const { id } of rowsOfEachFile[index]) {
      const other = pathById.get(id) ?? path;
      if (other !== path) throw new InputError(`${path}: the id ${id} is also used in ${other}`);
      pathById.set(id, path);
    }
  });
}
