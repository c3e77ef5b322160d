import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook, waitFor } from '@testing-library/react-native';
import { AdaptersContext } from '@/adapters';
import { DataProvider } from '@/hooks/DataProvider';
import { useAccount } from '@/hooks/useAccount';
import { rememberSignIn } from '@/offline/storage/remembered-sign-in';
import { FakeBilling } from '../../../../dev/phone/fake-billing';
import { plainTokenStore } from '../../../../dev/phone/plain-token-store';
import { apiUrl } from '../../support/server';

function OnceSignedIn({ children }) {
  return useAccount().status === 'signedIn' ? children : null;
}

/** Launches the data layer as `account`, with a hook in place of the screens. */
export async function renderDataHook(account, useHook) {
  const adapters = { apiUrl: apiUrl(), tokenStore: plainTokenStore, billing: new FakeBilling() };
  await rememberSignIn({ storage: AsyncStorage, tokenStore: plainTokenStore }, account);
  const { result } = renderHook(useHook, {
    wrapper: ({ children }) => (
      <AdaptersContext value={adapters}>
        <DataProvider>
          <OnceSignedIn>{children}</OnceSignedIn>
        </DataProvider>
      </AdaptersContext>
    ),
  });
  await waitFor(() => expect(result.current).not.toBeNull());
  return result;
}

export function expectToBecome(result, expected) {
  return waitFor(() => expect(result.current).toMatchObject(expected));
}
