import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { Coordinates } from './drawing/Coordinates';
import { GridLines } from './drawing/GridLines';
import { Wood } from './drawing/Wood';
import type { TableLayout } from './table-layout';

interface Props {
  layout: TableLayout;
  showCoords: boolean;
}

/** All of the board that no move changes. */
export const BoardSurface = memo(function BoardSurface({
  layout,
  showCoords,
}: Props): ReactElement {
  const { grid, width, height } = layout;
  const reachesEdges = grid.corner.x <= grid.margin;
  return (
    <Svg
      aria-hidden
      pointerEvents="none"
      width={width}
      height={height}
      style={StyleSheet.absoluteFill}
    >
      <Wood grid={grid} radius={reachesEdges ? 0 : 6} />
      <GridLines grid={grid} />
      {showCoords && <Coordinates grid={grid} />}
    </Svg>
  );
});
