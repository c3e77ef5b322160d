import type { Problem } from '@atamakin/models';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollBody } from '@/components/layouts/ScrollBody';
import { StateCard } from '@/components/ui/StateCard';
import { useLanguage } from '@/hooks/useLanguage';
import { localize } from '@/i18n/language';
import { readPuzzle } from '@/practice/solving/puzzle';
import type { Onward, Outcome } from './outcome';
import { ProblemRound } from './ProblemRound';

interface Props {
  problem: Problem;
  onward: Onward;
  /** Called for the first try alone: later ones are practice. */
  onAttempt: (outcome: Outcome) => void;
}

/** Every try at one problem. Another problem needs another key. */
export function ProblemPlayer({ problem, onward, onAttempt }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  // Read once, so that a refresh of the row does not restart a half-solved board.
  const [puzzle] = useState(() => readPuzzle(problem));
  const [retries, setRetries] = useState(0);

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
      key={retries}
      problem={localize(problem, language)}
      puzzle={puzzle}
      isPractice={retries > 0}
      onward={onward}
      onOutcome={(outcome) => retries === 0 && onAttempt(outcome)}
      onTryAgain={() => setRetries(retries + 1)}
    />
  );
}
