// Chooses what a diagram shows. One framing serves every position of a line, so nothing jumps.
import {
  HAND_ROLES,
  kingSquare,
  opposite,
  placedPieces,
  remainingPieces,
  type Color,
  type Position,
} from '@atamakin/shogi';
import { BOARD_SIZE, cellOf, WHOLE_BOARD, type Region } from '../grid';
import { heldRoles } from '../table-layout';

const SMALLEST_CROP = 5;
const LARGEST_CROP = 7;

export interface Framing {
  readonly bottom: Color;
  readonly region: Region;
  readonly showsUpperHand: boolean;
}

export function frame(positions: Position[], bottom: Color, crop: boolean): Framing {
  const upper = opposite(bottom);
  const holdsAny = positions.some((position) => heldRoles(position, upper).length > 0);
  return {
    bottom,
    region: crop ? regionOfAction(positions, bottom) : WHOLE_BOARD,
    showsUpperHand: holdsAny && !holdsTheRest(positions[0], upper),
  };
}

/** A tsume's defender holds every spare piece, which diagrams by custom leave unsaid. */
export function holdsTheRest(position: Position, color: Color): boolean {
  const remaining = remainingPieces(position);
  return (
    kingSquare(position, opposite(color)) === undefined &&
    HAND_ROLES.every((role) => remaining[role] === 0)
  );
}

/** The smallest square that holds every piece and the squares next to them. */
function regionOfAction(positions: Position[], bottom: Color): Region {
  const cells = positions.flatMap(placedPieces).map(({ square }) => cellOf(square, bottom));
  if (cells.length === 0) return WHOLE_BOARD;
  const columns = spanOf(cells.map((cell) => cell.column));
  const rows = spanOf(cells.map((cell) => cell.row));
  const size = Math.max(SMALLEST_CROP, columns.length, rows.length);
  return size > LARGEST_CROP
    ? WHOLE_BOARD
    : { column: startOf(columns, size), row: startOf(rows, size), size };
}

interface Span {
  first: number;
  length: number;
}

function spanOf(indexes: number[]): Span {
  const first = Math.max(0, Math.min(...indexes) - 1);
  const last = Math.min(BOARD_SIZE - 1, Math.max(...indexes) + 1);
  return { first, length: last - first + 1 };
}

/** Centres a span in `size` cells without leaving the board. */
function startOf({ first, length }: Span, size: number): number {
  return Math.max(0, Math.min(BOARD_SIZE - size, first - Math.ceil((size - length) / 2)));
}
