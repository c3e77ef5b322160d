import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import type { Figures, Progress } from '@/practice/drills/progress';
import type { Point } from './trend-layout';
import { TrendLine } from './TrendLine';

const SAMPLE: Point[] = [
  [1, 6],
  [11, 6],
  [21, 6],
];

interface Props {
  series: keyof Figures;
  label: string;
  progress: Progress;
  format: (value: number) => string;
}

/** A line's key, with its recent figure and how that has moved. */
export function TrendFigure({ series, label, progress, format }: Props): ReactElement {
  const change = progress.recent[series] - progress.earlier[series];
  const isBetter = series === 'accuracy' ? change > 0 : change < 0;
  return (
    <View className="min-w-[45%] grow">
      <View className="flex-row items-center gap-1.5">
        <Svg width={22} height={12}>
          <TrendLine series={series} points={SAMPLE} dotted={[SAMPLE[1]]} />
        </Svg>
        <Text variant="badge" color={series === 'accuracy' ? 'primary' : 'streak'}>
          {label}
        </Text>
      </View>
      <View className="flex-row items-center gap-2">
        <Text variant="section" color="heading">
          {format(progress.recent[series])}
        </Text>
        {change !== 0 && (
          <Badge
            icon={change > 0 ? ArrowUp : ArrowDown}
            label={format(Math.abs(change))}
            tone={isBetter ? 'correct' : 'neutral'}
          />
        )}
      </View>
    </View>
  );
}
