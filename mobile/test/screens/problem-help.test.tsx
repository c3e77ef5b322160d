import { screen } from '@testing-library/react-native';
import { play } from '../components/board/touches';
import { GOTE_HEAD_GOLD } from '../practice/solving/puzzles';
import { press } from '../support/app';
import { forks, makeCollection, mateIn1, mateIn3, sampleLibrary } from '../support/sample-library';
import { serveLibrary } from '../support/server';
import { expectAttempts, openBoard } from './problem-steps';

const goteFirst = makeCollection('Gote first', [[GOTE_HEAD_GOLD.sfen, 'G*9h', { hint: null }]]);

serveLibrary({ ...sampleLibrary, collections: [...sampleLibrary.collections, goteFirst] });

const verdict = (name) => screen.findByRole('heading', { name });

describe('help', () => {
  test("a hint gives the editor's words", async () => {
    await openBoard(mateIn1, 1);

    await press('Hint');

    expect(screen.getByText(/Look at the escape squares\./)).toBeVisible();
  });

  test('a second hint names the piece', async () => {
    await openBoard(mateIn1, 3);
    await press('Hint');

    await press('Which piece?');

    expect(screen.getByText(/Move the silver on 3d\./)).toBeVisible();
  });

  test('a problem with no written hint still gives one', async () => {
    await openBoard(goteFirst, 1);

    await press('Hint');

    expect(screen.getByText(/Drop the gold\./)).toBeVisible();
  });

  test('a hint goes once its move is played', async () => {
    await openBoard(mateIn3, 1);
    await press('Hint');

    await play('R*2b');

    expect(screen.queryByText(/Look at the escape squares/)).toBeNull();
  });

  test('a hinted solve is correct', async () => {
    const { account } = await openBoard(mateIn1, 1);
    await press('Hint');

    await play('G*4a');

    await expectAttempts(account, [{ result: 'correct' }]);
  });

  test('Show solution records giving up', async () => {
    const { account } = await openBoard(mateIn3, 1);

    await press('Show solution');

    await expectAttempts(account, [{ result: 'gaveUp' }]);
  });
});

describe('the next problem', () => {
  beforeEach(async () => {
    await openBoard(mateIn1, 4);
    await press('Hint');
    await play('2c2b');
    await screen.findByLabelText("2b, opponent's king");
    await press('Next');
  });

  test('shows its own position', () => {
    expect(screen.getByLabelText('5c, your promoted pawn')).toBeVisible();
  });

  test('has no hint showing', () => {
    expect(screen.queryByText(/Look at the escape squares/)).toBeNull();
  });

  test('gets its own verdict', async () => {
    await play('5c4b');

    expect(await verdict('Correct')).toBeVisible();
  });
});

describe('the first-time card', () => {
  const firstTime = { preferences: { introSeen: false } };

  test('offers lettered pieces', async () => {
    await openBoard(mateIn1, 1, firstTime);

    await press('Letters', 'radio');

    expect(screen.getByRole('radio', { name: 'Letters' })).toBeChecked();
  });

  test('is not shown again on the next problem', async () => {
    await openBoard(mateIn1, 1, firstTime);
    await press('Got it');
    await play('G*4a');

    await press('Next');

    expect(screen.queryByText('How tsume works')).toBeNull();
  });

  test('waits for a tsume, since its rules do not hold in a tesuji', async () => {
    await openBoard(forks, 1, firstTime);

    expect(screen.queryByText('How tsume works')).toBeNull();
  });
});
