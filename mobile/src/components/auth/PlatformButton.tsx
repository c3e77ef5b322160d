import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { PlatformSignIn } from '@/adapters/platform-sign-in';
import { colors } from '@/configs/theme';
import { useAccount } from '@/hooks/useAccount';
import { SignInFailure } from './SignInFailure';

export function PlatformButton({ platform }: { platform: PlatformSignIn }): ReactElement {
  const { t } = useTranslation();
  const { requestNonce, signInWithPlatform } = useAccount();

  async function signIn(): Promise<void> {
    const nonce = await requestNonce();
    const identityToken = await platform.requestIdentityToken(nonce);
    if (identityToken === null) return;
    await signInWithPlatform({ provider: platform.provider, identityToken, nonce });
  }
  const { mutate, error, isPending } = useMutation({ mutationFn: signIn });

  if (isPending) {
    return (
      <ActivityIndicator aria-label={t('common.loading')} color={colors.ink} className="h-14" />
    );
  }
  return (
    <>
      <platform.Button onPress={() => mutate()} />
      {error && (
        <SignInFailure error={error} refusal={t('auth.platformRefused')} onRetry={mutate} />
      )}
    </>
  );
}
