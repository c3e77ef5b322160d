import type { Collection } from '@atamakin/models';
import { useLocalSearchParams } from 'expo-router';
import LibraryBig from 'lucide-react-native/icons/library-big';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/components/layouts/go-back';
import { ScrollBody } from '@/components/layouts/ScrollBody';
import { StackScreen } from '@/components/layouts/StackScreen';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Pending } from '@/components/ui/Pending';
import { StateCard } from '@/components/ui/StateCard';
import { useCollectionProblems, useCollections, useOutline } from '@/hooks/useCollections';
import { useLanguage } from '@/hooks/useLanguage';
import { localize } from '@/i18n/language';
import { ProblemGrid } from './ProblemGrid';

function CollectionBody({ collection }: { collection: Collection }): ReactElement {
  const { t } = useTranslation();
  const outline = useOutline(collection.id);
  // Opening a collection is what keeps its problems on the device.
  useCollectionProblems(collection.id);

  if (outline.status !== 'ready') {
    return (
      <ScrollBody>
        <Pending status={outline.status} onRetry={outline.retry} />
      </ScrollBody>
    );
  }
  if (outline.data.problems.length === 0) {
    return (
      <ScrollBody>
        <StateCard
          icon={LibraryBig}
          title={t('library.noProblems')}
          message={t('library.emptyMessage')}
          action={{ label: t('common.back'), onPress: goBack }}
        />
      </ScrollBody>
    );
  }
  return <ProblemGrid collection={collection} problems={outline.data.problems} />;
}

export function CollectionScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const language = useLanguage();
  const collections = useCollections();

  if (collections.status !== 'ready') {
    return (
      <StackScreen title={t('common.tabs.library')}>
        <ScrollBody>
          <Pending status={collections.status} onRetry={collections.retry} />
        </ScrollBody>
      </StackScreen>
    );
  }
  const collection = collections.data.find((each) => each.id === id);
  if (!collection) return <NotFoundScreen />;
  return (
    <StackScreen title={localize(collection, language).title}>
      <CollectionBody collection={collection} />
    </StackScreen>
  );
}
