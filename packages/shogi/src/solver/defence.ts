// Questions about a position with the defender in check.
import { decodeMove, NO_MOVE, type MoveCode } from '../core/move-code';
import type { Move } from '../move';
import type { Position } from '../position';
import { isCheck, isCheckmate } from '../rules';
import { longestReplies, mainLine } from './line';
import { naturalReplies } from './ordering';
import { runSearch, withinBudget, type SearchOptions, type SearchResult } from './run-search';
import { NO_MATE, type MateSearch } from './search';

/** How far past the limit, and at what cost, to look for an escape that is not soon mated too. */
const EXTRA_MOVES = 4;
const EXTRA_NODES = 600;

type Defence =
  /** The mate is complete, though futile interpositions may still be legal. */
  | { readonly status: 'mated'; readonly onlyFutileInterpositions: boolean }
  /** Every reply is mated in time. */
  | {
      readonly status: 'delays';
      /** The one of `replies` that `line` starts with. */
      readonly reply: Move;
      /** Every longest defence. */
      readonly replies: Move[];
      /** The moves left until mate, the reply included, and those moves. */
      readonly length: number;
      readonly line: Move[];
    }
  /** After this reply there is no mate in time. */
  | { readonly status: 'escapes'; readonly reply: Move };

export type DefenceResult = SearchResult<Defence>;

/**
 * The best answer to a check: a reply that escapes, or else the longest defence. `maxLength`
 * counts from the reply, so it is 2 after the first move of a mate in 3. Throws if not in check.
 */
export function findDefence(position: Position, options: SearchOptions): DefenceResult {
  if (!isCheck(position))
    throw new Error('There is nothing to defend: the side to move is not in check');
  return runSearch(position, options, (search): Defence => {
    const limit = Math.max(options.maxLength - (options.maxLength % 2), 0);
    const length = search.defenceLength(limit);
    if (length === NO_MATE)
      return { status: 'escapes', reply: decodeMove(bestEscape(search, limit)) };
    if (length === 0) return { status: 'mated', onlyFutileInterpositions: !isCheckmate(position) };
    const replies = longestReplies(search, length).map(decodeMove);
    const line = mainLine(search, length);
    return { status: 'delays', reply: line[0], replies, length, line };
  });
}

/** Whether the side to move is checkmated, or has only futile interpositions left. */
export function isMateByConvention(position: Position): boolean {
  return (
    isCheck(position) &&
    findDefence(position, { maxLength: 0, nodeBudget: Infinity }).status === 'mated'
  );
}

/** The most natural of the escapes that last longest, as far as it is cheap to tell. */
function bestEscape(search: MateSearch, limit: number): MoveCode {
  const replies = naturalReplies(search.variation.board);
  let best = search.findEscape(replies, limit);
  search.nodeBudget = Math.min(search.nodeBudget, search.nodes + EXTRA_NODES);
  for (let length = limit + 2; length <= limit + EXTRA_MOVES; length += 2) {
    const lasting = withinBudget(() => search.findEscape(replies, length)) ?? NO_MOVE;
    if (lasting === NO_MOVE) break;
    best = lasting;
  }
  return best;
}
