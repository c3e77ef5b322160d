import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { useAdapters } from '@/adapters';
import { GradientScreen } from '@/components/layouts/GradientScreen';
import { ScrollBody } from '@/components/layouts/ScrollBody';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { FIXED_SPACE_FONT_SCALE } from '@/configs/theme';
import { useAccount } from '@/hooks/useAccount';
import { PlatformButton } from './PlatformButton';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { platformSignIn } = useAdapters();
  const { signedOutReason } = useAccount();
  return (
    <GradientScreen>
      <ScrollBody>
        <View className="grow items-center justify-center gap-2">
          <Image source={require('@assets/images/logo.png')} style={{ width: 168, height: 168 }} />
          <Text
            role="heading"
            variant="display"
            color="heading"
            maxFontSizeMultiplier={FIXED_SPACE_FONT_SCALE}
            className="mt-2"
          >
            {t('common.appName')}
          </Text>
          <Text variant="button" className="text-center">
            {t('auth.tagline')}
          </Text>
          <Text variant="small" className="text-center">
            {t('auth.pitch')}
          </Text>
        </View>
        <View className="gap-3 px-2">
          {signedOutReason && <Notice tone="info" message={t(`auth.${signedOutReason}`)} />}
          <Button label={t('auth.signUp')} onPress={() => router.navigate('/sign-up')} />
          <Button
            label={t('auth.signIn')}
            variant="light"
            onPress={() => router.navigate('/sign-in')}
          />
          {platformSignIn && <PlatformButton platform={platformSignIn} />}
        </View>
      </ScrollBody>
    </GradientScreen>
  );
}
