import { InputError } from '../input-error';
import { checkSource, type CheckOptions } from './check-source';
import { fileSource } from './file-source';
import type { Source } from './source';

export async function check(
  files: string[],
  options: CheckOptions & { database?: boolean },
): Promise<void> {
  if (!options.database) return printCheck(fileSource(files), options);
  if (files.length > 0) throw new InputError('Give files or --database, not both');

  // Checking a file should not wait for the database's libraries to load.
  const { withDatabase } = await import('../database');
  const { databaseSource } = await import('./database-source');
  return withDatabase(async (db) => printCheck(await databaseSource(db), options));
}

/** Standard output gets the flaws alone. Remarks and totals go to standard error. */
async function printCheck(source: Source, options: CheckOptions): Promise<void> {
  const { flaws, remarks, unlistedMates } = await checkSource(source, options);
  for (const remark of remarks) console.error(remark);
  for (const flaw of flaws) console.log(flaw);

  if (options.writeAlternatives) {
    console.error(`Problems whose alternatives were written: ${unlistedMates}`);
  } else if (unlistedMates > 0) {
    console.error(
      `Problems with unlisted mates: ${unlistedMates}; --write-alternatives lists them`,
    );
  }
  const { collections, columns } = source.library;
  const problems = collections.flatMap((collection) => collection.problems);
  console.error(
    `Problems: ${problems.length}, columns: ${columns.length}, flawed: ${flaws.length}`,
  );
  if (flaws.length > 0) process.exitCode = 1;
}
