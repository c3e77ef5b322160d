import type { Session } from '@atamakin/models';
import { area, curveMonotoneX } from 'd3-shape';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextStyle } from 'react-native';
import { Line, Path, Svg } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { colors, fontSizes, tones } from '@/configs/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { formatInstant } from '@/i18n/format';
import { CHART_HEIGHT, layOutTrend, type Point } from './trend-layout';
import { TrendLine } from './TrendLine';

/** More dots than this would hide the line, so a longer trend marks only its latest session. */
const MOST_DOTS = 12;

function dottedOf(points: Point[]): Point[] {
  return points.length > MOST_DOTS ? points.slice(-1) : points;
}

interface LabelProps {
  color: 'primary' | 'streak' | 'muted';
  style: TextStyle;
  children: string;
}

function AxisLabel(props: LabelProps): ReactElement {
  return <Text variant="badge" allowFontScaling={false} className="absolute" {...props} />;
}

interface Props {
  /** Oldest first. There is at least one. */
  sessions: Session[];
  width: number;
}

/** Accuracy is read off the left axis and average time off the right one. */
export function TrendChart({ sessions, width }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { left, right, gridLines, accuracy, time } = layOutTrend(sessions, width);
  const underAccuracy = area().curve(curveMonotoneX).y0(gridLines[0].y)(accuracy);
  const beside = (y: number): number => y - fontSizes.badge.line / 2;
  const datedEnds =
    sessions.length === 1
      ? ([{ index: 0, textAlign: 'center' }] as const)
      : ([
          { index: 0, textAlign: 'left' },
          { index: sessions.length - 1, textAlign: 'right' },
        ] as const);

  return (
    <View>
      <Svg width={width} height={CHART_HEIGHT}>
        <Path d={underAccuracy ?? ''} fill={tones.primary.tint} />
        {gridLines.map(({ y }) => (
          <Line key={y} x1={left} x2={right} y1={y} y2={y} stroke={colors.line} />
        ))}
        <TrendLine series="avgTimeMs" points={time} dotted={dottedOf(time)} />
        <TrendLine series="accuracy" points={accuracy} dotted={dottedOf(accuracy)} />
      </Svg>
      {gridLines.map(({ y, percent }) => (
        <AxisLabel
          key={y}
          color="primary"
          style={{ top: beside(y), left: 0 }}
        >{`${percent}%`}</AxisLabel>
      ))}
      {gridLines.map(({ y, seconds }) => (
        <AxisLabel key={y} color="streak" style={{ top: beside(y), right: 0 }}>
          {t('common.seconds', { seconds })}
        </AxisLabel>
      ))}
      {datedEnds.map(({ index, textAlign }) => (
        <AxisLabel
          key={index}
          color="muted"
          style={{ bottom: 0, left, width: right - left, textAlign }}
        >
          {formatInstant(sessions[index].startedAt, language, { month: 'short', day: 'numeric' })}
        </AxisLabel>
      ))}
    </View>
  );
}
