import { screen } from '@testing-library/react-native';
import { anAttempt } from '../practice/drills/records';
import { createAccount } from '../support/accounts';
import { launchSignedIn, press, waitUntilGone } from '../support/app';
import { freeThree, mateIn3 } from '../support/sample-library';
import { serveLibrary } from '../support/server';

serveLibrary({ collections: [freeThree, mateIn3], columns: [] });

describe('Home', () => {
  test('says that a daily problem is on its way when none is scheduled', async () => {
    await launchSignedIn();

    expect(await screen.findAllByText("Today's problem is on its way")).toHaveLength(2);
  });

  test("offers a new learner the Library's first collection", async () => {
    await launchSignedIn();

    expect(await screen.findByLabelText(/^First mates/)).toBeVisible();
  });

  test('continues the collection practised last', async () => {
    const attempts = [anAttempt({ problemId: mateIn3.problems[0].id })];

    await launchSignedIn({ account: await createAccount({ attempts }) });

    expect(await screen.findByLabelText(/^Three-move mates/)).toBeVisible();
  });

  test('drops the subscription banner once the user subscribes', async () => {
    await launchSignedIn();

    await press(/Unlock every problem/);
    await press('Subscribe');

    await waitUntilGone('Atamakin Premium');
    expect(screen.getByText('Explore')).toBeVisible();
    expect(screen.queryByText('Unlock every problem')).toBeNull();
  });

  test.each(['Daily Practice', 'Library', 'My Note', 'Grade List', 'Lecture', 'Settings'])(
    'leads to %s',
    async (name) => {
      await launchSignedIn();

      await press(name);

      expect(await screen.findByRole('heading', { name })).toBeVisible();
    },
  );
});

test('a link to no screen offers the way Home', async () => {
  await launchSignedIn({ path: '/nowhere' });

  await press('Go to Home');

  expect(await screen.findByText('Explore')).toBeVisible();
});
