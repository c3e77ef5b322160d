import { availableParallelism } from 'node:os';
import type { Problem } from '@atamakin/models';
import { Piscina } from 'piscina';
import type { CollectionFile } from '../library/collection';
import { withProgress } from '../progress';
import type { ProblemReport, ProblemTask } from './problem';
import { findRepeats } from './repeats';

export interface CheckedProblem extends ProblemReport {
  collection: CollectionFile;
  problem: Problem;
}

/** Starting a thread costs about as much as checking this many problems. */
const PROBLEMS_WORTH_A_THREAD = 10;

/** One entry for each problem, in order. */
export async function checkCollections(
  collections: CollectionFile[],
  nodes?: number,
): Promise<CheckedProblem[]> {
  const entries = collections.flatMap((collection) =>
    collection.problems.map((problem) => ({ collection, problem })),
  );
  const repeats = findRepeats(collections);
  const reports = await checkOnAllCores(
    entries.map(({ collection, problem }) => ({ kind: collection.kind, problem, nodes })),
  );
  return entries.map((entry, index) => ({
    ...entry,
    findings: reports[index].findings.concat(repeats.get(entry.problem) ?? []),
    missingAlternatives: reports[index].missingAlternatives,
  }));
}

async function checkOnAllCores(tasks: ProblemTask[]): Promise<ProblemReport[]> {
  if (tasks.length === 0) return [];
  const threads = Math.min(
    availableParallelism(),
    Math.ceil(tasks.length / PROBLEMS_WORTH_A_THREAD),
  );
  const pool = new Piscina<ProblemTask, ProblemReport>({
    filename: new URL('worker.mjs', import.meta.url).href,
    name: 'checkProblem',
    minThreads: threads,
    maxThreads: threads,
  });
  try {
    return await withProgress('Checking', tasks.length, (advance) =>
      Promise.all(tasks.map((task) => pool.run(task).finally(() => advance(1)))),
    );
  } finally {
    await pool.destroy();
  }
}
