import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import type { Adapters } from '@/adapters';
import { unavailableBilling } from '@/adapters/billing';
import { startCrashReports } from '@/adapters/crash-reports';
import { phoneSignIn } from '@/adapters/phone-sign-in';
import { secureTokenStore } from '@/adapters/token-store';
import { App } from '@/App';
import { buildSettings } from '@/configs/build-settings';

const adapters: Adapters = {
  apiUrl: buildSettings.apiUrl,
  termsUrl: buildSettings.termsUrl,
  privacyUrl: buildSettings.privacyUrl,
  tokenStore: secureTokenStore,
  billing: unavailableBilling,
  platformSignIn: phoneSignIn,
  crashReporter: startCrashReports(buildSettings.sentryDsn),
};

function Atamakin(): ReactElement {
  return <App adapters={adapters} />;
}

registerRootComponent(Atamakin);
