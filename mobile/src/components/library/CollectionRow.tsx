import { mayOpen, type Collection } from '@atamakin/models';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import Shapes from 'lucide-react-native/icons/shapes';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { tones, type Tone } from '@/configs/theme';
import { useDownloadedCollectionIds } from '@/hooks/useDownloads';
import { useLanguage } from '@/hooks/useLanguage';
import { useSubscribed } from '@/hooks/useSubscription';
import { localize } from '@/i18n/language';

interface Props {
  collection: Collection;
  solved: number;
}

function lookOf({ premium, theme }: Collection): { icon: LucideIcon; tone: Tone } {
  if (!premium) return { icon: Sprout, tone: 'correct' };
  return theme === null ? { icon: BookOpen, tone: 'cyan' } : { icon: Shapes, tone: 'violet' };
}

export function CollectionRow({ collection, solved }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, title, premium, problemCount } = localize(collection, useLanguage());
  const subscribed = useSubscribed();
  const onDevice = useDownloadedCollectionIds().has(id);
  const { icon, tone } = lookOf(collection);
  const size = t('library.problems', { count: problemCount });
  const progress = t('library.solved', { solved, total: problemCount });
  const spoken = onDevice ? [size, progress, t('library.onDevice')] : [size, progress];

  return (
    <Row
      icon={icon}
      tone={tone}
      title={title}
      summary={spoken.join(', ')}
      locked={!mayOpen({ kind: 'drill', premium }, subscribed)}
      onPress={() => router.navigate(`/collection/${id}`)}
    >
      <View className="flex-row flex-wrap items-center gap-x-1">
        <Text variant="small" color="muted" className="mr-1">
          {size}
        </Text>
        {onDevice && <CircleArrowDown size={14} color={tones.primary.solid} />}
        {onDevice && (
          <Text variant="badge" color="primary">
            {t('library.onDevice')}
          </Text>
        )}
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <View className="min-w-12 flex-1">
          <ProgressBar done={solved} total={problemCount} tone={tone} />
        </View>
        <Text variant="badge" color={tone}>
          {progress}
        </Text>
      </View>
    </Row>
  );
}
