import { parseSfen, parseSquare, toSfen, withPiece } from '@atamakin/shogi';
import { expect, test } from 'vitest';
import { withoutLookAlikes } from '../../../src/compose/tesuji/selection/likeness';
import { appealOf, difficultyOf } from '../../../src/compose/tesuji/selection/ratings';
import { fillShelves } from '../../../src/compose/tesuji/selection/select';
import { wantsAfter } from '../../../src/compose/tesuji/wants';
import {
  DANGLING_PAWN,
  DANGLING_SCORES,
  KING_ROOK_FORK,
  KING_ROOK_SCORES,
  STRIKING_PAWN,
  STRIKING_SCORES,
  studyOf,
} from './support';

const fork = await studyOf(KING_ROOK_FORK, KING_ROOK_SCORES);
const strike = await studyOf(STRIKING_PAWN, STRIKING_SCORES);
const dangle = await studyOf(
  { ...DANGLING_PAWN, sfen: 'lnsgk1snl/1r4gb1/ppppppp1p/9/9/9/PPPPPPP1P/1B5R1/LNSGKGSNL b 2P 1' },
  DANGLING_SCORES,
);

test('leaves out a problem that differs from an earlier one by a far pawn', async () => {
  const position = withPiece(parseSfen(KING_ROOK_FORK.sfen), parseSquare('9g'), {
    color: 'sente',
    role: 'pawn',
  });
  const twin = await studyOf({ ...KING_ROOK_FORK, sfen: toSfen(position) }, KING_ROOK_SCORES);

  expect(withoutLookAlikes([fork, twin, dangle])).toEqual([fork, dangle]);
});

test('puts each problem on one shelf that suits its motif', () => {
  const placed = fillShelves([fork, dangle]).flatMap(({ shelf, studies }) =>
    studies.map(({ technique }) => [shelf.name, technique.motif]),
  );

  expect(placed).toEqual([
    ['tesuji-starter', 'kingRookFork'],
    ['tesuji-pawn-techniques', 'danglingPawn'],
  ]);
});

test('rates a pawn sacrifice harder than a fork with check', () => {
  expect(difficultyOf(strike)).toBeGreaterThan(difficultyOf(fork));
});

test('prefers a problem whose whole line the learner plays', async () => {
  const cutShort = await studyOf(KING_ROOK_FORK, { ...KING_ROOK_SCORES, '6d5c+': 800 });

  expect(appealOf(fork)).toBeGreaterThan(appealOf(cutShort));
});

test('stops looking for an answer that six problems have', () => {
  expect(wantsAfter(Array(6).fill(fork))).toContainEqual({ motif: 'kingRookFork', worn: ['B*6d'] });
});
