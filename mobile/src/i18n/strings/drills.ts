import type { Translated } from '../translated';

export const en = {
  pitch: {
    timeAttack: 'Solve each problem before its time runs out.',
    flash: 'Look, then play the first move from memory.',
  },
  answerTime: 'Answer time',
  order: 'Order',
  orders: { sequential: 'Sequential', random: 'Random', unsolvedFirst: 'Unsolved first' },
  count: 'Problems',
  all: 'All',
  displayTime: 'Display time',
  countdown: 'Answer countdown',
  start: 'Start',
  length_one: '{{count}} problem',
  length_other: '{{count}} problems',
  timing: {
    timeAttack: '{{answerSec}} s each',
    flash: '{{displaySec}} s to look, {{answerSec}} s to answer',
  },
  noProblems: 'This collection has no problems to play yet',
  getReady: 'Get ready',
  bestToBeat: 'Your best: {{best}} correct',
  flashTasks: { display: 'Memorise the position', answer: 'Now play the first move' },
  spokenProgress: 'Problem {{number}} of {{total}}, {{correct}} correct',
  secondsLeft_one: '{{count}} second left',
  secondsLeft_other: '{{count}} seconds left',
  results: { correct: 'Correct', wrong: 'Wrong', timeout: "Time's up", gaveUp: 'Gave up' },
  quit: {
    title: 'Quit this session?',
    message:
      'The clock is still running. If you quit, your answers are kept and the session is marked as interrupted.',
    confirm: 'Quit',
    cancel: 'Keep going',
  },
};

export const ja: Translated<typeof en> = {
  pitch: {
    timeAttack: '制限時間内に次々と解きましょう。',
    flash: '局面を覚えて、初手を指しましょう。',
  },
  answerTime: '解答時間',
  order: '出題順',
  orders: { sequential: '番号順', random: 'ランダム', unsolvedFirst: '未正解から' },
  count: '問題数',
  all: '全問',
  displayTime: '表示時間',
  countdown: '解答時間',
  start: 'スタート',
  length_other: '全{{count}}問',
  timing: {
    timeAttack: '1問{{answerSec}}秒',
    flash: '表示{{displaySec}}秒 · 解答{{answerSec}}秒',
  },
  noProblems: 'この問題集には、まだ解ける問題がありません',
  getReady: 'まもなく開始',
  bestToBeat: '自己ベストは{{best}}問正解',
  flashTasks: { display: '局面を覚えてください', answer: '初手を指してください' },
  spokenProgress: '全{{total}}問中{{number}}問目、{{correct}}問正解',
  secondsLeft_other: '残り{{count}}秒',
  results: { correct: '正解', wrong: '不正解', timeout: '時間切れ', gaveUp: 'ギブアップ' },
  quit: {
    title: '中断しますか？',
    message: 'ここまでの解答は保存され、記録は「中断」になります。時計は動いたままです。',
    confirm: '中断する',
    cancel: '続ける',
  },
};
