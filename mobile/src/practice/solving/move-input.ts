// Turns taps and drags into moves.
import {
  boardMove,
  dropMove,
  pieceAt,
  promotionChoice,
  whyIllegalMove,
  type BoardMove,
  type HandRole,
  type IllegalMoveReason,
  type Move,
  type Position,
  type Square,
} from '@atamakin/shogi';

/** A square, or a piece in the learner's hand. */
export type Spot = Square | HandRole;

/** `hidden` stands for every rule while the pieces are hidden, since a rule's name is a clue. */
export type Refusal = IllegalMoveReason | 'hidden';

export type Intent =
  | { readonly kind: 'none' }
  | { readonly kind: 'select'; readonly origin: Spot }
  | { readonly kind: 'askPromotion'; readonly move: BoardMove }
  | { readonly kind: 'refuse'; readonly reason: Refusal; readonly to: Square }
  | { readonly kind: 'play'; readonly move: Move };

/** The position, and whether the learner can see it. */
export interface Sight {
  readonly position: Position;
  readonly hidden: boolean;
}

export function isInHand(spot: Spot): spot is HandRole {
  return typeof spot === 'string';
}

export function originOf(move: Move): Spot {
  return move.kind === 'drop' ? move.role : move.from;
}

/** On a hidden board every spot can be picked, so picking tells nothing of what is there. */
export function canPick({ position, hidden }: Sight, spot: Spot): boolean {
  return hidden || isInHand(spot) || pieceAt(position, spot)?.color === position.turn;
}

export function readTap(sight: Sight, selected: Spot | undefined, tapped: Spot): Intent {
  if (tapped === selected) return { kind: 'none' };
  const pick: Intent = canPick(sight, tapped)
    ? { kind: 'select', origin: tapped }
    : { kind: 'none' };
  if (selected === undefined || isInHand(tapped)) return pick;
  const picksAnother = !sight.hidden && pick.kind === 'select';
  return picksAnother ? pick : readMove(sight, selected, tapped);
}

/** A forced promotion is automatic, and an illegal move is refused before any question. */
export function readMove({ position, hidden }: Sight, origin: Spot, to: Square): Intent {
  const choice = isInHand(origin) ? 'impossible' : promotionChoice(position, origin, to);
  const move = isInHand(origin) ? dropMove(origin, to) : boardMove(origin, to, choice === 'forced');
  const reason = whyIllegalMove(position, move);
  if (reason) return { kind: 'refuse', reason: hidden ? 'hidden' : reason, to };
  if (move.kind === 'board' && choice === 'optional') return { kind: 'askPromotion', move };
  return { kind: 'play', move };
}
