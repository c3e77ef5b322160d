import type { Problem } from '@atamakin/models';
import type { ReactElement } from 'react';
import { MoveStepper } from '@/components/board/MoveStepper';
import { answerLine } from '@/practice/solving/explain';
import type { Outcome } from '../outcome';
import type { Round } from '../useRound';
import { Explanation } from './Explanation';
import { MissPanel } from './MissPanel';
import { Techniques } from './Techniques';
import { VerdictRow } from './VerdictRow';

interface Props {
  problem: Problem;
  round: Round;
  outcome: Outcome;
  isPractice: boolean;
  onTryAgain: () => void;
}

/** What the Result sheet says: why a move missed, or the answer and what it teaches. */
export function ResultDetails({
  problem,
  round: { state, miss, shown, show },
  outcome,
  isPractice,
  onTryAgain,
}: Props): ReactElement {
  if (shown === undefined) {
    return (
      <>
        <VerdictRow outcome={outcome} isPractice={isPractice} />
        <MissPanel state={state} miss={miss} onTryAgain={onTryAgain} onReplay={() => show(1)} />
      </>
    );
  }
  return (
    <>
      <VerdictRow outcome={outcome} isPractice={isPractice} onTryAgain={onTryAgain} />
      <MoveStepper line={answerLine(state)} shown={shown} onShow={show} />
      <Techniques motifs={problem.motifs} />
      <Explanation editorsText={problem.explanation} state={state} />
    </>
  );
}
