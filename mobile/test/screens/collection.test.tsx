import { screen } from '@testing-library/react-native';
import { anAttempt } from '../practice/drills/records';
import { createAccount } from '../support/accounts';
import { launchSignedIn, press } from '../support/app';
import { freeThree, makeCollection, mateIn1 } from '../support/sample-library';
import { serveLibrary } from '../support/server';

const { sfen, solution } = freeThree.problems[0];
const large = makeCollection('Large', Array(300).fill([sfen, solution[0]]));
const empty = makeCollection('Empty', []);

serveLibrary({ collections: [freeThree, mateIn1, large, empty], columns: [] });

function openCollection({ id }, options) {
  return launchSignedIn({ path: `/collection/${id}`, ...options });
}

/** An account that answered problem 1 of the free collection with these results, oldest first. */
function accountWithResults(...results) {
  const attempts = results.map((result, index) =>
    anAttempt({
      problemId: freeThree.problems[0].id,
      result,
      createdAt: `2026-03-0${index + 1}T09:00:00.000Z`,
    }),
  );
  return createAccount({ attempts });
}

describe('acceptance 5: a locked collection', () => {
  test.each(['Problem 6, Unsolved, Locked', 'Time attack', 'Flash'])(
    'opens the Paywall from "%s"',
    async (name) => {
      await openCollection(mateIn1);

      await press(name);

      expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeVisible();
    },
  );

  test('lets a free user play problem 5', async () => {
    await openCollection(mateIn1);

    await press('Problem 5, Unsolved');

    expect(await screen.findByRole('button', { name: 'Hint' })).toBeVisible();
  });
});

describe('the grid', () => {
  test('marks a problem by its latest attempt', async () => {
    await openCollection(freeThree, { account: await accountWithResults('correct', 'wrong') });

    expect(await screen.findByLabelText('Problem 1, Wrong')).toBeVisible();
  });

  test('counts a problem as solved if it was ever correct', async () => {
    await openCollection(freeThree, { account: await accountWithResults('correct', 'wrong') });

    expect(await screen.findByText('1 of 3 solved')).toBeVisible();
  });

  test('mounts only the rows in view of 300 problems', async () => {
    await openCollection(large);

    const cells = await screen.findAllByLabelText(/^Problem \d+, /);

    expect(cells.length).toBeLessThan(150);
  });

  test('gives way to a message when there are no problems', async () => {
    await openCollection(empty);

    expect(await screen.findByText('No problems here yet')).toBeVisible();
  });
});

test('Solve in order begins at the first unsolved problem', async () => {
  await openCollection(freeThree, { account: await accountWithResults('correct') });
  await screen.findByText('1 of 3 solved');

  await press('Solve in order');

  expect(await screen.findByText('2 / 3')).toBeVisible();
});

test('a link to an unknown collection finds nothing', async () => {
  await openCollection({ id: 'unknown' });

  expect(await screen.findByText("There's nothing here")).toBeVisible();
});
