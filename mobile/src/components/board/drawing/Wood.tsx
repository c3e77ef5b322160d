import { useId, type ReactElement } from 'react';
import { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { woodColors } from '@/configs/board-theme';
import type { Grid } from '../grid';
import { GRAIN_LAYERS } from './grain';

/** On anything narrower the grain is too fine to see. */
const MIN_GRAIN_WIDTH = 160;

interface Props {
  grid: Grid;
  radius: number;
}

/** The slab of kaya under a grid. */
export function Wood({ grid, radius }: Props): ReactElement {
  const gradient = useId();
  const { corner, margin, region } = grid;
  const width = region.size * grid.cellWidth + 2 * margin;
  const height = region.size * grid.cellHeight + 2 * margin;
  return (
    <G transform={`translate(${corner.x - margin} ${corner.y - margin})`}>
      <Defs>
        <LinearGradient id={gradient} x1="0" y1="0" x2="1" y2="0">
          {woodColors.kaya.map((color, index) => (
            <Stop key={color} offset={index / (woodColors.kaya.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} rx={radius} fill={`url(#${gradient})`} />
      {width >= MIN_GRAIN_WIDTH && (
        <G
          transform={`scale(${width / 100} ${height / 100})`}
          fill="none"
          stroke={woodColors.grain}
        >
          {GRAIN_LAYERS.map((layer) => (
            <Path
              key={layer.width}
              d={layer.path}
              strokeWidth={layer.width}
              strokeOpacity={layer.opacity}
            />
          ))}
        </G>
      )}
    </G>
  );
}
