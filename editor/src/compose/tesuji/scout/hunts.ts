import type { HandRole, Role } from '@atamakin/shogi';
import type { TesujiMotif } from '../techniques/technique';

/** How to look for one technique in a game. */
export interface Hunt {
  /** The pieces whose moves are looked at. */
  movers: Role[];
  /** One of these is traded first, so that the solver has it in hand. */
  trades: HandRole[];
  /** The share of variations in which both rooks have invaded. */
  invasions: number;
  /** The share of variations in which the opponent has no pawn in hand. */
  outOfPawns: number;
  /** What a rough count must promise, in pawns, before an engine is asked. */
  leastGain: number;
  /** How many variations of a game's positions are tried at most. */
  tries: number;
}

function huntWith(role: HandRole, leastGain: number, differences: Partial<Hunt> = {}): Hunt {
  const usual = { invasions: 0.1, outOfPawns: 0.2, tries: 1000 };
  return { movers: [role], trades: [role], leastGain, ...usual, ...differences };
}

const PAWN_AND_FOLLOWERS: HandRole[] = ['pawn', 'pawn', 'bishop', 'silver', 'knight'];

export const HUNTS: Record<TesujiMotif, Hunt> = {
  silverFork: huntWith('silver', 1),
  knightFork: huntWith('knight', 1),
  lanceSkewer: huntWith('lance', 4, { outOfPawns: 0.9 }),
  bishopFork: huntWith('bishop', 5, { tries: 400 }),
  kingRookFork: huntWith('bishop', 2),
  pin: huntWith('bishop', 2),
  crossRook: huntWith('rook', 4, { trades: ['pawn'], invasions: 0 }),
  strikingPawn: huntWith('pawn', 3, { trades: PAWN_AND_FOLLOWERS, invasions: 0.3, tries: 2000 }),
  danglingPawn: huntWith('pawn', 0, { invasions: 0, outOfPawns: 0.9 }),
  focalPawn: huntWith('pawn', 1, { trades: PAWN_AND_FOLLOWERS, tries: 3000 }),
  joiningPawn: huntWith('pawn', 2, {
    trades: ['pawn', 'silver'],
    invasions: 0,
    outOfPawns: 1,
    tries: 3000,
  }),
  numbersAttack: huntWith('pawn', 1, {
    movers: ['pawn', 'lance', 'knight', 'silver', 'bishop', 'rook'],
    trades: ['pawn', 'lance', 'knight', 'silver'],
    tries: 200,
  }),
};
