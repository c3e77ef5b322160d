import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { FIXED_SPACE_FONT_SCALE, tones } from '@/configs/theme';
import type { Streak } from '@/practice/daily/streak';

function adviceFor({ days, includesToday }: Streak): 'streakStart' | 'streakKeep' | 'streakSafe' {
  if (days === 0) return 'streakStart';
  return includesToday ? 'streakSafe' : 'streakKeep';
}

export function StreakCard({ streak }: { streak: Streak }): ReactElement {
  const { t } = useTranslation();
  const advice = t(`daily.${adviceFor(streak)}`);
  return (
    <View
      accessible
      aria-label={`${t('daily.streak', { days: streak.days })}. ${advice}`}
      className="flex-row items-center gap-2 rounded-feature border border-streak/20 bg-streak-tint px-4 py-3"
    >
      <Flame size={36} color={tones.streak.solid} fill={tones.amber.tint} />
      <Text variant="display" color="streak" maxFontSizeMultiplier={FIXED_SPACE_FONT_SCALE}>
        {streak.days}
      </Text>
      <View className="ml-2 flex-1">
        <Text variant="button" color="streak">
          {t('daily.streakUnit')}
        </Text>
        <Text variant="small">{advice}</Text>
      </View>
    </View>
  );
}
