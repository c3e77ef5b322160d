import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/components/layouts/go-back';
import { usePracticeActions } from '@/hooks/usePracticeActions';
import { useProblems } from '@/hooks/useProblems';
import { NoProblem } from './NoProblem';
import type { Onward, Outcome } from './outcome';
import { ProblemFrame } from './ProblemFrame';
import { ProblemPlayer } from './ProblemPlayer';
import { SeriesEnd } from './SeriesEnd';

interface Props {
  title: string;
  mode: 'normal' | 'review';
  /** The list as it is at the start is the one that is run. */
  problemIds: string[];
  startIndex?: number;
}

/** Runs a collection or a review list, one problem after another, and saves each attempt. */
export function ProblemSeries({ title, mode, problemIds, startIndex = 0 }: Props): ReactElement {
  const { t } = useTranslation();
  const { saveAttempt } = usePracticeActions();
  const [ids] = useState(problemIds);
  const [index, setIndex] = useState(startIndex);
  const [outcomes, setOutcomes] = useState<Outcome[]>([]);
  const { status, data: problems, locked, retry } = useProblems(ids);

  if (index >= ids.length) {
    return (
      <ProblemFrame title={title}>
        <SeriesEnd outcomes={outcomes} />
      </ProblemFrame>
    );
  }

  const problemId = ids[index];
  const problem = problems.get(problemId);
  const isLocked = locked.has(problemId);
  const isLast = index === ids.length - 1;
  const absence = status === 'ready' ? 'missing' : status;
  // In a collection, everything after a locked problem is locked too.
  const canSkip = !isLast && mode === 'review';
  const count = { number: index + 1, total: ids.length };
  const tag = { text: t('problem.count', count), spoken: t('problem.spokenCount', count) };
  const advance = (): void => setIndex(index + 1);
  const onward: Onward =
    ids.length === 1
      ? { label: t('problem.done'), go: goBack, opensBoard: false }
      : {
          label: t(isLast ? 'problem.finish' : 'problem.next'),
          go: advance,
          opensBoard: problems.has(ids[index + 1]),
        };

  function record(outcome: Outcome): void {
    void saveAttempt({ ...outcome, problemId, mode });
    setOutcomes([...outcomes, outcome]);
  }

  return (
    <ProblemFrame
      title={title}
      tag={ids.length > 1 ? tag : undefined}
      hasBoard={problem !== undefined}
    >
      {problem ? (
        <ProblemPlayer problem={problem} onward={onward} onAttempt={record} />
      ) : (
        <NoProblem
          status={isLocked ? 'locked' : absence}
          onRetry={retry}
          onSkip={canSkip ? advance : undefined}
        />
      )}
    </ProblemFrame>
  );
}
