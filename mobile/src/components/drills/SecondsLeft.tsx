import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { FIXED_SPACE_FONT_SCALE } from '@/configs/theme';
import { useSecondsLeft } from './useSecondsLeft';

/** The only part of a drill that renders as its clock runs. */
export function SecondsLeft({ deadline }: { deadline: number }): ReactElement {
  const { t } = useTranslation();
  const seconds = useSecondsLeft(deadline);
  return (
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
  );
}
