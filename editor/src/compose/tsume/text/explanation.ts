import type { LocalizedText } from '@atamakin/models';
import { isSameMove } from '@atamakin/shogi';
import type { Step } from '../../../soundness/steps';
import { roleAt } from '../../board';
import { moveNames, pieceName, prose, roleName, speaker, squareNames, type Say } from '../../words';
import { sideline, temptingMiss } from '../analysis/alternatives';
import { forbiddenPawnDrop, isCapture } from '../analysis/features';
import { moverOf, type Study } from '../analysis/study';
import { describeCheck } from './checks';
import { describeMate, describeNet } from './mate';
import {
  MISSES,
  ONE_MOVE_MISSES,
  PAWN_DROP_MATE,
  SIDELINES,
  VERDICTS,
} from './phrases/alternatives';

/** A longer sideline is only begun, since nobody follows five moves in a sentence. */
const LONGEST_SPELT_SIDELINE = 3;

function describeSideline(study: Study, say: Say): LocalizedText[] {
  const line = sideline(study);
  if (!line) return [];
  const [key, reply, ...rest] = line;
  const isSpelt = rest.length <= LONGEST_SPELT_SIDELINE;
  const facts = {
    key: moveNames([key]),
    reply: moveNames([reply], key.move),
    mate: moveNames(isSpelt ? rest : [rest[0]], reply.move),
  };
  return [say(isSpelt ? SIDELINES.full : SIDELINES.begun, facts)];
}

function kindOfEscape(reply: Step): keyof typeof ONE_MOVE_MISSES {
  if (moverOf(reply) === 'king') return isCapture(reply) ? 'kingTakes' : 'flight';
  return isCapture(reply) ? 'guardTakes' : 'block';
}

function describeMiss(study: Study, say: Say): LocalizedText[] {
  const { start, steps, attacks } = study;
  const pawnDrop = forbiddenPawnDrop(start);
  if (pawnDrop)
    return [say(PAWN_DROP_MATE, { check: moveNames([{ before: start, move: pawnDrop }]) })];
  const miss = temptingMiss(study);
  if (!miss) return [];

  const [check, reply] = miss;
  const length = String(steps.length);
  const facts = {
    check: moveNames([check]),
    reply: moveNames([reply], check.move),
    square: squareNames(reply.move.to),
    verdict: say(VERDICTS, { length: { en: length, ja: length } }),
    ...(isCapture(reply) && { lost: roleName(roleAt(reply.before, reply.move.to)) }),
    ...(reply.move.kind === 'board' && { guard: pieceName(reply.before, reply.move.from) }),
  };
  if (steps.length === 1) return [say(ONE_MOVE_MISSES[kindOfEscape(reply)], facts)];
  const isTooEarly = attacks.some(({ move }) => isSameMove(move, check.move));
  return [say(MISSES[isTooEarly ? 'tooEarly' : kindOfEscape(reply)], facts)];
}

/** A paragraph on the solution, and one on another defence and the likeliest mistake. */
export function explanationOf(study: Study): LocalizedText {
  const say = speaker(`explanation ${study.sfen}`);
  const isOneMove = study.steps.length === 1;
  const solution = [
    ...study.attacks.slice(0, -1).flatMap((check) => describeCheck(check, study, say)),
    ...describeMate(study, say),
    ...(isOneMove ? describeNet(study, say) : []),
  ];
  const alternatives = [
    ...(isOneMove ? [] : describeSideline(study, say)),
    ...describeMiss(study, say),
  ];
  return prose([solution, alternatives]);
}
