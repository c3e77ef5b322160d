// Says what a check before the last achieves.
import type { LocalizedText } from '@atamakin/models';
import { fileOf, isCheck, playMove, rankOf, unpromotedRole } from '@atamakin/shogi';
import type { Step } from '../../../soundness/steps';
import { kingOf, roleAt } from '../../board';
import { moveNames, pieceName, roleName, squareNames, type Say, type Facts } from '../../words';
import { canBeTaken, refute } from '../analysis/alternatives';
import {
  declinesPromotion,
  isCapture,
  isDoubleCheck,
  uncoveredChecker,
} from '../analysis/features';
import type { Sacrifice } from '../analysis/sacrifices';
import { moverOf, type Study } from '../analysis/study';
import { LINKS, OTHER_CHECKS, PLACES, REMARKS, SACRIFICES } from './phrases/checks';

function placeReachedBy({ before, after }: Step): keyof typeof PLACES {
  const [from, to] = [kingOf(before), kingOf(after)];
  if (fileOf(to) === 1 && rankOf(to) === 1) return 'corner';
  if (rankOf(to) < rankOf(from)) return rankOf(to) === 1 ? 'backRank' : 'back';
  if (fileOf(to) === 1 && fileOf(from) > 1) return 'edge';
  return rankOf(to) > rankOf(from) ? 'forward' : 'across';
}

/** The facts that hold for this check. Each phrase names only those that its case guarantees. */
export function checkFacts(check: Step, { steps }: Study): Facts {
  const { before, move, after, number } = check;
  const uncovered = uncoveredChecker(check);
  return {
    move: moveNames([check], steps[number - 2]?.move),
    piece: roleName(moverOf(check)),
    landed: roleName(roleAt(after, move.to)),
    square: squareNames(move.to),
    ...(move.kind === 'board' && {
      origin: squareNames(move.from),
      standing: pieceName(before, move.from),
    }),
    ...(uncovered !== undefined && { uncovered: pieceName(after, uncovered) }),
    ...(isCapture(check) && { taken: roleName(unpromotedRole(roleAt(before, move.to))) }),
  };
}

export function sacrificeFacts(
  { capture, captor, effects, freedMove }: Sacrifice,
  { steps }: Study,
): Facts {
  const later = effects[0]?.check;
  return {
    captor: roleName(captor),
    guard: pieceName(capture.before, capture.move.from),
    guardSquare: squareNames(capture.move.from),
    nextPiece: roleName(moverOf(steps[capture.number])),
    ...(later && { target: squareNames(later.move.to), laterPiece: roleName(moverOf(later)) }),
    ...(freedMove && { freed: moveNames([freedMove]) }),
  };
}

export function purposeOf({
  offer,
  captor,
  effects,
  freedMove,
}: Sacrifice): keyof typeof SACRIFICES {
  const kinds = effects.map(({ kind }) => kind);
  if (freedMove) return 'clearance';
  if (kinds.includes('blocksEscape'))
    return kinds.includes('dropsGuard') ? 'blocksAndDropsGuard' : 'blocksEscape';
  if (isCapture(offer)) return 'trade';
  return captor === 'king' ? 'decoy' : (kinds[0] ?? 'plain');
}

function kindOfOther(check: Step, reply: Step): keyof typeof OTHER_CHECKS {
  if (uncoveredChecker(check) !== undefined) return isDoubleCheck(check) ? 'double' : 'discovered';
  if (isCapture(check)) return 'capture';
  if (moverOf(reply) !== 'king') return 'blocked';
  if (isCapture(reply)) return 'abandoned';
  return canBeTaken(check) ? 'declined' : 'chase';
}

/** Says why the piece stays unpromoted, if it does. */
export function promotionRemarks(check: Step, say: Say): LocalizedText[] {
  const { before, move, left } = check;
  if (move.kind === 'drop' || !declinesPromotion(check)) return [];
  const piece = roleName(moverOf(check));
  const promoting = { ...move, promote: true };
  if (!isCheck(playMove(before, promoting))) return [say(REMARKS.promotionIsNoCheck, { piece })];
  const [, escape] = refute(before, promoting, left);
  return [say(REMARKS.promotionFails, { piece, escape: moveNames([escape], promoting) })];
}

export function describeCheck(check: Step, study: Study, say: Say): LocalizedText[] {
  const reply = study.steps[check.number];
  const facts = {
    ...checkFacts(check, study),
    reply: moveNames([reply], check.move),
    then: say(LINKS[Math.min(study.attacks.indexOf(check), LINKS.length - 1)], {}),
    place: say(PLACES[placeReachedBy(reply)], { square: squareNames(reply.move.to) }),
    ...(isCapture(reply) && { lost: pieceName(reply.before, reply.move.to) }),
  };
  const sacrifice = study.sacrifices.find(({ offer }) => offer === check);
  const sentence = sacrifice
    ? say(SACRIFICES[purposeOf(sacrifice)], { ...facts, ...sacrificeFacts(sacrifice, study) })
    : say(OTHER_CHECKS[kindOfOther(check, reply)], facts);
  const isHiddenCheck = sacrifice && uncoveredChecker(check) !== undefined;
  const remarks = isHiddenCheck
    ? [say(REMARKS[isDoubleCheck(check) ? 'double' : 'discovered'], facts)]
    : [];
  return [sentence, ...remarks, ...promotionRemarks(check, say)];
}
