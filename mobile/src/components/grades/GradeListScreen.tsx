import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '@/components/layouts/TabScreen';
import { useSessions } from '@/hooks/useSessions';
import { NO_FILTER } from '@/practice/drills/grades';
import { CollectionFilter } from './CollectionFilter';
import { NoSessions } from './NoSessions';
import { SessionList } from './SessionList';

export function GradeListScreen(): ReactElement {
  const { t } = useTranslation();
  const sessions = useSessions();
  const [filter, setFilter] = useState(NO_FILTER);
  const title = t('common.tabs.grades');

  if (sessions.length === 0) {
    return (
      <TabScreen title={title}>
        <NoSessions />
      </TabScreen>
    );
  }
  const collectionFilter = (
    <CollectionFilter
      collectionIds={Array.from(new Set(sessions.map(({ collectionId }) => collectionId)))}
      value={filter.collectionId}
      onChange={(collectionId) => setFilter({ ...filter, collectionId })}
    />
  );
  return (
    <TabScreen title={title} actions={collectionFilter}>
      <SessionList sessions={sessions} filter={filter} onFilter={setFilter} />
    </TabScreen>
  );
}
