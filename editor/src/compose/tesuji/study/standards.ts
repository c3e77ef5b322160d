import { movedRole, type Move } from '@atamakin/shogi';
import { isMajor } from '../../board';
import type { Search } from '../engines/engines';
import type { Play, TesujiMotif } from '../techniques/technique';
import type { Standard } from './verdict';

/** Plays out the lines that an explanation quotes. */
export const NARRATOR: Search = { engine: 'gps', depth: 3 };

const JUDGES: Search[] = [
  { engine: 'fairy', depth: 11 },
  { engine: 'gps', depth: 4 },
];

/** These gain position more than material, so they seldom lead by the full margin. */
export function isQuietMotif(motif: TesujiMotif): boolean {
  return ['danglingPawn', 'joiningPawn', 'focalPawn', 'numbersAttack'].includes(motif);
}

export function differsOnlyInPromotion(first: Move, second: Move): boolean {
  return (
    first.kind === 'board' &&
    second.kind === 'board' &&
    first.from === second.from &&
    first.to === second.to
  );
}

export function firstMoveStandard(motif: TesujiMotif): Standard {
  return isQuietMotif(motif)
    ? { searches: JUDGES, margin: 150, mayAccept: () => true }
    : { searches: JUDGES, margin: 300, mayAccept: differsOnlyInPromotion };
}

/**
 * The app accepts no alternative after the first move. Leaving a pawn, bishop or rook unpromoted
 * only loses moves, so it is the one near rival that may fairly be marked wrong.
 */
export function laterMoveStandard({ position, move }: Play): Standard {
  const role = movedRole(position, move);
  const mustPromote = move.kind === 'board' && move.promote && (role === 'pawn' || isMajor(role));
  return {
    searches: JUDGES,
    margin: 150,
    mayAccept: mustPromote ? differsOnlyInPromotion : () => false,
  };
}
