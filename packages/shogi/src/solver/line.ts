// Turns a proved length into moves.
import { decodeMove, type MoveCode } from '../core/move-code';
import type { Move } from '../move';
import { naturalReplies } from './ordering';
import type { MateSearch } from './search';

/** The replies that last as long as any can, most natural first, given that length. */
export function longestReplies(search: MateSearch, length: number): MoveCode[] {
  const replies = naturalReplies(search.variation.board);
  const main = replies.filter((reply) => search.isMainDefence(reply, length));
  if (main.length > 0) return main;
  return replies.filter((reply) => search.lengthWithReply(reply, length) === length);
}

/** Plays out a mate of exactly this length. The attacker moves when an odd number is left. */
export function playOutMate(search: MateSearch, length: number): Move[] {
  const line: Move[] = [];
  for (let left = length; left > 0; left--) {
    const move = left % 2 === 1 ? search.keyMove(left) : longestReplies(search, left)[0];
    search.variation.play(move);
    line.push(decodeMove(move));
  }
  return line;
}
