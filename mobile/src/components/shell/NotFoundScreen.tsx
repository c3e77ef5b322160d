import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollBody } from '@/components/layouts/ScrollBody';
import { StackScreen } from '@/components/layouts/StackScreen';
import { StateCard } from '@/components/ui/StateCard';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('common.appName')}>
      <ScrollBody>
        <StateCard
          icon={SearchX}
          title={t('common.notFoundTitle')}
          message={t('common.notFoundMessage')}
          action={{ label: t('common.goHome'), onPress: () => router.dismissTo('/') }}
        />
      </ScrollBody>
    </StackScreen>
  );
}
