import type { ReactElement } from 'react';
import type { PlatformSignIn } from '@/adapters/platform-sign-in';
import { Button } from '@/components/ui/Button';
import { fakeIdentityToken } from '../server/fake-formats';

function FakeButton({ onPress }: { onPress: () => void }): ReactElement {
  return <Button label="Fake platform sign-in" variant="light" size="compact" onPress={onPress} />;
}

/** Signs in as `sub` with a token that only the dev server accepts. */
export function fakePlatformSignIn(sub: string): PlatformSignIn {
  return {
    provider: 'apple',
    Button: FakeButton,
    requestIdentityToken: async (nonce) =>
      fakeIdentityToken({ sub, email: `${sub}@example.com`, nonce }),
  };
}
