import {
  attackersOf,
  boardMove,
  isLegalMove,
  pieceAt,
  placedPieces,
  playMove,
  promotionChoice,
  withPiece,
  withTurn,
  type BoardMove,
  type Color,
  type Move,
  type Position,
  type Role,
  type Square,
} from '@atamakin/shogi';

/** The usual teaching values, in pawns. */
export const VALUES: Readonly<Record<Role, number>> = {
  pawn: 1,
  lance: 3,
  knight: 4,
  silver: 5,
  gold: 6,
  bishop: 8,
  rook: 10,
  promotedPawn: 3,
  promotedLance: 4,
  promotedKnight: 5,
  promotedSilver: 5,
  horse: 10,
  dragon: 12,
  king: 100,
};

export function valueOn(position: Position, square: Square): number {
  const piece = pieceAt(position, square);
  return piece ? VALUES[piece.role] : 0;
}

/** The legal captures on the square, cheapest piece first. A piece promotes if it can. */
export function capturesOn(position: Position, square: Square): BoardMove[] {
  return attackersOf(position, square, position.turn)
    .sort((first, second) => valueOn(position, first) - valueOn(position, second))
    .map((from) =>
      boardMove(from, square, promotionChoice(position, from, square) !== 'impossible'),
    )
    .filter((move) => isLegalMove(position, move));
}

/** What the side to move wins by trading on the square for as long as that pays. */
export function gainOn(position: Position, square: Square): number {
  const [cheapest] = capturesOn(position, square);
  return cheapest ? Math.max(0, gainOf(position, cheapest)) : 0;
}

/** What the move wins once the trades on its square are over. Negative for a sacrifice. */
export function gainOf(position: Position, move: Move): number {
  return valueOn(position, move.to) - gainOn(playMove(position, move), move.to);
}

/** How many of the colour's pieces bear on the square, those lined up behind others included. */
export function forceOn(position: Position, square: Square, color: Color): number {
  const [front] = attackersOf(position, square, color);
  if (front === undefined) return 0;
  return 1 + forceOn(withPiece(position, front, undefined), square, color);
}

/** How many pieces of either side could be taken at a profit, pawns and one square aside. */
export function hangingCount(position: Position, except: Square): number {
  const takers = { sente: withTurn(position, 'gote'), gote: withTurn(position, 'sente') };
  return placedPieces(position).filter(
    ({ color, role, square }) =>
      role !== 'pawn' && square !== except && gainOn(takers[color], square) > 0,
  ).length;
}
