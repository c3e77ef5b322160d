import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { FIXED_SPACE_FONT_SCALE } from '@/configs/theme';
import type { Drill } from '@/practice/drills/drill';
import { RESULT_LOOKS } from './result-looks';

/** The score so far and the problem's place, for the header. */
export function DrillProgress({ drill }: { drill: Drill }): ReactElement {
  const { t } = useTranslation();
  const { index, total, outcomes } = drill;
  const correct = outcomes.filter(({ result }) => result === 'correct').length;
  return (
    <View
      accessible
      aria-label={t('drills.spokenProgress', { number: index + 1, total, correct })}
      className="flex-row items-center gap-3"
    >
      <Badge {...RESULT_LOOKS.correct} label={String(correct)} />
      <Text
        variant="label"
        color="muted"
        maxFontSizeMultiplier={FIXED_SPACE_FONT_SCALE}
      >{`${index + 1} / ${total}`}</Text>
    </View>
  );
}
