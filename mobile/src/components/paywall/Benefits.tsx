import type { Collection, CollectionKind } from '@atamakin/models';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { tones } from '@/configs/theme';
import { useCollections } from '@/hooks/useCollections';
import { useColumns } from '@/hooks/useColumns';

function countProblems(collections: Collection[], kind: CollectionKind): number {
  return collections
    .filter((collection) => collection.kind === kind)
    .reduce((sum, collection) => sum + collection.problemCount, 0);
}

/** What the plan opens, counted from the Library as it stands. */
export function Benefits(): ReactElement {
  const { t } = useTranslation();
  const collections = useCollections().data ?? [];
  const columns = useColumns().data ?? [];
  const counted = [
    { name: 'tsume', count: countProblems(collections, 'tsume') },
    { name: 'tesuji', count: countProblems(collections, 'tesuji') },
    { name: 'columns', count: columns.length },
  ] as const;
  const benefits = counted
    .filter(({ count }) => count > 0)
    .map(({ name, count }) => t(`paywall.benefits.${name}`, { count }));

  return (
    <View className="gap-1.5">
      {[...benefits, t('paywall.benefits.drills')].map((benefit) => (
        <View key={benefit} className="flex-row items-center gap-2">
          <Check size={18} strokeWidth={3} color={tones.amber.tint} />
          <Text color="white" className="flex-1">
            {benefit}
          </Text>
        </View>
      ))}
    </View>
  );
}
