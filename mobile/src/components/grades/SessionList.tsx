import type { Session } from '@atamakin/models';
import { FlashList } from '@shopify/flash-list';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StrengthsCard } from '@/components/coach/StrengthsCard';
import { TAB_CONTENT_PADDING } from '@/components/layouts/TabScreen';
import { Segments } from '@/components/ui/Segments';
import { StateCard } from '@/components/ui/StateCard';
import { useCollectionTitle } from '@/hooks/useCollectionTitle';
import {
  filterSessions,
  NO_FILTER,
  personalBestIds,
  trendOf,
  type GradeFilter,
} from '@/practice/drills/grades';
import { CollectionFilter } from './CollectionFilter';
import { SessionRow } from './SessionRow';
import { TrendCard } from './TrendCard';

/** Strengths, the filters and the chart, above `sessions`, which are newest first. */
export function SessionList({ sessions }: { sessions: readonly Session[] }): ReactElement {
  const { t } = useTranslation();
  const titleOf = useCollectionTitle();
  const [filter, setFilter] = useState(NO_FILTER);
  const shown = useMemo(() => filterSessions(sessions, filter), [sessions, filter]);
  const trend = useMemo(() => trendOf(shown), [shown]);
  const bestIds = useMemo(() => personalBestIds(sessions), [sessions]);
  const collectionIds = useMemo(
    () => Array.from(new Set(sessions.map(({ collectionId }) => collectionId))),
    [sessions],
  );

  const header = (
    <View className="gap-4 pb-4">
      <StrengthsCard />
      <View className="gap-2">
        <Segments<GradeFilter['mode']>
          choices={[
            { value: null, label: t('grades.allModes') },
            { value: 'timeAttack', label: t('common.modes.timeAttack') },
            { value: 'flash', label: t('common.modes.flash') },
          ]}
          value={filter.mode}
          onChange={(mode) => setFilter({ ...filter, mode })}
        />
        <CollectionFilter
          collectionIds={collectionIds}
          value={filter.collectionId}
          onChange={(collectionId) => setFilter({ ...filter, collectionId })}
        />
        {trend.length > 0 && <TrendCard sessions={trend} />}
      </View>
    </View>
  );

  return (
    <FlashList
      data={shown}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <SessionRow
          session={item}
          collectionTitle={titleOf(item.collectionId)}
          isBest={bestIds.has(item.id)}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <StateCard
          icon={ListFilter}
          title={t('grades.noMatch')}
          action={{ label: t('grades.clearFilters'), onPress: () => setFilter(NO_FILTER) }}
        />
      }
      // Holding a row in place would scroll the filters away when they change.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={TAB_CONTENT_PADDING}
    />
  );
}
