import { act, fireEvent, screen } from '@testing-library/react-native';
import { changeLanguage } from 'i18next';
import { launchSignedIn, press, type } from '../support/app';
import { mateIn1 } from '../support/sample-library';
import { serveLibrary } from '../support/server';
import { expectItems, expectNotes, FIFTY_NOTES, item, openNotes } from './note-steps';

serveLibrary();

const [first, second, third] = mateIn1.problems;
const THREE_NOTES = { Golds: [], Silvers: [], Knights: [] };

async function typeNewName(name) {
  const { account } = await launchSignedIn({ path: '/notes' });
  await press('New note');
  await type('Note name', name);
  return account;
}

async function fire(element, event, payload) {
  await act(async () => void fireEvent(element, event, payload));
}

function actOn(label, actionName) {
  return fire(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
}

describe('the My Note tab', () => {
  test('starts empty', async () => {
    await launchSignedIn();

    await press('My Note', 'tab');

    expect(await screen.findByText('No notes yet')).toBeVisible();
  });

  test("counts a note's items by tag", async () => {
    await openNotes({ Silvers: [item(first), item(second), item(third, 'strong')] });

    expect(await screen.findByLabelText('Silvers, 3 items, 1 strong, 2 weak')).toBeVisible();
  });

  test('speaks Japanese', async () => {
    await openNotes({ 銀: [item(first)] });

    await act(() => changeLanguage('ja'));

    expect(await screen.findByLabelText('銀, 1問, 苦手 1')).toBeVisible();
  });
});

describe('creating a note', () => {
  test.each([
    ['of one character', '銀', '銀'],
    ['of 40 emoji', '🐉'.repeat(40), '🐉'.repeat(40)],
    ['without the spaces around it', '\u3000Weak silvers ', 'Weak silvers'],
  ])('saves a name %s', async (_, typed, saved) => {
    const account = await typeNewName(typed);

    await press('Create');

    expect(await screen.findByLabelText(`${saved}, 0 items`)).toBeVisible();
    await expectNotes(account, [saved]);
  });

  test.each([
    ['blank', '  ', 'Give the note a name.'],
    ['41 characters long', 'x'.repeat(41), 'Use up to 40 characters. This has 41.'],
    ['cut in the middle of an emoji', 'Dragon \ud83d', /a character that can't be saved/],
  ])('says why it refuses a name that is %s', async (_, typed, reason) => {
    await typeNewName(typed);

    await press('Create');

    expect(await screen.findByText(reason)).toBeVisible();
  });

  test("is finished by the keyboard's Done key", async () => {
    const account = await typeNewName('Silvers');

    await fire(screen.getByLabelText('Note name'), 'submitEditing');

    await expectNotes(account, ['Silvers']);
  });

  test('is refused at 50 notes, before a name is typed', async () => {
    await openNotes(FIFTY_NOTES);

    await press('New note');

    expect(await screen.findByText(/^You can keep up to 50 notes/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Note name')).toBeNull();
  });
});

describe('leaving the form', () => {
  test('asks nothing when nothing was typed', async () => {
    await typeNewName('');

    await press('Cancel');

    expect(screen.queryByText('Discard your changes?')).toBeNull();
    expect(screen.queryByLabelText('Note name')).toBeNull();
  });

  test("asks first on Android's back button", async () => {
    await typeNewName('Silv');

    await fire(screen.getByLabelText('Note name'), 'requestClose');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });

  test('gives the text back on Keep editing', async () => {
    await typeNewName('Silv');

    await press('Cancel');
    await press('Keep editing');

    expect(screen.getByLabelText('Note name')).toHaveDisplayValue('Silv');
  });

  test('saves nothing on Discard', async () => {
    await typeNewName('Silv');

    await press('Cancel');
    await press('Discard');

    expect(screen.queryByLabelText('Note name')).toBeNull();
    expect(screen.getByText('No notes yet')).toBeVisible();
  });
});

describe('renaming a note', () => {
  test('starts from its name', async () => {
    await openNotes(THREE_NOTES);

    await actOn(/^Silvers,/, 'rename');

    expect(screen.getByLabelText('Note name')).toHaveDisplayValue('Silvers');
  });

  test('keeps its place', async () => {
    const account = await openNotes(THREE_NOTES);
    await press('Options for Silvers');
    await press('Rename');

    await type('Note name', 'Lances');
    await press('Save');

    await expectNotes(account, ['Golds', 'Lances', 'Knights']);
  });
});

describe('deleting a note', () => {
  async function askToDelete(name) {
    const account = await openNotes({ [name]: [item(first), item(second)], Golds: [] });
    await press(`Options for ${name}`);
    await press('Delete');
    return account;
  }

  test.each([
    ['a plain name', 'Silvers'],
    ['a name that looks like markup', '<b>$& $t(common.back)'],
  ])('first says what goes with it, under %s', async (_, name) => {
    await askToDelete(name);

    expect(
      screen.getByText(`“${name}” and its 2 items will be deleted. This can't be undone.`),
    ).toBeVisible();
  });

  test('keeps it on Cancel', async () => {
    await askToDelete('Silvers');

    await press('Cancel');

    expect(screen.getByLabelText(/^Silvers, 2 items/)).toBeVisible();
  });

  test('takes its items with it', async () => {
    const account = await askToDelete('Silvers');

    await press('Delete');

    await expectNotes(account, ['Golds']);
    await expectItems(account, []);
  });
});

describe('reordering notes', () => {
  test('saves the order in which a drag ends', async () => {
    const account = await openNotes(THREE_NOTES);

    await fire(screen.getByText('Golds'), 'reorder', { from: 0, to: 2 });

    await expectNotes(account, ['Silvers', 'Knights', 'Golds']);
  });

  test.each([
    ['moveUp', ['Silvers', 'Golds', 'Knights']],
    ['moveDown', ['Golds', 'Knights', 'Silvers']],
  ])("follows a screen reader's %s", async (action, order) => {
    const account = await openNotes(THREE_NOTES);

    await actOn(/^Silvers,/, action);

    await expectNotes(account, order);
  });

  test.each([
    ['Golds', ['Rename', 'Move down', 'Delete']],
    ['Knights', ['Rename', 'Move up', 'Delete']],
  ])('offers %s no move off the end of the list', async (name, labels) => {
    await openNotes(THREE_NOTES);

    const { accessibilityActions } = screen.getByLabelText(`${name}, 0 items`).props;

    expect(accessibilityActions.map(({ label }) => label)).toEqual(labels);
  });

  test('shows a move made from the menu at once', async () => {
    await openNotes(THREE_NOTES);

    await press('Options for Silvers');
    await press('Move up');

    expect(screen.getAllByLabelText(/, 0 items$/)[0]).toHaveAccessibleName('Silvers, 0 items');
  });
});
