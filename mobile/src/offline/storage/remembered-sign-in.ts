import type { SignedIn } from '@atamakin/models';
import type { TokenStore } from '@/adapters/token-store';
import { FORMAT, type KeyValueStorage } from './user-storage';

const ACCOUNT_KEY = `${FORMAT}/account`;

/** The token is in the keychain, and whose it is in ordinary storage. Neither counts alone. */
interface Stores {
  storage: KeyValueStorage;
  tokenStore: TokenStore;
}

export async function recallSignIn({ storage, tokenStore }: Stores): Promise<SignedIn | null> {
  const [[[, account]], token] = await Promise.all([
    storage.multiGet([ACCOUNT_KEY]),
    tokenStore.get(),
  ]);
  if (token && account) return { token, user: JSON.parse(account) };
  // The iOS keychain outlives the app, so a fresh install can find an earlier one's token.
  if (token) await tokenStore.clear();
  return null;
}

/** In this order, no crash can pair one user's token with another's records. */
export async function rememberSignIn(
  { storage, tokenStore }: Stores,
  { token, user }: SignedIn,
): Promise<void> {
  await storage.multiRemove([ACCOUNT_KEY]);
  await tokenStore.set(token);
  await storage.multiSet([[ACCOUNT_KEY, JSON.stringify(user)]]);
}

/** Removing either half is enough, so one store's failure does not keep the user signed in. */
export async function forgetSignIn({ storage, tokenStore }: Stores): Promise<void> {
  await Promise.allSettled([storage.multiRemove([ACCOUNT_KEY]), tokenStore.clear()]);
}
