import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { radii } from '@/configs/theme';
import type { PlatformSignIn } from './platform-sign-in';

function Button({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={radii.row}
      onPress={onPress}
      style={{ width: '100%', height: 56 }}
    />
  );
}

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

async function requestIdentityToken(nonce: string): Promise<string | null> {
  try {
    const requestedScopes = [AppleAuthenticationScope.EMAIL];
    const { identityToken } = await signInAsync({ requestedScopes, nonce });
    return identityToken;
  } catch (error) {
    if (isCancellation(error)) return null;
    throw error;
  }
}

export const phoneSignIn: PlatformSignIn = { provider: 'apple', Button, requestIdentityToken };
