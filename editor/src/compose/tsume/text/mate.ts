// Says why the last move is mate.
import type { LocalizedText } from '@atamakin/models';
import type { Step } from '../../../soundness/steps';
import { roleAt } from '../../board';
import { pieceName, roleName, squareNames, type Say, type Facts } from '../../words';
import {
  isDoubleCheck,
  pinAfter,
  promotes,
  supporterOf,
  usesOneGapDragon,
} from '../analysis/features';
import { flightsByCoverer } from '../analysis/flights';
import { motifsOf } from '../analysis/motifs';
import type { Study } from '../analysis/study';
import { checkFacts, promotionRemarks } from './checks';
import { GOLD_PATTERNS, MATES, NETS } from './phrases/mates';

export function pinFacts(check: Step): Facts {
  const pin = pinAfter(check);
  return pin
    ? { pinned: pieceName(check.after, pin.pinned), pinner: pieceName(check.after, pin.pinner) }
    : {};
}

function kindOfMate(mate: Step, isNamedGold: boolean): keyof typeof MATES {
  if (isDoubleCheck(mate)) return 'double';
  if (pinAfter(mate)) return usesOneGapDragon(mate) ? 'oneGapDragon' : 'pin';
  if (supporterOf(mate) === undefined)
    return roleAt(mate.after, mate.move.to) === 'knight' ? 'knight' : 'plain';
  if (isNamedGold) return 'namedGold';
  return promotes(mate) ? 'promoted' : 'supported';
}

export function describeMate(study: Study, say: Say): LocalizedText[] {
  const { mate } = study;
  const supporter = supporterOf(mate);
  const pattern = motifsOf(study)
    .map((motif) => GOLD_PATTERNS[motif])
    .find(Boolean);
  const facts = {
    ...checkFacts(mate, study),
    ...pinFacts(mate),
    ...(supporter !== undefined && { supporter: pieceName(mate.after, supporter) }),
    ...(pattern && { pattern }),
  };
  return [
    say(MATES[kindOfMate(mate, pattern !== undefined)], facts),
    ...promotionRemarks(mate, say),
  ];
}

/** Who covers the squares around the king: the mating piece if it does, or else a helper. */
export function describeNet({ mate }: Study, say: Say): LocalizedText[] {
  const { after, move } = mate;
  const covered = flightsByCoverer(mate);
  const [coverer] = covered.has(move.to) ? [move.to] : covered.keys();
  const flights = covered.get(coverer);
  if (!flights) return [];
  const facts = {
    flights: squareNames(...flights),
    coverer: roleName(roleAt(after, coverer)),
    helper: pieceName(after, coverer),
  };
  if (coverer === move.to) return [say(NETS.byMater, facts)];
  const wasJustNamed = coverer === supporterOf(mate) && !pinAfter(mate) && !isDoubleCheck(mate);
  return [say(wasJustNamed ? NETS.bySupporter : NETS.byHelper, facts)];
}
