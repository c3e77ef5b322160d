import type { Database } from '@atamakin/server/db/connection';
import { collections, columns, problems } from '@atamakin/server/db/schema';
import { asc, eq, notInArray, sql } from 'drizzle-orm';
import { InputError } from '../input-error';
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
    await refuseTakenProblems(tx, library.collections);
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

/** A problem's line copied from another file would otherwise take it out of that collection. */
async function refuseTakenProblems(tx: Transaction, files: CollectionFile[]): Promise<void> {
  const loadedIds = files.map(({ id }) => id);
  const elsewhere = await tx
    .select({ id: problems.id, title: collections.title })
    .from(problems)
    .innerJoin(collections, eq(collections.id, problems.collectionId))
    .where(notInArray(collections.id, loadedIds));
  const ownerById = new Map(elsewhere.map(({ id, title }) => [id, title]));
  for (const file of files) {
    const taken = file.problems.find(({ id }) => ownerById.has(id));
    if (taken === undefined) continue;
    throw new InputError(
      `${file.title} #${taken.number}: its id belongs to a problem of ${ownerById.get(taken.id)}. ` +
        'Give it a new id, or load both collections to move it.',
    );
  }
}

function rowOf(collection: CollectionFile): Omit<CollectionFile, 'problems' | 'problemCount'> {
  const { id, kind, origin, title, theme, premium, sortOrder, listed, translations } = collection;
  return { id, kind, origin, title, theme, premium, sortOrder, listed, translations };
}

/** A stored problem that the file lacks moves behind the file's own, if they took its number. */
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

  const numbersInUse = new Set(stored.map(({ number }) => number));
  let free = Math.max(0, ...numbersInFile);
  for (const displaced of others.filter(({ number }) => numbersInFile.has(number))) {
    while (numbersInUse.has(free)) free += 1;
    numbersInUse.add(free);
    displaced.number = free;
    await tx.update(problems).set({ number: free }).where(eq(problems.id, displaced.id));
  }
  return others.map(({ number }) => ({ collectionTitle: collection.title, number }));
}
