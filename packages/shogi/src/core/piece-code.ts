import { COLORS, ROLES, type Color, type Piece, type Role } from '../piece';

/** What a cell holds: `EMPTY`, `WALL`, or a side's flag joined to a kind, as in `GOTE | PAWN`. */
export type PieceCode = number;
/** `SENTE` or `GOTE`. */
export type Side = number;

export const PAWN = 1;
const LANCE = 2;
export const KNIGHT = 3;
const SILVER = 4;
const BISHOP = 5;
const ROOK = 6;
/** The kinds from `PAWN` to `GOLD` are those that a hand can hold. */
export const GOLD = 7;
export const KING = 8;
/** Added to a kind below `GOLD` when it promotes. */
export const PROMOTED = 8;
/** Masks any piece but a king down to the kind that its captor holds. */
export const HAND_KIND = 7;

export const SENTE = 16;
export const GOTE = 32;
/** `side ^ BOTH_SIDES` is the other side. */
export const BOTH_SIDES = 48;

export const EMPTY = 0;
/** A wall carries both flags, so `cell & side` alone says that the side cannot move there. */
export const WALL = 48;
export const PIECE_CODE_COUNT = 49;

export const SIDES: Readonly<Record<Color, Side>> = { sente: SENTE, gote: GOTE };

export const KINDS: Readonly<Record<Role, number>> = {
  pawn: PAWN,
  lance: LANCE,
  knight: KNIGHT,
  silver: SILVER,
  bishop: BISHOP,
  rook: ROOK,
  gold: GOLD,
  king: KING,
  promotedPawn: PAWN + PROMOTED,
  promotedLance: LANCE + PROMOTED,
  promotedKnight: KNIGHT + PROMOTED,
  promotedSilver: SILVER + PROMOTED,
  horse: BISHOP + PROMOTED,
  dragon: ROOK + PROMOTED,
};

export function encodePiece(color: Color, role: Role): PieceCode {
  return SIDES[color] | KINDS[role];
}

/** The 28 shared piece objects. */
export const ALL_PIECES: readonly Piece[] = COLORS.flatMap((color) =>
  ROLES.map((role) => ({ color, role })),
);

/** A table with an entry for every piece code. Codes that are no piece get `otherwise`. */
export function tableByPiece<T>(entryFor: (piece: Piece) => T, otherwise: T): readonly T[] {
  const table = Array.from({ length: PIECE_CODE_COUNT }, () => otherwise);
  for (const piece of ALL_PIECES) table[encodePiece(piece.color, piece.role)] = entryFor(piece);
  return table;
}

export const PIECE_BY_CODE = tableByPiece<Piece | undefined>((piece) => piece, undefined);
