import type { DailyLevel } from '@atamakin/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openDaily } from '@/components/problem/links';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { FIXED_SPACE_FONT_SCALE, tones } from '@/configs/theme';
import { useDailyOutcome } from '@/hooks/useDailyResults';
import { useLanguage } from '@/hooks/useLanguage';
import { formatDay } from '@/i18n/format';
import { OUTCOME_LOOKS } from './outcome-looks';

interface Props {
  day: string;
  level: DailyLevel;
  /** Undefined when the day has no problem on the device. */
  problemId: string | undefined;
}

export function PastDay({ day, level, problemId }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const outcome = useDailyOutcome(day, problemId);
  const { icon: Icon, tone } = OUTCOME_LOOKS[outcome];
  const date = formatDay(day, language, { month: 'long', day: 'numeric' });
  return (
    <Touchable
      aria-label={`${date}, ${t(`daily.outcomes.${outcome}`)}`}
      disabled={problemId === undefined}
      onPress={() => openDaily(day, level)}
      hitSlop={2}
      className="flex-1 items-center rounded-row border border-line py-2"
      style={{ backgroundColor: tones[tone].tint }}
    >
      <Text variant="badge" color={tone} maxFontSizeMultiplier={FIXED_SPACE_FONT_SCALE}>
        {formatDay(day, language, { weekday: 'short' })}
      </Text>
      <Text variant="label" color={tone} maxFontSizeMultiplier={FIXED_SPACE_FONT_SCALE}>
        {new Date(day).getUTCDate()}
      </Text>
      <Icon size={18} strokeWidth={3} color={tones[tone].solid} />
    </Touchable>
  );
}
