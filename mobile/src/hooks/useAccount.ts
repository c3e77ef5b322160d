import { useStore } from 'zustand';
import type { AccountActions, AccountState } from '@/stores/account';
import { useAccountContext } from './useUserData';

/** Word a failed action's message from `errorCodeOf(error)`, in services/api-error. */
export function useAccount(): Omit<AccountState, 'userData'> & AccountActions {
  const account = useAccountContext();
  const { status, signedOutReason } = useStore(account.store);
  return { status, signedOutReason, ...account.actions };
}
