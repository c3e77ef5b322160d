import type { Move, PlacedPiece, Position, Square } from '@atamakin/shogi';

/** A position with sente to move, and the one fact about its past that a technique depends on. */
export interface Scene {
  position: Position;
  /** Where the opponent's pawn has just taken a pawn, if one has. */
  pawnTakenOn?: Square;
}

/** A move of the solver's, as the detectors look at it. */
export interface Play extends Scene {
  move: Move;
  after: Position;
  /** The piece that moved, as it stands afterwards. */
  piece: PlacedPiece;
}

/** Two threats at once. A king comes first, and so does the nearer of two pieces on a line. */
export interface DoubleAttack {
  family: 'doubleAttack';
  motif:
    | 'kingRookFork'
    | 'silverFork'
    | 'knightFork'
    | 'bishopFork'
    | 'crossRook'
    | 'lanceSkewer'
    | 'pin';
  targets: [PlacedPiece, PlacedPiece];
}

/** A pawn dropped to draw one of the `takers`, cheapest first, from its post. */
export interface Offer {
  family: 'offer';
  motif: 'strikingPawn' | 'focalPawn' | 'joiningPawn';
  takers: PlacedPiece[];
}

/** More attackers than defenders on one square. The piece that moved counts as an attacker. */
export interface Numbers {
  family: 'numbers';
  motif: 'numbersAttack';
  square: Square;
  attackers: number;
  defenders: number;
}

export interface DanglingPawn {
  family: 'danglingPawn';
  motif: 'danglingPawn';
}

export type Technique = DoubleAttack | Offer | Numbers | DanglingPawn;
export type TesujiMotif = Technique['motif'];
