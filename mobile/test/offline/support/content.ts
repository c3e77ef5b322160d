import { addDays } from '@atamakin/models';
import {
  freeColumn,
  freeThree,
  makeCollection,
  mateIn1,
  premiumColumn,
} from '../../support/sample-library';

export const TODAY = '2027-03-10';

export const FREE = freeThree;
export const PREMIUM = mateIn1;
export const FREE_COLUMN = freeColumn;
export const [PROBLEM] = FREE.problems;
export const LOCKED_PROBLEM = PREMIUM.problems[5];
export const UNKNOWN_ID = 'ffffffff-0000-4000-8000-000000000000';

/** Unlisted, and large enough to fill a note. */
export const POOL = makeCollection('Pool', Array(500).fill([PROBLEM.sfen, PROBLEM.solution[0]]), {
  premium: true,
  listed: false,
});
export const [TODAYS_DAILY, OLD_DAILY] = POOL.problems;

export const CONTENT = {
  collections: [FREE, PREMIUM, POOL],
  columns: [FREE_COLUMN, premiumColumn],
  dailies: [
    { date: TODAY, level: 'beginner', problemId: TODAYS_DAILY.id },
    { date: addDays(TODAY, -30), level: 'beginner', problemId: OLD_DAILY.id },
  ],
};
