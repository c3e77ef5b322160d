import type { Collection, Problem } from '@atamakin/models';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../db/connection';
import { collections, problems } from '../db/schema';

export interface CollectionRepository {
  /** Changes whenever a listed collection is added, edited or removed. */
  readLibraryVersion(): Promise<string>;
  /** By `sortOrder`. */
  listListed(): Promise<Collection[]>;
  findListed(id: string): Promise<Pick<Collection, 'premium' | 'version'> | undefined>;
  /** By number, locked ones too. */
  listProblems(collectionId: string): Promise<Problem[]>;
}

export function createCollectionRepository(db: Database): CollectionRepository {
  const isListed = eq(collections.listed, true);
  const { version, premium } = collections;
  const selectVersions = db
    .select({ versions: sql<string | null>`string_agg(${version}::text, ' ' order by ${version})` })
    .from(collections)
    .where(isListed)
    .prepare('select_library_version');
  const selectListed = db
    .select({ premium, version })
    .from(collections)
    .where(and(isListed, eq(collections.id, sql.placeholder('id'))))
    .prepare('select_listed_collection');

  return {
    async readLibraryVersion() {
      const [{ versions }] = await selectVersions.execute();
      return versions ?? '';
    },

    async listListed() {
      return db
        .select()
        .from(collections)
        .where(isListed)
        .orderBy(collections.sortOrder, collections.id);
    },

    async findListed(id) {
      const [collection] = await selectListed.execute({ id });
      return collection;
    },

    async listProblems(collectionId) {
      return db
        .select()
        .from(problems)
        .where(eq(problems.collectionId, collectionId))
        .orderBy(problems.number);
    },
  };
}
