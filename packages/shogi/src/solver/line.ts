// Turns a proved length into moves. The attacker moves when an odd number of moves is left.
import { decodeMove, type MoveCode } from '../core/move-code';
import { BOTH_SIDES, GOLD, PAWN } from '../core/piece-code';
import type { Move } from '../move';
import { naturalReplies } from './ordering';
import type { MateSearch } from './search';

/** Equally long defences multiply, so the hunt for a book's line stops after this many moves. */
const MOST_MOVES_TRIED = 300;

/** The replies that last as long as any can, most natural first, given that length. */
export function longestReplies(search: MateSearch, length: number): MoveCode[] {
  const replies = naturalReplies(search.variation.board);
  const main = replies.filter((reply) => search.isMainDefence(reply, length));
  if (main.length > 0) return main;
  return replies.filter((reply) => search.lengthWithReply(reply, length) === length);
}

/** A mate of exactly this length. Like a book, it prefers one that empties the attacker's hand. */
export function mainLine(search: MateSearch, length: number): Move[] {
  const { variation } = search;
  let movesTried = 0;

  function lineFrom(left: number, mustEmptyHand: boolean): Move[] | undefined {
    if (mustEmptyHand && (movesTried++ > MOST_MOVES_TRIED || holdsTooMany(search, left)))
      return undefined;
    if (left === 0) return [];
    for (const move of left % 2 === 1 ? [search.keyMove(left)] : longestReplies(search, left)) {
      variation.play(move);
      const rest = lineFrom(left - 1, mustEmptyHand);
      variation.undo();
      if (rest) return [decodeMove(move), ...rest];
    }
    return undefined;
  }

  const line = lineFrom(length, true) ?? lineFrom(length, false);
  if (!line) throw new Error(`A mate in ${length} was proved, but it has no line`);
  return line;
}

/** Whether the attacker holds more pieces than there are turns left to drop them. */
function holdsTooMany({ variation: { board } }: MateSearch, left: number): boolean {
  const attacker = left % 2 === 1 ? board.side : board.side ^ BOTH_SIDES;
  let held = 0;
  for (let kind = PAWN; kind <= GOLD; kind++) held += board.hands[attacker | kind];
  return held > Math.ceil(left / 2);
}
