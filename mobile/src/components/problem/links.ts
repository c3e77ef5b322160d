import type { DailyLevel } from '@atamakin/models';
import { router } from 'expo-router';
import { useReviewStore, type ReviewList } from '@/stores/review';

/** Opens a collection at this problem, or the Paywall if it is locked. Next goes on in order. */
export function openProblem(collectionId: string, number: number): void {
  router.push({ pathname: '/problem', params: { collectionId, number } });
}

export function openDaily(date: string, level: DailyLevel): void {
  router.push({ pathname: '/daily-problem', params: { date, level } });
}

/** Runs the problems in the order given, and records their attempts as reviews. */
export function openReview(list: ReviewList): void {
  useReviewStore.setState({ list });
  router.push('/review');
}
