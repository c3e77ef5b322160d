import type { Translated } from '../translated';

export const en = {
  greeting: 'Your Daily Practice',
  greetingDone: 'Nicely done today',
  continue: 'Continue',
  start: 'Start here',
  bannerTitle: 'Unlock every problem',
  bannerMessage: 'All collections, both drills and every column.',
  explore: 'Explore',
  lecture: 'Lecture',
};

export const ja: Translated<typeof en> = {
  greeting: '今日も一問、解きましょう',
  greetingDone: '今日もお見事でした',
  continue: '続きから',
  start: 'まずはここから',
  bannerTitle: 'すべての問題を解放',
  bannerMessage: '全問題集・全モード・全コラムが使えます。',
  explore: 'メニュー',
  lecture: '講座',
};
