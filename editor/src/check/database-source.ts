import type { Database } from '@atamakin/server/db/connection';
import { collections, columns, problems } from '@atamakin/server/db/schema';
import { eq } from 'drizzle-orm';
import type { Source } from './source';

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
