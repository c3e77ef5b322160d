import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import Trophy from 'lucide-react-native/icons/trophy';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { FIXED_SPACE_FONT_SCALE } from '@/configs/theme';
import { useSessions } from '@/hooks/useSessions';
import { bestScoreOf, type Contest } from '@/practice/drills/grades';
import { useSecondsLeft } from './useSecondsLeft';

interface Props {
  deadline: number;
  contest: Contest;
}

export function CountIn({ deadline, contest }: Props): ReactElement {
  const { t } = useTranslation();
  const beat = Math.max(1, useSecondsLeft(deadline));
  const best = bestScoreOf(useSessions(), contest);

  useEffect(() => void impactAsync(ImpactFeedbackStyle.Medium), [beat]);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(t('drills.getReady'));
  }, [t]);

  return (
    <View className="absolute inset-0 items-center justify-center gap-3 px-4 pb-12">
      <View className="rounded-full bg-white/20 p-4">
        <View className="rounded-full bg-white/30 p-4">
          <View className="h-24 w-24 items-center justify-center rounded-full bg-white">
            <Animated.View key={beat} entering={ZoomIn.duration(200)}>
              <Text
                variant="display"
                color="primary"
                maxFontSizeMultiplier={FIXED_SPACE_FONT_SCALE}
              >
                {beat}
              </Text>
            </Animated.View>
          </View>
        </View>
      </View>
      <Text variant="section" color="heading">
        {t('drills.getReady')}
      </Text>
      {best > 0 && <Badge icon={Trophy} tone="amber" label={t('drills.bestToBeat', { best })} />}
    </View>
  );
}
