import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openReview } from '@/components/problem/links';
import { Row } from '@/components/ui/Row';
import { useReviewQueue } from '@/hooks/useCoach';

/** Home's way into the review queue. It renders nothing while no problem is due. */
export function ReviewCard(): ReactElement | null {
  const { t } = useTranslation();
  const queue = useReviewQueue();
  if (!queue || queue.dueCount === 0) return null;

  const { dueCount, nextIds } = queue;
  return (
    <Row
      icon={Repeat}
      tone="info"
      title={t('coach.toReview', { due: dueCount })}
      summary={
        dueCount > nextIds.length
          ? t('coach.reviewSome', { length: nextIds.length })
          : t('coach.reviewAll')
      }
      onPress={() => openReview({ title: t('coach.review'), problemIds: nextIds })}
    />
  );
}
