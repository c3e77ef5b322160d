import { screen } from '@testing-library/react-native';
import { launchApp, press } from '../support/app';
import { serveLibrary } from '../support/server';

serveLibrary();

const failure = new Error('A screen broke');

/** Starts the app with a sign-in button that throws until it is mended. */
async function launchBroken() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Button = jest.fn(() => {
    throw failure;
  });
  const crashReporter = { report: jest.fn() };
  await launchApp({ platformSignIn: { provider: 'apple', Button }, crashReporter });
  return { crashReporter, mend: () => Button.mockImplementation(() => null) };
}

describe('a screen that throws', () => {
  test('is reported', async () => {
    const { crashReporter } = await launchBroken();

    expect(crashReporter.report).toHaveBeenCalledWith(failure);
  });

  test('offers a way back', async () => {
    const { mend } = await launchBroken();
    mend();

    await press('Go to Home');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  });
});
