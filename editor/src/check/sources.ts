import type { Database } from '@atamakin/server/db/connection';
import { collections, columns, problems } from '@atamakin/server/db/schema';
import { eq } from 'drizzle-orm';
import { readCollectionFile, writeCollectionFile } from '../library/collection-file';
import { libraryPaths, readLibrary, type Library } from '../library/library';

/** Content to check, and the way to write back to where it came from. */
export interface Source {
  library: Library;
  /** Takes the new `altFirstMoves` by problem id, and changes nothing else. */
  saveAlternatives(movesById: Map<string, string[]>): Promise<void>;
}

export function fileSource(files: string[]): Source {
  const paths = libraryPaths(files).collections;
  return {
    library: readLibrary(files),
    async saveAlternatives(movesById) {
      // Read afresh, since an editor may have saved a file during a long check.
      for (const path of paths) {
        const collection = readCollectionFile(path);
        if (!collection.problems.some(({ id }) => movesById.has(id))) continue;
        for (const problem of collection.problems) {
          problem.altFirstMoves = movesById.get(problem.id) ?? problem.altFirstMoves;
        }
        writeCollectionFile(path, collection);
      }
    },
  };
}

export async function databaseSource(db: Database): Promise<Source> {
  const headings = await db
    .select()
    .from(collections)
    .orderBy(collections.sortOrder, collections.title);
  const rows = await db.select().from(problems).orderBy(problems.number);
  return {
    library: {
      collections: headings.map((heading) => ({
        ...heading,
        problems: rows.filter((row) => row.collectionId === heading.id),
      })),
      columns: await db.select().from(columns).orderBy(columns.publishedAt),
    },
    saveAlternatives: (movesById) =>
      db.transaction(async (tx) => {
        for (const [id, altFirstMoves] of movesById) {
          await tx.update(problems).set({ altFirstMoves }).where(eq(problems.id, id));
        }
      }),
  };
}
