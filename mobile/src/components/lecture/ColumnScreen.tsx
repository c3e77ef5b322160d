import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollBody } from '@/components/layouts/ScrollBody';
import { StackScreen } from '@/components/layouts/StackScreen';
import { openPaywall } from '@/components/paywall/open-paywall';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Pending } from '@/components/ui/Pending';
import { StateCard } from '@/components/ui/StateCard';
import { useColumn, useColumns } from '@/hooks/useColumns';
import { Article } from './Article';

/** The title, a paragraph and a diagram. */
const SKELETON = [96, 120, 280];

/** Opens the Paywall over itself, so that subscribing leads back to the column, now open. */
function LockedColumn(): ReactElement {
  const { t } = useTranslation();
  useEffect(openPaywall, []);
  return (
    <StateCard
      icon={Lock}
      title={t('lecture.locked.title')}
      message={t('lecture.locked.message')}
      action={{ label: t('lecture.locked.action'), onPress: openPaywall }}
    />
  );
}

export function ColumnScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { status, data: column, retry } = useColumn(id);
  const isUnlisted = useColumns().data?.every((each) => each.id !== id);

  if (status === 'ready') {
    return (
      <StackScreen title={t('lecture.title')}>
        <Article key={id} column={column} />
      </StackScreen>
    );
  }
  if (status === 'error' && isUnlisted) return <NotFoundScreen />;
  return (
    <StackScreen title={t('lecture.title')}>
      <ScrollBody>
        {status === 'locked' ? (
          <LockedColumn />
        ) : (
          <Pending
            status={status}
            onRetry={retry}
            skeleton={SKELETON}
            offlineTitle={t('lecture.notDownloaded')}
          />
        )}
      </ScrollBody>
    </StackScreen>
  );
}
