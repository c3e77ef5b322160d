// Questions about a position with the attacker to move.
import { listChecks } from '../core/checks';
import { decodeMove, encodeMove } from '../core/move-code';
import type { Move } from '../move';
import type { Position } from '../position';
import { mainLine } from './line';
import { runSearch, type SearchOptions, type SearchResult } from './run-search';
import { NO_MATE } from './search';

/** Proved: there is no mate within `maxLength`. There may be a longer one. */
interface NoMate {
  readonly status: 'none';
}

interface Mate {
  readonly status: 'mate';
  readonly length: number;
  /** `length` moves: the quickest attack against the longest defence. */
  readonly line: Move[];
}

interface MatingMoves {
  readonly status: 'mate';
  readonly moves: Move[];
}

export type MateResult = SearchResult<Mate | NoMate>;
export type MatingMovesResult = SearchResult<MatingMoves | NoMate>;

/** The shortest mate by checks alone for the side to move. */
export function findMate(position: Position, options: SearchOptions): MateResult {
  return runSearch(position, options, (search): Mate | NoMate => {
    const length = search.attackLength(options.maxLength);
    if (length === NO_MATE) return { status: 'none' };
    return { status: 'mate', length, line: mainLine(search, length) };
  });
}

/** The shortest mate that starts with this move. There is none unless it is a legal check. */
export function findMateWith(position: Position, move: Move, options: SearchOptions): MateResult {
  return runSearch(position, options, (search): Mate | NoMate => {
    const check = encodeMove(move);
    if (!listChecks(position.board).includes(check)) return { status: 'none' };
    const length = search.lengthWithCheck(check, options.maxLength);
    if (length === NO_MATE) return { status: 'none' };
    search.variation.play(check);
    return { status: 'mate', length, line: [move, ...mainLine(search, length - 1)] };
  });
}

/** Every move that mates within `maxLength`, not only the quickest. */
export function findMatingMoves(position: Position, options: SearchOptions): MatingMovesResult {
  return runSearch(position, options, (search): MatingMoves | NoMate => {
    const moves = listChecks(position.board)
      .filter((check) => search.lengthWithCheck(check, options.maxLength) !== NO_MATE)
      .map(decodeMove);
    return moves.length > 0 ? { status: 'mate', moves } : { status: 'none' };
  });
}
