// The roads not taken: the wrong check that tempts most, and the defence that a solver worries about.
import {
  checkingMoves,
  findDefence,
  findMate,
  isCheckmate,
  isSameMove,
  legalMoves,
  playMove,
  type Move,
  type Position,
} from '@atamakin/shogi';
import { isSameRoute } from '../../../soundness/proof-flaws';
import { numberedStepsOf, type Step } from '../../../soundness/steps';
import { bestBy } from '../../best-by';
import { distance, kingOf, originOf } from '../../board';
import { declinesPromotion, isCapture } from './features';
import type { Study } from './study';

/** A refutation is looked for this much deeper first, so that it is no mere delay. */
const REFUTATION_MARGIN = 4;

export function canBeTaken({ after, move }: Step): boolean {
  return legalMoves(after).some(({ to }) => to === move.to);
}

/** The check and a reply after which there is no mate within `movesLeft`, the check included. */
export function refute(position: Position, check: Move, movesLeft: number): Step[] {
  for (const margin of [REFUTATION_MARGIN, 0]) {
    const defence = findDefence(playMove(position, check), { maxLength: movesLeft - 1 + margin });
    if (defence.status === 'escapes') return numberedStepsOf(position, [check, defence.reply]);
  }
  throw new Error('The problem is unsound: a second check mates in time');
}

/** Players try safe, close checks that nearly work, and the solution's moves in the wrong order. */
function temptationOf(check: Move, { start, key, attacks }: Study): number {
  const [step] = numberedStepsOf(start, [check]);
  const escapes = legalMoves(step.after).filter(
    (reply) =>
      reply.kind === 'board' &&
      findMate(playMove(step.after, reply), { maxLength: key.left - 2 }).status !== 'mate',
  );
  return (
    (canBeTaken(step) ? 0 : 4) +
    (isSameRoute(check, key.move) ? 4 : 0) +
    (attacks.some(({ move }) => isSameMove(move, check)) ? 4.5 : 0) +
    (isCapture(step) ? 1 : 0) -
    (declinesPromotion(step) ? 3 : 0) -
    distance(check.to, kingOf(start)) -
    escapes.length * 1.5
  );
}

/** The most tempting wrong first move and its refutation. Undefined if the key is the only check. */
export function temptingMiss(study: Study): Step[] | undefined {
  const { start, key } = study;
  const others = checkingMoves(start).filter((check) => !isSameMove(check, key.move));
  const tempting = bestBy(others, (check) => temptationOf(check, study));
  return tempting && refute(start, tempting, key.left);
}

/** The most natural other reply to the key, played on to mate. It starts with the key itself. */
export function sideline({ start, key, steps }: Study): Step[] | undefined {
  const lines = legalMoves(key.after)
    .filter((reply) => reply.kind === 'board' && !isSameRoute(reply, steps[1].move))
    .flatMap((reply) => {
      const mate = findMate(playMove(key.after, reply), { maxLength: key.left - 2 });
      return mate.status === 'mate'
        ? [numberedStepsOf(start, [key.move, reply, ...mate.line])]
        : [];
    })
    .filter((line) => isCheckmate(line[line.length - 1].after));
  return bestBy(lines, (line) => {
    const { move } = line[1];
    return (
      (move.to === key.move.to ? 3 : 0) +
      (originOf(move) === kingOf(start) ? 1 : 0) -
      line.length / 2
    );
  });
}
