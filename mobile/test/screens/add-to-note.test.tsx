import { screen } from '@testing-library/react-native';
import { play } from '../components/board/touches';
import { launchSignedIn, press, type } from '../support/app';
import { mateIn1 } from '../support/sample-library';
import { serveLibrary } from '../support/server';
import {
  accountWithNotes,
  expectItems,
  expectNotes,
  FIFTY_NOTES,
  FULL_NOTE,
  item,
  largeLibrary,
  pressInDialog,
} from './note-steps';
import { openBoard } from './problem-steps';

serveLibrary(largeLibrary);

const [first] = mateIn1.problems;
const MATE = 'G*4a';
const MISS = 'G*5e';

async function startAdding(notes, move = MATE) {
  const account = await accountWithNotes(notes);
  await openBoard(mateIn1, 1, { account });
  await play(move);
  await press('Add to My Note');
  return account;
}

describe('acceptance 9', () => {
  test('a problem added to a note twice is refused, and the note shows 1 item', async () => {
    const { account } = await launchSignedIn({ path: '/notes' });
    await press('Create a note');
    await type('Note name', 'Weak silvers');
    await press('Create');
    await press('Library', 'tab');
    await press(/^One-move mates/);
    await press(/^Problem 1,/);
    await play(MATE);
    await press('Add to My Note');
    await press('Weak silvers, 0 items');

    await press('Add to My Note');
    await press('Weak silvers, 1 item');

    expect(await screen.findByText('Already in this note')).toBeVisible();
    await press('Cancel');
    await press('Back');
    await press('Back');
    await press('My Note', 'tab');
    expect(await screen.findByLabelText(/^Weak silvers, 1 item,/)).toBeVisible();
    await expectItems(account, [{ note: 'Weak silvers', problemId: first.id }]);
  });
});

describe('Add to My Note', () => {
  test('saves the chosen tag and the memo in the note that is tapped', async () => {
    const account = await startAdding({ Golds: [], Silvers: [] });

    await press('Weak', 'radio');
    await type('Memo', 'The dragon backs it up');
    await press(/^Silvers/);

    await expectItems(account, [
      { note: 'Silvers', problemId: first.id, tag: 'weak', memo: 'The dragon backs it up' },
    ]);
  });

  test('closes, and says where the problem went', async () => {
    await startAdding({ Silvers: [] });

    await press(/^Silvers/);

    expect(await screen.findByText('Added to “Silvers”')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Memo')).toBeNull();
  });

  test.each([
    ['Strong', 'a mate', MATE],
    ['Weak', 'a miss', MISS],
  ])('suggests %s after %s', async (tag, _, move) => {
    await startAdding({}, move);

    expect(screen.getByRole('radio', { name: tag })).toBeChecked();
  });

  test('makes a first note with no typing', async () => {
    const account = await startAdding({});

    await press('Create and add');

    await expectItems(account, [{ note: 'My problems', problemId: first.id }]);
  });

  test('makes another note on the spot', async () => {
    const account = await startAdding({ Golds: [] });

    await press('New note');
    await type('Note name', 'Drops');
    await press('Create and add');

    await expectItems(account, [{ note: 'Drops', problemId: first.id }]);
  });

  test('makes one note when a memo is refused and then mended', async () => {
    const account = await startAdding({});
    await type('Memo', 'x'.repeat(501));
    await press('Create and add');

    await type('Memo', 'Short');
    await press('Create and add');

    await expectItems(account, [{ memo: 'Short' }]);
    await expectNotes(account, ['My problems']);
  });

  test('keeps the memo on the way back from naming a note', async () => {
    const account = await startAdding({ Golds: [] });
    await press('New note');
    await type('Memo', 'Kept');

    await pressInDialog('Back');
    await press(/^Golds/);

    await expectItems(account, [{ note: 'Golds', memo: 'Kept' }]);
  });

  test('marks the notes that have the problem', async () => {
    await startAdding({ Golds: [], Silvers: [item(first)] });

    expect(await screen.findByLabelText('Silvers, 1 item')).toBeSelected();
    expect(screen.getByLabelText('Golds, 0 items')).not.toBeSelected();
  });

  test('keeps the memo for another note after a duplicate', async () => {
    await startAdding({ Silvers: [item(first)] });
    await type('Memo', 'Kept');

    await press(/^Silvers/);

    expect(screen.getByLabelText('Memo')).toHaveDisplayValue('Kept');
  });

  test('refuses a 501st item', async () => {
    await startAdding({ Silvers: FULL_NOTE });

    await press('Silvers, 500 items');

    expect(await screen.findByText('This note is full (500 items)')).toBeVisible();
  });

  test('refuses a 51st note', async () => {
    await startAdding(FIFTY_NOTES);

    await press('New note');

    expect(await screen.findByText(/^You can keep up to 50 notes/)).toBeVisible();
    expect(screen.queryByLabelText('Note name')).toBeNull();
  });

  test('asks before it drops a typed memo', async () => {
    await startAdding({});
    await type('Memo', 'Half a thought');

    await press('Cancel');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });
});

describe("the collection's grid", () => {
  test('gives a noted problem the noted colour', async () => {
    const account = await accountWithNotes({ Silvers: [item(first)] });

    await launchSignedIn({ account, path: `/collection/${mateIn1.id}` });

    expect(await screen.findByLabelText('Problem 1, Unsolved, Noted')).toHaveProp(
      'className',
      expect.stringContaining('bg-noted-tint'),
    );
  });

  test('marks a problem as noted on the way back from its Result', async () => {
    await launchSignedIn({ path: `/collection/${mateIn1.id}` });
    await press(/^Problem 1,/);
    await play(MATE);
    await press('Add to My Note');
    await press('Create and add');

    await press('Back');

    expect(await screen.findByLabelText('Problem 1, Correct, Noted')).toBeVisible();
  });
});
