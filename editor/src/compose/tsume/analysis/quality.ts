import type { Motif } from '@atamakin/models';
import {
  attacksFrom,
  checkingMoves,
  fileOf,
  legalMoves,
  placedPieces,
  rankOf,
  type PlacedPiece,
  type Position,
  type Square,
} from '@atamakin/shogi';
import type { Step } from '../../../soundness/steps';
import { ATTACKER, DEFENDER, distance, isMajor, kingOf } from '../../board';
import { forbiddenPawnDrop, isCapture } from './features';
import { clutterOf } from './naturalness';
import { offersIn, type Sacrifice } from './sacrifices';
import type { Study } from './study';

const FRAME = 6;

/** At most 8 pieces on the board, 10 from five moves up, all within 6×6. */
export function isCompact(pieces: readonly PlacedPiece[], length: number): boolean {
  return (
    pieces.length <= (length >= 5 ? 10 : 8) &&
    [fileOf, rankOf].every((lineOf) => {
      const lines = pieces.map(({ square }) => lineOf(square));
      return Math.max(...lines) - Math.min(...lines) < FRAME;
    })
  );
}

/** Whether the attacker gets a piece in return, by the offer itself or by taking its captor. */
function isExchange(offer: Step, steps: Step[]): boolean {
  return isCapture(offer) || steps[offer.number + 1].move.to === offer.move.to;
}

/**
 * Four checks to choose from, no capture on the first move, and a sacrifice from three moves up,
 * two from seven.
 */
export function isGoodLine(steps: Step[]): boolean {
  const sacrificesNeeded = [3, 7].filter((length) => steps.length >= length).length;
  return (
    !isCapture(steps[0]) &&
    offersIn(steps).filter((offer) => !isExchange(offer, steps)).length >= sacrificesNeeded &&
    checkingMoves(steps[0].before).length >= 4
  );
}

function guardsIn(position: Position): number {
  return placedPieces(position).filter(({ color, role }) => color === DEFENDER && role !== 'king')
    .length;
}

/** A good line on a compact diagram, with two defenders besides the king from three moves up. */
export function isGood(steps: Step[]): boolean {
  const start = steps[0].before;
  return (
    isCompact(placedPieces(start), steps.length) &&
    (steps.length === 1 || guardsIn(start) >= 2) &&
    isGoodLine(steps)
  );
}

const MOTIF_CHARM: Partial<Record<Motif, number>> = {
  clearance: 2.5,
  escapeBlock: 1.5,
  deflection: 1,
  nonPromotion: 1,
  doubleCheck: 1,
  pin: 1,
  distantDrop: 1,
  discoveredCheck: 0.5,
  knightMate: 0.5,
  decoy: 0.5,
};

/** How pleasing a problem is likely to be. It ranks problems of one length and has no unit. */
export function charmOf(study: Study, motifs: Motif[]): number {
  const { start, key, attacks, sacrifices } = study;
  const points = [
    ...sacrifices.map(sacrificeCharm),
    ...motifs.map((motif) => MOTIF_CHARM[motif] ?? 0),
    Math.min(legalMoves(key.after).length, 3) * 0.7,
    forbiddenPawnDrop(start) ? 3 : 0,
    attacks.filter(isCapture).length * -1.5,
    bystandersIn(study.mate.after) * -1.5,
    diagramCharm(placedPieces(start), kingOf(start)),
    // With one move to find, it is the guards that make the other checks worth reading.
    attacks.length === 1 ? guardsIn(start) * 0.7 : 0,
  ];
  return points.reduce((total, point) => total + point);
}

function sacrificeCharm({ role, offer, captor, effects, freedMove }: Sacrifice): number {
  const hasClearPurpose = captor === 'king' || effects.length > 0 || freedMove !== undefined;
  if (isCapture(offer) || !hasClearPurpose) return 0;
  return 1.5 + (isMajor(role) ? 0.7 : 0) + (offer.move.kind === 'board' ? 0.5 : 0);
}

/** Attackers that touch nothing around the mated king. */
function bystandersIn(end: Position): number {
  const king = kingOf(end);
  return placedPieces(end).filter(
    ({ color, square }) =>
      color === ATTACKER && attacksFrom(end, square).every((to) => distance(to, king) > 1),
  ).length;
}

/** Rewards a light, close diagram that could have come from a game. */
export function diagramCharm(pieces: readonly PlacedPiece[], king: Square): number {
  const attackers = pieces.filter(({ color }) => color === ATTACKER).length;
  const majors = pieces.filter(({ role }) => isMajor(role)).length;
  const costs = [
    ...pieces.map(clutterOf),
    ...pieces.map(({ square }) => Math.max(distance(square, king) - 2, 0) * 0.2),
    Math.max(attackers - 2, 0) * 0.5,
    Math.max(majors - 2, 0) * 0.7,
    Math.max(rankOf(king) - 3, 0) * 0.7,
  ];
  return -costs.reduce((total, cost) => total + cost);
}
