import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { VERDICT_MS } from '@/practice/drills/drill';
import { play } from '../components/board/touches';
import {
  eraseApp,
  launchApp,
  launchSignedIn,
  press,
  pressAndroidBack,
  quitApp,
  setAppState,
  setOnline,
} from '../support/app';
import { freeThree } from '../support/sample-library';
import { serveLibrary } from '../support/server';
import { letTimePass, startCountIn, startDrill } from './drill-support';

serveLibrary();

const INTERRUPTED_ROW = /^Time attack, First mates, 1 of 3 correct, Interrupted/;

/** Only what was stored by this moment survives: nothing that the app does as it closes. */
async function killApp() {
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await setOnline(false);
  await quitApp();
  jest.useRealTimers();
  await eraseApp();
  await AsyncStorage.multiSet(stored);
}

beforeEach(() => launchSignedIn({ path: `/time-attack/${freeThree.id}` }));

describe('a drill on its second problem', () => {
  beforeEach(async () => {
    await startDrill();
    await play('G*4a');
    await letTimePass(VERDICT_MS.timeAttack);
  });

  test('is abandoned in the background, and keeps its attempts', async () => {
    await setAppState('background');

    expect(await screen.findByText('Session interrupted')).toBeVisible();
    expect(screen.getByLabelText(/^Problem 1, Correct/)).toBeVisible();
  });

  test('runs on while the app is only inactive', async () => {
    await setAppState('inactive');

    await letTimePass(5000);

    expect(screen.getByLabelText('25 seconds left')).toBeVisible();
  });

  test('is abandoned at the next launch when the app is killed', async () => {
    await killApp();

    await launchApp({ path: '/grades' });

    expect(await screen.findByLabelText(INTERRUPTED_ROW)).toBeVisible();
  });

  test('is abandoned when a link opens another screen', async () => {
    await act(async () => router.navigate('/grades'));

    expect(await screen.findByLabelText(INTERRUPTED_ROW)).toBeVisible();
  });

  test("asks before Android's back button quits it", async () => {
    await pressAndroidBack();

    expect(screen.getByText('Quit this session?')).toBeVisible();
  });

  test("is abandoned once the header's back is confirmed", async () => {
    await press('Back');

    await press('Quit');

    expect(await screen.findByText('Session interrupted')).toBeVisible();
  });

  test('keeps its clock running while it asks', async () => {
    await press('Back');

    await letTimePass(5000);
    await press('Keep going');

    expect(screen.getByLabelText('25 seconds left')).toBeVisible();
  });
});

test('backing out of the count-in records no session', async () => {
  await startCountIn();

  await press('Back');
  await act(async () => router.navigate('/grades'));

  expect(await screen.findByText('No sessions yet — try Time attack')).toBeVisible();
});
