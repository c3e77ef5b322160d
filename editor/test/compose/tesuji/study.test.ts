import { toUsi } from '@atamakin/shogi';
import { describe, expect, test } from 'vitest';
import { studyLead } from '../../../src/compose/tesuji/study/study';
import {
  BREAK_IN,
  BREAK_IN_SCORES,
  DANGLING_PAWN,
  DANGLING_SCORES,
  KING_ROOK_FORK,
  KING_ROOK_SCORES,
  refereesScoring,
  STRIKING_PAWN,
  STRIKING_SCORES,
  studyOf,
} from './support';

describe('the first move', () => {
  test.each([
    ['chooses another move', { '2g2f': 950 }],
    ['sees a lead of under 300', { '2g2f': 601 }],
    ['sees a mate', { 'B*6d': 30_000 }],
  ])('is refused when one engine %s', async (_, dissent) => {
    const referees = refereesScoring({ ...KING_ROOK_SCORES, ...dissent }, KING_ROOK_SCORES);

    expect(await studyLead(referees, KING_ROOK_FORK)).toBeUndefined();
  });

  test('is kept with a lead of exactly 300', async () => {
    const { verdict } = await studyOf(KING_ROOK_FORK, { ...KING_ROOK_SCORES, '2g2f': 600 });

    expect(verdict.margin).toBe(300);
  });

  test('is refused when the play after it does not collect what it aimed at', async () => {
    const referees = refereesScoring({ ...KING_ROOK_SCORES, '6d5c+': 1500 });

    expect(await studyLead(referees, KING_ROOK_FORK)).toBeUndefined();
  });

  test('of a quiet technique lists the moves within 150', async () => {
    const { verdict } = await studyOf(DANGLING_PAWN, {
      ...DANGLING_SCORES,
      'P*2c': 251,
      'P*2e': 250,
    });

    expect(verdict.alternatives.map(toUsi)).toEqual(['P*2c']);
  });
});

describe('the solution', () => {
  test('runs on to the move that collects', async () => {
    const { solution } = await studyOf(STRIKING_PAWN, STRIKING_SCORES);

    expect(solution.map(toUsi)).toEqual(['P*3c', '3b3c', '2h2b+']);
  });

  test('stops before a move that has a rival within 150', async () => {
    const { solution } = await studyOf(KING_ROOK_FORK, { ...KING_ROOK_SCORES, '6d5c+': 800 });

    expect(solution.map(toUsi)).toEqual(['B*6d']);
  });

  test('takes the piece on offer even when declining is better', async () => {
    const { solution } = await studyOf(BREAK_IN, { ...BREAK_IN_SCORES, '3b4b': 400 });

    expect(solution.map(toUsi)).toEqual(['2d2c+', '3b2c', '2h2c+']);
  });

  test('stops before a silver’s move that is as good without promotion', async () => {
    const lead = {
      sfen: '1k7/4r1g2/9/9/9/9/9/9/1K7 b S 1',
      answer: 'S*4a',
      motif: 'silverFork',
    } as const;
    const { solution } = await studyOf(lead, {
      'S*4a': 600,
      '5b5a': 10,
      '4a3b+': 600,
      '4a3b': 590,
    });

    expect(solution.map(toUsi)).toEqual(['S*4a']);
  });

  test('asks a bishop to promote', async () => {
    const { solution } = await studyOf(KING_ROOK_FORK, { ...KING_ROOK_SCORES, '6d8b': 890 });

    expect(solution.map(toUsi)).toEqual(['B*6d', '3a2b', '6d8b+']);
  });
});
