import type { ColumnSummary } from '@atamakin/models';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScrollBody } from '@/components/layouts/ScrollBody';
import { StackScreen } from '@/components/layouts/StackScreen';
import { Gradient } from '@/components/ui/Gradient';
import { IconDisc } from '@/components/ui/IconDisc';
import { Pending } from '@/components/ui/Pending';
import { StateCard } from '@/components/ui/StateCard';
import { Text } from '@/components/ui/Text';
import { sizes } from '@/configs/theme';
import { useColumns } from '@/hooks/useColumns';
import { ColumnRow } from './ColumnRow';

function Intro(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="mb-1 flex-row items-center gap-3 overflow-hidden rounded-card p-4">
      <Gradient name="primary" />
      <IconDisc icon={GraduationCap} tone="primary" />
      <View className="flex-1 gap-0.5">
        <Text variant="button" color="white">
          {t('lecture.introTitle')}
        </Text>
        <Text variant="small" color="white">
          {t('lecture.introMessage')}
        </Text>
      </View>
    </View>
  );
}

function renderRow({ item }: { item: ColumnSummary }): ReactElement {
  return (
    <View className="pt-3">
      <ColumnRow column={item} onPress={() => router.navigate(`/lecture/${item.id}`)} />
    </View>
  );
}

/** Each column builds on the earlier ones, so the oldest comes first. */
function Columns(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { status, data: newestFirst, retry } = useColumns();

  if (status !== 'ready') {
    return (
      <ScrollBody>
        <Pending status={status} onRetry={retry} />
      </ScrollBody>
    );
  }
  if (newestFirst.length === 0) {
    return (
      <ScrollBody>
        <StateCard
          icon={GraduationCap}
          title={t('lecture.emptyTitle')}
          message={t('lecture.emptyMessage')}
          action={{ label: t('common.checkAgain'), onPress: retry }}
        />
      </ScrollBody>
    );
  }
  return (
    <FlashList
      data={[...newestFirst].reverse()}
      keyExtractor={(column) => column.id}
      renderItem={renderRow}
      ListHeaderComponent={Intro}
      contentContainerStyle={{ padding: sizes.gutter, paddingBottom: insets.bottom + sizes.gutter }}
    />
  );
}

export function LectureScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('lecture.title')}>
      <Columns />
    </StackScreen>
  );
}
