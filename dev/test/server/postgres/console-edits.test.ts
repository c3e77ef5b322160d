import { expect, test } from 'vitest';
import { setUpPostgresApi } from '../support/api';
import { signUp } from '../support/client';
import { dailies, freeColumn, sampler } from '../support/content';
import { anAttempt, anItem, aNote, idsOf } from '../support/records';

const api = setUpPostgresApi();
const { query } = api;

/** A collection of three problems, typed with as few columns as the tables allow. */
async function typeCollection(kind = 'tsume') {
  const [{ id }] = await query(
    "insert into collections (kind, title) values ($1, 'Typed') returning id",
    [kind],
  );
  const problems = await query(
    `insert into problems (collection_id, sfen, solution)
     select $1, 'a position', '{S*2b,1a1b,S*2c}' from generate_series(1, 3) returning *`,
    [id],
  );
  return { id, problems };
}

async function collectionRow(id: string) {
  return (await query('select * from collections where id = $1', [id]))[0];
}

test.each([
  ['tsume', 3, 'Mate in 3'],
  ['tesuji', null, 'Find the best move'],
])(
  'fills in the number, length and instruction of a %s',
  async (kind, mate_length, instruction) => {
    const { problems } = await typeCollection(kind);

    expect(problems).toMatchObject(
      [1, 2, 3].map((number) => ({ number, mate_length, instruction })),
    );
  },
);

test.each([
  ['delete from problems where collection_id = $1 and number = 3', 2],
  ['update collections set problem_count = 99 where id = $1', 3],
])('keeps the problem count right after: %s', async (statement, count) => {
  const { id } = await typeCollection();

  await query(statement, [id]);

  expect((await collectionRow(id)).problem_count).toBe(count);
});

test('recounts both collections when a problem moves', async () => {
  const [from, to] = [await typeCollection(), await typeCollection()];

  await query('update problems set collection_id = $1, number = 4 where id = $2', [
    to.id,
    from.problems[0].id,
  ]);

  expect([await collectionRow(from.id), await collectionRow(to.id)]).toMatchObject([
    { problem_count: 2 },
    { problem_count: 4 },
  ]);
});

test('keeps the version when an update changes nothing', async () => {
  const { id } = await typeCollection();
  const before = await collectionRow(id);

  await query('update problems set sfen = sfen where collection_id = $1', [id]);

  expect(await collectionRow(id)).toEqual(before);
});

test.each(['/v1/collections', '/v1/outlines', `/v1/collections/${sampler.id}/problems`])(
  "shows a problem's edit at once in %s",
  async (url) => {
    const learner = await signUp(api.app);
    const before = await learner.get(url);

    await query('update problems set hint = $1 where id = $2', [url, sampler.problems[0].id]);

    expect(await learner.get(url)).toMatchObject({
      status: 200,
      text: expect.not.stringContaining(before.text),
    });
  },
);

test('drops a collection from the library once it is unlisted', async () => {
  const [learner, { id }] = [await signUp(api.app), await typeCollection()];
  await learner.get('/v1/collections');

  await query('update collections set listed = false where id = $1', [id]);

  expect(idsOf((await learner.get('/v1/collections')).body)).not.toContain(id);
});

test('gives an edited column a higher version', async () => {
  const [before] = await query('select version from columns where id = $1', [freeColumn.id]);

  const [after] = await query("update columns set body = 'New' where id = $1 returning version", [
    freeColumn.id,
  ]);

  expect(after.version).toBeGreaterThan(before.version);
});

test('lets one transaction swap two numbers', async () => {
  const {
    problems: [first, second],
  } = await typeCollection();

  await query(`
    begin;
    update problems set number = 2 where id = '${first.id}';
    update problems set number = 1 where id = '${second.id}';
    commit`);

  expect(await query('select number from problems where id = $1', [first.id])).toEqual([
    { number: 2 },
  ]);
});

test.each([
  ['number = 2', 'problems_number_is_unique_in_collection'],
  ['number = 0', 'problems_number_is_positive'],
  ['mate_length = 2', 'problems_mate_length_is_odd'],
  ["solution = '{}'", 'problems_solution_has_a_move'],
  ["motifs = '{pin,null}'", 'problems_motifs_have_no_null'],
  [`translations = '{"ja": "詰み"}'`, 'problems_translations_are_text_by_language'],
  [`translations = '{"ja": {"hint": null}}'`, 'problems_translations_are_text_by_language'],
])('refuses %s, naming the rule', async (assignment, rule) => {
  const { problems } = await typeCollection();

  const updating = query(`update problems set ${assignment} where id = $1`, [problems[0].id]);

  await expect(updating).rejects.toThrow(rule);
});

test('refuses a subscription that expires at infinity', async () => {
  const { user } = await signUp(api.app);

  const granting = query(
    "insert into entitlements (user_id, product_id, expires_at) values ($1, 'gift', 'infinity')",
    [user.id],
  );

  await expect(granting).rejects.toThrow('entitlements_expires_at_is_a_real_date');
});

test('refuses a second daily for one date and level', async () => {
  const { date, level } = dailies.today;

  const inserting = query('insert into daily_problems values ($1, $2, $3)', [
    date,
    level,
    sampler.problems[0].id,
  ]);

  await expect(inserting).rejects.toThrow('daily_problems_one_per_date_and_level');
});

test('refuses to delete a problem that has been attempted', async () => {
  const { problems } = await typeCollection();
  await (await signUp(api.app)).upload({ attempts: [anAttempt({ problemId: problems[0].id })] });

  await expect(query('delete from problems where id = $1', [problems[0].id])).rejects.toThrow(
    'attempts',
  );
});

test('refuses to delete a collection whose problem is in a note', async () => {
  const [{ id, problems }, note] = [await typeCollection(), aNote()];
  const noteItems = [anItem(note, { problemId: problems[0].id })];
  await (await signUp(api.app)).upload({ noteCollections: [note], noteItems });

  await expect(query('delete from collections where id = $1', [id])).rejects.toThrow('note_items');
});
