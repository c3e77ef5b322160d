import { isSameMove, type Move, type Position } from '@atamakin/shogi';
import type { Search } from '../engines/engines';
import { bestMove, type Referees } from '../engines/referees';

/** What a move must show, in each search, to count as the answer. Scores are in centipawns. */
export interface Standard {
  searches: Search[];
  /** The least lead over every move that is not accepted as an alternative. */
  margin: number;
  /** Whether a rival inside the margin may be accepted beside the answer. */
  mayAccept(rival: Move, answer: Move): boolean;
}

export interface Verdict {
  alternatives: Move[];
  /** The smallest lead that any search gave the answer over the moves that are not accepted. */
  margin: number;
  /** The answer's score in the last search. */
  score: number;
}

const MOST_ALTERNATIVES = 3;
/** Above this the game is won anyway, or there is a mate to look for instead. */
const MOST_SCORE = 5000;

/** Undefined unless every search chooses the move, by the margin, with the solver not behind. */
export async function judge(
  referees: Referees,
  position: Position,
  answer: Move,
  standard: Standard,
): Promise<Verdict | undefined> {
  const verdict: Verdict = { alternatives: [], margin: Infinity, score: 0 };
  const isRival = (move: Move): boolean =>
    ![answer, ...verdict.alternatives].some((accepted) => isSameMove(accepted, move));
  for (const search of standard.searches) {
    const best = await bestMove(referees, search, position);
    if (!best || !isSameMove(best.move, answer)) return undefined;
    if (best.score < 0 || best.score > MOST_SCORE) return undefined;
    let rival = await bestMove(referees, search, position, isRival);
    while (rival && best.score - rival.score < standard.margin) {
      const hasRoom = verdict.alternatives.length < MOST_ALTERNATIVES;
      if (!hasRoom || !standard.mayAccept(rival.move, answer)) return undefined;
      verdict.alternatives.push(rival.move);
      rival = await bestMove(referees, search, position, isRival);
    }
    if (!rival) return undefined;
    verdict.margin = Math.min(verdict.margin, best.score - rival.score);
    verdict.score = best.score;
  }
  return verdict;
}
