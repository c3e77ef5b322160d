import { mayOpen, type Outline, type Problem } from '@atamakin/models';
import type { LookedUp, ShelfState } from './shelf';

/** Where a problem stands in the Library, known even when it is locked or not downloaded. */
export type ProblemPlace = Outline['problems'][number] & { collectionId: string };

export interface Finding {
  /** Undefined when the problem is not in memory. */
  problem: Problem | undefined;
  needsSubscription: boolean;
}

/** Builds an index once for each list. The shelf replaces a list rather than changing it. */
function indexOnce<Row, Value>(
  entriesOf: (row: Row) => [string, Value][],
): (rows: Row[] | undefined) => ReadonlyMap<string, Value> {
  const indexes = new WeakMap<Row[], Map<string, Value>>();
  const noRows: Row[] = [];
  return (rows = noRows) => {
    const index = indexes.get(rows) ?? new Map(rows.flatMap(entriesOf));
    indexes.set(rows, index);
    return index;
  };
}

export const placesById = indexOnce<Outline, ProblemPlace>(({ collectionId, problems }) =>
  problems.map((problem) => [problem.id, { ...problem, collectionId }]),
);
export const lookupsById = indexOnce<LookedUp, LookedUp>((found) => [[found.problem.id, found]]);
const problemsById = indexOnce<Problem, Problem>((problem) => [[problem.id, problem]]);

/** Looks in the dailies, which never lock, then the problem's collection, then earlier lookups. */
export function findProblem(lists: ShelfState['lists'], id: string): Finding {
  const daily = lists.dailies?.find(({ problemId }) => problemId === id);
  if (daily) return { problem: daily.problem, needsSubscription: false };

  const lookedUp = lookupsById(lists.lookups).get(id);
  const place = placesById(lists.outlines).get(id) ?? lookedUp?.problem;
  if (!place) return { problem: undefined, needsSubscription: false };

  const premium = lists.collections?.some((each) => each.id === place.collectionId && each.premium);
  const free =
    lookedUp?.free ||
    mayOpen({ kind: 'problem', premium: premium ?? false, number: place.number }, false);
  const problem =
    problemsById(lists[`problems/${place.collectionId}`]).get(id) ?? lookedUp?.problem;
  return { problem, needsSubscription: !free };
}

interface OpenProblems {
  open: Map<string, Problem>;
  locked: Set<string>;
  /** Whether every problem is either open or locked. */
  complete: boolean;
}

export function findOpenProblems(
  lists: ShelfState['lists'],
  ids: readonly string[],
  subscribed: boolean,
): OpenProblems {
  const found: OpenProblems = { open: new Map(), locked: new Set(), complete: true };
  for (const id of ids) {
    const { problem, needsSubscription } = findProblem(lists, id);
    if (needsSubscription && !subscribed) found.locked.add(id);
    else if (problem) found.open.set(id, problem);
    else found.complete = false;
  }
  return found;
}
