import type { Translated } from '../translated';

export const en = {
  review: 'Review',
  toReview: '{{due}} to review',
  reviewAll: 'Problems you missed, back before you forget them',
  reviewSome: 'Start with the {{length}} that have waited longest',
  strengths: 'Strengths',
  notEnough: 'Try {{tries}} problems of a kind to see how you do.',
  weakest: 'Weakest: {{technique}}',
  flawless: 'No weak technique so far',
  practise: 'Practise',
  firstTries: 'How often your first try at a problem is right.',
  byLength: 'By mate length',
  byTechnique: 'By technique',
  mateIn: 'Mate in {{length}}',
  spokenStrength: '{{topic}}, {{accuracy}}%, {{correct}} of {{total}} first tries',
};

export const ja: Translated<typeof en> = {
  review: '復習',
  toReview: '復習する問題が{{due}}問',
  reviewAll: '間違えた問題を、忘れる前にもう一度',
  reviewSome: 'まずは古いものから{{length}}問',
  strengths: '得意・苦手',
  notEnough: '同じ種類の問題に{{tries}}問挑戦すると表示されます。',
  weakest: '苦手：{{technique}}',
  flawless: '今のところ苦手な手筋はありません',
  practise: '練習する',
  firstTries: '初めて解いたときの正答率です。',
  byLength: '手数別',
  byTechnique: '手筋別',
  mateIn: '{{length}}手詰',
  spokenStrength: '{{topic}}、{{accuracy}}%、初見で{{total}}問中{{correct}}問正解',
};
