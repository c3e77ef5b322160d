import type { Problem } from '@atamakin/models';
import { mapOnAllCores } from '../cores/on-all-cores';
import type { CollectionFile } from '../library/collection';
import { checkProblem, type ProblemReport } from './problem';
import { findRepeats } from './repeats';

export interface CheckedProblem extends ProblemReport {
  collection: CollectionFile;
  problem: Problem;
}

/** One entry for each problem, in order. */
export async function checkCollections(
  collections: CollectionFile[],
  nodes?: number,
): Promise<CheckedProblem[]> {
  const entries = collections.flatMap((collection) =>
    collection.problems.map((problem) => ({ collection, problem })),
  );
  const repeats = findRepeats(collections);
  const reports = await mapOnAllCores(
    'Checking',
    entries.map(({ collection, problem }) => ({ kind: collection.kind, problem, nodes })),
    checkProblem,
  );
  return entries.map((entry, index) => ({
    ...entry,
    findings: reports[index].findings.concat(repeats.get(entry.problem) ?? []),
    missingAlternatives: reports[index].missingAlternatives,
  }));
}
