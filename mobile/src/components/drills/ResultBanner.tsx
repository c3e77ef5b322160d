import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { FIXED_SPACE_FONT_SCALE, tones } from '@/configs/theme';
import { formatDuration } from '@/i18n/format';
import type { Outcome } from '@/practice/drills/drill';
import { RESULT_LOOKS } from './result-looks';

export function ResultBanner({ result, timeMs }: Outcome): ReactElement {
  const { t } = useTranslation();
  const { icon: Icon, tone } = RESULT_LOOKS[result];
  const label = t(`drills.results.${result}`);
  const time = formatDuration(timeMs);

  // The board itself announces the verdict on a move.
  useEffect(() => {
    if (result !== 'timeout') return;
    AccessibilityInfo.announceForAccessibility(label);
    void notificationAsync(NotificationFeedbackType.Error);
  }, [result, label]);

  return (
    <View
      accessible
      aria-label={`${label}, ${time}`}
      className="flex-1 flex-row items-center gap-3 rounded-card px-4"
      style={{ backgroundColor: tones[tone].tint }}
    >
      <Icon size={28} strokeWidth={2.5} color={tones[tone].solid} />
      <Text
        variant="section"
        color={tone}
        maxFontSizeMultiplier={FIXED_SPACE_FONT_SCALE}
        className="flex-1"
      >
        {label}
      </Text>
      <Text variant="row" color={tone} maxFontSizeMultiplier={FIXED_SPACE_FONT_SCALE}>
        {time}
      </Text>
    </View>
  );
}
