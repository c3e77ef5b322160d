import type { Column, ColumnSummary } from '@atamakin/models';
import { and, desc, eq, lte, sql } from 'drizzle-orm';
import type { Database } from '../db/connection';
import { columns } from '../db/schema';

/** A column whose `publishedAt` is after `now` is not there yet. */
export interface ColumnRepository {
  /** Newest first. */
  listPublished(now: string): Promise<ColumnSummary[]>;
  findPublished(id: string, now: string): Promise<Column | undefined>;
}

const summaryFields = {
  id: columns.id,
  title: columns.title,
  premium: columns.premium,
  publishedAt: columns.publishedAt,
  motifs: columns.motifs,
  version: columns.version,
  translations: sql<ColumnSummary['translations']>`${columns.translations} #- '{ja,body}'`,
};

export function createColumnRepository(db: Database): ColumnRepository {
  return {
    async listPublished(now) {
      return db
        .select(summaryFields)
        .from(columns)
        .where(lte(columns.publishedAt, now))
        .orderBy(desc(columns.publishedAt), columns.id);
    },

    async findPublished(id, now) {
      const [column] = await db
        .select()
        .from(columns)
        .where(and(eq(columns.id, id), lte(columns.publishedAt, now)));
      return column;
    },
  };
}
