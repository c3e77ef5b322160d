import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { woodColors } from '@/configs/board-theme';
import { BOARD_SIZE, type Grid } from '../grid';

const EDGES = [0, BOARD_SIZE];
const INNER_LINES = [1, 2, 3, 4, 5, 6, 7, 8];
const STAR_LINES = [3, 6];

/** The offsets, in cells, of those of the board's lines that cross a region. */
function within(lines: number[], first: number, size: number): number[] {
  return lines.map((line) => line - first).filter((offset) => offset >= 0 && offset <= size);
}

/** A star point on the edge of a crop would look like a stray dot. */
function starsWithin(first: number, size: number): number[] {
  return within(STAR_LINES, first, size).filter((offset) => offset > 0 && offset < size);
}

/** Where a region cuts the board, its lines run on through the margin. */
function pathOf(lines: number[], { region, cellWidth, cellHeight, margin }: Grid): string {
  const { column, row, size } = region;
  const left = column > 0 ? -margin : 0;
  const right = size * cellWidth + (column + size < BOARD_SIZE ? margin : 0);
  const top = row > 0 ? -margin : 0;
  const bottom = size * cellHeight + (row + size < BOARD_SIZE ? margin : 0);
  return [
    ...within(lines, column, size).map((offset) => `M${offset * cellWidth} ${top}V${bottom}`),
    ...within(lines, row, size).map((offset) => `M${left} ${offset * cellHeight}H${right}`),
  ].join('');
}

export function GridLines({ grid }: { grid: Grid }): ReactElement {
  const { corner, region, cellWidth, cellHeight } = grid;
  const weight = Math.min(1, Math.max(0.5, cellWidth / 44));
  return (
    <G transform={`translate(${corner.x} ${corner.y})`}>
      <Path
        d={pathOf(INNER_LINES, grid)}
        stroke={woodColors.line}
        strokeWidth={weight}
        strokeOpacity={0.75}
      />
      <Path
        d={pathOf(EDGES, grid)}
        stroke={woodColors.line}
        strokeWidth={1.8 * weight}
        strokeLinecap="square"
      />
      {starsWithin(region.column, region.size).flatMap((column) =>
        starsWithin(region.row, region.size).map((row) => (
          <Circle
            key={`${column} ${row}`}
            cx={column * cellWidth}
            cy={row * cellHeight}
            r={cellWidth / 15}
            fill={woodColors.line}
          />
        )),
      )}
    </G>
  );
}
