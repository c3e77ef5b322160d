import type { Phrases } from '../../../words';

export const SIDELINES = {
  full: [
    ['if {key} is met by {reply} instead, {mate} mates.', '2手目{reply}なら{mate}までです。'],
    [
      'answering {key} with {reply} runs into {mate}, mate.',
      '初手に対して{reply}と応じても、{mate}で詰みます。',
    ],
    [
      '{reply} on move 2 is no better: {mate} is mate.',
      '2手目に{reply}と変化しても、{mate}までの詰みです。',
    ],
  ],
  begun: [
    [
      'if {key} is met by {reply} instead, {mate} leads to mate.',
      '2手目{reply}なら{mate}以下の詰みです。',
    ],
    [
      '{reply} on move 2 loses to {mate} and the checks that follow.',
      '初手に対して{reply}と応じても、{mate}から詰みます。',
    ],
  ],
} satisfies Record<string, Phrases>;

/** Each claims only that there is no mate in time. A longer one may exist. */
export const VERDICTS: Phrases = [
  ['there is no mate in {length}', '{length}手では詰みません'],
  ['the mate in {length} is gone', '{length}手詰になりません'],
  ['the attack falls short', '手数内に詰みません'],
];

export const MISSES = {
  flight: [
    [
      '{check} is tempting, but the king slips out with {reply} and {verdict}.',
      '初手{check}は{reply}と逃げられて、{verdict}。',
    ],
    [
      'start with {check} and the king gets to {square}, after which {verdict}.',
      '{check}から入ると{square}へ逃げ込まれ、{verdict}。',
    ],
    [
      'after {check} {reply}, by contrast, {verdict}.',
      '初手{check}と迫るのは、{reply}とかわされて{verdict}。',
    ],
    [
      'opening with {check} leaves {square} free: after {reply} {verdict}.',
      '初手{check}では{square}が空いています。{reply}と逃げられて{verdict}。',
    ],
  ],
  kingTakes: [
    [
      '{check} looks strong, but the king takes the {lost} with {reply} and {verdict}.',
      '初手{check}は{reply}と{lost}を取られて、{verdict}。',
    ],
    [
      'beginning with {check} just loses the {lost} to {reply}, and {verdict}.',
      '{check}から入ると{reply}で{lost}を失い、{verdict}。',
    ],
  ],
  guardTakes: [
    [
      'starting with {check} overlooks the {guard}: after {reply} {verdict}.',
      '初手{check}には{guard}が利いています。{reply}と取られて{verdict}。',
    ],
    [
      '{check} is tempting, but {reply} takes your {lost} and {verdict}.',
      '初手{check}も有力に見えますが、{reply}と取られて{verdict}。',
    ],
  ],
  block: [
    [
      'starting with {check} allows the block {reply}, and {verdict}.',
      '初手{check}は{reply}の合駒で、{verdict}。',
    ],
  ],
  tooEarly: [
    [
      'the order matters: play {check} first, and after {reply} {verdict}.',
      '手順が大切です。先に{check}とすると、{reply}と応じられて{verdict}。',
    ],
    [
      '{check} at once is too early: {reply} follows, and {verdict}.',
      'いきなり{check}は{reply}と応じられ、{verdict}。',
    ],
    [
      'without the preparation, {check} is answered by {reply} and {verdict}.',
      '単に{check}では{reply}があり、{verdict}。',
    ],
  ],
} satisfies Record<string, Phrases>;

/** In a mate in 1 any legal reply is the whole refutation. */
export const ONE_MOVE_MISSES = {
  flight: [
    [
      '{check} is check too, but lets the king out to {square}.',
      '{check}も王手ですが、{square}へ逃げられます。',
    ],
    ['after {check} the king would slip away with {reply}.', '{check}では{reply}とかわされます。'],
    [
      '{check} falls short because it leaves {square} open.',
      '{check}は{square}の逃げ道が残るので失敗です。',
    ],
  ],
  kingTakes: [
    [
      'after {check} the king simply takes the {lost}: {reply}.',
      '{check}は{reply}と{lost}を取られます。',
    ],
    [
      '{check} would leave the {lost} unprotected against {reply}.',
      '{check}はひもが付いていないため、{reply}と取られてしまいます。',
    ],
  ],
  guardTakes: [
    [
      '{check} overlooks the {guard}, which answers {reply}.',
      '{check}は{guard}が利いていて、{reply}と取られます。',
    ],
    [
      '{check} looks as good, but {reply} takes the {lost}.',
      '{check}も良さそうですが、{reply}と{lost}を取られて失敗です。',
    ],
  ],
  block: [['{check} could be blocked by {reply}.', '{check}には{reply}の合駒があります。']],
} satisfies Record<string, Phrases>;

export const PAWN_DROP_MATE: Phrases = [
  [
    '{check} at the start looks like mate, but mating with a pawn drop is illegal.',
    '初手{check}は詰みに見えますが、打ち歩詰めの反則です。',
  ],
  [
    'you may not begin with {check}: the rules forbid mate by a pawn drop.',
    'いきなり{check}と打つのは打ち歩詰めで、指せません。',
  ],
];
