import { router } from 'expo-router';
import Flame from 'lucide-react-native/icons/flame';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { FIXED_SPACE_FONT_SCALE, tones } from '@/configs/theme';
import type { Streak } from '@/practice/daily/streak';

/** The right of Home's header strip. The flame fills once today is solved. */
export function HomeActions({ streak }: { streak: Streak }): ReactElement {
  const { t } = useTranslation();
  const { solid, tint } = tones.streak;
  return (
    <>
      <Touchable
        aria-label={t('daily.streak', { days: streak.days })}
        onPress={() => router.navigate('/daily')}
        className="h-11 flex-row items-center gap-1 rounded-full bg-streak-tint px-3"
      >
        <Flame size={20} color={solid} fill={streak.includesToday ? solid : tint} />
        <Text variant="button" color="streak" maxFontSizeMultiplier={FIXED_SPACE_FONT_SCALE}>
          {streak.days}
        </Text>
      </Touchable>
      <IconButton
        icon={Settings}
        label={t('settings.title')}
        onPress={() => router.navigate('/settings')}
        className="bg-white"
      />
    </>
  );
}
