import { writeAlternatives } from '../library/collection-file';
import { libraryPaths, readLibrary } from '../library/library';
import type { Source } from './source';

export function fileSource(files: string[]): Source {
  return {
    library: readLibrary(files),
    async saveAlternatives(movesById) {
      for (const path of libraryPaths(files).collections) writeAlternatives(path, movesById);
    },
  };
}
