import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { play } from '../components/board/touches';
import { GOTE_HEAD_GOLD } from '../practice/solving/puzzles';
import { press, pressAndroidBack, setOnline } from '../support/app';
import { forks, makeCollection, mateIn1, mateIn3, sampleLibrary } from '../support/sample-library';
import { serveLibrary } from '../support/server';
import { expectAttempts, openBoard } from './problem-steps';

const goteFirst = makeCollection('Gote first', [[GOTE_HEAD_GOLD.sfen, 'G*9h', { hint: null }]]);

serveLibrary({ ...sampleLibrary, collections: [...sampleLibrary.collections, goteFirst] });

const verdict = (name) => screen.findByRole('heading', { name });

describe('acceptance 2: a correct tsume solution', () => {
  test('shows Correct', async () => {
    await openBoard(mateIn1, 1);

    await play('G*4a');

    expect(await verdict('Correct')).toBeVisible();
  });

  test('saves an attempt', async () => {
    const { account } = await openBoard(mateIn1, 1);

    await play('G*4a');

    await expectAttempts(account, [
      { problemId: mateIn1.problems[0].id, mode: 'normal', result: 'correct' },
    ]);
  });
});

describe('acceptance 3: a wrong move', () => {
  test('shows Wrong', async () => {
    await openBoard(mateIn3, 1);

    await play('S*3b');

    expect(await verdict('Wrong')).toBeVisible();
  });

  test('offers the solution replay', async () => {
    await openBoard(mateIn3, 1);
    await play('S*3b');

    await press('Replay solution');

    expect(screen.getByLabelText('2b, your rook')).toBeVisible();
  });
});

describe('acceptance 4: a pawn drop for mate', () => {
  test('is refused with the rule', async () => {
    await openBoard(mateIn1, 4);

    await play('P*1b');

    expect(screen.getByRole('alert')).toHaveTextContent("You can't mate by dropping a pawn.");
    expect(screen.getByLabelText('1b, empty')).toBeVisible();
  });

  test('saves no attempt, so the move after it is the first try', async () => {
    const { account } = await openBoard(mateIn1, 4);

    await play('P*1b');
    await play('G*1b');

    await expectAttempts(account, [{ result: 'correct' }]);
  });
});

describe('the Problem Board', () => {
  test('a mate in 3 is solved by roles and labels alone', async () => {
    await openBoard(mateIn3, 1);

    await press('Your rook in hand, 1');
    await press('2b, empty');
    await screen.findByRole('button', { name: "2b, opponent's silver" });
    await press('Your silver in hand, 1');
    await press('3b, empty');

    expect(await verdict('Correct')).toBeVisible();
  });

  test('reads the task and the position to a screen reader', async () => {
    await openBoard(mateIn1, 4);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(/^Mate in 1\. .*Sente: dragon on 2c\. .*Gote: king on 1a\./),
    );
  });

  test('says that a right move was right before the line ends', async () => {
    await openBoard(mateIn3, 1);

    await play('R*2b');

    expect(screen.getByText('Keep going')).toBeVisible();
  });

  test('switches to lettered pieces from its header', async () => {
    await openBoard(forks, 1);

    await press('Switch to lettered pieces');

    expect(screen.getByRole('button', { name: 'Switch to kanji pieces' })).toBeVisible();
  });

  test('is turned round when gote moves first', async () => {
    await openBoard(goteFirst, 1);

    expect(screen.getAllByLabelText(/^\d[a-i], /)[0]).toHaveAccessibleName('1i, empty');
  });

  test("takes gote's answer", async () => {
    await openBoard(goteFirst, 1);

    await play('G*9h');

    expect(await verdict('Correct')).toBeVisible();
  });

  test('takes the best move of a tesuji', async () => {
    await openBoard(forks, 1);

    await play('S*4b');

    expect(await verdict('Correct')).toBeVisible();
  });

  test('gives its verdict when the connection drops on the mating move', async () => {
    await openBoard(mateIn1, 1);
    await setOnline(false);

    await play('G*4a');

    expect(await verdict('Correct')).toBeVisible();
  });

  test("stays open when Android's back button cancels a promotion", async () => {
    await openBoard(mateIn1, 3);
    await play('3d2c');

    await pressAndroidBack();

    expect(screen.getByLabelText('3d, your silver')).toBeVisible();
  });
});
