import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import type { Adapters } from '@/adapters';
import { App } from '@/App';
import { devServerUrl } from './phone/dev-server-url';
import { FakeBilling } from './phone/fake-billing';
import { fakePlatformSignIn } from './phone/fake-platform-sign-in';
import { plainTokenStore } from './phone/plain-token-store';
import { StoreControl } from './phone/StoreControl';

const billing = new FakeBilling();

const adapters: Adapters = {
  apiUrl: devServerUrl(),
  termsUrl: 'https://example.com/terms',
  privacyUrl: 'https://example.com/privacy',
  tokenStore: plainTokenStore,
  billing,
  platformSignIn: fakePlatformSignIn('platform-user'),
  crashReporter: { report: console.error },
};

function AtamakinDev(): ReactElement {
  return (
    <>
      <App adapters={adapters} />
      <StoreControl billing={billing} />
    </>
  );
}

registerRootComponent(AtamakinDev);
