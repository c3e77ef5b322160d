import { COLORS, fileOf, handOf, placedPieces, rankOf, type Position } from '@atamakin/shogi';

/**
 * Equal for a position, its mirror image and its shifts in any direction, and for no other
 * position. The move number plays no part.
 */
export function shapeKey(position: Position): string {
  const pieces = placedPieces(position);
  const files = pieces.map(({ square }) => fileOf(square));
  const topRank = Math.min(...pieces.map(({ square }) => rankOf(square)));
  const spellFrom = (edgeFile: number): string =>
    pieces
      .map(
        ({ square, color, role }) =>
          `${Math.abs(fileOf(square) - edgeFile)}${rankOf(square) - topRank}${color[0]}${role}`,
      )
      .sort()
      .join('');
  const [board] = [spellFrom(Math.min(...files)), spellFrom(Math.max(...files))].sort();
  const hands = COLORS.map((color) => Object.entries(handOf(position, color)).flat().join(''));
  return [board, position.turn, ...hands].join(' ');
}
