import { toSfen, toUsi } from '@atamakin/shogi';
import type { ProblemDraft } from '../../../library/collection';
import { speaker } from '../../words';
import type { Study } from '../study/study';
import { explanationOf } from './explanation';
import { factsOf, ideaOf } from './idea';
import { HINTS } from './phrases/hints';

export function writeProblem(study: Study): ProblemDraft {
  const sfen = toSfen(study.key.position);
  const say = speaker(sfen);
  const hint = say(HINTS[ideaOf(study)], factsOf(study));
  const explanation = explanationOf(say, study);
  const techniques = [study.technique, ...study.story.steps.map((step) => step.technique)];
  return {
    sfen,
    mateLength: null,
    instruction: 'Find the best move',
    solution: study.solution.map(toUsi),
    altFirstMoves: study.verdict.alternatives.map(toUsi),
    hint: hint.en,
    explanation: explanation.en,
    motifs: [...new Set(techniques.map(({ motif }) => motif))],
    translations: {
      ja: { instruction: '次の一手は？', hint: hint.ja, explanation: explanation.ja },
    },
  };
}
