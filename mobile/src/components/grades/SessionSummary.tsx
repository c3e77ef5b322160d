import type { Session } from '@atamakin/models';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { setupLink } from '@/components/drills/modes';
import { Footer } from '@/components/layouts/Footer';
import { goBack } from '@/components/layouts/go-back';
import { openReview } from '@/components/problem/links';
import { Button } from '@/components/ui/Button';
import { sizes } from '@/configs/theme';
import { useAttempts } from '@/hooks/useAttempts';
import { useProblemPlaces } from '@/hooks/useCollections';
import { useCollectionTitle } from '@/hooks/useCollectionTitle';
import { useSessions } from '@/hooks/useSessions';
import { personalBestIds } from '@/practice/drills/grades';
import { AttemptRow } from './AttemptRow';
import { SummaryHead } from './SummaryHead';

export function SessionSummary({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const sessions = useSessions();
  const bestIds = useMemo(() => personalBestIds(sessions), [sessions]);
  const title = useCollectionTitle()(session.collectionId);
  const places = useProblemPlaces();
  const attempts = useAttempts().ofSession(session.id);
  const missedIds = attempts
    .filter(({ result }) => result !== 'correct')
    .map(({ problemId }) => problemId);

  return (
    <>
      <FlashList
        data={attempts}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <AttemptRow
            attempt={item}
            number={places.get(item.problemId)?.number}
            onPress={() => openReview({ title, problemIds: [item.problemId] })}
          />
        )}
        ListHeaderComponent={
          <SummaryHead session={session} collectionTitle={title} isBest={bestIds.has(session.id)} />
        }
        contentContainerStyle={{ paddingHorizontal: sizes.gutter, paddingTop: sizes.gutter }}
      />
      <Footer className="rounded-t-sheet bg-white">
        {missedIds.length > 0 && (
          <Button
            label={t('grades.summary.retryMissed')}
            size="compact"
            onPress={() =>
              openReview({ title: t('grades.summary.missedOnes'), problemIds: missedIds })
            }
          />
        )}
        <View className="flex-row gap-2">
          <Button
            label={t('grades.summary.again')}
            variant={missedIds.length > 0 ? 'light' : 'primary'}
            size="compact"
            onPress={() => router.replace(setupLink(session.mode, session.collectionId))}
            className="flex-1"
          />
          <Button
            label={t('grades.summary.done')}
            variant="light"
            size="compact"
            onPress={goBack}
            className="flex-1"
          />
        </View>
      </Footer>
    </>
  );
}
