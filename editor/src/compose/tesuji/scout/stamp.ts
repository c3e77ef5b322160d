import {
  fileOf,
  handCount,
  isOnBoard,
  parseSquare,
  pieceAt,
  placedPieces,
  rankOf,
  ROLE_LETTERS,
  ROLES,
  squareAt,
  withHandCount,
  withPiece,
  type PlacedPiece,
  type Position,
  type Role,
} from '@atamakin/shogi';
import { bestBy } from '../../best-by';
import { distance } from '../../board';
import type { Random } from '../../random';
import { intoHand } from './variations';

/** The few pieces that a textbook technique needs, and the files that hold no other pawn. */
export interface Pattern {
  pieces: PlacedPiece[];
  openFiles: number[];
}

/** How far a piece may be carried, so that the position keeps the look of its opening. */
const REACH: Partial<Record<Role, number>> = {
  king: 1,
  gold: 2,
  silver: 3,
  knight: 0,
  bishop: 8,
  rook: 8,
  dragon: 8,
};

/** Reads text such as "R2h g3b |2": sente's rook, gote's gold, and an open file 2. */
export function parsePattern(text: string): Pattern {
  const words = text.split(' ');
  return {
    pieces: words.filter((word) => !word.startsWith('|')).map(parsePiece),
    openFiles: words.filter((word) => word.startsWith('|')).map((word) => Number(word[1])),
  };
}

function parsePiece(word: string): PlacedPiece {
  const letters = word.slice(0, -2);
  const role = ROLES.find((candidate) => ROLE_LETTERS[candidate] === letters.toUpperCase());
  if (!role) throw new Error(`"${word}" does not start with a piece's letter`);
  const color = letters === ROLE_LETTERS[role] ? 'sente' : 'gote';
  return { color, role, square: parseSquare(word.slice(-2)) };
}

/** The pattern as it is, mirrored or on other files. */
export function relocated(pattern: Pattern, random: Random): Pattern {
  const shift = random.chance(0.5) ? 0 : random.between(1, 3);
  const isMirrored = random.chance(0.5);
  const moved = (file: number): number => (isMirrored ? 10 - file - shift : file + shift);
  if (pattern.pieces.some(({ square }) => !isOnBoard(moved(fileOf(square)), 1))) return pattern;
  return {
    pieces: pattern.pieces.map((piece) => ({
      ...piece,
      square: squareAt(moved(fileOf(piece.square)), rankOf(piece.square)),
    })),
    openFiles: pattern.openFiles.map(moved),
  };
}

/** Moves the position's own pieces into the pattern. Undefined if one is too far or in the way. */
export function stamp(start: Position, { pieces, openFiles }: Pattern): Position | undefined {
  let position = placedPieces(start)
    .filter(({ role, square }) => role === 'pawn' && openFiles.includes(fileOf(square)))
    .reduce(intoHand, start);
  for (const [index, piece] of pieces.entries()) {
    const lifted = withOneLifted(position, piece, pieces.slice(0, index));
    if (!lifted || pieceAt(lifted, piece.square)) return undefined;
    position = withPiece(lifted, piece.square, piece);
  }
  return position;
}

/** Takes the nearest such piece off the board, or else one out of the hand. */
function withOneLifted(
  position: Position,
  { color, role, square }: PlacedPiece,
  settled: PlacedPiece[],
): Position | undefined {
  const isInReach = (other: PlacedPiece): boolean =>
    role === 'pawn'
      ? fileOf(other.square) === fileOf(square)
      : distance(other.square, square) <= (REACH[role] ?? 0);
  const candidates = placedPieces(position).filter(
    (other) =>
      other.color === color &&
      other.role === role &&
      isInReach(other) &&
      !settled.some((piece) => piece.square === other.square),
  );
  const nearest = bestBy(candidates, (other) => -distance(other.square, square));
  if (nearest) return withPiece(position, nearest.square, undefined);
  if (role !== 'pawn' && role !== 'bishop') return undefined;
  const held = handCount(position, color, role);
  return held > 0 ? withHandCount(position, color, role, held - 1) : undefined;
}
