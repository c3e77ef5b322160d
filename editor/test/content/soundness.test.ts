import { isLegalMove, parseSfen, parseUsi } from '@atamakin/shogi';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readLibrary } from '../../src/library/library';
import { legalityFlaw, tsumeFlaws } from '../../src/soundness';
import { replayFlaws, setupFlaws } from '../../src/soundness/replay-flaws';
import { numberedStepsOf } from '../../src/soundness/steps';

const { collections } = readLibrary();
const ownTsume = collections.filter(
  ({ kind, origin }) => kind === 'tsume' && origin === 'original',
);

describe.each(collections)('$title', ({ problems }) => {
  test('replays by the rules of shogi', () => {
    const illegal = problems.filter(({ sfen, solution }) =>
      legalityFlaw(parseSfen(sfen), solution.map(parseUsi)),
    );

    expect(illegal).toEqual([]);
  });
});

describe.each(collections.filter(({ kind }) => kind === 'tesuji'))('$title', ({ problems }) => {
  test('lists only legal alternatives', () => {
    const illegal = problems.filter(({ sfen, altFirstMoves }) =>
      altFirstMoves.some((move) => !isLegalMove(parseSfen(sfen), parseUsi(move))),
    );

    expect(illegal).toEqual([]);
  });
});

describe.each(ownTsume)('$title', ({ problems }) => {
  test('replays by checks to a mate with nothing in hand', () => {
    const flawed = problems.filter(({ sfen, solution }) => {
      const start = parseSfen(sfen);
      return (
        [...setupFlaws(start), ...replayFlaws(numberedStepsOf(start, solution.map(parseUsi)))].length > 0
      );
    });

    expect(flawed).toEqual([]);
  });
});

describe.each([1, 3, 5, 7])('a sample of the mates in %i', (length) => {
  const all = ownTsume
    .flatMap(({ problems }) => problems)
    .filter(({ mateLength }) => mateLength === length);
  const [sample] = fc.sample(fc.subarray(all, { minLength: 25, maxLength: 25 }), {
    seed: 1,
    numRuns: 1,
    unbiased: true,
  });

  test.each(sample)('proves $sfen', (problem) => {
    expect(tsumeFlaws(problem)).toEqual([]);
  });
});
