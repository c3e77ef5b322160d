/**
 * A `fault` spoils any tsume. A `departure` breaks a rule of our own that published books do not
 * keep, so it is only a remark on a licensed problem.
 */
export type Severity = 'fault' | 'departure';

const SEVERITIES = {
  unreadable: 'fault',
  illegalPosition: 'fault',
  defenderHand: 'fault',
  wrongLength: 'fault',
  illegalMove: 'fault',
  notCheck: 'fault',
  notCheckmate: 'fault',
  leftoverPiece: 'fault',
  notForced: 'fault',
  shorterMate: 'fault',
  notLongestDefence: 'fault',
  secondAnswer: 'fault',
  slowerMate: 'fault',
  /** The solver ran out of nodes. */
  unproved: 'fault',
  lastMoveChoice: 'departure',
  promotionChoice: 'departure',
  futileInterposition: 'departure',
  needlessPiece: 'departure',
} satisfies Record<string, Severity>;

export type FlawKind = keyof typeof SEVERITIES;

export interface Flaw {
  kind: FlawKind;
  severity: Severity;
  /** One sentence for editors, with moves in USI as the collection file has them. */
  message: string;
  /** The other moves that mate in time, in USI: what `altFirstMoves` would have to list. */
  alternatives: string[];
}

export function flaw(kind: FlawKind, message: string, alternatives: string[] = []): Flaw {
  return { kind, severity: SEVERITIES[kind], message, alternatives };
}
