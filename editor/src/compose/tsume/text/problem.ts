import type { ProblemDraft } from '../../../library/collection';
import { motifsOf } from '../analysis/motifs';
import type { Study } from '../analysis/study';
import { explanationOf } from './explanation';
import { hintOf } from './hint';

export function writeProblem(study: Study): ProblemDraft {
  const { sfen, solution } = study;
  const hint = hintOf(study);
  const explanation = explanationOf(study);
  return {
    sfen,
    mateLength: solution.length,
    instruction: `Mate in ${solution.length}`,
    solution,
    altFirstMoves: [],
    hint: hint.en,
    explanation: explanation.en,
    motifs: motifsOf(study),
    translations: {
      ja: { instruction: `${solution.length}手詰`, hint: hint.ja, explanation: explanation.ja },
    },
  };
}
