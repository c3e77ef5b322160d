import { screen } from '@testing-library/react-native';
import { play } from '../components/board/touches';
import { press, setAppState, type } from '../support/app';
import { mateIn1 } from '../support/sample-library';
import { serveLibrary, sql } from '../support/server';
import { expectItems, FULL_NOTE, item, largeLibrary, openNote, pressInDialog } from './note-steps';
import { expectAttempts } from './problem-steps';

serveLibrary(largeLibrary);

const [first, second, , , , sixth] = mateIn1.problems;
const ONE_OF_EACH = [item(first, 'weak', 'Drop behind the king'), item(second, 'strong')];

describe('a note', () => {
  test("shows an item's position, tag and memo", async () => {
    await openNote([item(first, 'weak', 'Drop behind the king')]);

    expect(await screen.findByRole('img', { name: /3a/ })).toBeVisible();
    expect(await screen.findByLabelText('Problem 1, One-move mates, Weak')).toBeVisible();
    expect(screen.getByText('Drop behind the king')).toBeVisible();
  });

  test('names a daily, which has no place in the Library', async () => {
    const [daily] = await sql(
      `select problem_id as id from daily_problems where level = 'advanced' and date = current_date`,
    );

    await openNote([item(daily)]);

    expect(await screen.findByLabelText('Daily Practice, Mate in 3, Weak')).toBeVisible();
  });

  test('leads to the Library while it is empty', async () => {
    await openNote([]);

    await press('Go to Library');

    expect(await screen.findByText('First mates')).toBeVisible();
  });

  test('keeps the memo of a locked problem, without its position', async () => {
    await openNote([item(sixth, 'weak', 'Rook on the edge')]);

    expect(await screen.findByLabelText('Problem 6, One-move mates, Weak, Locked')).toBeVisible();
    expect(screen.getByText('Rook on the edge')).toBeVisible();
    expect(screen.queryByRole('img')).toBeNull();
  });

  test('says so when another device deletes it', async () => {
    const { api, notes } = await openNote(ONE_OF_EACH);
    const deleted = { ...notes[0], name: '', deletedAt: new Date().toISOString() };
    await api.post('/v1/sync', { noteCollections: [deleted] });

    await setAppState('active');

    expect(await screen.findByText("There's nothing here")).toBeVisible();
  });

  test('mounts only the visible rows of 500', async () => {
    await openNote(FULL_NOTE);

    const thumbnails = await screen.findAllByRole('img');

    expect(screen.getByLabelText('Review (500)')).toBeVisible();
    expect(thumbnails.length).toBeLessThan(20);
  });
});

describe('the tag filter', () => {
  test('hides the other tag', async () => {
    await openNote(ONE_OF_EACH);

    await press('Strong', 'radio');

    expect(await screen.findByText('Problem 2')).toBeVisible();
    expect(screen.queryByText('Problem 1')).toBeNull();
  });

  test('offers to show all when nothing has the tag', async () => {
    await openNote([item(first, 'weak')]);
    await press('Strong', 'radio');

    await press('Show all');

    expect(await screen.findByText('Problem 1')).toBeVisible();
  });
});

describe('editing an item', () => {
  async function typeMemo(memo) {
    const account = await openNote([item(first, 'weak', 'Old memo')]);
    await press(/^Edit Problem 1/);
    await type('Memo', memo);
    return account;
  }

  test('saves its tag and memo', async () => {
    const account = await typeMemo('G*5b, then S*4c\n頭金');

    await pressInDialog('Strong', 'radio');
    await press('Save');

    await expectItems(account, [{ tag: 'strong', memo: 'G*5b, then S*4c\n頭金' }]);
  });

  test('shows the new memo in the list', async () => {
    await typeMemo('New memo');

    await press('Save');

    expect(await screen.findByText('New memo')).toBeVisible();
  });

  test.each([
    ['an empty memo', ''],
    ['a memo of 500 emoji', '🐉'.repeat(500)],
  ])('takes %s', async (_, memo) => {
    const account = await typeMemo(memo);

    await press('Save');

    await expectItems(account, [{ memo }]);
  });

  test('refuses a memo of 501 characters without cutting it', async () => {
    await typeMemo('x'.repeat(501));

    await press('Save');

    expect(screen.getByText('Use up to 500 characters. This has 501.')).toBeVisible();
    expect(screen.getByLabelText('Memo')).toHaveDisplayValue('x'.repeat(501));
  });

  test('asks before it drops a typed memo', async () => {
    await typeMemo('New memo');

    await press('Cancel');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });
});

describe('removing an item', () => {
  test('leaves the others', async () => {
    const account = await openNote(ONE_OF_EACH);

    await press(/^Remove Problem 1/);
    await press('Remove');

    await expectItems(account, [{ problemId: second.id }]);
  });

  test('keeps it on Cancel', async () => {
    await openNote(ONE_OF_EACH);

    await press(/^Remove Problem 1/);
    await press('Cancel');

    expect(screen.getByText('Drop behind the king')).toBeVisible();
  });
});

describe('Review', () => {
  test('runs the board over the items in order, and records reviews', async () => {
    const account = await openNote(ONE_OF_EACH);

    await press('Review (2)');
    await play('G*4a');
    await press('Next');
    await play('S*2c');

    await expectAttempts(account, [
      { problemId: first.id, mode: 'review', result: 'correct' },
      { problemId: second.id, mode: 'review', result: 'correct' },
    ]);
  });

  test('runs only the items that the filter shows', async () => {
    const account = await openNote(ONE_OF_EACH);
    await press('Strong', 'radio');

    await press('Review (1)');
    await play('S*2c');

    await expectAttempts(account, [{ problemId: second.id }]);
  });

  test('runs one item on a tap', async () => {
    const account = await openNote(ONE_OF_EACH);

    await press('Problem 2, One-move mates, Strong');
    await play('S*2c');

    await expectAttempts(account, [{ problemId: second.id, mode: 'review' }]);
  });

  test('opens the Paywall on a locked problem', async () => {
    await openNote([item(sixth)]);

    await press('Review (1)');

    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeVisible();
  });
});
