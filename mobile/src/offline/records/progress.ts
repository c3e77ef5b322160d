import type { AttemptResult, Outline } from '@atamakin/models';
import type { Attempts } from './attempt-index';
import type { Notes } from './note-index';

export interface ProblemProgress {
  /** Ever answered correctly. */
  solved: boolean;
  /** Null before the first attempt. */
  latest: AttemptResult | null;
  noted: boolean;
}

export function progressOf(problemId: string, attempts: Attempts, notes: Notes): ProblemProgress {
  return {
    solved: attempts.isSolved(problemId),
    latest: attempts.ofProblem(problemId).at(-1)?.result ?? null,
    noted: notes.isNoted(problemId),
  };
}

/** By collection id. The work grows with the Library, not with the user's history. */
export function countSolved(outlines: readonly Outline[], attempts: Attempts): Map<string, number> {
  return new Map(
    outlines.map(({ collectionId, problems }) => [
      collectionId,
      problems.filter(({ id }) => attempts.isSolved(id)).length,
    ]),
  );
}
