import type { Attempt } from '@atamakin/models';
import { describe, expect, test } from 'vitest';
import { findStrengths, practiceSet, weakestTechnique } from '@/practice/coach/strengths';
import { onDay } from '../drills/records';
import { historyOf } from './history';

const RIGHT = { result: 'correct' } as const;
const WRONG = { result: 'wrong' } as const;

/** This many problems, each with the same attempts. */
function tried(
  length: number,
  attempts: Partial<Attempt>[],
  motif = 'headGold',
  mateLength: number | null = 1,
) {
  return Array.from({ length }, () => ({ attempts, motifs: [motif], mateLength }));
}

function strengthsOf(...groups: ReturnType<typeof tried>[]) {
  const problems = groups.flat().map((problem, index) => ({ ...problem, id: `p${index}` }));
  const history = historyOf(
    problems.flatMap(({ id, attempts }) =>
      attempts.map((attempt, day) => ({ ...attempt, problemId: id, createdAt: onDay(day) })),
    ),
  );
  return findStrengths(problems, history.ofProblem);
}

describe('strengths', () => {
  test('count only the first try at each problem', async () => {
    const { byTechnique } = await strengthsOf(
      tried(3, [WRONG, RIGHT, RIGHT]),
      tried(2, [RIGHT, WRONG]),
    );

    expect(byTechnique).toEqual([{ topic: 'headGold', correct: 2, total: 5 }]);
  });

  test('give no figure for fewer than five problems tried', async () => {
    expect(await strengthsOf(tried(4, [WRONG, WRONG]), tried(9, []))).toEqual({
      byLength: [],
      byTechnique: [],
    });
  });

  test('leave out problems first met in Flash', async () => {
    const { byTechnique } = await strengthsOf(tried(5, [{ ...WRONG, mode: 'flash' }, RIGHT]));

    expect(byTechnique).toEqual([]);
  });

  test('list mate lengths shortest first', async () => {
    const { byLength } = await strengthsOf(
      tried(5, [WRONG], 'pin', 11),
      tried(5, [RIGHT], 'pin', 3),
    );

    expect(byLength.map(({ topic }) => topic)).toEqual([3, 11]);
  });

  test('give tesuji no mate length', async () => {
    expect((await strengthsOf(tried(5, [RIGHT], 'silverFork', null))).byLength).toEqual([]);
  });

  test('pass over a technique that the app does not know', async () => {
    expect((await strengthsOf(tried(5, [WRONG], 'constructor'))).byTechnique).toEqual([]);
  });
});

describe('the weakest technique', () => {
  test('has the lowest accuracy, not the most misses', async () => {
    const strengths = await strengthsOf(
      tried(6, [WRONG], 'pin'),
      tried(6, [RIGHT], 'pin'),
      tried(5, [WRONG], 'decoy'),
    );

    expect(weakestTechnique(strengths)?.topic).toBe('decoy');
  });

  test('is none when no first try was missed', async () => {
    expect(weakestTechnique(await strengthsOf(tried(5, [RIGHT])))).toBeUndefined();
  });
});

describe('a practice set', () => {
  test('takes missed problems, then new ones, then solved ones', () => {
    const history = historyOf([
      { problemId: 'solved', ...RIGHT },
      { problemId: 'missed', ...WRONG },
    ]);

    expect(practiceSet(['solved', 'new', 'missed'], history.ofProblem)).toEqual([
      'missed',
      'new',
      'solved',
    ]);
  });

  test('has at most ten problems', () => {
    const ids = Array.from({ length: 30 }, (_, index) => `p${index}`);

    expect(practiceSet(ids, () => [])).toHaveLength(10);
  });
});
