import { addDays } from '@atamakin/models';
import { screen } from '@testing-library/react-native';
import { anAttempt } from '../practice/drills/records';
import { createAccount } from '../support/accounts';
import { launchApp, launchSignedIn, press, quitApp, setOnline } from '../support/app';
import { serveLibrary, sql } from '../support/server';

serveLibrary();

function dayFromToday(offset) {
  return addDays(new Date().toISOString().slice(0, 10), offset);
}

async function beginnerAttempt(offset, result) {
  const dailyDate = dayFromToday(offset);
  const [{ problem_id: problemId }] = await sql(
    `select problem_id from daily_problems where date = $1 and level = 'beginner'`,
    [dailyDate],
  );
  return anAttempt({ mode: 'daily', problemId, dailyDate, result });
}

describe('Daily Practice', () => {
  test('shows the problem of the chosen level', async () => {
    await launchSignedIn({ path: '/daily' });

    await press('Advanced', 'radio');

    expect(await screen.findByText('Mate in 3')).toBeVisible();
  });

  test('remembers the chosen level', async () => {
    await launchSignedIn({ path: '/daily' });
    await press('Advanced', 'radio');
    await quitApp();

    await launchApp({ path: '/daily' });

    expect(await screen.findByRole('radio', { name: 'Advanced' })).toBeChecked();
  });

  test("adds today's solve to the streak", async () => {
    const account = await createAccount({ attempts: [await beginnerAttempt(-1, 'correct')] });
    await launchSignedIn({ account, path: '/daily' });

    await press('Solve');
    await press(/^Your gold in hand/);
    await press(/^4a/);
    await press('Back');

    expect(await screen.findByLabelText(/^2-day streak/)).toBeVisible();
  });

  test('shows the results of the past 7 days, oldest first', async () => {
    const attempts = [await beginnerAttempt(-7, 'wrong'), await beginnerAttempt(-1, 'correct')];
    await launchSignedIn({ account: await createAccount({ attempts }), path: '/daily' });
    await screen.findByLabelText(/, Missed$/);

    const days = screen.getAllByRole('button', { name: /^\w+ \d+, / });

    expect(days).toHaveLength(7);
    expect(days[0]).toHaveAccessibleName(/Missed$/);
    expect(days[6]).toHaveAccessibleName(/Solved$/);
  });

  test('says that the problem is not downloaded when offline', async () => {
    const account = await createAccount();
    await setOnline(false);

    await launchSignedIn({ account, path: '/daily' });

    expect(await screen.findByText("Offline — this problem isn't downloaded")).toBeVisible();
  });
});

test("Home's card shows that today's problem is solved", async () => {
  const account = await createAccount({ attempts: [await beginnerAttempt(0, 'correct')] });

  await launchSignedIn({ account });

  expect(await screen.findByLabelText('Beginner, Mate in 1, Solved')).toBeVisible();
});
