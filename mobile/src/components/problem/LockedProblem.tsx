import { LIMITS } from '@atamakin/models';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StateCard } from '@/components/ui/StateCard';

function openPaywall(): void {
  router.navigate('/paywall');
}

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
