import type { Session } from '@atamakin/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Svg } from 'react-native-svg';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { sizes } from '@/configs/theme';
import { formatDuration } from '@/i18n/format';
import { accuracyOf } from '@/practice/drills/grades';
import type { Point } from './trend-layout';
import { TrendChart } from './TrendChart';
import { TrendLine } from './TrendLine';

/** From the edge of the screen: the gutter, then the card's border and padding. */
const CHART_INSET = 2 * sizes.gutter + 1;

const SAMPLE: Point[] = [
  [1, 6],
  [13, 6],
  [25, 6],
];

function LegendEntry({
  series,
  label,
}: {
  series: 'accuracy' | 'time';
  label: string;
}): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <Svg width={26} height={12}>
        <TrendLine series={series} points={SAMPLE} dotted={[SAMPLE[1]]} />
      </Svg>
      <Text variant="badge" color={series === 'accuracy' ? 'primary' : 'streak'}>
        {label}
      </Text>
    </View>
  );
}

/** `sessions` are oldest first, and there is at least one. */
export function TrendCard({ sessions }: { sessions: Session[] }): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const count = sessions.length;
  const [first, last] = [sessions[0], sessions[count - 1]];
  const spoken = t('grades.chart.spoken', {
    count,
    firstAccuracy: accuracyOf(first),
    lastAccuracy: accuracyOf(last),
    firstTime: formatDuration(first.avgTimeMs),
    lastTime: formatDuration(last.avgTimeMs),
  });

  return (
    <Card accessible role="img" aria-label={spoken} className="gap-2">
      <Text variant="row" color="heading">
        {t('grades.chart.title', { count })}
      </Text>
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <LegendEntry series="accuracy" label={t('grades.accuracy')} />
        <LegendEntry series="time" label={t('grades.averageTime')} />
      </View>
      <TrendChart sessions={sessions} width={width - 2 * CHART_INSET} />
    </Card>
  );
}
