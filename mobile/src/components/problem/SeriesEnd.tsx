import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/components/layouts/go-back';
import { ScrollBody } from '@/components/layouts/ScrollBody';
import { StateCard } from '@/components/ui/StateCard';
import type { Outcome } from './outcome';

/** Closes a run of problems with how the ones just answered went. */
export function SeriesEnd({ outcomes }: { outcomes: Outcome[] }): ReactElement {
  const { t } = useTranslation();
  const correct = outcomes.filter(({ result }) => result === 'correct').length;
  const answered = outcomes.length;
  return (
    <ScrollBody>
      <StateCard
        icon={Flag}
        tone="correct"
        title={t('problem.end.title')}
        message={answered > 0 ? t('problem.end.tally', { correct, answered }) : undefined}
        action={{ label: t('problem.done'), onPress: goBack }}
      />
    </ScrollBody>
  );
}
