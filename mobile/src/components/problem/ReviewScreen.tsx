import { useEffect, useState, type ReactElement } from 'react';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { reviewStore } from '@/stores/review';
import { ProblemSeries } from './ProblemSeries';

/** Runs the list that `openReview` left for it. A bare link to this screen has none. */
export function ReviewScreen(): ReactElement {
  const [list] = useState(() => reviewStore.getState().list);

  // The list is handed over once, so a note's name never reaches the phone's next user.
  useEffect(() => reviewStore.setState({ list: null }), []);

  if (!list || list.problemIds.length === 0) return <NotFoundScreen />;
  return <ProblemSeries title={list.title} mode="review" problemIds={list.problemIds} />;
}
