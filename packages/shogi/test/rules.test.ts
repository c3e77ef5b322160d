import fc from 'fast-check';
import { Position as TsshogiPosition } from 'tsshogi';
import { describe, expect, test } from 'vitest';
import {
  attackersOf,
  attacksFrom,
  checkingMoves,
  INITIAL_SFEN,
  isCheckmate,
  legalMoves,
  legalTargets,
  parseSfen,
  parseSquare,
  parseUsi,
  playMove,
  promotionChoice,
  squareName,
  toSfen,
  toUsi,
} from '../src';
import { after, anySfen, SEED, siegeSfen } from './support/positions';
import { movesByTsshogi, perft, plainChecks, sortedUsi } from './support/referees';

const names = (squares) => squares.map(squareName).sort();

function withMove(sfens, listMoves) {
  return fc
    .tuple(sfens, fc.nat())
    .map(([sfen, choice]) => {
      const moves = listMoves(parseSfen(sfen)).map(toUsi);
      return { sfen, usi: moves[choice % moves.length] };
    })
    .filter(({ usi }) => usi !== undefined);
}

describe('legalMoves', () => {
  test.each([
    [INITIAL_SFEN, 1, 30],
    [INITIAL_SFEN, 4, 719_731],
    ['l6nl/5+P1gk/2np1S3/p1p4Pp/3P2Sp1/1PPb2P1P/P5GS1/R8/LN4bKL w RGgsn5p 1', 2, 28_684],
    ['R8/2K1S1SSk/4B4/9/9/9/9/9/1L1L1L3 b RBGSNLP3g3n17p 1', 1, 593],
    ['R8/2K1S1SSk/4B4/9/9/9/9/9/1L1L1L3 b RBGSNLP3g3n17p 1', 2, 105_677],
  ])('gives the published count for %s at depth %i', (sfen, depth, count) => {
    expect(perft(parseSfen(sfen), depth)).toBe(count);
  });

  test('agrees with tsshogi', () => {
    const property = fc.property(anySfen, (sfen) => {
      const position = parseSfen(sfen);

      expect(sortedUsi(legalMoves(position))).toEqual(sortedUsi(movesByTsshogi(position)));
    });

    fc.assert(property, { seed: SEED, numRuns: 300 });
  });

  test('agrees with tsshogi on the answers to a check', () => {
    const property = fc.property(withMove(siegeSfen, plainChecks), ({ sfen, usi }) => {
      const position = after(sfen, usi);

      expect(sortedUsi(legalMoves(position))).toEqual(sortedUsi(movesByTsshogi(position)));
    });

    fc.assert(property, { seed: SEED, numRuns: 300 });
  });
});

describe('checkingMoves', () => {
  test('lists exactly the legal moves that give check', () => {
    const property = fc.property(anySfen, (sfen) => {
      const position = parseSfen(sfen);

      expect(sortedUsi(checkingMoves(position))).toEqual(sortedUsi(plainChecks(position)));
    });

    fc.assert(property, { seed: SEED, numRuns: 1500 });
  });

  test('includes a king that steps out of the way of its rook', () => {
    const position = parseSfen('8k/9/9/9/9/9/9/8K/8R b - 1');

    expect(sortedUsi(checkingMoves(position))).toEqual(['1h2g', '1h2h', '1h2i']);
  });
});

describe('playMove', () => {
  test('reaches the same position as tsshogi', () => {
    const property = fc.property(withMove(anySfen, legalMoves), ({ sfen, usi }) => {
      const referee = TsshogiPosition.newBySFEN(sfen);
      referee.doMove(referee.createMoveByUSI(usi));

      expect(toSfen(after(sfen, usi))).toBe(referee.getSFEN(parseSfen(sfen).moveNumber + 1));
    });

    fc.assert(property, { seed: SEED, numRuns: 500 });
  });

  test('leaves the given position as it was', () => {
    const position = parseSfen(INITIAL_SFEN);

    playMove(position, parseUsi('7g7f'));

    expect(toSfen(position)).toBe(INITIAL_SFEN);
  });

  test('puts a captured piece in hand unpromoted', () => {
    const position = after('8k/9/9/4+r4/4P4/9/9/9/9 b - 1', '5e5d');

    expect(toSfen(position)).toBe('8k/9/9/4P4/9/9/9/9/9 w R 2');
  });

  test('throws on an illegal move', () => {
    expect(() => after(INITIAL_SFEN, '7g7e')).toThrow('Illegal move 7g7e');
  });
});

describe('isCheckmate', () => {
  test('holds exactly when a check has no answer', () => {
    const property = fc.property(withMove(siegeSfen, plainChecks), ({ sfen, usi }) => {
      const position = after(sfen, usi);

      expect(isCheckmate(position)).toBe(legalMoves(position).length === 0);
    });

    fc.assert(property, { seed: SEED, numRuns: 500 });
  });

  test('does not hold for a king that cannot move but is not in check', () => {
    expect(isCheckmate(parseSfen('8k/9/7+R1/9/9/9/9/9/9 w - 1'))).toBe(false);
  });
});

describe('legalTargets', () => {
  test('names a square once when promotion is optional', () => {
    const position = parseSfen('k8/9/9/8L/9/9/9/9/9 b - 1');

    expect(names(legalTargets(position, parseSquare('1d')))).toEqual(['1a', '1b', '1c']);
  });

  test('offers a hand piece only the blocking squares in check', () => {
    const position = parseSfen('5R2k/9/9/9/9/9/9/9/9 w g 1');

    expect(names(legalTargets(position, 'gold'))).toEqual(['2a', '3a']);
  });
});

describe('promotionChoice', () => {
  test.each([
    ['a lance short of the zone', '1e', '1d', 'impossible'],
    ['a lance entering the zone', '1e', '1b', 'optional'],
    ['a lance on the last rank', '1e', '1a', 'forced'],
    ['a knight on the second rank', '3d', '2b', 'forced'],
    ['a silver leaving the zone', '5c', '4d', 'optional'],
    ['a gold', '6c', '6b', 'impossible'],
  ])('judges %s', (_, from, to, choice) => {
    const position = parseSfen('k8/9/3GS4/6N2/8L/9/9/9/9 b - 1');

    expect(promotionChoice(position, parseSquare(from), parseSquare(to))).toBe(choice);
  });
});

describe('attacks', () => {
  const position = parseSfen('8k/9/8p/7G1/7NL/9/9/9/8R b - 1');

  test('finds the attackers of a square, but not one whose line is blocked', () => {
    expect(names(attackersOf(position, parseSquare('1c'), 'sente'))).toEqual(['1e', '2d', '2e']);
  });

  test('follows a sliding piece as far as the first piece in its way', () => {
    expect(names(attacksFrom(position, parseSquare('1e')))).toEqual(['1c', '1d']);
  });
});
