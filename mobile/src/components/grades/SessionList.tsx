import type { Session } from '@atamakin/models';
import { FlashList } from '@shopify/flash-list';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StrengthsCard } from '@/components/coach/StrengthsCard';
import { TAB_CONTENT_PADDING } from '@/components/layouts/TabScreen';
import { Segments } from '@/components/ui/Segments';
import { StateCard } from '@/components/ui/StateCard';
import { useCollectionTitle } from '@/hooks/useCollectionTitle';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import {
  filterSessions,
  NO_FILTER,
  personalBestIds,
  trendOf,
  type GradeFilter,
} from '@/practice/drills/grades';
import { DayHeading } from './DayHeading';
import { SessionRow } from './SessionRow';
import { TrendCard } from './TrendCard';

interface Props {
  /** Newest first. */
  sessions: readonly Session[];
  filter: GradeFilter;
  onFilter: (filter: GradeFilter) => void;
}

/** Strengths, the modes and the chart, above the sessions that pass the filter. */
export function SessionList({ sessions, filter, onFilter }: Props): ReactElement {
  const { t } = useTranslation();
  const titleOf = useCollectionTitle();
  const refresh = usePullToRefresh();
  const shown = useMemo(() => filterSessions(sessions, filter), [sessions, filter]);
  const trend = useMemo(() => trendOf(shown), [shown]);
  const bestIds = useMemo(() => personalBestIds(sessions), [sessions]);

  const header = (
    <View className="gap-3 pb-2">
      <StrengthsCard />
      <View className="gap-2">
        <Segments<GradeFilter['mode']>
          choices={[
            { value: null, label: t('grades.allModes') },
            { value: 'timeAttack', label: t('common.modes.timeAttack') },
            { value: 'flash', label: t('common.modes.flash') },
          ]}
          value={filter.mode}
          onChange={(mode) => onFilter({ ...filter, mode })}
        />
        {trend.length > 0 && <TrendCard sessions={trend} />}
      </View>
    </View>
  );

  return (
    <FlashList
      data={shown}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <>
          <DayHeading session={item} newer={shown[index - 1]} />
          <SessionRow
            session={item}
            collectionTitle={titleOf(item.collectionId)}
            isBest={bestIds.has(item.id)}
          />
        </>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <StateCard
          icon={ListFilter}
          title={t('grades.noMatch')}
          action={{ label: t('grades.clearFilters'), onPress: () => onFilter(NO_FILTER) }}
        />
      }
      {...refresh}
      // Holding a row in place would scroll the filters away when they change.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={TAB_CONTENT_PADDING}
    />
  );
}
