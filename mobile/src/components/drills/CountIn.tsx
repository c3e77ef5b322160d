import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Text } from '@/components/ui/Text';
import { FIXED_SPACE_FONT_SCALE } from '@/configs/theme';
import { useSecondsLeft } from './useSecondsLeft';

export function CountIn({ deadline }: { deadline: number }): ReactElement {
  const { t } = useTranslation();
  const beat = Math.max(1, useSecondsLeft(deadline));

  useEffect(() => void impactAsync(ImpactFeedbackStyle.Medium), [beat]);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(t('drills.getReady'));
  }, [t]);

  return (
    <View className="absolute inset-0 items-center justify-center gap-5 pb-12">
      <View className="rounded-full bg-white/30 p-3">
        <View className="h-32 w-32 items-center justify-center rounded-full bg-white">
          <Animated.View key={beat} entering={ZoomIn.duration(200)}>
            <Text variant="display" color="primary" maxFontSizeMultiplier={FIXED_SPACE_FONT_SCALE}>
              {beat}
            </Text>
          </Animated.View>
        </View>
      </View>
      <Text variant="section" color="heading">
        {t('drills.getReady')}
      </Text>
    </View>
  );
}
