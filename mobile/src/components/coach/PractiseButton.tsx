import { MOTIF_NAMES, type Motif } from '@atamakin/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openPaywall } from '@/components/paywall/open-paywall';
import { openReview } from '@/components/problem/links';
import { Button } from '@/components/ui/Button';
import { useAttempts } from '@/hooks/useAttempts';
import { useCanOpen } from '@/hooks/useCoach';
import { useProblemPlaces } from '@/hooks/useCollections';
import { useLanguage } from '@/hooks/useLanguage';
import { practiceSet } from '@/practice/coach/strengths';

/** Opens a set of problems that use the technique, or the Paywall when all of them are locked. */
export function PractiseButton({ motif }: { motif: Motif }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const attempts = useAttempts();
  const places = useProblemPlaces();
  const canOpen = useCanOpen();

  function practise(): void {
    const candidates = Array.from(places.values())
      .filter(({ id, motifs }) => motifs.includes(motif) && canOpen(id))
      .map(({ id }) => id);
    const problemIds = practiceSet(candidates, attempts.ofProblem);
    if (problemIds.length === 0) openPaywall();
    else openReview({ title: MOTIF_NAMES[motif][language], problemIds });
  }

  return (
    <Button label={t('coach.practise')} size="compact" onPress={practise} className="min-w-24" />
  );
}
