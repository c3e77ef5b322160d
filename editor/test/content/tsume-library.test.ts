import { isMotif, LIMITS } from '@atamakin/models';
import { japaneseSquareName, squareName } from '@atamakin/shogi';
import { describe, expect, test } from 'vitest';
import { difficultyOf } from '../../src/compose/tsume/analysis/difficulty';
import { forbiddenPawnDrop } from '../../src/compose/tsume/analysis/features';
import { endingKey } from '../../src/compose/tsume/analysis/likeness';
import { isGood } from '../../src/compose/tsume/analysis/quality';
import { studyOf, type Study } from '../../src/compose/tsume/analysis/study';
import { CATALOGUE } from '../../src/compose/tsume/selection/catalogue';
import { addTo, countOf } from '../../src/compose/tsume/tally';
import { readCollectionFile } from '../../src/library/collection-file';
import { collectionIdOf, problemIdOf } from '../../src/library/ids';
import { collectionPath } from '../../src/library/paths';
import { poolsOf } from '../../src/schedule/plan';
import { shapeKey } from '../../src/soundness';

const collections = CATALOGUE.map((brief) => {
  const file = readCollectionFile(collectionPath(brief.name));
  const problems = file.problems.map((problem) => ({ ...problem, ...studyOf(problem) }));
  return { ...file, brief, problems };
});
const library = collections.flatMap(({ problems }) => problems);

const sfensOf = (problems: Study[]) => problems.map(({ sfen }) => sfen);
const totalDifficulty = (problems: Study[]) =>
  problems.reduce((total, problem) => total + difficultyOf(problem), 0);

describe.each(collections)('$title', ({ brief, problems }) => {
  test('has as many problems of each length as the catalogue asks', () => {
    const lengths = Object.entries(brief.counts).flatMap(([length, count]) =>
      Array(count).fill(Number(length)),
    );

    expect(problems.map(({ mateLength }) => mateLength)).toEqual(lengths);
  });

  test('has the ids that its name and positions give', () => {
    const ids = problems.map(({ sfen }) => problemIdOf(collectionIdOf(brief.name), sfen));

    expect(problems.map(({ id }) => id)).toEqual(ids);
  });

  test('never has one ending twice in a row', () => {
    const repeats = problems
      .slice(1)
      .filter(({ steps }, index) => endingKey(steps) === endingKey(problems[index].steps));

    expect(sfensOf(repeats)).toEqual([]);
  });
});

test.each(collections.filter(({ premium }) => premium))(
  '$title ends harder than it starts',
  ({ problems }) => {
    expect(totalDifficulty(problems.slice(-20))).toBeGreaterThan(
      totalDifficulty(problems.slice(0, 20)) * 1.2,
    );
  },
);

test.each(collections.filter(({ brief }) => brief.theme))(
  '$title keeps to its theme',
  ({ brief, problems }) => {
    expect(sfensOf(problems.filter((problem) => !brief.theme?.(problem)))).toEqual([]);
  },
);

describe('the tsume library', () => {
  test('has no mirror image or shift of a problem', () => {
    expect(new Set(library.map(({ start }) => shapeKey(start))).size).toBe(library.length);
  });

  test('has no dull problem', () => {
    expect(sfensOf(library.filter(({ steps }) => !isGood(steps)))).toEqual([]);
  });

  test('ends at most three longer problems of one length alike', () => {
    const longer = library.filter(({ steps }) => steps.length > 1);
    const endings = new Map();
    longer.forEach(({ steps }) => addTo(endings, [endingKey(steps)]));

    expect(sfensOf(longer.filter(({ steps }) => countOf(endings, endingKey(steps)) > 3))).toEqual([]);
  });

  test('has a free collection of exactly three problems', () => {
    const free = collections.filter(({ premium }) => !premium);

    expect(free.map(({ problemCount }) => problemCount)).toContain(3);
  });

  test('tempts a pawn-drop mate in a free problem', () => {
    const free = collections
      .filter(({ listed }) => listed)
      .flatMap(({ problems }) => problems.slice(0, LIMITS.freeProblems));

    expect(free.some(({ start }) => forbiddenPawnDrop(start))).toBe(true);
  });

  test.each(['beginner', 'advanced'] as const)('holds over a year of %s dailies', (level) => {
    expect(poolsOf(collections)[level].length).toBeGreaterThan(366);
  });
});

describe('every tsume', () => {
  test('names motifs that the app knows', () => {
    const unnamed = library.filter(({ motifs }) => motifs.length === 0 || !motifs.every(isMotif));

    expect(sfensOf(unnamed)).toEqual([]);
  });

  test('has a hint in both languages', () => {
    const lacking = library.filter(({ hint, translations }) => !hint || !translations.ja?.hint);

    expect(sfensOf(lacking)).toEqual([]);
  });

  test("keeps the key move's square out of its hint", () => {
    const spoilt = library.filter(
      ({ hint, translations, key: { move } }) =>
        hint?.includes(squareName(move.to)) ||
        translations.ja?.hint?.includes(japaneseSquareName(move.to)),
    );

    expect(sfensOf(spoilt)).toEqual([]);
  });

  test('has its own explanation in English', () => {
    expect(new Set(library.map(({ explanation }) => explanation)).size).toBe(library.length);
  });

  test('has its own explanation in Japanese', () => {
    const explanations = library.flatMap(({ translations }) => translations.ja?.explanation ?? []);

    expect(new Set(explanations).size).toBe(library.length);
  });
});
