// Which piece an edit puts on the board, and where.
import {
  fileOf,
  isOnBoard,
  MOVEMENTS,
  rankOf,
  squareAt,
  type Color,
  type HandRole,
  type PlacedPiece,
  type Role,
  type Square,
} from '@atamakin/shogi';
import { ATTACKER, DEFENDER, isRanging } from '../../board';
import type { Random } from '../../random';
import { looksOdd } from '../analysis/naturalness';
import type { Sketch } from './sketch';

function oddsOf<Name extends Role>(weights: Partial<Record<Name, number>>): [Name, number][] {
  return Object.entries(weights) as [Name, number][];
}

export const BOARD_ODDS: Record<Color, [Role, number][]> = {
  [ATTACKER]: oddsOf({
    pawn: 3,
    promotedPawn: 2,
    lance: 2,
    knight: 3,
    silver: 4,
    gold: 3,
    bishop: 3,
    rook: 3,
    horse: 3,
    dragon: 3,
  }),
  [DEFENDER]: oddsOf({
    pawn: 6,
    lance: 2,
    knight: 3,
    silver: 3,
    gold: 3,
    bishop: 1.5,
    rook: 1.5,
    horse: 0.5,
    dragon: 0.3,
    promotedPawn: 0.3,
  }),
};
export const HAND_ODDS = oddsOf<HandRole>({
  pawn: 1.5,
  lance: 2,
  knight: 3,
  silver: 4,
  gold: 4,
  bishop: 2,
  rook: 2,
});

export function squareNear(centre: Square, reach: number, random: Random): Square {
  const [file, rank] = [fileOf(centre), rankOf(centre)].map((line) =>
    random.between(Math.max(line - reach, 1), Math.min(line + reach, 9)),
  );
  return squareAt(file, rank);
}

export function pieceNear(king: Square, color: Color, random: Random): PlacedPiece {
  const role = random.weighted(BOARD_ODDS[color]);
  const square = squareNear(king, isRanging(role) || role === 'knight' ? 3 : 2, random);
  const piece = { color, role, square };
  return looksOdd(piece) && random.chance(0.8) ? pieceNear(king, color, random) : piece;
}

/** A square from which the piece could reach its own, were the board empty. */
export function pickOrigin(
  { color, role, square }: PlacedPiece,
  random: Random,
): Square | undefined {
  const { steps, slides } = MOVEMENTS[role];
  const direction = random.pick([...steps, ...slides]);
  const reach =
    (slides.includes(direction) ? random.between(1, 3) : 1) * (color === ATTACKER ? 1 : -1);
  const file = fileOf(square) + direction.right * reach;
  const rank = rankOf(square) + direction.forward * reach;
  return isOnBoard(file, rank) ? squareAt(file, rank) : undefined;
}

/** Changes nothing if the piece's square is taken. */
export function withAdded(sketch: Sketch, piece: PlacedPiece): Sketch {
  const isTaken = sketch.pieces.some(({ square }) => square === piece.square);
  return isTaken ? sketch : { ...sketch, pieces: [...sketch.pieces, piece] };
}

export function withPieceOn(sketch: Sketch, color: Color, square: Square, random: Random): Sketch {
  const piece = { color, role: random.weighted(BOARD_ODDS[color]), square };
  return looksOdd(piece) ? sketch : withAdded(sketch, piece);
}

export function withWatchOver(
  sketch: Sketch,
  color: Color,
  target: Square,
  random: Random,
): Sketch {
  const role = random.weighted(BOARD_ODDS[color]);
  const square = pickOrigin({ color, role, square: target }, random);
  if (square === undefined || looksOdd({ color, role, square })) return sketch;
  return withAdded(sketch, { color, role, square });
}
