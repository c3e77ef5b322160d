import { curveMonotoneX, line } from 'd3-shape';
import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { colors, tones } from '@/configs/theme';
import type { Point } from './trend-layout';

/** The two lines differ in their dashes and dots too, so that colour is not needed to read them. */
const SERIES_LOOKS = {
  accuracy: { color: tones.primary.solid, dotFill: tones.primary.solid, dashes: undefined },
  avgTimeMs: { color: tones.streak.solid, dotFill: colors.white, dashes: [4, 4] },
};

const pathThrough = line().curve(curveMonotoneX);

interface Props {
  series: keyof typeof SERIES_LOOKS;
  points: Point[];
  /** The points that get a dot. */
  dotted: Point[];
}

export function TrendLine({ series, points, dotted }: Props): ReactElement {
  const { color, dotFill, dashes } = SERIES_LOOKS[series];
  return (
    <G stroke={color} strokeWidth={2}>
      <Path
        d={pathThrough(points) ?? ''}
        fill="none"
        strokeDasharray={dashes}
        strokeLinecap="round"
      />
      {dotted.map(([x, y]) => (
        <Circle key={x} cx={x} cy={y} r={3.5} fill={dotFill} />
      ))}
    </G>
  );
}
