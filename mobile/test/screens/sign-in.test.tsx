import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { fakePlatformSignIn } from '../../../dev/phone/fake-platform-sign-in';
import { createAccount, newCredentials } from '../support/accounts';
import { launchApp, launchSignedIn, press, quitApp, setOnline, type } from '../support/app';
import { serveLibrary } from '../support/server';
import { signIn, signUp } from '../support/sign-in';

serveLibrary();

const HOME = 'Your Daily Practice';

describe('acceptance 1: a new account is empty', () => {
  beforeEach(async () => {
    await launchApp();
    await signUp(newCredentials());
  });

  test('Home shows both Daily cards', async () => {
    expect(await screen.findByLabelText('Beginner, Mate in 1, Not tried')).toBeVisible();
    expect(screen.getByLabelText('Advanced, Mate in 3, Not tried')).toBeVisible();
  });

  test('My Note is empty', async () => {
    await press('My Note', 'tab');

    expect(await screen.findByText('No notes yet')).toBeVisible();
  });

  test('the Grade List shows its empty message', async () => {
    await press('Grade List', 'tab');

    expect(await screen.findByText('No sessions yet — try Time attack')).toBeVisible();
  });
});

describe('signing up', () => {
  test('says when the address is in use', async () => {
    const account = await createAccount();
    await launchApp();

    await signUp(account);

    expect(await screen.findByText(/already in use/)).toBeVisible();
  });

  test.each([
    ['E-mail', 'nobody', 'Enter an address like name@example.com'],
    ['Password', 'short', 'Use 8 to 128 characters'],
  ])('says what is wrong beneath the %s field', async (label, text, message) => {
    await launchApp({ path: '/sign-up' });

    await type(label, text);
    await act(async () => fireEvent(screen.getByLabelText(label), 'blur'));

    expect(await screen.findByText(message)).toBeVisible();
  });

  test('cannot be sent until the form is valid', async () => {
    await launchApp({ path: '/sign-up' });

    await type('E-mail', 'someone@example.com');

    expect(screen.getByRole('button', { name: 'Create account' })).toBeDisabled();
  });
});

describe('signing in', () => {
  test('takes an address in capitals with spaces around it', async () => {
    const { email, password } = await createAccount();
    await launchApp();

    await signIn({ email: ` ${email.toUpperCase()} `, password });

    expect(await screen.findByText(HOME)).toBeVisible();
  });

  test('refuses a wrong password', async () => {
    const { email } = await createAccount();
    await launchApp();

    await signIn({ email, password: 'not the password' });

    expect(await screen.findByText(/don't match an account/)).toBeVisible();
  });

  test('asks to connect when offline', async () => {
    await launchApp();
    await setOnline(false);

    await signIn(newCredentials());

    expect(await screen.findByText('Connect to sign in')).toBeVisible();
  });

  test('retries with what was typed', async () => {
    const account = await createAccount();
    await launchApp();
    await setOnline(false);
    await signIn(account);
    await screen.findByText('Connect to sign in');
    await setOnline(true);

    await press('Retry');

    expect(await screen.findByText(HOME)).toBeVisible();
  });

  test('lasts to the next launch', async () => {
    await launchApp();
    await signIn(await createAccount());
    await screen.findByText(HOME);
    await quitApp();

    await launchApp();

    expect(await screen.findByText(HOME)).toBeVisible();
  });

  test('is asked for again, with the reason, when the token is revoked', async () => {
    const account = await createAccount();
    await account.api.post('/v1/auth/sign-out', {});

    await launchSignedIn({ account });

    expect(await screen.findByText(/^You were signed out/)).toBeVisible();
  });

  test('comes before any link into the app', async () => {
    await launchApp({ path: '/settings' });

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  });
});

describe("signing in with the phone's account", () => {
  test('opens Home', async () => {
    await launchApp({ platformSignIn: fakePlatformSignIn(randomUUID()) });

    await press('Fake platform sign-in');

    expect(await screen.findByText(HOME)).toBeVisible();
  });

  test('shows no error when the user cancels', async () => {
    const requestIdentityToken = async () => null;
    await launchApp({ platformSignIn: { ...fakePlatformSignIn('any'), requestIdentityToken } });

    await press('Fake platform sign-in');

    await screen.findByRole('button', { name: 'Fake platform sign-in' });
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('says so when the server refuses the identity token', async () => {
    const requestIdentityToken = async () => 'not a token';
    await launchApp({ platformSignIn: { ...fakePlatformSignIn('any'), requestIdentityToken } });

    await press('Fake platform sign-in');

    expect(await screen.findByText(/^That sign-in wasn't accepted/)).toBeVisible();
  });
});
