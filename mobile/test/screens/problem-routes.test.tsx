import { addDays, utcDayOf } from '@atamakin/models';
import { act, screen } from '@testing-library/react-native';
import { openProblem, openReview } from '@/components/problem/links';
import { play } from '../components/board/touches';
import { HEAD_GOLD } from '../practice/solving/puzzles';
import { launchSignedIn, press, setOnline } from '../support/app';
import {
  freeThree,
  makeCollection,
  mateIn1,
  mateIn3,
  sampleLibrary,
} from '../support/sample-library';
import { serveLibrary } from '../support/server';
import { expectAttempts, openBoard, problemPath } from './problem-steps';

const flawed = makeCollection('Flawed', [
  [HEAD_GOLD.sfen, 'R*1b'],
  [HEAD_GOLD.sfen, 'G*1b'],
]);

serveLibrary({ ...sampleLibrary, collections: [...sampleLibrary.collections, flawed] });

const paywall = () => screen.findByRole('button', { name: /^Restore/ });

async function openLibrary() {
  const launched = await launchSignedIn({ path: '/library' });
  await screen.findByText('First mates');
  return launched;
}

async function review(...problems) {
  const launched = await openLibrary();
  await act(async () =>
    openReview({ title: 'Weak golds', problemIds: problems.map(({ id }) => id) }),
  );
  return launched;
}

function openDailyOf(daysFromToday) {
  const date = addDays(utcDayOf(new Date()), daysFromToday);
  return launchSignedIn({ path: `/daily-problem?date=${date}&level=beginner` });
}

describe('a collection', () => {
  test('goes on to the next problem', async () => {
    await openBoard(mateIn1, 1);
    await play('G*4a');

    await press('Next');

    expect(screen.getByLabelText('Problem 2 of 7')).toBeVisible();
  });

  test('opens the Paywall when Next reaches a locked problem', async () => {
    await openBoard(mateIn1, 5);
    await play('5c4b');

    await press('Next');

    expect(await paywall()).toBeVisible();
  });

  test('opens the Paywall for a link to a locked problem', async () => {
    await launchSignedIn({ path: problemPath(mateIn1, 6) });

    expect(await paywall()).toBeVisible();
  });

  test('shows the locked problem after subscribing', async () => {
    await launchSignedIn({ path: problemPath(mateIn1, 6) });

    await press('Subscribe');

    expect(await screen.findByLabelText('Your rook in hand, 1')).toBeVisible();
  });

  test('ends with a tally', async () => {
    await openBoard(freeThree, 3);
    await press('Show solution');

    await press('Finish');

    expect(screen.getByText('You got 0 of 1 on the first try.')).toBeVisible();
  });

  test('finds nothing for a link to a problem that it does not have', async () => {
    await launchSignedIn({ path: problemPath(freeThree, 'four') });

    expect(await screen.findByText("There's nothing here")).toBeVisible();
  });

  test('says so when a problem is not downloaded', async () => {
    await openLibrary();
    await setOnline(false);

    await act(async () => openProblem(mateIn3.id, 1));

    expect(await screen.findByText("Offline — this problem isn't downloaded")).toBeVisible();
  });
});

describe('a malformed row', () => {
  test('shows as unavailable', async () => {
    await launchSignedIn({ path: problemPath(flawed, 1) });

    expect(await screen.findByText('This problem is unavailable')).toBeVisible();
  });

  test('is passed over without a record', async () => {
    const { account } = await launchSignedIn({ path: problemPath(flawed, 1) });

    await press('Next');
    await play('G*1b');

    await expectAttempts(account, [{ problemId: flawed.problems[1].id }]);
  });
});

describe('moving on by itself', () => {
  const movingOn = { preferences: { autoAdvance: true } };

  test('opens the next problem after a correct answer', async () => {
    await openBoard(mateIn1, 1, movingOn);

    await play('G*4a');

    expect(await screen.findByLabelText('Problem 2 of 7')).toBeVisible();
  });

  test('says Correct first', async () => {
    await openBoard(mateIn1, 1, movingOn);

    await play('G*4a');

    expect(screen.getByText('Correct')).toBeVisible();
  });

  test('stops at a miss', async () => {
    await openBoard(mateIn1, 1, movingOn);

    await play('G*5e');

    expect(screen.getByRole('heading', { name: 'Wrong' })).toBeVisible();
  });

  test('stops before a locked problem', async () => {
    await openBoard(mateIn1, 5, movingOn);

    await play('5c4b');

    expect(screen.getByRole('heading', { name: 'Correct' })).toBeVisible();
  });
});

describe('a review', () => {
  test('records its attempts as reviews', async () => {
    const { account } = await review(mateIn1.problems[3]);

    await play('G*1b');

    await expectAttempts(account, [{ mode: 'review' }]);
  });

  test('follows its own list', async () => {
    await review(mateIn1.problems[3], mateIn3.problems[0]);
    await play('G*1b');

    await press('Next');

    expect(screen.getByRole('heading', { name: 'Mate in 3' })).toBeVisible();
  });

  test('opens the Paywall at a locked problem', async () => {
    await review(mateIn1.problems[5]);

    expect(await paywall()).toBeVisible();
  });

  test('finds nothing when opened by a bare link', async () => {
    await launchSignedIn({ path: '/review' });

    expect(await screen.findByText("There's nothing here")).toBeVisible();
  });
});

describe('a daily problem', () => {
  test("of today is recorded with today's date", async () => {
    const { account } = await openDailyOf(0);

    await play('G*4a');

    await expectAttempts(account, [{ mode: 'daily', dailyDate: utcDayOf(new Date()) }]);
  });

  test('of a past day is recorded with no date, so it repairs no streak', async () => {
    const { account } = await openDailyOf(-1);

    await play('G*4a');

    await expectAttempts(account, [{ mode: 'daily', dailyDate: null }]);
  });

  test('of tomorrow does not open', async () => {
    await openDailyOf(1);

    expect(await screen.findByText("There's nothing here")).toBeVisible();
  });
});
