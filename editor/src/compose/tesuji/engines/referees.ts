import { legalMoves, toSfen, toUsi, type Move, type Position } from '@atamakin/shogi';
import { createHash } from 'node:crypto';
import type { WorkFile } from '../../work-file';
import type { Engines, Search } from './engines';
import type { Opinion } from './opinion';

export type Referees = Pick<Engines, 'search' | 'naturalMoves'>;

export interface Choice {
  move: Move;
  score: number;
}

/** The same engines, but no search is ever run twice. */
export function withMemory(engines: Engines, opinions: WorkFile<Opinion>): Referees {
  return {
    naturalMoves: engines.naturalMoves,
    search(search, position, excluded = []) {
      const exclusion = createHash('sha256')
        .update(excluded.toSorted().join())
        .digest('hex')
        .slice(0, 12);
      const key = [search.engine, search.depth, toSfen(position), exclusion].join(' ');
      return opinions.remember(key, async () => {
        if (search.engine === 'fairy') await engines.forget();
        return engines.search(search, position, excluded);
      });
    },
  };
}

/** The engine's choice among the legal moves that pass the test. An illegal choice counts as none. */
export async function bestMove(
  referees: Referees,
  search: Search,
  position: Position,
  isAllowed: (move: Move) => boolean = () => true,
): Promise<Choice | undefined> {
  const moves = legalMoves(position);
  const excluded = moves.filter((move) => !isAllowed(move)).map(toUsi);
  const { score, line } = await referees.search(search, position, excluded);
  const move = moves.find((legal) => toUsi(legal) === line[0] && isAllowed(legal));
  return move && { move, score };
}
