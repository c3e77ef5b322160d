import { createContext, use } from 'react';
import type { BillingService } from './billing';
import type { CrashReporter } from './crash-reports';
import type { PlatformSignIn } from './platform-sign-in';
import type { TokenStore } from './token-store';

/** Everything outside the app that an entry point hands in. */
export interface Adapters {
  apiUrl: string;
  termsUrl: string;
  privacyUrl: string;
  tokenStore: TokenStore;
  billing: BillingService;
  /** Null where the build has no platform sign-in. */
  platformSignIn: PlatformSignIn | null;
  crashReporter: CrashReporter;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (adapters === null) throw new Error('useAdapters needs <App> above it');
  return adapters;
}
