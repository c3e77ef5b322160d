import { findMatingMoves, toUsi, type Move, type Position } from '@atamakin/shogi';
import { isAttack, numberedStepsOf, type Step } from '../soundness/steps';

export interface LineSurvey {
  /** Every other move, at any of the attacker's turns, that mates in the moves left. In USI. */
  alternatives: string[];
  /** The turns at which the line's own move does not force mate in time. */
  unforced: Step[];
  /** The turns at which the solver ran out of nodes. */
  unsettled: Step[];
}

/** Asks the solver for every mating move along a legal line. */
export function surveyLine(start: Position, line: Move[], nodeBudget?: number): LineSurvey {
  const alternatives = new Set<string>();
  const unforced: Step[] = [];
  const unsettled: Step[] = [];
  for (const step of numberedStepsOf(start, line).filter(isAttack)) {
    const result = findMatingMoves(step.before, { maxLength: step.left, nodeBudget });
    const mating = result.status === 'mate' ? result.moves.map(toUsi) : [];
    const scripted = toUsi(step.move);
    if (result.status === 'unknown') unsettled.push(step);
    else if (!mating.includes(scripted)) unforced.push(step);
    for (const move of mating) if (move !== scripted) alternatives.add(move);
  }
  return { alternatives: [...alternatives], unforced, unsettled };
}
