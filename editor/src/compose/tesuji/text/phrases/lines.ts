import type { Phrases } from '../../../words';

/** What one of the solver's moves achieves. Each can end a sentence, where it is the `{gain}`. */
export const GAINS = {
  capture: [
    ['{move} takes the {prize}', '{move}で{prize}を取れます'],
    ['the {prize} falls to {move}', '{move}で{prize}が手に入ります'],
  ],
  promotion: [['{move} makes a {piece}', '{move}で{piece}ができます']],
  fork: [['{move} forks the {pair}', '{move}が{pair}の両取りになります']],
  checkingFork: [
    ['{move} forks the king and the {secondRole}', '{move}が王手{secondRole}取りになります'],
  ],
  skewer: [
    [
      '{move} attacks the {firstRole} with the {secondRole} behind it',
      '{move}で{firstRole}と{secondRole}を串刺しにできます',
    ],
  ],
  offer: [['{move} offers another pawn', 'さらに{move}と歩を打ちます']],
  danglingPawn: [
    ['{move} leaves a dangling pawn, ready to promote', '{move}と垂らして、と金作りを狙えます'],
  ],
  other: [['{move} keeps up the attack', '{move}で攻めが続きます']],
} satisfies Record<string, Phrases>;

/** One reply of the opponent's, and what it allows. */
export const REPLIES = {
  runs: [
    ['if the {replier} runs with {reply}, {gain}.', '{reply}と逃げれば、{gain}。'],
    ['the {replier} can step away with {reply}, but then {gain}.', '{reply}とかわしても、{gain}。'],
    ['after {reply}, {gain}.', '{reply}なら、{gain}。'],
  ],
  blocks: [
    ['{reply} blocks the check, but {gain}.', '{reply}と王手を防いでも、{gain}。'],
    ['once {reply} has dealt with the check, {gain}.', '{reply}と王手を受けたところで、{gain}。'],
  ],
  takes: [
    ['if the opponent takes with {reply}, {gain}.', '{reply}と取れば、{gain}。'],
    ['after {reply}, {gain}.', '{reply}と応じれば、{gain}。'],
  ],
  guard: [
    [
      'after {reply} the {replier} no longer guards {square}, so {gain}.',
      '{reply}で{square}への利きがなくなり、{gain}。',
    ],
    [
      '{reply} leaves {square} without its guard, and {gain}.',
      '{reply}なら{square}の守りが外れるので、{gain}。',
    ],
  ],
  block: [
    [
      '{reply} opens the line to {square}, and {gain}.',
      '{reply}で{square}への利きが通り、{gain}。',
    ],
    [
      'after {reply} the {replier} is out of the way, so {gain}.',
      '{reply}なら邪魔な{replier}がどくので、{gain}。',
    ],
  ],
  other: [['after {reply}, {gain}.', '{reply}には、{gain}。']],
} satisfies Record<string, Phrases>;

export const EXCHANGES = {
  breakIn: [
    [
      'if the opponent takes, you have the last word: {line}.',
      '取り合いになれば{line}と進み、攻め駒が残ります。',
    ],
    [
      'a trade on {focus} goes your way, with {line}.',
      '{focus}で取り合うと{line}となり、攻めが勝ちます。',
    ],
  ],
  reinforcement: [
    ['after {line} you are through.', '以下{line}と進み、{focus}を突破できます。'],
    [
      'play goes on {line}, and the defence of {focus} gives way.',
      '以下{line}で、{focus}の守りが破れます。',
    ],
  ],
} satisfies Record<string, Phrases>;

/** Why a dangling pawn can promote on a guarded square. */
export const BACKINGS: Phrases = [
  [
    'the {backer} backs it up, so the opponent cannot take the tokin without loss.',
    '{backer}が利いているので、できたと金を取ると相手が損をします。',
  ],
  [
    'with the help of the {backer}, you outnumber the defenders of {ahead}.',
    '{backer}の応援があるので、{ahead}の利きの数で勝っています。',
  ],
  [
    'the {guard} guards that square, but is outnumbered once the {backer} is counted.',
    '{guard}が守っていますが、{backer}も合わせれば攻め駒のほうが多くなります。',
  ],
];

/** Why the cheapest defence, a pawn dropped on the file, is not to be had. */
export const NO_PAWN = {
  noneInHand: [
    [
      'the opponent has no pawn in hand to defend with.',
      '相手は歩切れで、歩で受けることができません。',
    ],
    [
      'it helps that the opponent has no pawn in hand.',
      '相手の持ち駒に歩がないのがポイントで、安い受けがありません。',
    ],
    [
      'with no pawn in hand, the opponent cannot block the file cheaply.',
      '歩切れの相手は、この筋を歩で止められません。',
    ],
  ],
  doubled: [
    [
      'the opponent already has a pawn on that file, and may not drop a second.',
      'この筋には相手の歩があるため、歩の受けは二歩で打てません。',
    ],
  ],
} satisfies Record<string, Phrases>;

export const BALANCES = {
  free: [
    ['you win {won} for nothing.', '{won}をただで取れる計算です。'],
    ['that leaves you {won} up.', 'これで{won}の丸得です。'],
  ],
  trade: [
    ['you win {won} for {lost}.', '{lost}を渡しても{won}が手に入るので、駒得です。'],
    [
      'in all, you give up {lost} and get {won}.',
      '{lost}と引き換えに{won}を取れて、駒得になります。',
    ],
  ],
} satisfies Record<string, Phrases>;

export const SIDELINES = {
  otherReply: [
    ['if the opponent tries {reply} instead, {gain}.', '2手目{reply}なら、{gain}。'],
    ['the reply {reply} is no way out either: {gain}.', '2手目に{reply}と変化しても、{gain}。'],
  ],
  refusal: [
    [
      'the opponent does better to decline with {reply}, but even then {gain}.',
      '相手は取らずに{reply}とするほうがましですが、それでも{gain}。',
    ],
  ],
  quietRefusal: [
    [
      'the opponent does better not to take, but that leaves your {keyRole} on {square}.',
      '相手は取らないほうがましですが、{square}に{keyRole}が残って十分な戦果です。',
    ],
    [
      'so the opponent can hardly take, and your {keyRole} holds {square}.',
      'そのため相手は取りにくく、{square}の{keyRole}が攻めの拠点になります。',
    ],
  ],
  alternative: [['{moves} would do about as well.', '初手は{moves}でも正解です。']],
} satisfies Record<string, Phrases>;
