import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { aSession, onDay } from '../practice/drills/records';
import { createAccount } from '../support/accounts';
import { launchSignedIn, press } from '../support/app';
import { freeThree, mateIn1 } from '../support/sample-library';
import { serveLibrary } from '../support/server';

serveLibrary();

const ANY_ROW = /^(Time attack|Flash), /;
const shownScores = () => screen.queryAllByText(/^\d+\/10$/).map(({ props }) => props.children);

/** Opens the Grade List on these sessions, given oldest first. */
async function openGrades(oldestFirst) {
  const sessions = oldestFirst.map((fields, day) =>
    aSession({ collectionId: freeThree.id, startedAt: onDay(day), ...fields }),
  );
  const account = await createAccount({ sessions });
  await launchSignedIn({ account, path: '/grades' });
  await screen.findAllByText('First mates');
  return account;
}

afterEach(() => void getCalendars.mockReturnValue([{ timeZone: 'UTC' }]));

describe('the Grade List', () => {
  test('leads from its empty message to a Time attack that the user may play', async () => {
    await launchSignedIn({ path: '/library' });
    await screen.findByText('First mates');
    await press('Grade List', 'tab');

    await press('Try Time attack');

    expect(await screen.findByText('3 problems · 30 s each')).toBeVisible();
  });

  test('lists sessions newest first', async () => {
    await openGrades([{ correct: 1 }, { correct: 3 }, { correct: 2 }]);

    expect(shownScores()).toEqual(['2/10', '3/10', '1/10']);
  });

  test("gives a session's mode, collection, score and accuracy", async () => {
    await openGrades([{ mode: 'flash', correct: 2, total: 3 }]);

    expect(screen.getByLabelText(/^Flash, First mates, 2 of 3 correct, 67%/)).toBeVisible();
  });

  test("dates a session in the phone's time zone", async () => {
    getCalendars.mockReturnValue([{ timeZone: 'Asia/Tokyo' }]);

    await openGrades([{ startedAt: '2026-03-01T20:00:00.000Z' }]);

    expect(screen.getByRole('heading', { name: 'Mar 2, 2026' })).toBeVisible();
  });

  test("heads a day's sessions with its date once", async () => {
    await openGrades([
      { startedAt: '2026-03-01T09:00:00.000Z' },
      { startedAt: '2026-03-01T10:00:00.000Z' },
    ]);

    expect(screen.getAllByRole('heading', { name: 'Mar 1, 2026' })).toHaveLength(1);
  });

  test("fetches another device's session when it is pulled down", async () => {
    const { api } = await openGrades([{ correct: 1 }]);
    await api.post('/v1/sync', {
      sessions: [aSession({ collectionId: freeThree.id, correct: 8 })],
    });

    fireEvent(screen.UNSAFE_getByType(FlashList), 'refresh');

    expect(await screen.findByText('8/10')).toBeVisible();
  });

  test('filters by mode', async () => {
    await openGrades([{ correct: 1 }, { correct: 2, mode: 'flash' }]);

    await press('Flash', 'radio');

    expect(shownScores()).toEqual(['2/10']);
  });

  test('filters by collection', async () => {
    await openGrades([{ correct: 1, collectionId: mateIn1.id }, { correct: 2 }]);

    await press(/^Filter by collection/);
    await press('One-move mates', 'radio');

    expect(shownScores()).toEqual(['1/10']);
  });

  test('offers to clear filters that match nothing', async () => {
    await openGrades([{ correct: 1 }]);
    await press('Flash', 'radio');

    await press('Clear filters');

    expect(shownScores()).toEqual(['1/10']);
  });

  test("opens a row's summary", async () => {
    await openGrades([{ correct: 7 }]);

    await press(ANY_ROW);

    expect(await screen.findByLabelText('Accuracy, 70%')).toBeVisible();
  });

  test('mounts only the visible rows of 2,000 sessions', async () => {
    await openGrades([...Array(1999).fill({ correct: 1 }), { correct: 9 }]);

    await screen.findByText('9/10');

    expect(shownScores().length).toBeLessThan(30);
  });
});

describe('the chart', () => {
  test('describes a lone session in words', async () => {
    await openGrades([{ correct: 4, avgTimeMs: 6500 }]);

    expect(
      screen.getByLabelText('Chart of the last session. Accuracy 40%, average time 6.5 s.'),
    ).toBeVisible();
  });

  test('describes the change from its older sessions to its newer', async () => {
    await openGrades([
      { correct: 4, avgTimeMs: 6500 },
      { correct: 9, avgTimeMs: 3000 },
    ]);

    expect(
      screen.getByLabelText(/accuracy went from 40% to 90%, and average time from 6.5 s to 3.0 s/),
    ).toBeVisible();
  });

  test('follows the filters', async () => {
    await openGrades([...Array(2).fill({ mode: 'flash' }), ...Array(40).fill({})]);

    await press('Flash', 'radio');

    expect(screen.getByText('Last 2 sessions')).toBeVisible();
  });
});
