import { NitroModules } from 'react-native-nitro-modules';
import { phoneSignIn } from '@/adapters/phone-sign-in';

jest.mock('@/configs/build-settings', () => ({ buildSettings: { googleWebClientId: 'our-id' } }));

// The library's JavaScript runs as it is, on a stand-in for its native half.
jest.mock('react-native-nitro-modules', () => {
  const native = {
    configure: jest.fn(),
    checkPlayServices: jest.fn(async () => {}),
    presentExplicitSignIn: jest.fn(),
  };
  return { NitroModules: { createHybridObject: () => native }, getHostComponent: () => 'View' };
});

const google = NitroModules.createHybridObject();

describe('Sign in with Google', () => {
  beforeEach(() => {
    google.presentExplicitSignIn.mockResolvedValue({
      type: 'success',
      data: { idToken: 'signed' },
    });
  });

  test("gives Google's identity token", async () => {
    expect(await phoneSignIn.requestIdentityToken('abc')).toBe('signed');
  });

  test("asks for a token with our client id and the server's nonce", async () => {
    await phoneSignIn.requestIdentityToken('abc');

    expect(google.configure).toHaveBeenLastCalledWith({ webClientId: 'our-id', nonce: 'abc' });
  });

  test('gives no token when the user cancels', async () => {
    google.presentExplicitSignIn.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await phoneSignIn.requestIdentityToken('abc')).toBeNull();
  });

  test('fails when the phone has no Google account', async () => {
    google.presentExplicitSignIn.mockResolvedValue({ type: 'noSavedCredentialFound', data: null });

    await expect(phoneSignIn.requestIdentityToken('abc')).rejects.toThrow('no identity token');
  });
});
