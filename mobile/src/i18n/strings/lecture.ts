import type { Translated } from '../translated';

export const en = {
  title: 'Lecture',
  introTitle: 'Learn the ideas',
  introMessage: 'Short lessons in reading order, with diagrams that you can play through.',
  dateAndFree: '{{date}} · Free',
  byline: 'By Atamakin',
  figure: 'Diagram {{number}}',
  next: 'Read next',
  emptyTitle: 'No columns yet',
  emptyMessage: 'The first lessons are on their way.',
  notDownloaded: "Offline — this column isn't downloaded",
  locked: {
    title: 'This column is for subscribers',
    message: 'A subscription opens every column, collection and mode.',
    action: 'See the plan',
  },
};

export const ja: Translated<typeof en> = {
  title: '講座',
  introTitle: '読んで強くなる',
  introMessage: '上から順に読める短い講座です。図面の駒は一手ずつ動かせます。',
  dateAndFree: '{{date}}・無料',
  byline: '文：Atamakin',
  figure: '第{{number}}図',
  next: '次のコラム',
  emptyTitle: 'コラムはまだありません',
  emptyMessage: '最初のコラムを準備中です。',
  notDownloaded: 'オフラインです。このコラムは未ダウンロードです',
  locked: {
    title: 'このコラムは購読者向けです',
    message: '購読すると、すべてのコラム・問題集・モードが使えます。',
    action: 'プランを見る',
  },
};
