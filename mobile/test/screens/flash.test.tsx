import { screen } from '@testing-library/react-native';
import { VERDICT_MS } from '@/practice/drills/drill';
import { play, tap } from '../components/board/touches';
import { launchSignedIn, press } from '../support/app';
import { freeThree, makeCollection, mateIn1, mateIn3 } from '../support/sample-library';
import { serveLibrary } from '../support/server';
import { letTimePass, startDrill } from './drill-support';

const ROOK_DROP = [mateIn3.problems[0].sfen, 'R*2b 3a2b S*3b'];
const dropping = makeCollection('A rook drop', [ROOK_DROP]);
const dozen = makeCollection('A dozen', Array(12).fill(ROOK_DROP));
const promoting = makeCollection('A promotion', [[freeThree.problems[2].sfen, '3d2c+']]);

serveLibrary({ collections: [dropping, dozen, promoting, mateIn1], columns: [] });

const ANY_PIECE = /, (your|opponent's) |in hand, \d/;

async function startTwoSecondFlash(collection = dropping) {
  await launchSignedIn({ path: `/flash/${collection.id}` });
  await press('2 s', 'radio');
  await startDrill();
}

describe('acceptance 8: Flash with a display of 2 s', () => {
  beforeEach(() => startTwoSecondFlash());

  test('shows the pieces until then', async () => {
    await letTimePass(1999);

    expect(screen.getByTestId('board-pieces', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('hides the pieces after 2 s', async () => {
    await letTimePass(2000);

    expect(screen.queryByTestId('board-pieces', { includeHiddenElements: true })).toBeNull();
  });

  test('hides the pieces and hands from screen readers too', async () => {
    await letTimePass(2000);

    expect(screen.queryAllByLabelText(ANY_PIECE)).toHaveLength(0);
  });

  test('starts the countdown after 2 s', async () => {
    await letTimePass(2000);

    expect(screen.getByLabelText('10 seconds left')).toBeVisible();
  });
});

describe('Flash', () => {
  test('takes no move while the position is on display', async () => {
    await startTwoSecondFlash();

    await play('R*2b');

    expect(screen.getByLabelText('2b, empty')).toBeVisible();
  });

  test('asks only for the first move, which may be a drop', async () => {
    await startTwoSecondFlash();
    await letTimePass(2000);

    await play('R*2b');

    expect(screen.getByText('Correct')).toBeVisible();
  });

  test('asks about promotion on the hidden board', async () => {
    await startTwoSecondFlash(promoting);
    await letTimePass(2000);
    await tap('3d');
    await tap('2c');

    await press('Promote');

    expect(screen.getByText('Correct')).toBeVisible();
  });

  test('shows the position again with the verdict', async () => {
    await startTwoSecondFlash();
    await letTimePass(2000);

    await letTimePass(10_000);

    expect(screen.getByText("Time's up")).toBeVisible();
    expect(screen.getByLabelText("2a, opponent's king")).toBeVisible();
  });

  test('ends with a summary', async () => {
    await startTwoSecondFlash();
    await letTimePass(2000);
    await play('R*2b');

    await letTimePass(VERDICT_MS.flash);

    expect(await screen.findByLabelText('Score, 1/1')).toBeVisible();
  });

  test('draws ten problems from a larger collection', async () => {
    await startTwoSecondFlash(dozen);

    expect(screen.getByLabelText('Problem 1 of 10, 0 correct')).toBeVisible();
  });

  test('opens the Paywall from a link to a locked collection', async () => {
    await launchSignedIn({ path: `/flash/${mateIn1.id}` });

    expect(await screen.findByRole('button', { name: 'Restore' })).toBeVisible();
  });
});
