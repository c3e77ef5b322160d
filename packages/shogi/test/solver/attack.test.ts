import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  findMate,
  findMateWith,
  findMatingMoves,
  isCheckmate,
  isMateByConvention,
  parseSfen,
  parseUsi,
  playMove,
  toSfen,
  toUsi,
} from '../../src';
import { after, SEED, siegeSfen } from '../support/positions';
import { DISTANT_BLOCK, FUTILE_BLOCK, LANCE_DROPS, MATE_IN_FIVE } from '../support/problems';
import { plainMateLength, plainMatingMoves, sortedUsi } from '../support/referees';

describe('findMate', () => {
  test('gives the quickest attack against the longest defence', () => {
    const { line } = findMate(parseSfen(MATE_IN_FIVE.sfen), { maxLength: 9 });

    expect(line.map(toUsi)).toEqual(MATE_IN_FIVE.solution);
  });

  test('chooses, of equally long defences, one that leaves no piece in hand', () => {
    const { line } = findMate(parseSfen('6ss1/8k/6gsB/6P1R/9/9/9/9/9 b SNrb3g3n4l17p 1'), {
      maxLength: 5,
    });

    expect(line.map(toUsi)).toEqual(['N*2d', '3c2d', '1c2b+', '1b2b', 'S*3c']);
  });

  test('finds none when the limit is too short', () => {
    expect(findMate(parseSfen(MATE_IN_FIVE.sfen), { maxLength: 4 }).status).toBe('none');
  });

  test('does not mate with a pawn drop', () => {
    const position = parseSfen('7nk/9/7G1/9/9/9/9/9/9 b P2r2b3g4s3n4l17p 1');

    expect(findMate(position, { maxLength: 1 }).status).toBe('none');
  });

  test('finds the same strict length as a plain search', () => {
    const property = fc.property(siegeSfen, (sfen) => {
      const position = parseSfen(sfen);

      expect(findMate(position, { maxLength: 5, strict: true }).length).toBe(
        plainMateLength(position, 5),
      );
    });

    fc.assert(property, { seed: SEED, numRuns: 120 });
  });

  test.each([
    ['checkmate', true, isCheckmate],
    ['mate by convention', false, isMateByConvention],
  ])('gives a legal line that ends in %s', (_, strict, isMate) => {
    const property = fc.property(siegeSfen, (sfen) => {
      const mate = findMate(parseSfen(sfen), { maxLength: 5, strict });
      fc.pre(mate.status === 'mate');

      expect(isMate(mate.line.reduce(playMove, parseSfen(sfen)))).toBe(true);
    });

    fc.assert(property, { seed: SEED, numRuns: 150 });
  });

  test('refuses a position in which the king could be taken', () => {
    const position = parseSfen('8k/8G/9/9/9/9/9/9/9 b - 1');

    expect(() => findMate(position, { maxLength: 1 })).toThrow('the side not to move is in check');
  });

  test.each([101, 2.5, NaN])('refuses a limit of %d moves', (maxLength) => {
    expect(() => findMate(parseSfen(LANCE_DROPS), { maxLength })).toThrow(
      'a whole number up to 99',
    );
  });
});

