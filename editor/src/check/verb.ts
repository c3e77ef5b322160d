import { withDatabase } from '../database';
import { InputError } from '../input-error';
import { checkCollections, type CheckedProblem } from './collections';
import { columnFlaws } from './columns';
import { databaseSource, fileSource, type Source } from './sources';

export interface CheckOptions {
  database?: boolean;
  writeAlternatives?: boolean;
}

export async function check(files: string[], options: CheckOptions): Promise<void> {
  if (!options.database) return checkSource(fileSource(files), options);
  if (files.length > 0) throw new InputError('Give files or --database, not both');
  return withDatabase(async (db) => checkSource(await databaseSource(db), options));
}

/** Standard output gets the flaws alone. Remarks and totals go to standard error. */
async function checkSource(source: Source, { writeAlternatives }: CheckOptions): Promise<void> {
  const { collections, columns } = source.library;
  const checked = await checkCollections(collections);
  const flawLines = [...checked.flatMap(flawLine), ...columns.flatMap(columnFlaws)];
  for (const line of checked.flatMap(remarkLine)) console.error(line);
  for (const line of flawLines) console.log(line);

  const completed = completedAlternatives(checked);
  if (writeAlternatives) {
    await source.saveAlternatives(completed);
    console.error(`Problems whose alternatives were written: ${completed.size}`);
  } else if (completed.size > 0) {
    console.error(
      `Problems with unlisted mates: ${completed.size}; --write-alternatives lists them`,
    );
  }
  console.error(
    `Problems: ${checked.length}, columns: ${columns.length}, flawed: ${flawLines.length}`,
  );
  if (flawLines.length > 0) process.exitCode = 1;
}

function flawLine({ collection, problem, flaws }: CheckedProblem): string[] {
  return flaws.length > 0 ? [`${collection.title} #${problem.number}: ${flaws.join(' ')}`] : [];
}

function remarkLine({ collection, problem, remarks }: CheckedProblem): string[] {
  const label = `Remark on problem ${problem.number} of ${collection.title}`;
  return remarks.length > 0 ? [`${label}: ${remarks.join(' ')}`] : [];
}

/** The whole `altFirstMoves`, by problem id, of the problems that lack some. */
function completedAlternatives(checked: CheckedProblem[]): Map<string, string[]> {
  return new Map(
    checked
      .filter(({ missingAlternatives }) => missingAlternatives.length > 0)
      .map(({ problem, missingAlternatives }) => [
        problem.id,
        [...problem.altFirstMoves, ...missingAlternatives],
      ]),
  );
}
