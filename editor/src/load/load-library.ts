import type { Database } from '@atamakin/server/db/connection';
import { collections, columns, problems } from '@atamakin/server/db/schema';
import { asc, eq, sql } from 'drizzle-orm';
import type { CollectionFile } from '../library/collection';
import type { Library } from '../library/library';
import { upsertRows, type Tally, type Transaction } from './upsert';

/** A stored problem that its collection's file does not hold. */
export interface KeptProblem {
  collectionTitle: string;
  number: number;
}

export interface LoadReport {
  collections: Tally;
  problems: Tally;
  columns: Tally;
  kept: KeptProblem[];
}

/**
 * Adds and updates rows by id, all or nothing. It never deletes: a phone that is offline may hold
 * an attempt or a note on any problem that was ever served.
 */
export function loadLibrary(
  db: Database,
  library: Library,
  onRowsDone: (count: number) => void = () => {},
): Promise<LoadReport> {
  const problemRows = library.collections.flatMap((collection) => collection.problems);
  return db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('atamakin content'))`);
    const report: LoadReport = {
      collections: await upsertRows(tx, collections, library.collections.map(rowOf), onRowsDone),
      problems: await upsertRows(tx, problems, problemRows, onRowsDone),
      columns: await upsertRows(tx, columns, library.columns, onRowsDone),
      kept: [],
    };
    for (const collection of library.collections) {
      report.kept.push(...(await keepOtherProblems(tx, collection)));
    }
    return report;
  });
}

function rowOf(collection: CollectionFile): Omit<CollectionFile, 'problems' | 'problemCount'> {
  const { id, kind, origin, title, theme, premium, sortOrder, listed, translations } = collection;
  return { id, kind, origin, title, theme, premium, sortOrder, listed, translations };
}

/** A stored problem that the file lacks moves to the end when the file has taken its number. */
async function keepOtherProblems(
  tx: Transaction,
  collection: CollectionFile,
): Promise<KeptProblem[]> {
  const stored = await tx
    .select({ id: problems.id, number: problems.number })
    .from(problems)
    .where(eq(problems.collectionId, collection.id))
    .orderBy(asc(problems.number));
  const idsInFile = new Set(collection.problems.map(({ id }) => id));
  const numbersInFile = new Set(collection.problems.map(({ number }) => number));
  const others = stored.filter(({ id }) => !idsInFile.has(id));

  let lastNumber = stored.at(-1)?.number ?? 0;
  for (const displaced of others.filter(({ number }) => numbersInFile.has(number))) {
    lastNumber += 1;
    displaced.number = lastNumber;
    await tx.update(problems).set({ number: lastNumber }).where(eq(problems.id, displaced.id));
  }
  return others.map(({ number }) => ({ collectionTitle: collection.title, number }));
}
