import type { Motif } from '@atamakin/models';
import { fileOf, rankOf } from '@atamakin/shogi';
import { checkersOf, kingOf, roleAt } from '../../board';
import {
  declinesPromotion,
  isDistantDrop,
  isDoubleCheck,
  pinAfter,
  promotes,
  uncoveredChecker,
  usesOneGapDragon,
} from './features';
import type { Study } from './study';

/** Whether a gold mates from this many files beside the king and ranks in front of it. */
function goldMatesFrom({ mate: { after, move } }: Study, files: number, ranks: number): boolean {
  const king = kingOf(after);
  return (
    roleAt(after, move.to) === 'gold' &&
    Math.abs(fileOf(move.to) - fileOf(king)) === files &&
    rankOf(move.to) - rankOf(king) === ranks
  );
}

/** The rarer and more telling a technique, the earlier it stands. */
const DETECTORS: [Motif, (study: Study) => boolean][] = [
  ['clearance', ({ sacrifices }) => sacrifices.some(({ freedMove }) => freedMove)],
  ['doubleCheck', ({ attacks }) => attacks.some(isDoubleCheck)],
  [
    'discoveredCheck',
    ({ attacks }) =>
      attacks.some((step) => uncoveredChecker(step) !== undefined && !isDoubleCheck(step)),
  ],
  [
    'escapeBlock',
    ({ sacrifices }) =>
      sacrifices.some(({ effects }) => effects.some(({ kind }) => kind === 'blocksEscape')),
  ],
  ['nonPromotion', ({ attacks }) => attacks.some(declinesPromotion)],
  [
    'deflection',
    ({ sacrifices }) =>
      sacrifices.some(({ effects }) => effects.some(({ kind }) => kind !== 'blocksEscape')),
  ],
  ['oneGapDragon', ({ attacks }) => attacks.some(usesOneGapDragon)],
  ['pin', ({ attacks }) => attacks.some(pinAfter)],
  [
    'decoy',
    ({ sacrifices }) => sacrifices.some(({ captor, freedMove }) => captor === 'king' && !freedMove),
  ],
  ['distantDrop', ({ attacks }) => attacks.some(isDistantDrop)],
  ['sacrifice', ({ sacrifices }) => sacrifices.length > 0],
  [
    'knightMate',
    ({ mate: { after } }) =>
      checkersOf(after).every((square) => roleAt(after, square) === 'knight'),
  ],
  ['headGold', (study) => goldMatesFrom(study, 0, 1)],
  ['bellyGold', (study) => goldMatesFrom(study, 1, 0)],
  ['tailGold', (study) => goldMatesFrom(study, 0, -1)],
  ['promotion', ({ mate }) => promotes(mate)],
];

/**
 * The techniques that a sound tsume uses, the most telling first. There is always one: a mate that
 * shows none of the others is a protected piece standing next to the king.
 */
export function motifsOf(study: Study): Motif[] {
  const motifs = DETECTORS.filter(([, detect]) => detect(study)).map(([motif]) => motif);
  return motifs.length > 0 ? motifs : ['foothold'];
}
