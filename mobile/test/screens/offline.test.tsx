import { screen } from '@testing-library/react-native';
import { play } from '../components/board/touches';
import {
  eraseApp,
  launchApp,
  launchSignedIn,
  press,
  quitApp,
  setOnline,
  type,
  waitUntilGone,
} from '../support/app';
import { freeThree, mateIn3 } from '../support/sample-library';
import { serveLibrary } from '../support/server';
import { expectItems, expectNotes, item, openNote, uploadNotes } from './note-steps';
import { expectAttempts } from './problem-steps';

serveLibrary();

const WAITING = '1 change waiting to upload';
const NOTED = item(mateIn3.problems[0], 'weak', 'Give up the rook');

/** Opens a collection, which keeps it, and leaves it. */
async function keepFirstMates() {
  const { account } = await launchSignedIn({ path: '/library' });
  await press(/^First mates/);
  await screen.findByLabelText(/^Problem 1,/);
  await press('Back');
  await screen.findByText('On this phone');
  return account;
}

async function restartOffline(path) {
  await quitApp();
  await setOnline(false);
  await launchApp({ path });
}

/** Solves a kept problem with no signal, and goes Home. */
async function solveOffline() {
  const account = await keepFirstMates();
  await setOnline(false);
  await press(/^First mates/);
  await press(/^Problem 1,/);
  await play('G*4a');
  await screen.findByLabelText('Add to My Note');
  await press('Back');
  await press('Back');
  await press('Home', 'tab');
  return account;
}

describe('acceptance 10', () => {
  test('an attempt made in airplane mode appears on a second device after reconnecting', async () => {
    const account = await solveOffline();
    await expectAttempts(account, []);

    await setOnline(true);
    await expectAttempts(account, [{ problemId: freeThree.problems[0].id, result: 'correct' }]);
    await quitApp();
    await eraseApp();
    await launchSignedIn({ account, path: `/collection/${freeThree.id}` });

    expect(await screen.findByLabelText('Problem 1, Correct')).toBeVisible();
  });
});

describe('a cold start with no signal', () => {
  test("opens Home with today's problems", async () => {
    await launchSignedIn();
    await screen.findByLabelText(/^Beginner, Mate in 1/);

    await restartOffline('/');

    expect(await screen.findByLabelText(/^Beginner, Mate in 1/)).toBeVisible();
  });

  test('plays a collection that was opened before', async () => {
    await keepFirstMates();
    await restartOffline(`/collection/${freeThree.id}`);

    await press(/^Problem 2,/);
    await play('S*2c');
    await screen.findByLabelText('Add to My Note');
    await press('Back');

    expect(await screen.findByLabelText('Problem 2, Correct')).toBeVisible();
  });

  test('says that any other problem is not downloaded', async () => {
    await keepFirstMates();
    await restartOffline(`/collection/${mateIn3.id}`);

    await press(/^Problem 1,/);

    expect(await screen.findByText("Offline — this problem isn't downloaded")).toBeVisible();
  });

  test("shows a note's positions and memos", async () => {
    const { notes } = await openNote([NOTED]);
    await screen.findByRole('img');

    await restartOffline(`/note/${notes[0].id}`);

    expect(await screen.findByRole('img')).toBeVisible();
    expect(screen.getByText(NOTED.memo)).toBeVisible();
  });
});

describe('Home', () => {
  test('says that a record is waiting', async () => {
    await solveOffline();

    expect(await screen.findByText(WAITING)).toBeVisible();
  });

  test('still says so after a restart', async () => {
    await solveOffline();

    await restartOffline('/');

    expect(await screen.findByText(WAITING)).toBeVisible();
  });

  test('stops saying so once the record is uploaded', async () => {
    const account = await solveOffline();
    await screen.findByText(WAITING);

    await setOnline(true);

    await waitUntilGone(WAITING);
    await expectAttempts(account, [{ result: 'correct' }]);
  });
});

describe('with no signal, My Note', () => {
  test('makes a note that goes up on reconnecting', async () => {
    const { account } = await launchSignedIn({ path: '/notes' });
    await setOnline(false);
    await press('New note');
    await type('Note name', 'On the train');
    await press('Create');
    await screen.findByText('On the train');

    await setOnline(true);

    await expectNotes(account, ['On the train']);
  });

  test('keeps an edited memo through a restart, and then sends it', async () => {
    const account = await openNote([NOTED]);
    await setOnline(false);
    await press(NOTED.memo);
    await type('Memo', 'Written in a tunnel');
    await press('Save');
    await restartOffline('/');

    await setOnline(true);

    await expectItems(account, [{ memo: 'Written in a tunnel' }]);
  });

  test('keeps the memo of a problem that is not downloaded', async () => {
    const { account } = await launchSignedIn({ path: '/library' });
    await screen.findByText('First mates');
    await press('Home', 'tab');
    await press('Settings');
    await uploadNotes(account, { Rooks: [NOTED] });
    await press('Sync now');
    await press('Back');
    await press('My Note', 'tab');
    await screen.findByLabelText(/^Rooks, 1 item/);
    await setOnline(false);

    await press(/^Rooks, 1 item/);

    expect(
      await screen.findByLabelText('Problem 1, Three-move mates, Weak, Not downloaded'),
    ).toBeVisible();
    expect(screen.getByText(NOTED.memo)).toBeVisible();
  });
});
