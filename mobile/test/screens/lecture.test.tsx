import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { useLanguageChoice } from '@/stores/language';
import { createAccount } from '../support/accounts';
import { launchApp, launchSignedIn, press, quitApp, setOnline } from '../support/app';
import { makeColumn, sampleLibrary } from '../support/sample-library';
import { serveLibrary, setReachable } from '../support/server';

const DIAGRAM = '{{diagram 4k4/9/4P4/9/9/9/9/9/9 b G 1 | Mate | G*5b}}';

const gold = makeColumn('The gold', `Keep the gold for last.\n\n${DIAGRAM}`, {
  publishedAt: '2026-10-05T11:00:00.000Z',
  motifs: ['headGold', 'unheardOf'],
  translations: { ja: { title: '金の使い方', body: '金はとどめに残せ。' } },
});
const dragon = makeColumn('The dragon', 'The dragon pins the guard.', {
  publishedAt: '2026-11-23T11:00:00.000Z',
  premium: true,
});

serveLibrary({ ...sampleLibrary, columns: [dragon, gold] });

describe('the list', () => {
  test('opens from Home', async () => {
    await launchSignedIn();

    await press('Lecture');

    expect(await screen.findByText('The gold')).toBeVisible();
  });

  test('dates a free column and says that it is free', async () => {
    await launchSignedIn({ path: '/lecture' });

    expect(await screen.findByLabelText('The gold, Oct 5, 2026 · Free')).toBeVisible();
  });

  test('locks a premium column for a free user', async () => {
    await launchSignedIn({ path: '/lecture' });

    expect(await screen.findByLabelText('The dragon, Nov 23, 2026, Locked')).toBeVisible();
  });

  test('shows a subscriber no lock', async () => {
    await launchSignedIn({ path: '/lecture', subscribed: true });

    expect(await screen.findByLabelText('The dragon, Nov 23, 2026')).toBeVisible();
  });

  test('begins with the oldest column', async () => {
    await launchSignedIn({ path: '/lecture' });

    const [first] = await screen.findAllByText(/^The (gold|dragon)$/);

    expect(first).toHaveTextContent('The gold');
  });

  test('says that it is offline when it was never loaded', async () => {
    const account = await createAccount();
    await setOnline(false);

    await launchSignedIn({ account, path: '/lecture' });

    expect(await screen.findByText("You're offline")).toBeVisible();
  });
});

describe('an article', () => {
  test('opens from its row with its text and diagram', async () => {
    await launchSignedIn({ path: '/lecture' });

    await press(/^The gold/);

    expect(await screen.findByText('Keep the gold for last.')).toBeVisible();
    expect(screen.getByRole('img', { name: /king on 5a/ })).toBeVisible();
  });

  test('carries the byline', async () => {
    await launchSignedIn({ path: `/lecture/${gold.id}` });

    expect(await screen.findByText('By Atamakin')).toBeVisible();
  });

  test('names the techniques that it teaches', async () => {
    await launchSignedIn({ path: `/lecture/${gold.id}` });

    expect(await screen.findByText('Gold on the head')).toBeVisible();
  });

  test('is in Japanese for a Japanese reader', async () => {
    useLanguageChoice.setState({ choice: 'ja' });

    await launchSignedIn({ path: `/lecture/${gold.id}` });

    expect(await screen.findByText('金はとどめに残せ。')).toBeVisible();
  });

  test('stays in English when it has no translation', async () => {
    useLanguageChoice.setState({ choice: 'ja' });

    await launchSignedIn({ path: '/lecture', subscribed: true });
    await press('The dragon, 2026年11月23日');

    expect(await screen.findByText('The dragon pins the guard.')).toBeVisible();
  });

  test('leads on to the next column', async () => {
    await launchSignedIn({ path: `/lecture/${gold.id}`, subscribed: true });

    await press('The dragon, Nov 23, 2026');

    expect(await screen.findByText('The dragon pins the guard.')).toBeVisible();
  });

  test('goes back to the list after reading on', async () => {
    await launchSignedIn({ path: '/lecture', subscribed: true });
    await press(/^The gold/);
    await screen.findByText('Read next');
    await press('The dragon, Nov 23, 2026');
    await screen.findByText('The dragon pins the guard.');

    await press('Back');

    expect(await screen.findByText('Learn the ideas')).toBeVisible();
  });

  test.each([
    ['a removed column', randomUUID()],
    ['a mistyped id', 'nonsense'],
  ])('says that there is nothing at a link to %s', async (_target, id) => {
    await launchSignedIn({ path: `/lecture/${id}` });

    expect(await screen.findByText("There's nothing here")).toBeVisible();
  });
});

describe('a locked column', () => {
  test('opens the Paywall', async () => {
    await launchSignedIn({ path: '/lecture' });

    await press(/^The dragon/);

    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeVisible();
  });

  test('opens the Paywall from a link too', async () => {
    await launchSignedIn({ path: `/lecture/${dragon.id}` });

    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeVisible();
  });

  test('opens after subscribing, without a restart', async () => {
    await launchSignedIn({ path: '/lecture' });
    await press(/^The dragon/);

    await press('Subscribe');

    expect(await screen.findByText('The dragon pins the guard.')).toBeVisible();
  });

  test('stays locked when the reader leaves the Paywall', async () => {
    await launchSignedIn({ path: '/lecture' });
    await press(/^The dragon/);
    await screen.findByRole('button', { name: 'Subscribe' });

    await press('Back');

    expect(await screen.findByText('This column is for subscribers')).toBeVisible();
  });
});

describe('with no signal', () => {
  test.each([
    ['free', 'The gold, Oct 5, 2026', 'Keep the gold for last.'],
    ['premium', 'The dragon, Nov 23, 2026', 'The dragon pins the guard.'],
  ])('a %s column that was read opens after a restart', async (_kind, row, text) => {
    await launchSignedIn({ path: '/lecture', subscribed: true });
    await press(row);
    await screen.findByText(text);
    await quitApp();
    await setOnline(false);

    await launchApp({ path: '/lecture' });
    await press(row);

    expect(await screen.findByText(text)).toBeVisible();
  });

  test('an unread column says that it is not downloaded', async () => {
    await launchSignedIn({ path: '/lecture' });
    await screen.findByText('The gold');
    await setOnline(false);

    await press(/^The gold/);

    expect(await screen.findByText("Offline — this column isn't downloaded")).toBeVisible();
  });

  test('Retry fetches the column once the signal is back', async () => {
    const account = await createAccount();
    await setOnline(false);
    await launchSignedIn({ account, path: `/lecture/${gold.id}` });
    await screen.findByText("Offline — this column isn't downloaded");
    setReachable(true);

    await press('Retry');

    expect(await screen.findByText('Keep the gold for last.')).toBeVisible();
  });
});
