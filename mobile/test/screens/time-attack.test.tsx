import { screen } from '@testing-library/react-native';
import { ReduceMotion } from 'react-native-reanimated';
import { VERDICT_MS } from '@/practice/drills/drill';
import { play, tap } from '../components/board/touches';
import { launchApp, launchSignedIn, press, quitApp, setOnline } from '../support/app';
import { freeThree, makeCollection, mateIn1, mateIn3 } from '../support/sample-library';
import { serveLibrary } from '../support/server';
import { letTimePass, startCountIn, startDrill } from './drill-support';

const [goldDrop, , silverMove] = freeThree.problems;
const promoting = makeCollection('Promotions', Array(2).fill([silverMove.sfen, '3d2c+']));
const halfBroken = makeCollection('Half broken', [
  [goldDrop.sfen, '9i9h'],
  [goldDrop.sfen, 'G*4a'],
]);
const empty = makeCollection('Empty', []);

serveLibrary({
  collections: [freeThree, mateIn1, mateIn3, promoting, halfBroken, empty],
  columns: [],
});

const VERDICT = VERDICT_MS.timeAttack;
const TIMEOUT_AND_VERDICT = 10_000 + VERDICT;

async function setUpTenSeconds(collection = freeThree) {
  await launchSignedIn({ path: `/time-attack/${collection.id}`, subscribed: collection.premium });
  await press('10 s', 'radio');
}

describe('acceptance 7: Time attack at 10 s with 3 problems and no moves', () => {
  beforeEach(async () => {
    await setUpTenSeconds();
    await startDrill();
    await letTimePass(3 * TIMEOUT_AND_VERDICT);
  });

  test('times out each problem', async () => {
    expect(await screen.findAllByLabelText(/^Problem \d, Time's up, 10.0 s$/)).toHaveLength(3);
  });

  test('shows 0/3 in the summary', async () => {
    expect(await screen.findByLabelText('Score, 0/3')).toBeVisible();
  });

  test('shows 0/3 in the Grade List', async () => {
    await press('Done');
    await press('Grade List', 'tab');

    expect(
      await screen.findByRole('button', { name: /^Time attack, First mates/ }),
    ).toHaveTextContent(/0\/3/);
  });
});

describe('Time attack setup', () => {
  test('remembers the last choice', async () => {
    await setUpTenSeconds();
    await quitApp();

    await launchApp({ path: `/time-attack/${freeThree.id}` });

    expect(await screen.findByRole('radio', { name: '10 s' })).toBeChecked();
  });

  test('opens the Paywall from a link to a locked collection', async () => {
    await launchSignedIn({ path: `/time-attack/${mateIn1.id}` });

    expect(await screen.findByRole('button', { name: 'Restore' })).toBeVisible();
  });

  test('finds nothing at a link to no collection', async () => {
    await launchSignedIn({ path: '/time-attack/nonsense' });

    expect(await screen.findByText("There's nothing here")).toBeVisible();
  });

  test('offers no Start offline while the problems are not on the device', async () => {
    await launchSignedIn({ path: '/library' });
    await screen.findByText('First mates');
    await quitApp();
    await setOnline(false);

    await launchApp({ path: `/time-attack/${freeThree.id}` });

    expect(await screen.findByText("You're offline")).toBeVisible();
    expect(screen.queryByText('Start')).toBeNull();
  });

  test('leaves out a malformed problem', async () => {
    await setUpTenSeconds(halfBroken);

    await startDrill();

    expect(screen.getByLabelText('Problem 1 of 1, 0 correct')).toBeVisible();
  });

  test('says when a collection has nothing to play', async () => {
    await setUpTenSeconds(empty);

    await press('Start');

    expect(
      await screen.findByText('This collection has no problems to play yet'),
    ).toBeOnTheScreen();
  });
});

describe('the Timed Board', () => {
  beforeEach(async () => {
    await setUpTenSeconds();
    await startDrill();
  });

  test('gives a verdict on the mating move', async () => {
    await play('G*4a');

    expect(screen.getByText('Correct')).toBeVisible();
  });

  test('opens the next problem by itself', async () => {
    await play('G*4a');

    await letTimePass(VERDICT);

    expect(screen.getByLabelText('Problem 2 of 3, 1 correct')).toBeVisible();
  });

  test('offers no hint and no solution', () => {
    expect(screen.queryByText(/Hint|Show solution/)).toBeNull();
  });

  test('takes a move at the deadline as a timeout, even before the timer fires', async () => {
    const deadline = performance.now() + 10_000;
    jest.spyOn(performance, 'now').mockReturnValue(deadline);

    await play('G*4a');
    await letTimePass(10_000);

    expect(screen.getByText("Time's up")).toBeVisible();
  });

  test('averages the time over every attempt, timeouts included', async () => {
    await letTimePass(1000);
    await play('G*4a');

    await letTimePass(VERDICT + 2 * TIMEOUT_AND_VERDICT);

    expect(await screen.findByLabelText('Average time, 7.0 s')).toBeVisible();
  });

  test("counts a second run's time down from the top", async () => {
    await letTimePass(3 * TIMEOUT_AND_VERDICT);
    await press('Play again');
    await startDrill();

    await letTimePass(4000);

    expect(screen.getByLabelText('6 seconds left')).toBeVisible();
  });

  test("names the score to beat in the next run's count-in", async () => {
    await play('G*4a');
    await letTimePass(VERDICT + 2 * TIMEOUT_AND_VERDICT);
    await press('Play again');

    await startCountIn();

    expect(screen.getByText('Your best: 1 correct')).toBeVisible();
  });

  test('renders no square again while the clock runs', async () => {
    const squareProps = () => screen.getAllByLabelText(/^[1-9][a-i], /).map(({ props }) => props);
    const atStart = new Set(squareProps());

    await letTimePass(9000);

    expect(screen.getByLabelText('1 second left')).toBeVisible();
    expect(squareProps().filter((props) => atStart.has(props))).toHaveLength(81);
  });
});

test('the bar is one animation of the whole answer time, which reduced motion does not skip', async () => {
  await setUpTenSeconds();
  const withTiming = jest.spyOn(jest.requireMock('react-native-reanimated'), 'withTiming');

  await startDrill();
  await letTimePass(9000);

  const longAnimations = withTiming.mock.calls.filter(([, { duration }]) => duration > 1000);
  expect(longAnimations).toMatchObject([
    [0, { duration: 10_000, reduceMotion: ReduceMotion.Never }],
  ]);
});

test('a promotion prompt that is open at the timeout closes', async () => {
  await setUpTenSeconds(promoting);
  await startDrill();
  await tap('3d');
  await tap('2c');
  const prompt = screen.getByText('Promote?');

  await letTimePass(10_000);

  expect(prompt).not.toBeOnTheScreen();
});

test('a mate in 3 is timed to its last move', async () => {
  await setUpTenSeconds(mateIn3);
  await startDrill();
  await play('R*2b');

  await letTimePass(2500);
  await play('S*3b');

  expect(screen.getByLabelText('Correct, 2.5 s')).toBeVisible();
});
