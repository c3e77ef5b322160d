import type { Problem } from '@atamakin/models';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { drawRounds, orderProblems } from '@/practice/drills/draw';
import { aProblem } from './records';

const collectionOf = (length: number) => Array.from({ length }, (_, index) => aProblem(index + 1));
const numbersOf = (problems: Problem[]) => problems.map(({ number }) => number);
const noneSolved = () => false;

describe('the order of a drill', () => {
  test('sequential follows the numbers', () => {
    const ordered = orderProblems([3, 1, 2].map(aProblem), 'sequential', (id) => id === 'p1');

    expect(numbersOf(ordered)).toEqual([1, 2, 3]);
  });

  test('unsolved first puts the solved problems last', () => {
    const ordered = orderProblems(collectionOf(4), 'unsolvedFirst', (id) =>
      ['p1', 'p3'].includes(id),
    );

    expect(numbersOf(ordered)).toEqual([2, 4, 1, 3]);
  });

  test('random follows chance', () => {
    const rolls = [0.9, 0.5, 0.7, 0.1];

    const ordered = orderProblems(collectionOf(4), 'random', noneSolved, () => rolls.shift()!);

    expect(numbersOf(ordered)).toEqual([4, 2, 3, 1]);
  });

  test('the shuffle has no repeats', () => {
    const rolls = fc.infiniteStream(fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true }));

    fc.assert(
      fc.property(fc.nat(60).map(collectionOf), rolls, (problems, roll) => {
        const ordered = orderProblems(problems, 'random', noneSolved, () => roll.next().value);

        expect(numbersOf(ordered).sort((a, b) => a - b)).toEqual(numbersOf(problems));
      }),
      { seed: 6 },
    );
  });
});

describe('the rounds of a drill', () => {
  test.each([
    { count: 10, size: 3, length: 3 },
    { count: 20, size: 300, length: 20 },
    { count: 'all', size: 300, length: 300 },
  ] as const)('a count of $count from $size problems draws $length', ({ count, size, length }) => {
    expect(drawRounds(collectionOf(size), count)).toHaveLength(length);
  });

  test('a malformed problem gives its place to the next', () => {
    const rounds = drawRounds([aProblem(1), { ...aProblem(2), sfen: 'nonsense' }, aProblem(3)], 2);

    expect(rounds.map(({ problem }) => problem.number)).toEqual([1, 3]);
  });
});
