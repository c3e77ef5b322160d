import {
  INITIAL_SFEN,
  parseSfen,
  remainingPieces,
  toSfen,
  whyIllegalPosition,
} from '@atamakin/shogi';
import { describe, expect, test } from 'vitest';
import { playUsi } from '../../../src/compose/tesuji/board';
import { OPENINGS } from '../../../src/compose/tesuji/scout/openings';
import { scoutGame, type ScoutTask } from '../../../src/compose/tesuji/scout/scout';
import { parsePattern, stamp } from '../../../src/compose/tesuji/scout/stamp';

const start = parseSfen(INITIAL_SFEN);

test.each(OPENINGS)('the $name opening can be played', ({ moves }) => {
  expect(playUsi(start, ...moves).moveNumber).toBe(moves.length + 1);
});

describe('stamping a pattern', () => {
  test('moves the nearest piece, and puts an open file’s pawns in hand', () => {
    const stamped = stamp(start, parsePattern('R2f g3b |2'));

    expect(stamped && toSfen(stamped)).toBe(
      'lnsgk1snl/1r4gb1/ppppppp1p/9/9/7R1/PPPPPPP1P/1B7/LNSGKGSNL b Pp 1',
    );
  });

  test('fails if a piece would have to come from far away', () => {
    expect(stamp(start, parsePattern('g5e'))).toBeUndefined();
  });

  test('fails if another piece stands on a square', () => {
    expect(stamp(start, parsePattern('g3a'))).toBeUndefined();
  });
});

describe('scouting', () => {
  const scout = (motif: ScoutTask['motif'], worn: string[] = []) =>
    OPENINGS.slice(2, 5).flatMap(({ name, moves }) => {
      const turns = moves.slice(-8).map((played) => ({ played, natural: [played] }));
      return scoutGame({
        game: { opening: moves.slice(0, -8), turns },
        solver: 'sente',
        motif,
        worn,
        seed: name,
      });
    });
  const leads = [...scout('danglingPawn'), ...scout('silverFork')];
  const positions = leads.map(({ sfen }) => parseSfen(sfen));

  test('gives only legal positions', () => {
    expect(new Set(positions.map(whyIllegalPosition))).toEqual(new Set([undefined]));
  });

  test('neither loses nor adds a piece', () => {
    const leftOver = positions.flatMap((position) => Object.values(remainingPieces(position)));

    expect(new Set(leftOver)).toEqual(new Set([0]));
  });

  test('passes over a worn answer', () => {
    const [{ motif, answer }] = leads;

    expect(scout(motif, [answer]).map((lead) => lead.answer)).not.toContain(answer);
  });
});
