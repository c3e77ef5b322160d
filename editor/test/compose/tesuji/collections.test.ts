import { parseSfen, parseUsi, toJapanese, toWestern } from '@atamakin/shogi';
import { expect, test } from 'vitest';
import { squareAhead } from '../../../src/compose/tesuji/board';
import { STARTER, THEMES, VOLUMES } from '../../../src/compose/tesuji/selection/shelves';
import { detectTechnique, playOf } from '../../../src/compose/tesuji/techniques/detect';
import { readCollectionFile } from '../../../src/library/collection-file';
import { collectionPath } from '../../../src/library/paths';

const problemsOf = (name: string) => readCollectionFile(collectionPath(name)).problems;
const motifsOf = (name: string) => [...new Set(problemsOf(name).map(({ motifs }) => motifs[0]))];

const problems = [STARTER, ...VOLUMES, ...THEMES]
  .flatMap(({ name }) => problemsOf(name))
  .map((problem) => ({
    ...problem,
    position: parseSfen(problem.sfen),
    answer: parseUsi(problem.solution[0]),
  }));

test('every answer shows the technique that its problem names first', () => {
  // A file does not record the sacrifice that comes before a joining pawn.
  const mislabelled = problems.filter(({ position, answer, motifs: [motif] }) => {
    const pawnTakenOn = motif === 'joiningPawn' ? squareAhead(answer.to) : undefined;
    return detectTechnique(playOf({ position, pawnTakenOn }, answer))?.motif !== motif;
  });

  expect(mislabelled).toEqual([]);
});

test('every explanation names its answer in both languages', () => {
  const silent = problems.filter(
    ({ position, answer, explanation, translations }) =>
      !explanation.includes(toWestern(position, answer)) ||
      !translations.ja?.explanation?.includes(toJapanese(position, answer)),
  );

  expect(silent).toEqual([]);
});

test('no hint gives its answer away', () => {
  expect(
    problems.filter(({ position, answer, hint }) => hint?.includes(toWestern(position, answer))),
  ).toEqual([]);
});

test.each(THEMES)('$name keeps to its theme', ({ name, motifs }) => {
  expect(motifs).toEqual(expect.arrayContaining(motifsOf(name)));
});

test('the pawn collection teaches four techniques', () => {
  expect(motifsOf('tesuji-pawn-techniques')).toHaveLength(4);
});
