import { createStore } from 'zustand/vanilla';

export interface ReviewList {
  title: string;
  problemIds: string[];
}

/** The list that the review screen runs. A note's 500 ids are too many for a route's parameters. */
export const reviewStore = createStore<{ list: ReviewList | null }>(() => ({ list: null }));
