import { mayOpen, type Collection, type DrillMode, type Problem } from '@atamakin/models';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollBody } from '@/components/layouts/ScrollBody';
import { StackScreen } from '@/components/layouts/StackScreen';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Pending } from '@/components/ui/Pending';
import { showToast } from '@/components/ui/toast';
import { useAttempts } from '@/hooks/useAttempts';
import { useCollectionProblems, useCollections } from '@/hooks/useCollections';
import { useSubscribed } from '@/hooks/useSubscription';
import { drawRounds, orderProblems } from '@/practice/drills/draw';
import type { DrillSetup } from '@/practice/drills/setup';
import type { DrillPlan } from '@/stores/drill';
import { FlashSetup } from './FlashSetup';
import { TimeAttackSetup } from './TimeAttackSetup';

interface Props {
  mode: DrillMode;
  onStart: (plan: DrillPlan) => void;
}

/** Offers Start only once every problem is on the device, so no clock runs during a download. */
function CollectionSetup({
  mode,
  collection,
  onStart,
}: Props & { collection: Collection }): ReactElement {
  const { t } = useTranslation();
  const { isSolved } = useAttempts();
  const content = useCollectionProblems(collection.id);

  function start(problems: Problem[], setup: DrillSetup): void {
    const rounds = drawRounds(orderProblems(problems, setup.order, isSolved), setup.count);
    if (rounds.length === 0) showToast('info', t('drills.noProblems'));
    else onStart({ collectionId: collection.id, setup, rounds });
  }

  if (content.status !== 'ready') {
    return (
      <ScrollBody>
        <Pending status={content.status} onRetry={content.retry} />
      </ScrollBody>
    );
  }
  const Setup = mode === 'flash' ? FlashSetup : TimeAttackSetup;
  return <Setup collection={collection} onStart={(setup) => start(content.data, setup)} />;
}

/** The setup for the collection that the route names, or the Paywall if it is locked. */
export function SetupScreen({ mode, onStart }: Props): ReactElement {
  const { t } = useTranslation();
  const { collectionId } = useLocalSearchParams();
  const collections = useCollections();
  const subscribed = useSubscribed();
  const title = t(`common.modes.${mode}`);

  if (collections.status !== 'ready') {
    return (
      <StackScreen title={title} background="gradient">
        <ScrollBody>
          <Pending status={collections.status} onRetry={collections.retry} />
        </ScrollBody>
      </StackScreen>
    );
  }
  const collection = collections.data.find(({ id }) => id === collectionId);
  if (!collection) return <NotFoundScreen />;
  if (!mayOpen({ kind: 'drill', premium: collection.premium }, subscribed))
    return <Redirect href="/paywall" />;
  return (
    <StackScreen title={title} background="gradient">
      <CollectionSetup mode={mode} collection={collection} onStart={onStart} />
    </StackScreen>
  );
}
