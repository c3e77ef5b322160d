// The board as its viewer sees it: columns and rows count from 0 at the top left.
import {
  fileOf,
  placedPieces,
  rankOf,
  squareAt,
  type Color,
  type Position,
  type Square,
} from '@atamakin/shogi';
import type { ViewStyle } from 'react-native';

export const BOARD_SIZE = 9;

export interface Cell {
  readonly column: number;
  readonly row: number;
}

export interface Point {
  readonly x: number;
  readonly y: number;
}

/** A square part of the board, by its top left cell and the cells along a side. */
export interface Region extends Cell {
  readonly size: number;
}

export const WHOLE_BOARD: Region = { column: 0, row: 0, size: BOARD_SIZE };

/** Where a region is drawn, in points. */
export interface Grid {
  readonly bottom: Color;
  readonly region: Region;
  /** The top left corner of the region's first cell. */
  readonly corner: Point;
  readonly cellWidth: number;
  readonly cellHeight: number;
  /** The wood around the cells, which carries the coordinates. */
  readonly margin: number;
}

export function cellOf(square: Square, bottom: Color): Cell {
  return bottom === 'sente'
    ? { column: BOARD_SIZE - fileOf(square), row: rankOf(square) - 1 }
    : { column: fileOf(square) - 1, row: BOARD_SIZE - rankOf(square) };
}

export function squareIn({ column, row }: Cell, bottom: Color): Square {
  return bottom === 'sente'
    ? squareAt(BOARD_SIZE - column, row + 1)
    : squareAt(column + 1, BOARD_SIZE - row);
}

/** How many rows, from the top, hold every piece of these positions and the squares next to them. */
export function rowsInPlay(positions: Position[], bottom: Color): number {
  const rows = positions.flatMap(placedPieces).map(({ square }) => cellOf(square, bottom).row);
  return Math.min(BOARD_SIZE, Math.max(...rows) + 2);
}

/** The top left corner of a square. */
export function cornerOf(grid: Grid, square: Square): Point {
  const { column, row } = cellOf(square, grid.bottom);
  return {
    x: grid.corner.x + (column - grid.region.column) * grid.cellWidth,
    y: grid.corner.y + (row - grid.region.row) * grid.cellHeight,
  };
}

/** The style that lays a view over a square. */
export function boxOf(grid: Grid, square: Square): ViewStyle {
  const { x, y } = cornerOf(grid, square);
  return { position: 'absolute', left: x, top: y, width: grid.cellWidth, height: grid.cellHeight };
}

export function centreOf(grid: Grid, square: Square): Point {
  const { x, y } = cornerOf(grid, square);
  return { x: x + grid.cellWidth / 2, y: y + grid.cellHeight / 2 };
}
