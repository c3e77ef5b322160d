import type { ReactElement } from 'react';
import {
  GoogleOneTapSignIn,
  GoogleSignInButton,
  isCancelledResponse,
  isSuccessResponse,
} from 'react-native-nitro-google-signin';
import { buildSettings } from '@/configs/build-settings';
import type { PlatformSignIn } from './platform-sign-in';

function Button({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <GoogleSignInButton
      size="wide"
      colorScheme="light"
      signInBehavior="none"
      disabled={false}
      onPress={onPress}
      style={{ alignSelf: 'center' }}
    />
  );
}

async function requestIdentityToken(nonce: string): Promise<string | null> {
  GoogleOneTapSignIn.configure({ webClientId: buildSettings.googleWebClientId, nonce });
  await GoogleOneTapSignIn.checkPlayServices();
  const response = await GoogleOneTapSignIn.presentExplicitSignIn();
  if (isSuccessResponse(response)) return response.data.idToken;
  if (isCancelledResponse(response)) return null;
  throw new Error('Google gave no identity token');
}

export const phoneSignIn: PlatformSignIn | null =
  buildSettings.googleWebClientId === ''
    ? null
    : { provider: 'google', Button, requestIdentityToken };
