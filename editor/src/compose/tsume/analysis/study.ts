import { movedRole, parseSfen, parseUsi, type Position, type Role } from '@atamakin/shogi';
import type { Tsume } from '../../../soundness';
import { isAttack, numberedStepsOf, type Step } from '../../../soundness/steps';
import { findSacrifices, type Sacrifice } from './sacrifices';

/** A sound tsume, played through. Motifs, scores and text are all read from this. */
export interface Study extends Tsume {
  start: Position;
  steps: Step[];
  attacks: Step[];
  key: Step;
  mate: Step;
  sacrifices: Sacrifice[];
}

export function studyOf({ sfen, solution }: Tsume): Study {
  const start = parseSfen(sfen);
  const steps = numberedStepsOf(start, solution.map(parseUsi));
  return {
    sfen,
    solution,
    start,
    steps,
    attacks: steps.filter(isAttack),
    key: steps[0],
    mate: steps[steps.length - 1],
    sacrifices: findSacrifices(steps),
  };
}

/** The piece that makes the move, before any promotion. */
export function moverOf({ before, move }: Pick<Step, 'before' | 'move'>): Role {
  return movedRole(before, move);
}
