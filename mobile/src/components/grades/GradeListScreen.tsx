import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '@/components/layouts/TabScreen';
import { useSessions } from '@/hooks/useSessions';
import { NoSessions } from './NoSessions';
import { SessionList } from './SessionList';

export function GradeListScreen(): ReactElement {
  const { t } = useTranslation();
  const sessions = useSessions();
  return (
    <TabScreen title={t('common.tabs.grades')}>
      {sessions.length === 0 ? <NoSessions /> : <SessionList sessions={sessions} />}
    </TabScreen>
  );
}
