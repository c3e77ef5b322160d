import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { launchApp, launchSignedIn, press, quitApp, setOnline, type } from '../support/app';
import { serveLibrary } from '../support/server';
import { signIn } from '../support/sign-in';

serveLibrary();

const STORE_PAGES = {
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
};

function openSettings(options) {
  return launchSignedIn({ path: '/settings', ...options });
}

async function typeConfirmation(text) {
  await press('Delete my account and data');
  await type('Type DELETE to confirm', text);
}

describe('acceptance 11: account deletion', () => {
  let account;

  beforeEach(async () => {
    ({ account } = await openSettings());
    await typeConfirmation('DELETE');
    await press('Delete');
  });

  test('signs the user out, with a reminder to cancel in the store', async () => {
    expect(await screen.findByText(/being deleted.*cancel in the store/)).toBeVisible();
  });

  test('makes signing in again fail', async () => {
    await signIn(account);

    expect(await screen.findByText(/don't match an account/)).toBeVisible();
  });

  test("erases the phone's copy", async () => {
    await screen.findByText(/being deleted/);

    await waitFor(async () =>
      expect((await AsyncStorage.getAllKeys()).join()).not.toContain(account.user.id),
    );
  });
});

describe('the deletion dialog', () => {
  test('holds its button back for any other word', async () => {
    await openSettings();

    await typeConfirmation('DELET');

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  test('takes the word as a Japanese keyboard types it', async () => {
    await openSettings();

    await typeConfirmation('ＤＥＬＥＴＥ ');

    expect(screen.getByRole('button', { name: 'Delete' })).toBeEnabled();
  });

  test('asks for a connection when offline', async () => {
    await openSettings();
    await setOnline(false);
    await typeConfirmation('DELETE');

    await press('Delete');

    expect(await screen.findByText('Connect to delete your account')).toBeVisible();
  });
});

describe('Settings', () => {
  test("shows the account's address", async () => {
    const { account } = await openSettings();

    expect(await screen.findByText(account.email)).toBeVisible();
  });

  test('shows how long a subscription is paid for', async () => {
    await openSettings({ subscribed: true });

    expect(await screen.findByText(/^Premium, paid until /)).toBeVisible();
  });

  test("opens this platform's subscription page", async () => {
    await openSettings();

    await press('Manage subscription');

    expect(openURL).toHaveBeenCalledWith(STORE_PAGES[Platform.OS]);
  });

  test.each([
    ['Sound', 'soundOn'],
    ['Board coordinates', 'showCoords'],
  ])('sends the %s switch to the server', async (name, field) => {
    const { account } = await openSettings();

    await press(name, 'switch');

    await waitFor(async () => expect((await account.api.get('/v1/me')).data[field]).toBe(false));
  });

  test('keeps a choice that belongs to this phone for the next launch', async () => {
    const name = 'Move on after a correct answer';
    await openSettings();
    await press(name, 'switch');
    await quitApp();

    await launchApp({ path: '/settings' });

    expect(await screen.findByRole('switch', { name })).toBeChecked();
  });

  test('changes the language at once', async () => {
    await openSettings();

    await press('日本語', 'radio');

    expect(await screen.findByRole('heading', { name: '設定' })).toBeVisible();
  });

  test('signs out after asking', async () => {
    await openSettings();

    await press('Sign out');
    await press('Yes, sign out');

    expect(await screen.findByRole('button', { name: 'Create account' })).toBeVisible();
  });

  test('says when a sync cannot reach the server', async () => {
    await openSettings();
    await setOnline(false);

    await press('Sync now');

    expect(await screen.findByText(/^Couldn't reach the server/)).toBeOnTheScreen();
  });
});
