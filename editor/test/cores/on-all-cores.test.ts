import { afterEach, expect, test, vi } from 'vitest';
import { checkProblem } from '../../src/check/problem';
import { mapOnAllCores } from '../../src/cores/on-all-cores';
import { draftOrRefuse } from '../../src/import/draft';
import {
  aCollection,
  DEFLECTION,
  KNIGHT_FORK,
  MATE_IN_1,
  PROMOTION_CHOICE,
} from '../support/content';

const { problems } = aCollection([MATE_IN_1, DEFLECTION, PROMOTION_CHOICE, KNIGHT_FORK]);
const TASKS = problems.map((problem) => ({
  kind: 'tsume',
  problem,
  record: { sfen: problem.sfen, moves: problem.solution, comments: [] },
}));

afterEach(() => vi.restoreAllMocks());

test.each([checkProblem, draftOrRefuse])(
  'gives the results of %o in order when a slow first task hands the rest to threads',
  async (work) => {
    vi.spyOn(Date, 'now').mockReturnValueOnce(0).mockReturnValueOnce(0);

    expect(await mapOnAllCores('Working', TASKS, work)).toEqual(TASKS.map(work));
  },
);
