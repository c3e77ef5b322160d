import { mayOpen } from '@atamakin/models';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StrengthsCard } from '@/components/coach/StrengthsCard';
import { MODE_LOOKS, setupLink } from '@/components/drills/modes';
import { TabBody } from '@/components/layouts/TabBody';
import { StateCard } from '@/components/ui/StateCard';
import { useCollections } from '@/hooks/useCollections';
import { useSubscribed } from '@/hooks/useSubscription';

/** Its button leads to the first collection that the user may drill, never to the Paywall. */
export function NoSessions(): ReactElement {
  const { t } = useTranslation();
  const subscribed = useSubscribed();
  const collection = useCollections().data?.find(
    ({ premium, problemCount }) =>
      problemCount > 0 && mayOpen({ kind: 'drill', premium }, subscribed),
  );
  const link = collection ? setupLink('timeAttack', collection.id) : '/library';

  return (
    <TabBody>
      <StateCard
        icon={MODE_LOOKS.timeAttack.icon}
        title={t('grades.empty')}
        message={t('grades.emptyMessage')}
        action={{ label: t('grades.tryTimeAttack'), onPress: () => router.navigate(link) }}
      />
      <StrengthsCard startsUnfolded />
    </TabBody>
  );
}
