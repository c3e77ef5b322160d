import type { Provider } from '@atamakin/models';
import type { ComponentType } from 'react';

/** Sign-in with the phone's own account: Apple on iOS, Google on Android. */
export interface PlatformSignIn {
  provider: Provider;
  /** The provider's own button, as its branding rules ask. */
  Button: ComponentType<{ onPress: () => void }>;
  /** An identity token that carries `nonce`, or null when the user cancels. */
  requestIdentityToken(nonce: string): Promise<string | null>;
}
