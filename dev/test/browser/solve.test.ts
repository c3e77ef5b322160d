import { loadLibrary } from '@atamakin/editor/load/load-library';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { makeCollection } from '../../../mobile/test/support/sample-library';
import { startDevServer } from '../../server/dev-server';
import { createTemporaryDatabase } from '../../server/temporary-database';
import { dragByTouch, launchChromium } from './support/chromium';
import { openPhone, servePreview } from './support/preview';

const headGold = makeCollection('Gold on the head', [
  ['4k4/9/4P4/9/9/9/9/9/9 b G2r2b3g4s4n4l17p 1', 'G*5b'],
]);
const UPLOAD = { timeout: 20_000 };

let database, server, preview, browser, page;

beforeAll(async () => {
  browser = await launchChromium();
  return () => browser.close();
});

beforeAll(async () => {
  preview = await servePreview();
  return preview.close;
});

beforeAll(async () => {
  database = await createTemporaryDatabase();
  await loadLibrary(database.db, { collections: [headGold], columns: [] });
  server = await startDevServer({ databaseUrl: database.url });
  return () => server.close().then(database.drop);
});

beforeEach(async () => {
  page = await openPhone(browser, { previewUrl: preview.url, apiUrl: server.url });
  return () => page.close();
});

const button = (name) => page.getByRole('button', { name });

async function signUpAndOpenProblem(email) {
  await button('Create account').tap();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill('a long password');
  await button('Create account').tap();
  await page.getByRole('tab', { name: 'Library' }).tap();
  await button(headGold.title).tap();
  await button('Solve in order').tap();
  await button('Got it').tap();
  await button('Got it').waitFor({ state: 'detached' });
}

async function attemptsOf(email) {
  const { rows } = await database.db.$client.query(
    `select problem_id as "problemId", result
     from attempts join users on users.id = user_id where email = $1`,
    [email],
  );
  return rows;
}

test("a new learner's solve by touch reaches PostgreSQL", async () => {
  await signUpAndOpenProblem('taps@example.com');

  await button('Your gold in hand').tap();
  await button('5b, empty').tap();

  await expect
    .poll(() => attemptsOf('taps@example.com'), UPLOAD)
    .toEqual([{ problemId: headGold.problems[0].id, result: 'correct' }]);
});

test('a dragged piece is played where the finger lifts', async () => {
  await signUpAndOpenProblem('drags@example.com');

  await dragByTouch(page, button('Your gold in hand'), button('5b, empty'));

  await expect
    .poll(() => attemptsOf('drags@example.com'), UPLOAD)
    .toMatchObject([{ result: 'correct' }]);
});
