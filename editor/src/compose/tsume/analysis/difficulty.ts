import { checkingMoves, legalMoves, placedPieces } from '@atamakin/shogi';
import { numberedStepsOf, type Step } from '../../../soundness/steps';
import { isMajor } from '../../board';
import { canBeTaken } from './alternatives';
import { declinesPromotion, isDistantDrop, pinAfter, uncoveredChecker } from './features';
import { moverOf, type Study } from './study';

/** How hard one move is to find: how much else there is to try, and how unlikely it looks. */
function obscurityOf(step: Step): number {
  const checks = checkingMoves(step.before).flatMap((check) =>
    numberedStepsOf(step.before, [check]),
  );
  const safeChecks = checks.filter((check) => !canBeTaken(check));
  const replies = legalMoves(step.after).filter(({ kind }) => kind === 'board');
  return (
    Math.log2(checks.length) +
    Math.log2(1 + safeChecks.length) +
    replies.length * 0.7 +
    (step.move.kind === 'board' ? 1 : 0) +
    (canBeTaken(step) && isMajor(moverOf(step)) ? 1.5 : 0) +
    (moverOf(step) === 'gold' ? 0 : 0.5) +
    (declinesPromotion(step) ? 1.5 : 0) +
    (isDistantDrop(step) ? 1 : 0) +
    (uncoveredChecker(step) === undefined ? 0 : 1.5) +
    (pinAfter(step) ? 2 : 0)
  );
}

/** An estimate that orders problems of one length from easy to hard. The key move counts double. */
export function difficultyOf({ start, attacks }: Study): number {
  const [key, ...later] = attacks.map(obscurityOf);
  return later.reduce(
    (total, obscurity) => total + obscurity,
    key * 2 + placedPieces(start).length,
  );
}
