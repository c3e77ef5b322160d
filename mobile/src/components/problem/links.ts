import type { DailyLevel } from '@atamakin/models';
import { router } from 'expo-router';
import { reviewStore, type ReviewList } from '@/stores/review';

/** Opens a collection at this problem, or the Paywall if it is locked. Next goes on in order. */
export function openProblem(collectionId: string, number: number): void {
  router.navigate({ pathname: '/problem', params: { collectionId, number } });
}

export function openDaily(date: string, level: DailyLevel): void {
  router.navigate({ pathname: '/daily-problem', params: { date, level } });
}

/** Runs the problems in the order given, and records their attempts as reviews. */
export function openReview(list: ReviewList): void {
  reviewStore.setState({ list });
  router.navigate('/review');
}
