import { EventEmitter } from 'node:events';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { addNetworkStateListener } from 'expo-network';
import { AppState, BackHandler, Linking } from 'react-native';
import { App } from '@/App';
import { rememberSignIn } from '@/offline/storage/remembered-sign-in';
import { useLanguageChoice } from '@/stores/language';
import { DEFAULT_PREFERENCES } from '@/stores/preferences';
import { FakeBilling } from '../../../dev/phone/fake-billing';
import { plainTokenStore } from '../../../dev/phone/plain-token-store';
import { createAccount } from './accounts';
import { apiUrl, setReachable } from './server';

const phoneEvents = new EventEmitter().setMaxListeners(0);

function listen(event, listener) {
  phoneEvents.on(event, listener);
  return { remove: () => phoneEvents.off(event, listener) };
}

beforeEach(async () => {
  jest.clearAllMocks();
  jest.spyOn(AppState, 'addEventListener').mockImplementation(listen);
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation(listen);
  addNetworkStateListener.mockImplementation((listener) => listen('network', listener));
  useLanguageChoice.setState({ choice: 'phone' });
  await eraseApp();
});

/** Starts the app on whatever the phone has stored, as if opened by a link to `path`. */
export async function launchApp({ path = '/', ...ownAdapters } = {}) {
  getLinkingURL.mockReturnValue(`atamakin://${path}`);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`atamakin://${path}`);
  AppState.currentState = 'active';
  const adapters = {
    apiUrl: apiUrl(),
    termsUrl: 'https://example.com/terms',
    privacyUrl: 'https://example.com/privacy',
    tokenStore: plainTokenStore,
    billing: new FakeBilling(),
    platformSignIn: null,
    crashReporter: { report: (error) => console.error(error) },
    ...ownAdapters,
  };
  render(<App adapters={adapters} />);
  await screen.findAllByRole('button');
  return adapters;
}

/** Starts the app signed in: as `account`, or as a new user who has seen the board's first-time card. */
export async function launchSignedIn({ account, subscribed, preferences, ...options } = {}) {
  const signedIn = account ?? (await createAccount({ subscribed }));
  await rememberSignIn({ storage: AsyncStorage, tokenStore: plainTokenStore }, signedIn);
  await AsyncStorage.setItem(
    `v1/users/${signedIn.user.id}/preferences`,
    JSON.stringify({ ...DEFAULT_PREFERENCES, introSeen: true, ...preferences }),
  );
  return { account: signedIn, ...(await launchApp(options)) };
}

/** Ends the app. What it stored stays for the next `launchApp`. */
export async function quitApp() {
  screen.unmount();
  await finishWrites();
}

/** Makes this a phone that has never had the app. */
export async function eraseApp() {
  await finishWrites();
  await AsyncStorage.clear();
}

function finishWrites() {
  return new Promise((resolve) => jest.requireActual('node:timers').setImmediate(resolve));
}

/** Presses a control, by its accessible name, as soon as it is there and enabled. */
export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(control));
}

export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}

export function waitUntilGone(text) {
  return waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}

export async function setOnline(isConnected) {
  setReachable(isConnected);
  await act(async () => phoneEvents.emit('network', { isConnected }));
}

export async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => phoneEvents.emit('change', state));
}

/** As on Android, the newest listener is asked first, until one handles it. */
export async function pressAndroidBack() {
  const listeners = phoneEvents.listeners('hardwareBackPress').reverse();
  await act(async () => listeners.some((listener) => listener()));
}
