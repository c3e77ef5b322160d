import { screen } from '@testing-library/react-native';
import { anAttempt, aSession, onDay } from '../practice/drills/records';
import { createAccount } from '../support/accounts';
import { launchSignedIn, press } from '../support/app';
import { freeThree } from '../support/sample-library';
import { serveLibrary } from '../support/server';

serveLibrary();

const sessionOn = (day, correct) =>
  aSession({ collectionId: freeThree.id, total: 3, correct, startedAt: onDay(day) });

/** Opens the summary of a session with these results. The session before it scored 1 of 3. */
async function openSummary(results) {
  const session = sessionOn(1, results.filter((result) => result === 'correct').length);
  const attempts = results.map((result, index) =>
    anAttempt({
      sessionId: session.id,
      mode: 'timeAttack',
      problemId: freeThree.problems[index].id,
      result,
      createdAt: onDay(1 + index),
    }),
  );
  const account = await createAccount({ sessions: [sessionOn(0, 1), session], attempts });
  await launchSignedIn({ account, path: `/session/${session.id}` });
  await screen.findByText('Problem 1');
}

describe('the Session Summary', () => {
  test('flags a higher score as a personal best', async () => {
    await openSummary(['correct', 'correct', 'wrong']);

    expect(screen.getByText('Personal best')).toBeVisible();
  });

  test('does not flag a tie', async () => {
    await openSummary(['correct', 'wrong', 'wrong']);

    expect(screen.queryByText('Personal best')).toBeNull();
  });

  test('opens a problem again when it is tapped', async () => {
    await openSummary(['correct', 'wrong', 'correct']);

    await press('Problem 2, Wrong, 4.0 s');

    expect(await screen.findByLabelText('Your silver in hand, 1')).toBeVisible();
  });

  test('retries the wrong answers and the timeouts', async () => {
    await openSummary(['correct', 'wrong', 'timeout']);

    await press('Retry the missed ones');

    expect(await screen.findByLabelText('Problem 1 of 2')).toBeVisible();
  });

  test('offers no retry after a perfect run', async () => {
    await openSummary(['correct', 'correct', 'correct']);

    expect(screen.queryByText('Retry the missed ones')).toBeNull();
  });

  test('finds nothing at a link to no session', async () => {
    await launchSignedIn({ path: '/session/nonsense' });

    expect(await screen.findByText("There's nothing here")).toBeVisible();
  });
});
