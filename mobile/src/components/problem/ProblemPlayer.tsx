import type { Problem } from '@atamakin/models';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollBody } from '@/components/layouts/ScrollBody';
import { StateCard } from '@/components/ui/StateCard';
import { useLanguage } from '@/hooks/useLanguage';
import { localize } from '@/i18n/language';
import { readPuzzle, type Puzzle } from '@/practice/solving/puzzle';
import type { Onward, Outcome } from './outcome';
import { ProblemRound } from './ProblemRound';

interface Props {
  problem: Problem;
  onward: Onward;
  /** Called for the first try alone: later ones are practice. */
  onAttempt: (outcome: Outcome) => void;
}

interface Try {
  problemId: string;
  /** Read once for each try, so that a refresh of the row does not restart a half-solved board. */
  puzzle?: Puzzle;
  isPractice: boolean;
}

function startTry(problem: Problem, isPractice: boolean = false): Try {
  return { problemId: problem.id, puzzle: readPuzzle(problem), isPractice };
}

/** Every try at a problem. The board stays mounted between tries and problems, so both open at once. */
export function ProblemPlayer({ problem, onward, onAttempt }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [{ problemId, puzzle, isPractice }, setTry] = useState(() => startTry(problem));
  if (problemId !== problem.id) setTry(startTry(problem));

  if (!puzzle) {
    return (
      <ScrollBody>
        <StateCard
          icon={TriangleAlert}
          title={t('problem.unavailable.title')}
          message={t('problem.unavailable.message')}
          action={{ label: onward.label, onPress: onward.go }}
        />
      </ScrollBody>
    );
  }
  return (
    <ProblemRound
      problem={localize(problem, language)}
      puzzle={puzzle}
      isPractice={isPractice}
      onward={onward}
      onOutcome={(outcome) => !isPractice && onAttempt(outcome)}
      onTryAgain={() => setTry(startTry(problem, true))}
    />
  );
}
