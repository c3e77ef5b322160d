import { legalMoves, toUsi } from '@atamakin/shogi';
import type { Referees } from '../../../src/compose/tesuji/engines/referees';
import type { Lead } from '../../../src/compose/tesuji/scout/lead';
import { studyLead, type Study } from '../../../src/compose/tesuji/study/study';

/** Scores by USI move, for whichever side can play it. Any other move scores 0. */
export type Scores = Record<string, number>;

/** Referees that choose the highest-scoring move. GPSShogi agrees, unless given its own scores. */
export function refereesScoring(
  fairy: Scores,
  gps: Scores = fairy,
  natural: string[] = [],
): Referees {
  return {
    naturalMoves: async () => natural,
    async search({ engine }, position, excluded = []) {
      const scoreOf = (move: string) => ({ fairy, gps })[engine][move] ?? 0;
      const line = legalMoves(position)
        .map(toUsi)
        .filter((move) => !excluded.includes(move))
        .sort((first, second) => scoreOf(second) - scoreOf(first))
        .slice(0, 1);
      return { score: scoreOf(line[0]), line };
    },
  };
}

export async function studyOf(lead: Lead, scores: Scores, tempting: string[] = []): Promise<Study> {
  const study = await studyLead(refereesScoring(scores, scores, [...tempting, lead.answer]), lead);
  if (!study) throw new Error(`${lead.answer} makes no sound problem`);
  return study;
}

export const KING_ROOK_FORK: Lead = {
  sfen: '6k2/1r7/9/9/9/9/7P1/9/4K4 b B 1',
  answer: 'B*6d',
  motif: 'kingRookFork',
};
export const KING_ROOK_SCORES: Scores = { 'B*6d': 900, '3a2b': 10, '6d8b+': 900 };

export const STRIKING_PAWN: Lead = {
  sfen: '4k4/6gs1/9/9/9/9/9/7R1/4K4 b P 1',
  answer: 'P*3c',
  motif: 'strikingPawn',
};
export const STRIKING_SCORES: Scores = { 'P*3c': 600, '3b3c': 10, '2h2b+': 200 };

export const DANGLING_PAWN: Lead = {
  sfen: '4k4/6gb1/9/9/9/9/9/7R1/4K4 b P 1',
  answer: 'P*2d',
  motif: 'danglingPawn',
};
export const DANGLING_SCORES: Scores = { 'P*2d': 400, '5a4a': 10, '2d2c+': 400 };

export const BREAK_IN: Lead = {
  sfen: '4k4/6g2/7p1/7P1/9/9/9/7R1/4K4 b - 1',
  answer: '2d2c+',
  motif: 'numbersAttack',
};
export const BREAK_IN_SCORES: Scores = { '2d2c+': 500, '3b2c': 10, '2h2c+': 800 };
