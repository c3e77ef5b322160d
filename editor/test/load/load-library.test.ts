import fc from 'fast-check';
import { expect, test } from 'vitest';
import { databaseSource } from '../../src/check/database-source';
import { loadLibrary } from '../../src/load/load-library';
import { aCollection, aColumn, DEFLECTION, distinctProblems, MATE_IN_1 } from '../support/content';
import { setUpDatabase } from '../support/database';

const database = setUpDatabase();
const { load, query } = database;

const BOOK = aCollection([MATE_IN_1, DEFLECTION]);
const SEQUEL = aCollection(distinctProblems(3), { title: 'Sequel' });
const LIBRARY = { collections: [BOOK, SEQUEL], columns: [aColumn()] };

async function stored() {
  return (await databaseSource(database.db)).library;
}

/** A learner solves the problem and puts it in a note. */
function practise({ id }) {
  return query(
    `with learner as (
       insert into users (provider, subject) values ('password', 'a@example.com') returning id
     ), attempt as (
       insert into attempts (id, user_id, change_number, problem_id, mode, result, time_ms, created_at)
       select gen_random_uuid(), id, 1, $1, 'normal', 'correct', 900, now() from learner
     ), note as (
       insert into note_collections (id, user_id, change_number, name, sort_order, created_at, updated_at)
       select gen_random_uuid(), id, 2, 'Weak silvers', 0, now(), now() from learner returning *
     )
     insert into note_items
       (id, user_id, change_number, note_collection_id, problem_id, tag, memo, sort_order, added_at, updated_at)
     select gen_random_uuid(), user_id, 3, id, $1, 'weak', '', 0, now(), now() from note`,
    [id],
  );
}

test('stores every field of collections, problems and columns', async () => {
  await loadLibrary(database.db, LIBRARY);

  expect(await stored()).toMatchObject(LIBRARY);
});

test('stores any text as it was typed', async () => {
  const typed = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.string({ unit: fc.constantFrom(...'\'"\\{},$1;\n ') }),
    fc.constantFrom('null', 'NULL', '007'),
  );

  await fc.assert(
    fc.asyncProperty(typed, async (text) => {
      const words = { hint: text, motifs: [text], translations: { ja: { hint: text } } };
      await load(aCollection([{ ...MATE_IN_1, ...words }]));
      expect(await query('select hint, motifs, translations from problems')).toEqual([words]);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('changes no version when it is repeated', async () => {
  await loadLibrary(database.db, LIBRARY);
  const before = await stored();

  await loadLibrary(database.db, LIBRARY);

  expect(await stored()).toEqual(before);
});

test('gives a new version to the changed collection alone', async () => {
  await load(BOOK, SEQUEL);
  const [{ latest }] = await query('select max(version) as latest from collections');

  await load(aCollection([MATE_IN_1, { ...DEFLECTION, hint: 'Give one up.' }]), SEQUEL);

  expect(await query('select title from collections where version > $1', [latest])).toEqual([
    { title: 'Book' },
  ]);
});

test('counts what it added, changed and left alone', async () => {
  await load(BOOK);

  const report = await load(
    aCollection([MATE_IN_1, { ...DEFLECTION, hint: 'Give one up.' }, ...distinctProblems(3)]),
  );

  expect(report.problems).toEqual({ added: 3, changed: 1, unchanged: 1 });
});

test('loads more problems than one statement carries', async () => {
  const books = Array.from({ length: 40 }, (_, index) =>
    aCollection(distinctProblems(60), { title: `Volume ${index}` }),
  );

  await load(...books);

  expect(await query('select count(*)::int from problems')).toEqual([{ count: 2400 }]);
});

test('stores nothing when one row is refused', async () => {
  const broken = aCollection([{ ...MATE_IN_1, mateLength: 2 }], { title: 'Broken' });

  await expect(load(BOOK, broken)).rejects.toThrow();

  expect((await stored()).collections).toEqual([]);
});

test('lets two loads run at once', async () => {
  const reports = await Promise.all([load(BOOK), load(BOOK)]);

  expect(reports.map(({ problems }) => problems.added).sort()).toEqual([0, 2]);
});

test.each([
  ['renumbers', [DEFLECTION, MATE_IN_1]],
  ['drops', [DEFLECTION]],
])('keeps an attempt and a note on their position when the file %s it', async (_, problems) => {
  await load(BOOK);
  await practise(BOOK.problems[0]);

  await load(aCollection(problems));

  expect(
    await query(`select sfen from problems
      join attempts on attempts.problem_id = problems.id
      join note_items on note_items.problem_id = problems.id`),
  ).toEqual([{ sfen: MATE_IN_1.sfen }]);
});

test('reports a problem that the file dropped, under its new number at the end', async () => {
  await load(BOOK);

  const { kept } = await load(aCollection([DEFLECTION]));

  expect(kept).toEqual([{ collectionTitle: 'Book', number: 2 }]);
});

test('numbers every problem ever loaded from 1, with the latest edition first', async () => {
  const edition = fc.shuffledSubarray(distinctProblems(6)).map((problems) => aCollection(problems));

  await fc.assert(
    fc.asyncProperty(fc.array(edition, { minLength: 2, maxLength: 4 }), async (editions) => {
      await database.empty();
      for (const book of editions) await load(book);

      const everLoaded = new Set(editions.flatMap(({ problems }) => problems.map(({ id }) => id)));
      const expected = [...everLoaded].map((_, index) => ({
        number: index + 1,
        ...editions.at(-1).problems[index],
      }));
      expect((await stored()).collections[0].problems).toMatchObject(expected);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('refuses to take a problem out of a collection that is not being loaded', async () => {
  await load(BOOK);
  const copied = { ...SEQUEL, problems: [{ ...BOOK.problems[0], collectionId: SEQUEL.id }] };

  await expect(load(copied)).rejects.toThrow('Sequel #1: its id belongs to a problem of Book.');
});

test('moves a problem between two collections that are loaded together', async () => {
  await load(BOOK);
  const [stays, moves] = BOOK.problems;

  await load(
    { ...BOOK, problems: [stays] },
    { ...SEQUEL, problems: [{ ...moves, collectionId: SEQUEL.id, number: 1 }] },
  );

  expect((await stored()).collections).toMatchObject([
    { problemCount: 1, problems: [{ id: stays.id }] },
    { problemCount: 1, problems: [{ id: moves.id }] },
  ]);
});
