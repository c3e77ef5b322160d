// The solver of a tesuji is always sente, so "ahead" is towards rank 1.
import {
  attackersOf,
  createPosition,
  fileOf,
  handOf,
  opposite,
  parseUsi,
  pieceAt,
  placedPieces,
  playMove,
  rankOf,
  squareAt,
  squareName,
  withPiece,
  type PlacedPiece,
  type Position,
  type Role,
  type Square,
} from '@atamakin/shogi';

export const LAST_RANK_OF_ENEMY_CAMP = 3;

export function isRook(role: Role): boolean {
  return role === 'rook' || role === 'dragon';
}

export function squareAhead(square: Square): Square {
  return squareAt(fileOf(square), rankOf(square) - 1);
}

/** Throws if the square is empty. */
export function pieceOn(position: Position, square: Square): PlacedPiece {
  const piece = pieceAt(position, square);
  if (!piece) throw new Error(`Expected a piece on ${squareName(square)}`);
  return { color: piece.color, role: piece.role, square };
}

export function guardsOf(position: Position, square: Square): PlacedPiece[] {
  return attackersOf(position, square, 'gote').map((guard) => pieceOn(position, guard));
}

/** The opponent's piece that the piece on `from` would attack if `front` stepped out of the way. */
export function pieceBehind(
  position: Position,
  from: Square,
  front: Square,
): PlacedPiece | undefined {
  const opened = withPiece(position, front, undefined);
  const attacks = (board: Position, square: Square): boolean =>
    attackersOf(board, square, 'sente').includes(from);
  return placedPieces(opened).find(
    ({ color, square }) =>
      color === 'gote' && attacks(opened, square) && !attacks(position, square),
  );
}

export function playUsi(position: Position, ...moves: string[]): Position {
  return moves.map(parseUsi).reduce(playMove, position);
}

/** Turns the board round if it is gote's move, so that the side to move is sente. */
export function asSente(position: Position): Position {
  if (position.turn === 'sente') return { ...position, moveNumber: 1 };
  return createPosition({
    pieces: placedPieces(position).map(({ color, role, square }) => ({
      color: opposite(color),
      role,
      square: turnedSquare(square),
    })),
    hands: { sente: handOf(position, 'gote'), gote: handOf(position, 'sente') },
  });
}

export function turnedSquare(square: Square): Square {
  return squareAt(10 - fileOf(square), 10 - rankOf(square));
}
