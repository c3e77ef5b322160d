import { LIMITS } from '@atamakin/models';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openPaywall } from '@/components/paywall/open-paywall';
import { StateCard } from '@/components/ui/StateCard';

/** Opens the Paywall over itself, so that subscribing leads back to the problem, now open. */
export function LockedProblem(): ReactElement {
  const { t } = useTranslation();
  useEffect(openPaywall, []);
  return (
    <StateCard
      icon={Lock}
      title={t('problem.locked.title')}
      message={t('problem.locked.message', { free: LIMITS.freeProblems })}
      action={{ label: t('problem.locked.action'), onPress: openPaywall }}
    />
  );
}
