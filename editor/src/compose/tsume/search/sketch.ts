import {
  createPosition,
  fileOf,
  placedPieces,
  rankOf,
  whyIllegalPosition,
  withRemainingPieces,
  type HandRole,
  type PlacedPiece,
  type Position,
  type Square,
} from '@atamakin/shogi';
import { ATTACKER, heldRoles } from '../../board';
import { isCompact } from '../analysis/quality';

/** A diagram being worked on. The defending king is its first piece. */
export interface Sketch {
  pieces: readonly PlacedPiece[];
  /** The attacker's. The defender holds whatever is left. */
  hand: readonly HandRole[];
}

export function sketchOf(position: Position): Sketch {
  return {
    pieces: placedPieces(position).sort(
      (a, b) => Number(b.role === 'king') - Number(a.role === 'king'),
    ),
    hand: heldRoles(position),
  };
}

export function kingIn({ pieces }: Sketch): Square {
  return pieces[0].square;
}

/** Undefined unless the diagram is legal and compact, with the king at the top right as in books. */
export function positionOf(sketch: Sketch, length: number): Position | undefined {
  const { pieces } = sketch;
  const king = kingIn(sketch);
  if (fileOf(king) > 5 || rankOf(king) > 4 || !isCompact(pieces, length)) return undefined;
  if (new Set(pieces.map(({ square }) => square)).size < pieces.length) return undefined;
  const hand: Partial<Record<HandRole, number>> = {};
  for (const role of sketch.hand) hand[role] = (hand[role] ?? 0) + 1;
  const position = createPosition({ pieces, hands: { [ATTACKER]: hand } });
  return whyIllegalPosition(position) ? undefined : withRemainingPieces(position);
}
