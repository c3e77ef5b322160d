import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { accuracyTone } from '@/components/grades/accuracy-tone';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { Strength } from '@/practice/coach/strengths';
import { accuracyOf } from '@/practice/drills/grades';

function StrengthBar({ topic, correct, total }: Strength<string>): ReactElement {
  const { t } = useTranslation();
  const accuracy = accuracyOf({ correct, total });
  const tone = accuracyTone(accuracy);
  return (
    <View
      accessible
      aria-label={t('coach.spokenStrength', { topic, accuracy, correct, total })}
      className="gap-1"
    >
      <View className="flex-row items-baseline gap-2">
        <Text variant="small" className="flex-1">
          {topic}
        </Text>
        <Text variant="badge" color="muted">{`${correct}/${total}`}</Text>
        <Text variant="label" color={tone} className="min-w-10 text-right">{`${accuracy}%`}</Text>
      </View>
      <ProgressBar done={correct} total={total} tone={tone} />
    </View>
  );
}

interface Props<Topic> {
  title: string;
  strengths: Strength<Topic>[];
  nameOf: (topic: Topic) => string;
}

export function StrengthBars<Topic extends string | number>({
  title,
  strengths,
  nameOf,
}: Props<Topic>): ReactElement | null {
  if (strengths.length === 0) return null;
  return (
    <View className="gap-3">
      <Text role="heading" variant="label" color="heading">
        {title}
      </Text>
      {strengths.map((strength) => (
        <StrengthBar key={strength.topic} {...strength} topic={nameOf(strength.topic)} />
      ))}
    </View>
  );
}
