import { canTakeKing } from '../core/attacks';
import type { Position } from '../position';
import { MateSearch, OUT_OF_NODES } from './search';

export const MAX_MATE_LENGTH = 99;
export const DEFAULT_NODE_BUDGET = 2_000_000;

export interface SearchOptions {
  /** The most moves that the mate may take from the given position, both sides' counted. */
  readonly maxLength: number;
  /** Counts futile interpositions (無駄合) too. By default they are left out, as in books. */
  readonly strict?: boolean;
  /** How many positions to examine before answering `unknown`. */
  readonly nodeBudget?: number;
}

/** An answer, or `unknown` if the budget ran out first, with the number of nodes used. */
export type SearchResult<Answer> = (Answer | { readonly status: 'unknown' }) & {
  readonly nodes: number;
};

export function runSearch<Answer>(
  { board }: Position,
  { maxLength, strict = false, nodeBudget = DEFAULT_NODE_BUDGET }: SearchOptions,
  ask: (search: MateSearch) => Answer,
): SearchResult<Answer> {
  if (!Number.isInteger(maxLength) || maxLength > MAX_MATE_LENGTH) {
    throw new Error(
      `A mate's length must be a whole number up to ${MAX_MATE_LENGTH}, not ${maxLength}`,
    );
  }
  if (canTakeKing(board))
    throw new Error('The position is illegal: the side not to move is in check');
  const search = new MateSearch(board, strict, nodeBudget);
  const answer = withinBudget(() => ask(search)) ?? { status: 'unknown' as const };
  return { ...answer, nodes: search.nodes };
}

/** Undefined if the nodes ran out, after which that search cannot be used again. */
export function withinBudget<Answer>(ask: () => Answer): Answer | undefined {
  try {
    return ask();
  } catch (error) {
    if (error === OUT_OF_NODES) return undefined;
    throw error;
  }
}
