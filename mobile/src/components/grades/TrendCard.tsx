import type { Session } from '@atamakin/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { sizes } from '@/configs/theme';
import { formatDuration } from '@/i18n/format';
import { progressOf } from '@/practice/drills/progress';
import { TrendChart } from './TrendChart';
import { TrendFigure } from './TrendFigure';

/** From the edge of the screen: the gutter, then the card's border and padding. */
const CHART_INSET = 2 * sizes.gutter + 1;

/** `sessions` are oldest first, and there is at least one. */
export function TrendCard({ sessions }: { sessions: Session[] }): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const count = sessions.length;
  const progress = progressOf(sessions);
  const { span, earlier, recent } = progress;
  const comparison = count > 1 ? t('grades.chart.comparison', { count: span }) : undefined;
  const spoken = t(count > 1 ? 'grades.chart.spoken' : 'grades.chart.spokenLone', {
    sessions: count,
    comparison,
    earlierAccuracy: earlier.accuracy,
    accuracy: recent.accuracy,
    earlierTime: formatDuration(earlier.avgTimeMs),
    time: formatDuration(recent.avgTimeMs),
  });

  return (
    <Card accessible role="img" aria-label={spoken} className="gap-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text variant="row" color="heading">
          {t('grades.chart.title', { count })}
        </Text>
        {comparison && (
          <Text variant="badge" color="muted">
            {comparison}
          </Text>
        )}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <TrendFigure
          series="accuracy"
          label={t('grades.accuracy')}
          progress={progress}
          format={(percent) => `${percent}%`}
        />
        <TrendFigure
          series="avgTimeMs"
          label={t('grades.averageTime')}
          progress={progress}
          format={formatDuration}
        />
      </View>
      <TrendChart sessions={sessions} width={width - 2 * CHART_INSET} />
    </Card>
  );
}
