import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  INITIAL_SFEN,
  isLegalMove,
  legalMoves,
  parseSfen,
  parseSquare,
  parseUsi,
  whyIllegalMove,
  whyIllegalPosition,
} from '../src';
import { anySfen, SEED } from './support/positions';
import { conceivableMoves, sortedUsi } from './support/referees';

const judge = (sfen, usi) => whyIllegalMove(parseSfen(sfen), parseUsi(usi));

describe('whyIllegalMove', () => {
  test.each([
    ['a move from an empty square', INITIAL_SFEN, '5e5d', 'noPiece'],
    ["a move of the other side's piece", INITIAL_SFEN, '3c3d', 'noPiece'],
    ['a drop from an empty hand', INITIAL_SFEN, 'G*5e', 'noPiece'],
    ['a pawn moving two squares', INITIAL_SFEN, '7g7e', 'unreachable'],
    ['a bishop jumping a pawn', INITIAL_SFEN, '8h5e', 'unreachable'],
    ["a move onto one's own piece", INITIAL_SFEN, '2h2g', 'occupied'],
    ['a drop onto a piece', '8k/8p/9/9/9/9/9/9/9 b G 1', 'G*1b', 'occupied'],
    ['a promotion outside the zone', INITIAL_SFEN, '7g7f+', 'cannotPromote'],
    ['a knight dropped on the second rank', '8k/9/9/9/9/9/9/9/9 b N 1', 'N*5b', 'deadPiece'],
    ['a pawn left unpromoted on the last rank', '8k/P8/9/9/9/9/9/9/9 b - 1', '9b9a', 'deadPiece'],
    ['a second pawn on a file', '8k/9/9/9/9/9/4P4/9/9 b P 1', 'P*5c', 'twoPawns'],
    ['a pinned piece leaving its line', '4r3k/9/9/9/9/9/9/4G4/4K4 b - 1', '5h4h', 'kingInCheck'],
    [
      'a king backing along the line of check',
      '4r3k/9/9/9/9/9/9/4K4/9 b - 1',
      '5h5i',
      'kingInCheck',
    ],
  ])('names the rule against %s', (_, sfen, usi, reason) => {
    expect(judge(sfen, usi)).toBe(reason);
  });

  test.each([
    ['the attacker has no king', '8k/9/7+R1/9/9/9/9/9/9 b P 1', 'P*1b'],
    ['the attacker has a king', '8k/9/7+R1/9/9/9/9/9/K8 b P 1', 'P*1b'],
    ['gote drops it', '9/9/9/9/9/9/1+r7/9/K8 w p 1', 'P*9h'],
    ['the only capturer is pinned', '5R1gk/9/7G1/9/9/9/9/9/9 b P 1', 'P*1b'],
  ])('refuses a pawn drop that mates when %s', (_, sfen, usi) => {
    expect(judge(sfen, usi)).toBe('pawnDropMate');
  });

  test.each([
    ['a piece can take it', '7gk/9/7G1/9/9/9/9/9/9 b P 1', 'P*1b'],
    ["it cuts its own rook's line and frees a square", '6lkl/5R3/9/6N2/9/9/9/9/9 b P 1', 'P*2b'],
  ])('allows a checking pawn drop when %s', (_, sfen, usi) => {
    expect(judge(sfen, usi)).toBeUndefined();
  });

  test('allows mate by pushing a pawn', () => {
    expect(judge('8k/9/7+RP/9/9/9/9/9/9 b - 1', '1c1b')).toBeUndefined();
  });

  test.each([
    [
      "the other side's pawn",
      'lr7/3skgg1+B/2n2s1pp/p1p1ppP2/3p1np2/1PPPP4/PS1G1P2P/2GS3R1/LNK4NL w L2pb 58',
      'P*8e',
    ],
    ['a promoted pawn', '8k/9/4+P4/9/9/9/9/9/9 b P 1', 'P*5e'],
  ])('allows a pawn drop on a file with %s', (_, sfen, usi) => {
    expect(judge(sfen, usi)).toBeUndefined();
  });

  test('allows exactly the moves that legalMoves lists', () => {
    const property = fc.property(anySfen, (sfen) => {
      const position = parseSfen(sfen);

      const allowed = conceivableMoves(position).filter((move) => isLegalMove(position, move));

      expect(sortedUsi(allowed)).toEqual(sortedUsi(legalMoves(position)));
    });

    fc.assert(property, { seed: SEED, numRuns: 300 });
  });
});

describe('whyIllegalPosition', () => {
  test.each([
    ['8k/9/4P4/9/4P4/9/9/9/9 b - 1', { kind: 'twoPawns', square: parseSquare('5c') }],
    ['8k/N8/9/9/9/9/9/9/9 b - 1', { kind: 'deadPiece', square: parseSquare('9b') }],
    ['8k/9/9/9/9/9/9/9/l8 b - 1', { kind: 'deadPiece', square: parseSquare('9i') }],
    ['8k/9/+R8/9/9/9/9/9/9 b Rr 1', { kind: 'tooManyPieces', role: 'rook' }],
    ['8k/8G/9/9/9/9/9/9/9 b - 1', { kind: 'waitingSideInCheck' }],
  ])('names the fault in %s', (sfen, reason) => {
    expect(whyIllegalPosition(parseSfen(sfen))).toEqual(reason);
  });

  test.each([
    INITIAL_SFEN,
    '7k1/9/7P1/9/9/9/9/9/9 b G2r2b3g4s4n4l17p 1',
    '8k/8G/9/9/9/9/9/9/9 w - 1',
  ])('accepts %s', (sfen) => {
    expect(whyIllegalPosition(parseSfen(sfen))).toBeUndefined();
  });
});
