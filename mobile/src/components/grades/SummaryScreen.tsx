import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layouts/StackScreen';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useSessions } from '@/hooks/useSessions';
import { SessionSummary } from './SessionSummary';

export function SummaryScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const session = useSessions().find((each) => each.id === id);
  if (!session) return <NotFoundScreen />;
  return (
    <StackScreen title={t('grades.summary.title')} background="gradient">
      <SessionSummary session={session} />
    </StackScreen>
  );
}
