import { attackersOf, attacksFrom, pieceAt, withPiece, type Square } from '@atamakin/shogi';
import type { Step } from '../../../soundness/steps';
import { ATTACKER, kingOf } from '../../board';

/** For each attacker's square, the empty squares beside the mated king that it alone covers. */
export function flightsByCoverer({ after }: Step): Map<Square, Square[]> {
  const king = kingOf(after);
  // Lifting the king lets a ranging check reach the square behind it.
  const lifted = withPiece(after, king, undefined);
  const flights = new Map<Square, Square[]>();
  for (const square of attacksFrom(after, king).filter((to) => !pieceAt(after, to))) {
    const [coverer, ...others] = attackersOf(lifted, square, ATTACKER);
    if (others.length === 0) flights.set(coverer, [...(flights.get(coverer) ?? []), square]);
  }
  return flights;
}
