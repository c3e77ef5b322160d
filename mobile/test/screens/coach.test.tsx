import { screen } from '@testing-library/react-native';
import { play } from '../components/board/touches';
import { anAttempt } from '../practice/drills/records';
import { createAccount } from '../support/accounts';
import { launchApp, launchSignedIn, press, quitApp, setOnline } from '../support/app';
import { freeThree, makeCollection, mateIn1, sampleLibrary } from '../support/sample-library';
import { serveLibrary } from '../support/server';

const pins = makeCollection(
  'Pins',
  Array(25).fill([freeThree.problems[0].sfen, 'G*4a', { motifs: ['pin'] }]),
);

serveLibrary({ ...sampleLibrary, collections: [...sampleLibrary.collections, pins] });

const missed = (problems, fields = {}) =>
  problems.map(({ id }) => anAttempt({ problemId: id, ...fields }));
const solved = (problems) => missed(problems, { result: 'correct' });

async function openWith(attempts, path = '/') {
  await launchSignedIn({ account: await createAccount({ attempts }), path });
}

describe('the review queue', () => {
  test("counts earlier misses on Home, but not today's", async () => {
    const today = missed(pins.problems, { createdAt: new Date().toISOString() });

    await openWith([...missed(freeThree.problems), ...today]);

    expect(await screen.findByText('3 to review')).toBeVisible();
  });

  test('leaves out locked problems', async () => {
    await openWith(missed(mateIn1.problems));

    expect(await screen.findByText('5 to review')).toBeVisible();
  });

  test('runs at most 20 at a tap', async () => {
    await openWith(missed(pins.problems));

    await press(/^25 to review/);

    expect(await screen.findByLabelText('Problem 1 of 20')).toBeVisible();
  });

  test('shrinks when a problem has been reviewed', async () => {
    await openWith(missed(pins.problems));
    await press(/^25 to review/);

    await play('G*4a');
    await press('Back');

    expect(await screen.findByText('24 to review')).toBeVisible();
  });

  test('runs offline', async () => {
    await openWith(missed(pins.problems));
    await press(/^25 to review/);
    await screen.findByLabelText('Your gold in hand, 1');
    await quitApp();
    await setOnline(false);
    await launchApp();

    await press(/^25 to review/);

    expect(await screen.findByLabelText('Your gold in hand, 1')).toBeVisible();
  });
});

describe('Strengths', () => {
  const history = () => [
    ...solved(mateIn1.problems.slice(0, 5)),
    ...solved(pins.problems.slice(0, 2)),
    ...missed(pins.problems.slice(2, 5)),
  ];

  test('say what is needed before there are figures', async () => {
    await openWith([], '/grades');

    expect(await screen.findByText('Try 5 problems of a kind to see how you do.')).toBeVisible();
  });

  test.each(['Pin, 40%, 2 of 5 first tries', 'Mate in 1, 70%, 7 of 10 first tries'])(
    'show "%s"',
    async (figure) => {
      await openWith(history(), '/grades');

      expect(await screen.findByLabelText(figure)).toBeVisible();
    },
  );

  test('leave the message that there are no sessions in place', async () => {
    await openWith(history(), '/grades');

    await screen.findByText('Weakest: Pin');

    expect(screen.getByText('No sessions yet — try Time attack')).toBeVisible();
  });

  test('practise the weakest technique at a tap', async () => {
    await openWith(history(), '/grades');

    await press('Practise');

    expect(await screen.findByRole('heading', { name: 'Pin' })).toBeVisible();
    expect(screen.getByLabelText('Problem 1 of 10')).toBeVisible();
  });
});
