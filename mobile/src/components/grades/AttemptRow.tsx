import type { Attempt } from '@atamakin/models';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RESULT_LOOKS } from '@/components/drills/result-looks';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/configs/theme';
import { formatDuration } from '@/i18n/format';

interface Props {
  attempt: Attempt;
  /** The problem's number in its collection, when the device knows it. */
  number: number | undefined;
  onPress: () => void;
}

export function AttemptRow({ attempt, number, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const look = RESULT_LOOKS[attempt.result];
  const name =
    number === undefined
      ? t('grades.summary.unknownProblem')
      : t('grades.summary.problem', { number });
  const result = t(`drills.results.${attempt.result}`);
  const time = formatDuration(attempt.timeMs);

  return (
    <Touchable
      aria-label={[name, result, time].join(', ')}
      accessibilityHint={t('grades.summary.replayHint')}
      onPress={onPress}
      className="mb-2 flex-row items-center gap-3 rounded-row bg-white py-2 pl-3 pr-2"
    >
      <IconDisc {...look} size={36} />
      <View className="flex-1">
        <Text variant="row" color="heading">
          {name}
        </Text>
        <Text variant="badge" color={look.tone}>
          {result}
        </Text>
      </View>
      <Text variant="label" color="muted">
        {time}
      </Text>
      <ChevronRight size={20} color={colors.muted} />
    </Touchable>
  );
}
