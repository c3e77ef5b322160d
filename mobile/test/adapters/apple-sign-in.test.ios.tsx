import { signInAsync } from 'expo-apple-authentication';
import { phoneSignIn } from '@/adapters/phone-sign-in';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));

function appleError(code) {
  return Object.assign(new Error(code), { code });
}

describe('Sign in with Apple', () => {
  test("gives a token made for the server's nonce", async () => {
    signInAsync.mockImplementation(async ({ nonce }) => ({ identityToken: `signed ${nonce}` }));

    expect(await phoneSignIn.requestIdentityToken('abc')).toBe('signed abc');
  });

  test('gives no token when the user cancels', async () => {
    signInAsync.mockRejectedValue(appleError('ERR_REQUEST_CANCELED'));

    expect(await phoneSignIn.requestIdentityToken('abc')).toBeNull();
  });

  test('passes any other failure on', async () => {
    signInAsync.mockRejectedValue(appleError('ERR_REQUEST_FAILED'));

    await expect(phoneSignIn.requestIdentityToken('abc')).rejects.toThrow('ERR_REQUEST_FAILED');
  });
});
