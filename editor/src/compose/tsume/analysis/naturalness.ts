import {
  fileOf,
  isPromoted,
  parseSquare,
  rankOf,
  type PlacedPiece,
  type Role,
} from '@atamakin/shogi';
import { DEFENDER, isMajor } from '../../board';

const HOME_SQUARES: [Role, string][] = [
  ['pawn', '1c 2c 3c 4c 5c 1d 2d 3d 4d'],
  ['lance', '1a 1b'],
  ['knight', '2a 3c'],
  ['silver', '3a 2b 3b 4b 2c 3c 4c'],
  ['gold', '4a 3a 3b 4b 5b 2b 4c'],
  ['bishop', '2b 3a 3c 4b'],
  ['rook', '2b 3b 4b 5b 4a 5a'],
];

/** Where real games leave the defenders of a king that has castled towards file 1. */
export const HOME_DEFENDERS: PlacedPiece[] = HOME_SQUARES.flatMap(([role, names]) =>
  names.split(' ').map((name) => ({ color: DEFENDER, role, square: parseSquare(name) })),
);

function isAtHome({ color, role, square }: PlacedPiece): boolean {
  return (
    color === DEFENDER &&
    HOME_DEFENDERS.some((home) => home.role === role && home.square === square)
  );
}

/** Whether a player would wonder how the piece ever got there. */
export function looksOdd({ color, role, square }: PlacedPiece): boolean {
  const rank = rankOf(square);
  if (color !== DEFENDER) return role === 'lance' && rank <= 2;
  switch (role) {
    case 'pawn':
      return rank === 1;
    case 'lance':
      return fileOf(square) !== 1 && rank > 1;
    case 'gold':
    case 'silver':
    case 'knight':
      return rank >= 5;
    case 'promotedPawn':
    case 'dragon':
      return rank <= 4;
    default:
      return false;
  }
}

/** How much the piece weighs on the eye. A defender at home makes a diagram easier to take in. */
export function clutterOf(piece: PlacedPiece): number {
  if (isAtHome(piece)) return isMajor(piece.role) ? 0.1 : -0.2;
  if (looksOdd(piece)) return 1.9;
  if (piece.color !== DEFENDER) return isMajor(piece.role) ? 0.5 : 0.3;
  if (isPromoted(piece.role)) return 0.9;
  return ['pawn', 'silver', 'gold'].includes(piece.role) ? 0.35 : 0.6;
}
