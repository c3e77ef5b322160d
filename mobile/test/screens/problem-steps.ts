import { screen, waitFor } from '@testing-library/react-native';
import { launchSignedIn } from '../support/app';
import { sql } from '../support/server';

export function problemPath(collection, number) {
  return `/problem?collectionId=${collection.id}&number=${number}`;
}

/** Starts the app on a problem, and waits for its board. */
export async function openBoard(collection, number, options) {
  const launched = await launchSignedIn({ path: problemPath(collection, number), ...options });
  await screen.findByLabelText(/^5e, /, { includeHiddenElements: true });
  return launched;
}

/** Waits until the account's attempts in PostgreSQL, oldest first, are these. */
export function expectAttempts(account, expected) {
  const statement = `select problem_id as "problemId", mode, result, time_ms as "timeMs", daily_date::text as "dailyDate"
    from attempts where user_id = $1 order by created_at`;
  return waitFor(async () =>
    expect(await sql(statement, [account.user.id])).toMatchObject(expected),
  );
}
