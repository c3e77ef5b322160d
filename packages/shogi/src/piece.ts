export type Color = 'sente' | 'gote';

export type HandRole = 'rook' | 'bishop' | 'gold' | 'silver' | 'knight' | 'lance' | 'pawn';

export type PromotedRole =
  'dragon' | 'horse' | 'promotedSilver' | 'promotedKnight' | 'promotedLance' | 'promotedPawn';

export type Role = 'king' | HandRole | PromotedRole;

export interface Piece {
  readonly color: Color;
  readonly role: Role;
}

export const COLORS: readonly Color[] = ['sente', 'gote'];

/** Strongest first, the order in which a hand is written and shown. */
export const HAND_ROLES: readonly HandRole[] = [
  'rook',
  'bishop',
  'gold',
  'silver',
  'knight',
  'lance',
  'pawn',
];

export const ROLES: readonly Role[] = [
  'king',
  ...HAND_ROLES,
  'dragon',
  'horse',
  'promotedSilver',
  'promotedKnight',
  'promotedLance',
  'promotedPawn',
];

/** How many of each piece a shogi set holds, besides the kings. */
export const PIECES_IN_SET: Readonly<Record<HandRole, number>> = {
  rook: 2,
  bishop: 2,
  gold: 4,
  silver: 4,
  knight: 4,
  lance: 4,
  pawn: 18,
};

/** The letters of SFEN, USI and Western notation. */
export const ROLE_LETTERS: Readonly<Record<Role, string>> = {
  king: 'K',
  rook: 'R',
  bishop: 'B',
  gold: 'G',
  silver: 'S',
  knight: 'N',
  lance: 'L',
  pawn: 'P',
  dragon: '+R',
  horse: '+B',
  promotedSilver: '+S',
  promotedKnight: '+N',
  promotedLance: '+L',
  promotedPawn: '+P',
};

const PROMOTIONS: Partial<Record<Role, PromotedRole>> = {
  rook: 'dragon',
  bishop: 'horse',
  silver: 'promotedSilver',
  knight: 'promotedKnight',
  lance: 'promotedLance',
  pawn: 'promotedPawn',
};

export function opposite(color: Color): Color {
  return color === 'sente' ? 'gote' : 'sente';
}

/** What the role turns into, or undefined if it cannot promote. */
export function promotedRole(role: Role): PromotedRole | undefined {
  return PROMOTIONS[role];
}

/** The role on the piece's front face, which is what its captor gets to hold. */
export function unpromotedRole(role: Role): HandRole | 'king' {
  return HAND_ROLES.find((front) => front === role || PROMOTIONS[front] === role) ?? 'king';
}

export function isPromoted(role: Role): role is PromotedRole {
  return ROLE_LETTERS[role].startsWith('+');
}
