import type { Phrases } from '../../../words';
import type { Idea } from '../idea';

/** A hint names neither the piece's square nor the move. */
export const HINTS: Record<Idea, Phrases> = {
  silverFork: [
    [
      'The {pair} stand one square apart. Look behind them.',
      '一間あけて並んだ{pair}。その後ろに注目しましょう。',
    ],
    [
      'Which of your pieces attacks two squares diagonally backwards?',
      '斜め後ろの2か所に利く駒はどれでしょう。',
    ],
    [
      'There is a gap deep in the enemy camp, behind two valuable pieces.',
      '敵陣の奥、大事な駒2枚の後ろに隙があります。',
    ],
  ],
  knightFork: [
    [
      'The {pair} stand on one rank, with one square between them.',
      '{pair}が、同じ段に一間あけて並んでいます。',
    ],
    [
      'A cheap piece can attack two better ones, even over the pawns.',
      '安い駒で、価値の高い駒2枚を同時に狙えます。',
    ],
    [
      'Attack the {firstRole} so that something else is attacked too.',
      '{firstRole}に当てながら、もう1枚にも当てる手を探しましょう。',
    ],
  ],
  bishopFork: [
    [
      'Follow the diagonals from the {first}. One square on them sees a second target.',
      '{first}から斜めの筋をたどってみましょう。もう1枚の駒の筋と交わる場所があります。',
    ],
    [
      'The {second} is a target. Attack it and something else at once.',
      '{second}が狙い目です。もう1枚と同時に狙いましょう。',
    ],
    [
      'Look along the open diagonals for a move that makes two threats.',
      '空いている斜めの筋を見て、狙いが2つある手を探しましょう。',
    ],
  ],
  kingRookFork: [
    [
      'A check must be answered. What else could you attack at the same time?',
      '王手には必ず応じなければなりません。同時に何を狙えるでしょう。',
    ],
    [
      'Look at where the king and the {secondRole} stand. One square sees them both.',
      '玉と{secondRole}の位置に注目しましょう。両方をにらめる場所があります。',
    ],
    [
      'A diagonal to the king is open. Find the check that does two jobs.',
      '玉のコビンが開いています。一石二鳥の王手を探しましょう。',
    ],
  ],
  checkingFork: [
    [
      'Find a check that also attacks the {secondRole}.',
      '{secondRole}取りにもなる王手を探しましょう。',
    ],
    [
      'There is no mate, but the right check wins material.',
      '詰みはありませんが、王手で駒得できます。',
    ],
  ],
  crossRook: [
    [
      'One piece can make a threat up the file and another along the rank.',
      '縦と横、2つの狙いを同時に作れる駒があります。',
    ],
    [
      'The {first} is short of guards, and it is not the only one.',
      '{first}の守りが手薄です。ほかにも浮いている駒がありませんか。',
    ],
  ],
  lanceSkewer: [
    ['The {pair} are lined up on one file.', '{pair}が同じ筋に並んでいます。'],
    [
      'Attack the {firstRole}, and look at what stands behind it.',
      '{firstRole}を狙いましょう。その後ろには何がいますか。',
    ],
    [
      'Two pieces on one file can be run through by a cheap one.',
      '縦に並んだ2枚の駒は、安い駒でまとめて狙えます。',
    ],
  ],
  pin: [
    [
      'The {firstRole} is on a line with its king. Could it run if it were attacked?',
      '{firstRole}と玉が一直線に並んでいます。狙われたとき、逃げられるでしょうか。',
    ],
    [
      'Attack a piece that has to stay and shield its king.',
      '動くと玉を取られてしまう駒を狙いましょう。',
    ],
  ],
  strikingPawn: [
    [
      'The {struck} is doing an important job. Make it move.',
      '{struck}が大事な役目をしています。動かしてみましょう。',
    ],
    [
      'Give up very little to pull the {struckRole} out of place.',
      'わずかな駒を捨てて、{struckRole}の位置をずらしましょう。',
    ],
    [
      'What could you do if the {struckRole} stood one square further forward?',
      '{struckRole}がもう1つ前にいたら、どんな手があるでしょう。',
    ],
  ],
  focalPawn: [
    [
      'Find a square that several defenders guard. Whichever lands there gets in the way.',
      '相手の駒の利きが重なっている場所を探しましょう。どの駒で取っても形が乱れます。',
    ],
    [
      'The best-guarded square can be the weakest.',
      '利きがいちばん集まっている場所が、実は急所です。',
    ],
  ],
  joiningPawn: [
    [
      'The {struck} has been drawn forward once. Keep pulling.',
      '{struck}は一度つり出されたところです。もう一度誘ってみましょう。',
    ],
    [
      'Your rook would love to come forward with a capture. Give it something to take.',
      '飛車が駒を取りながら前に出られる形を作りましょう。',
    ],
  ],
  danglingPawn: [
    [
      'The best move attacks nothing yet. Prepare to make a tokin.',
      'すぐには駒に当たらない手です。と金を作る準備をしましょう。',
    ],
    [
      'A quiet move can make a threat that is hard to meet. Look at file {file}.',
      '静かな手でも、受けにくい狙いを作れます。{file}筋に注目しましょう。',
    ],
    ['Hold back one square, and promote next time.', '1つ控えて打ち、次に成る手を狙いましょう。'],
  ],
  breakIn: [
    [
      'Count attackers and defenders. Where do you have one more?',
      '攻め駒と守り駒の数を数えましょう。1枚多い場所はどこでしょう。',
    ],
    [
      'Your pieces are gathered on file {file}. Count before you go in.',
      '{file}筋に攻め駒が集まっています。利きの数を数えてから攻めましょう。',
    ],
    [
      'A guarded square still falls if you have the last capture.',
      '守られている場所でも、最後に取り返せれば突破できます。',
    ],
  ],
  reinforcement: [
    [
      'Attack and defence are level on one square. Tip the count.',
      '攻めと守りが同じ数の場所があります。攻め駒を1枚足しましょう。',
    ],
    [
      'It is too early to take the {target}. Bring up one more piece.',
      '{target}をすぐ取るのは早すぎます。もう1枚、攻めに加えましょう。',
    ],
  ],
};
