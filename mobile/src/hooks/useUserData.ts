import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { UserData } from '@/offline/user-data';
import type { Account } from '@/stores/account';

export const AccountContext = createContext<Account | null>(null);

export function useAccountContext(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('Data hooks need a DataProvider above them');
  return account;
}

/** The signed-in user's data, for the other data hooks to build on. */
export function useUserData(): UserData {
  const userData = useStore(useAccountContext().store, (state) => state.userData);
  if (!userData) throw new Error('This screen needs a signed-in user');
  return userData;
}
