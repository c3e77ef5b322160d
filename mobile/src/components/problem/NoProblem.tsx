import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/components/layouts/go-back';
import { ScrollBody } from '@/components/layouts/ScrollBody';
import { Button } from '@/components/ui/Button';
import { Pending } from '@/components/ui/Pending';
import { StateCard } from '@/components/ui/StateCard';
import { LockedProblem } from './LockedProblem';

/** A stand, the board and a stand. */
const SKELETON = [44, 328, 44];

interface Props {
  status: 'loading' | 'offline' | 'error' | 'locked' | 'missing';
  onRetry: () => void;
  onSkip?: () => void;
}

function Reason({ status, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  if (status === 'locked') return <LockedProblem />;
  if (status === 'missing') {
    return (
      <StateCard
        icon={SearchX}
        title={t('common.notFoundTitle')}
        message={t('common.notFoundMessage')}
        action={{ label: t('problem.goBack'), onPress: goBack }}
      />
    );
  }
  return (
    <Pending
      status={status}
      onRetry={onRetry}
      skeleton={SKELETON}
      offlineTitle={t('common.problemNotDownloaded')}
    />
  );
}

/** Stands in for the board while there is no problem to put on it. */
export function NoProblem({ status, onRetry, onSkip }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      <Reason status={status} onRetry={onRetry} />
      {onSkip && status !== 'loading' && (
        <Button label={t('problem.skip')} variant="light" onPress={onSkip} />
      )}
    </ScrollBody>
  );
}