describe('futile interpositions', () => {
  const PROBLEMS = [
    { sfen: FUTILE_BLOCK, byConvention: 1, strictly: 3 },
    { sfen: '5pk2/7P1/4+R1+P1+b/8b/6R2/9/9/9/9 b 4g4s4n4l15p 1', byConvention: 3, strictly: 5 },
    { sfen: '3+R3nk/8p/7P1/9/9/9/9/9/8B b 16p4l3n4s4gbr 1', byConvention: 1, strictly: 7 },
  ];

  test.each(PROBLEMS)('are not counted by default in $sfen', ({ sfen, byConvention }) => {
    expect(findMate(parseSfen(sfen), { maxLength: 7 }).length).toBe(byConvention);
  });

  test.each(PROBLEMS)('are counted by a strict search in $sfen', ({ sfen, strictly }) => {
    expect(findMate(parseSfen(sfen), { maxLength: 7, strict: true }).length).toBe(strictly);
  });

  test('do not include a distant block that makes the mate longer', () => {
    const position = parseSfen('6+r1k/4S1+L2/3N3G1/3B5/5+N3/8+L/9/9/9 b Nrb3g3sn2l18p 1');

    expect(findMate(position, { maxLength: 5 }).length).toBe(5);
  });

  test('are recognised when a rook could take them back and forth for ever', () => {
    const position = parseSfen('4k4/4p4/9/1R7/B8/9/9/9/3L1L3 b Bp 1');

    expect(findMateWith(position, parseUsi('B*1e'), { maxLength: 1 }).status).toBe('mate');
  });

  test('do not include a distant block that saves the king', () => {
    expect(findMateWith(parseSfen(DISTANT_BLOCK), parseUsi('7g7e'), { maxLength: 3 }).status).toBe(
      'none',
    );
  });
});

describe('the node budget', () => {
  test('ends a search with unknown', () => {
    const result = findMate(parseSfen(MATE_IN_FIVE.sfen), { maxLength: 5, nodeBudget: 10 });

    expect(result).toEqual({ status: 'unknown', nodes: 10 });
  });

  test('never changes an answer that is given', () => {
    const property = fc.property(siegeSfen, fc.nat(200), (sfen, nodeBudget) => {
      const limited = findMate(parseSfen(sfen), { maxLength: 5, nodeBudget });
      fc.pre(limited.status !== 'unknown');

      expect(limited).toEqual(findMate(parseSfen(sfen), { maxLength: 5 }));
    });

    fc.assert(property, { seed: SEED });
  });

  test('leaves the position whole when it runs out', () => {
    const position = parseSfen(MATE_IN_FIVE.sfen);

    findMate(position, { maxLength: 5, nodeBudget: 10 });

    expect(toSfen(position)).toBe(MATE_IN_FIVE.sfen);
  });
});

describe('findMateWith', () => {
  test.each(['L*1c', 'L*1d'])('follows %s to mate', (usi) => {
    const { line } = findMateWith(parseSfen(LANCE_DROPS), parseUsi(usi), { maxLength: 3 });

    expect(line.map(toUsi)).toEqual([usi, '1a2a', `${usi.slice(2)}1b+`]);
  });

  test.each([
    ['quiet', 'L*5e'],
    ['illegal', 'G*1b'],
  ])('finds none for a move that is %s', (_, usi) => {
    expect(findMateWith(parseSfen(LANCE_DROPS), parseUsi(usi), { maxLength: 3 }).status).toBe(
      'none',
    );
  });
});

describe('findMatingMoves', () => {
  test('lists every drop that mates', () => {
    const position = after('8k/9/6+P2/9/9/9/9/9/9 b 2S2r2b4g2s4n4l17p 1', 'S*2b 1a1b');

    expect(sortedUsi(findMatingMoves(position, { maxLength: 1 }).moves)).toEqual([
      'S*1c',
      'S*2a',
      'S*2c',
    ]);
  });

  test('lists a mate with and without promotion', () => {
    const position = parseSfen('7nk/8p/7S1/9/9/9/9/9/7L1 b 2r2b4g3s3n3l17p 1');

    expect(sortedUsi(findMatingMoves(position, { maxLength: 1 }).moves)).toEqual(['2c2b', '2c2b+']);
  });

  test('lists the same moves as a plain search', () => {
    const property = fc.property(siegeSfen, (sfen) => {
      const position = parseSfen(sfen);

      const { moves = [] } = findMatingMoves(position, { maxLength: 3, strict: true });

      expect(sortedUsi(moves)).toEqual(sortedUsi(plainMatingMoves(position, 3)));
    });

    fc.assert(property, { seed: SEED, numRuns: 300 });
  });
});
