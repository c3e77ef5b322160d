import type { Translated } from '../translated';

export const en = {
  title: 'Daily Practice',
  streakUnit: 'day streak',
  streak: '{{days}}-day streak',
  streakStart: 'Solve one today to begin.',
  streakKeep: 'Solve one today to keep it.',
  streakSafe: 'Done. See you tomorrow!',
  today: "Today's problem",
  pastWeek: 'Past 7 days',
  onItsWay: "Today's problem is on its way",
  solve: 'Solve',
  solveAgain: 'Solve again',
  outcomes: { solved: 'Solved', missed: 'Missed', open: 'Not tried' },
};

export const ja: Translated<typeof en> = {
  title: '毎日の一問',
  streakUnit: '日連続',
  streak: '{{days}}日連続',
  streakStart: '今日の問題から始めましょう。',
  streakKeep: '今日も解いて記録を伸ばしましょう。',
  streakSafe: '今日は達成済み。また明日！',
  today: '今日の問題',
  pastWeek: '過去7日間',
  onItsWay: '今日の問題は準備中です',
  solve: '解く',
  solveAgain: 'もう一度解く',
  outcomes: { solved: '正解', missed: '不正解', open: '未挑戦' },
};
