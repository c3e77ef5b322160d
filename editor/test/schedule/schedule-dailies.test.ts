import { beforeEach, expect, test } from 'vitest';
import { scheduleDailies } from '../../src/schedule/schedule-dailies';
import { aCollection, distinctProblems } from '../support/content';
import { setUpDatabase } from '../support/database';

const database = setUpDatabase();
const { query } = database;

const SPAN = { from: '2027-03-01', days: 3 };
const BOOK = aCollection(distinctProblems(9), { theme: 'advanced' });

beforeEach(async () => {
  await database.load(
    BOOK,
    aCollection(distinctProblems(9), { title: 'Easy', listed: false, theme: 'beginner' }),
    aCollection(distinctProblems(2), { title: 'Hard', listed: false, theme: 'advanced' }),
  );
});

function dailies() {
  return query(`select date::text, level, title from daily_problems
    join problems on problems.id = problem_id
    join collections on collections.id = collection_id
    order by level, date`);
}

test('fills each level from its own pool', async () => {
  await scheduleDailies(database.db, SPAN);

  expect(await dailies()).toEqual([
    { date: '2027-03-01', level: 'beginner', title: 'Easy' },
    { date: '2027-03-02', level: 'beginner', title: 'Easy' },
    { date: '2027-03-03', level: 'beginner', title: 'Easy' },
    { date: '2027-03-01', level: 'advanced', title: 'Hard' },
    { date: '2027-03-02', level: 'advanced', title: 'Hard' },
  ]);
});

test("leaves an editor's daily alone", async () => {
  await query("insert into daily_problems values ('2027-03-02', 'beginner', $1)", [
    BOOK.problems[0].id,
  ]);

  await scheduleDailies(database.db, SPAN);

  expect(await dailies()).toContainEqual({ date: '2027-03-02', level: 'beginner', title: 'Book' });
});

test('adds nothing when it is repeated', async () => {
  await scheduleDailies(database.db, SPAN);

  expect(await scheduleDailies(database.db, SPAN)).toMatchObject([{ added: [] }, { added: [] }]);
});

test('lets two runs go at once', async () => {
  await Promise.all([scheduleDailies(database.db, SPAN), scheduleDailies(database.db, SPAN)]);

  expect(await dailies()).toHaveLength(5);
});
