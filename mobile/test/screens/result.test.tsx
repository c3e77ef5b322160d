import { act, screen } from '@testing-library/react-native';
import { changeLanguage } from 'i18next';
import { play } from '../components/board/touches';
import { FAR_LANCE, FUTILE_BLOCK } from '../practice/solving/puzzles';
import { press } from '../support/app';
import { makeCollection, mateIn1, mateIn3, sampleLibrary } from '../support/sample-library';
import { serveLibrary } from '../support/server';
import { expectAttempts, openBoard } from './problem-steps';

const book = makeCollection('A book', [
  [FUTILE_BLOCK.sfen, 'R*3b'],
  [FAR_LANCE.sfen, FAR_LANCE.solution.join(' '), { altFirstMoves: ['L*1d'] }],
]);

serveLibrary({ ...sampleLibrary, collections: [...sampleLibrary.collections, book] });

describe('after a miss, the Result', () => {
  test.each([
    ['G*5e', /^▲G\*5e is not a check\./],
    ['2c2b', '▲+R-2b is answered by △Kx2b, so there is no mate within 1 move.'],
    ['G*2b', '▲G*2b also mates, but it is not the listed answer.'],
  ])('says why %s fails', async (usi, reason) => {
    await openBoard(mateIn1, 4);

    await play(usi);

    expect(await screen.findByText(reason)).toBeVisible();
  });

  test("plays the defender's escape on the board", async () => {
    await openBoard(mateIn1, 4);

    await play('2c2b');

    expect(await screen.findByLabelText("2b, opponent's king")).toBeVisible();
  });

  test('keeps the answer, the explanation and the technique to itself', async () => {
    await openBoard(mateIn3, 1);

    await play('S*5e');

    await screen.findByText(/is not a check/);
    expect(screen.queryByText(/R\*2b|Every escape is covered|Sacrifice/)).toBeNull();
  });

  test('sets the problem up again for Try again', async () => {
    await openBoard(mateIn1, 1);
    await play('G*5e');

    await press('Try again');

    expect(screen.getByLabelText('Your gold in hand, 1')).toBeVisible();
  });

  test('records nothing for a second try', async () => {
    const { account } = await openBoard(mateIn1, 1);
    await play('G*5e');

    await press('Try again');
    await play('G*4a');

    // A later attempt shows that everything before it has been uploaded.
    await press('Next');
    await press('Show solution');
    await expectAttempts(account, [{ result: 'wrong' }, { result: 'gaveUp' }]);
  });
});

describe('the replay', () => {
  test.each([
    ['Next move', "2b, opponent's silver"],
    ['Previous move', '2b, empty'],
    [/^Move 3: /, '3b, your silver'],
  ])('puts "%s" on the board', async (button, square) => {
    await openBoard(mateIn3, 1);
    await press('Show solution');

    await press(button);

    expect(screen.getByLabelText(square)).toBeVisible();
  });
});

describe('after a correct answer, the Result', () => {
  test('gives the time taken', async () => {
    await openBoard(mateIn1, 1);

    await play('G*4a');

    expect(screen.getByLabelText(/^Time taken: \d+\.\d s$/)).toBeVisible();
  });

  test("gives the editor's explanation", async () => {
    await openBoard(mateIn1, 1);

    await play('G*4a');

    expect(screen.getByText('Every escape is covered.')).toBeVisible();
  });

  test('explains why futile blocks do not count', async () => {
    await openBoard(book, 1);

    await play('R*3b');

    expect(screen.getByText(/Such futile blocks are not counted/)).toBeVisible();
  });

  test('gives the main line when an alternative was played to mate', async () => {
    await openBoard(book, 2);
    await play('L*1d');
    await screen.findByLabelText("2a, opponent's king");

    await play('1d1b');
    await press('Promote');

    expect(screen.getByText(/The main line is ▲L\*1c △K-2a ▲L-1b\+\.$/)).toBeVisible();
  });

  test('links the technique to the column that teaches it', async () => {
    await openBoard(mateIn1, 1);
    await play('G*4a');

    await press('Read the column on Sacrifice', 'link');

    expect(await screen.findByText('A sacrifice opens a line.')).toBeVisible();
  });
});

describe('in Japanese', () => {
  afterEach(() => act(() => changeLanguage('en')));

  test('the move list is in Japanese notation', async () => {
    await openBoard(mateIn3, 1);
    await act(() => changeLanguage('ja'));

    await press('解答を見る');

    expect(screen.getByText('△同銀')).toBeVisible();
  });
});
