// A check before the last, with its reply. `{then}` links a later check to the one before it.
import type { Phrases } from '../../../words';

/** By the number of the check: none for the key, and never the same link twice. */
export const LINKS: Phrases[] = [
  [['', '']],
  [
    ['next, ', '続いて'],
    ['now ', 'ここで'],
  ],
  [
    ['then ', 'さらに'],
    ['after that, ', 'そこから'],
  ],
];

export const PLACES = {
  corner: [['into the corner', '隅']],
  backRank: [['onto the back rank', '下段']],
  edge: [['to the edge', '端']],
  forward: [['out to {square}', '{square}']],
  back: [['back to {square}', '{square}']],
  across: [['across to {square}', '{square}']],
} satisfies Record<string, Phrases>;

export const SACRIFICES = {
  clearance: [
    [
      'your own {standing} is in the way: without it, {freed} would work at once. {move} {reply} gets rid of it.',
      '{standing}は邪魔駒で、これがなければすぐに{freed}が成立します。{move}{reply}と捨てて消しましょう。',
    ],
    [
      '{then}{move} {reply} throws away the {piece}, which was only hindering the attack from {origin}.',
      '{then}{move}{reply}と、攻めの邪魔になっていた{standing}を捨てます。',
    ],
    [
      '{freed} would do the job if the {standing} were not there, so {move} {reply} clears it away with check.',
      '{standing}がいなければ{freed}が成立します。そこで{move}{reply}と、王手をかけながら消してしまいます。',
    ],
  ],
  decoy: [
    [
      '{then}{move} gives up the {piece}, and {reply} brings the king {place}.',
      '{then}{move}と捨て、{reply}と取らせて玉を{place}へ呼びます。',
    ],
    [
      '{then}{move} {reply} lures the king {place}, where the {nextPiece} can get at it.',
      '{then}{move}{reply}で玉を{place}へ誘い、{nextPiece}の出番を作ります。',
    ],
    [
      'the {piece} is bait: {move} {reply} draws the king {place}.',
      '{piece}をおとりにして、{move}{reply}と玉を{place}へおびき寄せます。',
    ],
    [
      'it is worth a {piece} to pull the king {place} with {move} {reply}.',
      '{move}{reply}と捨てて、玉を{place}へ引っ張り込むのが好手です。',
    ],
    [
      '{then}{move} invites the king {place}, and {reply} sets the stage for the {nextPiece}.',
      '{then}{move}と玉を{place}へ誘います。{reply}と取らせれば{nextPiece}が働く形です。',
    ],
  ],
  blocksEscape: [
    [
      "{then}{move} {reply} plugs {square} with the defender's own {captor}, so the king can no longer run there.",
      '{then}{move}{reply}で、逃げ道の{square}を玉方の{captor}でふさぎます。',
    ],
    [
      "the king's way out is {square}. {move} {reply} makes the {captor} stand in it.",
      '玉の退路は{square}です。{move}と捨てて{reply}と取らせれば、そこが埋まります。',
    ],
    [
      '{then}{move} spends the {piece} to shut a door: after {reply}, the {captor} fills the escape square.',
      '{then}{move}が退路封鎖の捨て駒です。{reply}と取らせれば、{captor}が玉の逃げ場をふさぎます。',
    ],
    [
      'before closing in, seal {square}: {move} {reply} leaves the {captor} blocking its own king.',
      '追う前に{square}を封じます。{move}{reply}で、{captor}が玉の逃げ道をふさぐ壁になります。',
    ],
  ],
  dropsGuard: [
    [
      'the {guard} protects {target}, so {move} {reply} pulls it away.',
      '{guard}が{target}を守っているので、{move}{reply}と動かします。',
    ],
    [
      '{then}{move} deflects the {captor}: after {reply} it no longer covers {target}.',
      '{then}{move}と捨てます。{reply}と取らせると、{target}への{captor}の利きが消えます。',
    ],
    [
      "{then}{move} {reply} costs a {piece}, but takes the defending {captor}'s eye off {target}.",
      '{then}{move}{reply}と{piece}を犠牲にして、守りの{captor}の利きを{target}からそらします。',
    ],
    [
      'you need {target}, and the {guard} is watching it. {move} {reply} forces that defender off its post.',
      '狙いは{target}ですが、{guard}が利いています。{move}{reply}で、その守りを外します。',
    ],
  ],
  blocksAndDropsGuard: [
    [
      '{then}{move} does two jobs: after {reply} the {captor} has stopped guarding {target} and blocks the escape to {square}.',
      '{then}{move}が一石二鳥の捨て駒です。{reply}で{target}への利きが消え、{square}の逃げ道もふさがります。',
    ],
    [
      "{then}{move} {reply} drags the {captor} off its watch over {target} and onto the king's escape square.",
      '{then}{move}{reply}で、{target}を守る{captor}を玉の逃げ道へ移動させます。',
    ],
  ],
  pinsCaptor: [
    [
      '{then}{move} {reply} draws the {captor} to {square}, where a pin will stop it from defending {target}.',
      '{then}{move}{reply}と{captor}を{square}へ呼びます。ここでは釘付けになり、{target}を守れません。',
    ],
    [
      'after {move} {reply} the {captor} still eyes {target}, but it is walking into a pin.',
      '{move}{reply}のあとも{captor}は{target}に利いていますが、釘付けになる位置です。',
    ],
  ],
  vacatesSquare: [
    [
      'the {captor} is standing on {target}, the very square you need. {move} {reply} makes it step off.',
      '使いたい{target}には{captor}がいます。{move}{reply}で、そのマスを空けさせます。',
    ],
    [
      '{then}{move} {reply} shifts the {captor} and leaves a hole on {target}.',
      '{then}{move}{reply}と守り駒を動かして、{target}に空間を作ります。',
    ],
    [
      '{then}{move} offers the {piece} so that {reply} empties {target}.',
      '{then}{move}と捨てて{reply}と取らせると、{target}が空きます。',
    ],
  ],
  opensLine: [
    [
      '{then}{move} {reply} moves the {captor} aside and opens the line through {guardSquare}.',
      '{then}{move}{reply}と守り駒をどかして、{guardSquare}を通る利き筋を開きます。',
    ],
    [
      'the {guard} blocks a line that the attack needs, and {move} {reply} lifts it out of the way.',
      '{guard}が攻め駒の通り道を止めています。{move}{reply}で道を開けさせます。',
    ],
  ],
  cutsLine: [
    [
      '{then}{move} {reply} puts the {captor} on {square}, where it cuts another defender off from {target}.',
      '{then}{move}{reply}と{captor}を{square}へ呼び、{target}を守るもう一枚の利きをさえぎります。',
    ],
    [
      "after {move} {reply} the defenders are in each other's way: the {captor} blocks the line to {target}.",
      '{move}{reply}と取らせると、{captor}が味方の{target}への利きを止めてしまいます。',
    ],
  ],
  allowsPawnDrop: [
    [
      '{then}{move} {reply} moves the {captor} so that the defender has an answer to a pawn on {target}, which makes that drop legal.',
      '{then}{move}{reply}と{captor}を動かして玉方に応手を与え、{target}の打ち歩詰めを解消します。',
    ],
  ],
  trade: [
    [
      '{then}{move} {reply} trades the {piece} for a {taken} to drop.',
      '{then}{move}{reply}と、{piece}と引き換えに{taken}を手に入れます。',
    ],
    [
      'the attack needs a {taken}, and {move} {reply} buys one with the {piece}.',
      '欲しいのは{taken}です。{move}{reply}と{piece}を切って補充します。',
    ],
  ],
  plain: [
    [
      '{then}{move} gives up the {piece}, and {reply} brings the {captor} to {square}.',
      '{then}{move}と捨てて、{reply}と取らせます。',
    ],
    [
      '{then}{move} {reply} feeds the {piece} to the {captor}.',
      '{then}{move}{reply}と、{piece}を守りの{captor}に取らせます。',
    ],
  ],
} satisfies Record<string, Phrases>;

