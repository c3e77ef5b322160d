import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { addNetworkStateListener } from 'expo-network';
import { t } from 'i18next';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useAdapters, type Adapters } from '@/adapters';
import { showToast } from '@/components/ui/toast';
import { createQueryClient } from '@/configs/query-client';
import type { UserData } from '@/offline/user-data';
import { Account } from '@/stores/account';
import { AccountContext } from './useUserData';

/** Owns the account and the query client. Only the device's storage outlives it. */
export function DataProvider({ children }: { children: ReactNode }): ReactNode {
  const adapters = useAdapters();
  const [queryClient] = useState(createQueryClient);
  const [account] = useState(() => createAccount(adapters));
  const userData = useStore(account.store, (state) =>
    state.status === 'signedIn' ? state.userData : null,
  );

  useEffect(() => {
    void account.start();
    return () => void account.stop();
  }, [account]);

  useEffect(
    () => (userData ? keepFresh(userData, queryClient) : undefined),
    [userData, queryClient],
  );

  return (
    <QueryClientProvider client={queryClient}>
      <AccountContext value={account}>{children}</AccountContext>
    </QueryClientProvider>
  );
}

function createAccount({ apiUrl, tokenStore, billing }: Adapters): Account {
  return new Account({
    apiUrl,
    tokenStore,
    billing,
    storage: AsyncStorage,
    now: () => new Date(),
    newId: randomUUID,
    onSaveFailed: () => showToast('error', t('common.saveFailed')),
  });
}

/** Catches up on foreground and on any change of network. Returns the function that stops it. */
function keepFresh(userData: UserData, queryClient: QueryClient): () => void {
  function catchUp(): void {
    void userData.catchUp();
    void queryClient.invalidateQueries();
  }
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') catchUp();
  });
  const network = addNetworkStateListener(({ isConnected }) => {
    if (isConnected) catchUp();
  });
  return () => {
    appState.remove();
    network.remove();
    queryClient.clear();
  };
}
