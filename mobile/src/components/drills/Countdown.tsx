import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { FIXED_SPACE_FONT_SCALE } from '@/configs/theme';
import { CountdownBar } from './CountdownBar';
import { useSecondsLeft } from './useSecondsLeft';

interface Props {
  instruction: string;
  /** What to do now, beneath the instruction. */
  task?: string;
  deadline: number;
}

export function Countdown({ instruction, task, deadline }: Props): ReactElement {
  const { t } = useTranslation();
  const seconds = useSecondsLeft(deadline);
  const fitted = { adjustsFontSizeToFit: true, maxFontSizeMultiplier: FIXED_SPACE_FONT_SCALE };
  return (
    <View className="flex-1 rounded-card bg-white px-4 pb-3">
      <View className="flex-1 flex-row items-center gap-3">
        <View className="flex-1">
          <Text {...fitted} variant={task ? 'button' : 'section'} color="heading" numberOfLines={1}>
            {instruction}
          </Text>
          {task && (
            <Text {...fitted} variant="small" color="muted" numberOfLines={1}>
              {task}
            </Text>
          )}
        </View>
        <Text
          role="timer"
          aria-label={t('drills.secondsLeft', { count: seconds })}
          variant="section"
          color="heading"
          maxFontSizeMultiplier={FIXED_SPACE_FONT_SCALE}
          style={{ fontVariant: ['tabular-nums'] }}
        >
          {t('common.seconds', { seconds })}
        </Text>
      </View>
      <CountdownBar deadline={deadline} />
    </View>
  );
}
