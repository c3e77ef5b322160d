import type { Translated } from '../translated';

export const en = {
  kinds: { tsume: 'Tsume', tesuji: 'Tesuji' },
  books: { tsume: 'Handbooks', tesuji: 'Exercise books' },
  themed: 'By theme',
  problems_one: '{{count}} problem',
  problems_other: '{{count}} problems',
  solved: '{{solved}} of {{total}} solved',
  onDevice: 'On this phone',
  emptyTitle: 'No collections here yet',
  emptyMessage: 'New problems are on their way.',
  freeSample: 'Problems 1–{{last}} are free',
  noProblems: 'No problems here yet',
  solveInOrder: 'Solve in order',
  problem: 'Problem {{number}}',
  statuses: { unsolved: 'Unsolved', correct: 'Correct', wrong: 'Wrong', noted: 'Noted' },
  download: {
    action: 'Download everything',
    progress: 'Downloading {{done}} of {{total}}',
    done: 'Everything you can open is on this phone',
    failed: "The download stopped. What arrived is kept; try again when you're connected.",
  },
};

export const ja: Translated<typeof en> = {
  kinds: { tsume: '詰将棋', tesuji: '手筋' },
  books: { tsume: '手数別', tesuji: '練習帳' },
  themed: 'テーマ別',
  problems_other: '全{{count}}問',
  solved: '{{total}}問中{{solved}}問正解',
  onDevice: '保存済み',
  emptyTitle: '問題集はまだありません',
  emptyMessage: '新しい問題を準備中です。',
  freeSample: '第1〜{{last}}問は無料です',
  noProblems: '問題はまだありません',
  solveInOrder: '順番に解く',
  problem: '第{{number}}問',
  statuses: { unsolved: '未解答', correct: '正解', wrong: '不正解', noted: 'ノート' },
  download: {
    action: 'すべてダウンロード',
    progress: 'ダウンロード中 {{done}} / {{total}}',
    done: '開ける内容をすべて端末に保存しました',
    failed: 'ダウンロードが中断しました。保存済みの分は残っています。接続後にお試しください。',
  },
};
