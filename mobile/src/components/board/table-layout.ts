// The table is the board with a piece stand above it and another below. All measures are points.
import {
  HAND_ROLES,
  handCount,
  opposite,
  type Color,
  type HandRole,
  type Move,
  type Position,
  type Square,
} from '@atamakin/shogi';
import { sizes } from '@/configs/theme';
import type { Spot } from '@/practice/solving/move-input';
import { BOARD_SIZE, centreOf, squareIn, WHOLE_BOARD, type Grid, type Point } from './grid';

const MIN_MARGIN = 13;
const MAX_MARGIN = 18;
const MIN_GAP = 4;
const MAX_GAP = 10;
const MIN_STAND_ROOM = sizes.touchTarget + MIN_GAP;
const MAX_STAND_HEIGHT = 56;
/** The squares of a real board are this much taller than wide. */
const TALLEST_CELL = 1.09;
/** The room at the left of a stand for the mark that says whose it is. */
export const STAND_MARK_WIDTH = 30;
export const STAND_INSET = 8;

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface TableLayout extends Size {
  readonly grid: Grid;
  readonly standHeight: number;
  readonly slotWidth: number;
}

/** The board takes the full width if it can. Spare height goes to cells, then stands, then gaps. */
export function layOutTable({ width, height }: Size, bottom: Color): TableLayout {
  const boardRoom = height - 2 * MIN_STAND_ROOM;
  const side = Math.min(width, boardRoom);
  const cellWidth = Math.max(1, Math.floor((side - 2 * MIN_MARGIN) / BOARD_SIZE));
  const margin = Math.min(MAX_MARGIN, Math.max(0, side - BOARD_SIZE * cellWidth) / 2);
  const cellRoom = Math.max(cellWidth, (boardRoom - 2 * margin) / BOARD_SIZE);
  const cellHeight = Math.floor(Math.min(cellRoom, cellWidth * TALLEST_CELL));
  const boardHeight = BOARD_SIZE * cellHeight + 2 * margin;

  const standRoom = Math.max(MIN_STAND_ROOM, Math.floor((height - boardHeight) / 2));
  const standHeight = Math.min(MAX_STAND_HEIGHT, standRoom - MIN_GAP);
  const boardTop = standHeight + Math.min(MAX_GAP, standRoom - standHeight);
  const corner = { x: (width - BOARD_SIZE * cellWidth) / 2, y: boardTop + margin };
  return {
    width,
    height: boardHeight + 2 * boardTop,
    grid: { bottom, region: WHOLE_BOARD, corner, cellWidth, cellHeight, margin },
    standHeight,
    slotWidth: Math.floor((width - 2 * STAND_INSET - STAND_MARK_WIDTH) / HAND_ROLES.length),
  };
}

/** The table's height down to the end of this many rows. All nine take the lower stand with them. */
export function heightThrough({ grid, height }: TableLayout, rows: number): number {
  return rows < BOARD_SIZE ? grid.corner.y + rows * grid.cellHeight : height;
}

/** The roles on a stand, left to right. */
export function heldRoles(position: Position, color: Color): HandRole[] {
  return HAND_ROLES.filter((role) => handCount(position, color, role) > 0);
}

/** The square, or the piece on the lower stand, that is under a point. */
export function spotAt(
  layout: TableLayout,
  ownRoles: readonly HandRole[],
  { x, y }: Point,
): Spot | undefined {
  const { grid } = layout;
  if (y >= layout.height - layout.standHeight) {
    return ownRoles[Math.floor((x - STAND_INSET - STAND_MARK_WIDTH) / layout.slotWidth)];
  }
  const column = Math.floor((x - grid.corner.x) / grid.cellWidth);
  const row = Math.floor((y - grid.corner.y) / grid.cellHeight);
  const isInside = Math.min(column, row) >= 0 && Math.max(column, row) < BOARD_SIZE;
  return isInside ? squareIn({ column, row }, grid.bottom) : undefined;
}

/** A drag this short is a tap that slid, even if it crossed into the next square. */
export function isSlip({ grid }: TableLayout, from: Point, to: Point): boolean {
  return Math.hypot(to.x - from.x, to.y - from.y) < 0.4 * grid.cellWidth;
}

/** The centre of the square or stand slot that a move left, given the position after it. */
export function departureOf(layout: TableLayout, after: Position, move: Move): Point {
  if (move.kind === 'board') return centreOf(layout.grid, move.from);
  const mover = opposite(after.turn);
  const rolesBefore = HAND_ROLES.filter(
    (role) => role === move.role || handCount(after, mover, role) > 0,
  );
  const fromEdge = layout.standHeight / 2;
  return {
    x: STAND_INSET + STAND_MARK_WIDTH + (rolesBefore.indexOf(move.role) + 0.5) * layout.slotWidth,
    y: mover === layout.grid.bottom ? layout.height - fromEdge : fromEdge,
  };
}

interface Card {
  readonly width: number;
  /** With the largest text. */
  readonly height: number;
  /** How far it keeps from the square's row, if the table has the room. */
  readonly distance: number;
}

type CardPlace = { left: number; width: number } & ({ top: number } | { bottom: number });

/** Places a card above or below a square, whichever has more room, and within the table's sides. */
export function placeCard(
  layout: TableLayout,
  square: Square,
  { width, height, distance }: Card,
): CardPlace {
  const { x, y } = centreOf(layout.grid, square);
  const left = Math.max(STAND_INSET, Math.min(x - width / 2, layout.width - width - STAND_INSET));
  const halfRow = layout.grid.cellHeight / 2;
  const spare = Math.max(y, layout.height - y) - halfRow - height;
  const offset = halfRow + Math.max(0, Math.min(distance, spare));
  return y <= layout.height / 2
    ? { left, width, top: y + offset }
    : { left, width, bottom: layout.height - y + offset };
}