export const OTHER_CHECKS = {
  double: [
    [
      '{then}{move} checks with both the {piece} and the {uncovered}, so the king has to move: {reply}.',
      '{then}{move}と、{uncovered}との両王手をかけます。玉は動くしかなく、{reply}と逃げます。',
    ],
    [
      'the double check {move} cannot be blocked, and sends the king {place} with {reply}.',
      '{move}の両王手に合駒は利かず、{reply}と逃げることになります。',
    ],
  ],
  discovered: [
    [
      '{then}{move} uncovers a check from the {uncovered}, which the defender meets with {reply}.',
      '{then}{move}と動いて{uncovered}で開き王手をかけ、玉方は{reply}と応じます。',
    ],
    [
      'the {piece} steps aside with {move} to let the {uncovered} check, and {reply} follows.',
      '{move}で{uncovered}の利きを通すと、{reply}と進みます。',
    ],
  ],
  capture: [
    [
      '{then}{move} picks up a {taken} with check, and the defender plays {reply}.',
      '{then}{move}と王手で{taken}を取り、玉方は{reply}と応じます。',
    ],
  ],
  blocked: [
    [
      '{then}{move} checks from a distance, and the defender has nothing better than a block such as {reply}.',
      '{then}{move}と離れた位置から王手をかけると、{reply}などの合駒で受けるくらいです。',
    ],
  ],
  declined: [
    [
      '{then}{move} offers the {piece}. Taking it is no way out, so the king tries {reply}.',
      '{then}{move}と差し出します。取っても助からないので、玉方は{reply}とかわします。',
    ],
    [
      '{then}{move} puts the {piece} where it can be taken, and the king declines with {reply}.',
      '{then}{move}と、取られる場所へ踏み込みます。玉方は取らずに{reply}と逃げます。',
    ],
  ],
  abandoned: [
    [
      '{then}{move} leaves the {lost} to its fate, and {reply} takes the king {place}.',
      '{then}{move}と迫り、{reply}と{lost}を取らせてしまいます。',
    ],
    [
      'do not cling to the {lost}: {move} lets the king have it with {reply}.',
      '{lost}は取られてもかまいません。{move}{reply}と進めます。',
    ],
  ],
  chase: [
    [
      '{then}{move} {reply} drives the king {place}.',
      '{then}{move}{reply}と、玉を{place}へ追います。',
    ],
    [
      '{then}{move} closes in safely, and the king steps away with {reply}.',
      '{then}{move}と迫ります。この{landed}は取れないので、{reply}と逃げます。',
    ],
    [
      'the {piece} checks with {move}, and the king runs: {reply}.',
      '{move}の王手には{reply}と逃げます。',
    ],
  ],
} satisfies Record<string, Phrases>;

export const REMARKS = {
  promotionIsNoCheck: [
    ['promoted, the {piece} would not give check from there.', '{piece}は成ると王手になりません。'],
    [
      'the {piece} gives check only if it stays unpromoted.',
      '{piece}は不成だからこそ王手になります。',
    ],
  ],
  promotionFails: [
    ['promoting the {piece} would allow {escape}.', '{piece}を成ると{escape}で逃れます。'],
    [
      'the {piece} must not promote, because of {escape}.',
      '{piece}を成ってしまうと{escape}があります。',
    ],
  ],
  double: [
    [
      'the {uncovered} checks too, so only a king move will do.',
      '{uncovered}との両王手なので、玉が動くほかありません。',
    ],
  ],
  discovered: [
    [
      'the check itself comes from the {uncovered}, which the {piece} was screening.',
      '王手をかけているのは、{piece}の陰にいた{uncovered}です。',
    ],
  ],
} satisfies Record<string, Phrases>;
