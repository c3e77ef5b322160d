import type { Phrases } from '../../../words';
import type { Idea } from '../idea';

/** The first sentence of an explanation: what the answer does, and what the technique is called. */
export const IDEAS: Record<Idea, Phrases> = {
  silverFork: [
    [
      '{key} is a silver fork: from behind, it attacks the {first} and the {second} at once.',
      '{key}が「割り打ちの銀」です。{first}と{second}に、後ろから同時に当たります。',
    ],
    [
      'a silver attacks diagonally backwards, so {key} forks the {first} and the {second}.',
      '銀は斜め後ろにも利くので、{key}が{first}と{second}への割り打ちになります。',
    ],
    [
      'the {first} and the {second} stand one square apart, just right for the silver fork {key}.',
      '{first}と{second}が一間あけて並んでいるので、{key}の割り打ちが決まります。',
    ],
  ],
  knightFork: [
    [
      '{key} is a knight fork of the {first} and the {second}.',
      '{key}が「ふんどしの桂」で、{first}と{second}の両取りです。',
    ],
    [
      'the {first} and the {second} stand one square apart, so the knight forks them with {key}.',
      '{first}と{second}が一間あけて並んでいるので、{key}の「ふんどしの桂」が決まります。',
    ],
    [
      'with {key} the knight attacks both the {first} and the {second}.',
      '{key}で、桂が{first}と{second}の両方に当たります。',
    ],
  ],
  bishopFork: [
    [
      '{key} attacks the {first} on one diagonal and the {second} on another.',
      '{key}が、{first}と{second}を同時ににらむ好手です。',
    ],
    [
      'the diagonals from the {first} and the {second} meet on {square}, so {key} forks them.',
      '{first}と{second}の両方に角が利く場所は{square}です。{key}で両取りがかかります。',
    ],
    [
      '{key} is a bishop fork of the {first} and the {second}.',
      '{key}が、{first}と{second}の両取りです。',
    ],
  ],
  kingRookFork: [
    [
      '{key} checks the king and attacks the {second} with the same move.',
      '{key}が、王手をかけながら{second}に当てる「王手飛車」です。',
    ],
    [
      '{key} is a king-and-rook fork: the check leaves no time to save the {second}.',
      '{key}で「王手飛車」がかかります。王手なので、{second}を逃がす暇がありません。',
    ],
    [
      'from {square} a line is open to both the king and the {second}, so {key} forks them.',
      '{square}からは玉と{second}の両方をにらめるので、{key}が王手飛車になります。',
    ],
  ],
  checkingFork: [
    [
      '{key} checks the king and attacks the {second} as well.',
      '{key}が、王手をかけながら{second}にも当てる両取りです。',
    ],
    [
      '{key} forks the king and the {second}, and the check must be answered first.',
      '{key}が王手{secondRole}取りです。相手はまず王手に応じなければなりません。',
    ],
  ],
  crossRook: [
    [
      '{key} is a cross rook: it attacks the {first} and the {second}, along rank and file.',
      '{key}が「十字飛車」です。縦と横の利きで、{first}と{second}を同時に狙います。',
    ],
    [
      'after {key} the rook works in two directions, against the {first} and the {second}.',
      '{key}で飛車が縦横に利き、{first}と{second}の両取りになります。「十字飛車」の手筋です。',
    ],
  ],
  lanceSkewer: [
    [
      '{key} is a lance skewer: it attacks the {first}, with the {second} behind.',
      '{key}が「田楽刺し」です。{first}と、その後ろの{second}を串刺しにします。',
    ],
    [
      'the {first} and the {second} share a file, so {key} skewers them.',
      '{first}と{second}が同じ筋に並んでいるので、{key}の田楽刺しが決まります。',
    ],
  ],
  pin: [
    [
      '{key} pins the {first}: it cannot leave the line without exposing the king.',
      '{key}で{first}を釘付けにします。後ろに玉がいるので、筋から逃げられません。',
    ],
    [
      'the {first} stands in front of its king, so after {key} it cannot run away.',
      '{first}の後ろには玉がいるので、{key}と狙われると逃げられません。',
    ],
  ],
  strikingPawn: [
    [
      '{key} is a striking pawn, dropped on the head of the {struck} to make it move.',
      '{key}が「叩きの歩」です。{struck}の頭を叩いて、位置をずらします。',
    ],
    ['strike the {struck} with {key} first.', 'まず{key}と、{struck}を叩くのが手筋です。'],
  ],
  focalPawn: [
    [
      '{key} is a focal pawn, dropped where the lines of the {takers} meet.',
      '{key}が「焦点の歩」です。{takers}の利きが重なる場所に打ちます。',
    ],
    [
      'the {takers} can each take on {square}, and that makes {key} a focal pawn.',
      '{square}には{takers}が利いていますが、そこへあえて打つ{key}が「焦点の歩」です。',
    ],
  ],
  joiningPawn: [
    [
      'one pawn has been given up on this file, and {key} joins a second to it, to draw the {struck} further forward.',
      '突き捨てに続く{key}が「継ぎ歩」です。{struck}をさらにつり出します。',
    ],
    [
      '{key} is a joining pawn: it follows a pawn sacrifice with another on the same file.',
      '{key}が「継ぎ歩」です。歩を突き捨てた筋に、続けて歩を合わせます。',
    ],
  ],
  danglingPawn: [
    [
      '{key} is a dangling pawn. It attacks nothing, but threatens to promote on {ahead}.',
      '{key}が「垂れ歩」です。駒には当たっていませんが、次に{ahead}でと金を作る狙いがあります。',
    ],
    [
      '{key} dangles a pawn one step short of {ahead}, where it can become a tokin next move.',
      '{key}と垂らすのが手筋です。次に{ahead}へ成れば、と金ができます。',
    ],
  ],
  breakIn: [
    [
      'on {focus} you have {attackers} attackers against {defenders}, so {key} breaks through.',
      '{focus}の利きは、攻めが{attackers}枚、守りが{defenders}枚。数で勝っているので{key}が成立します。',
    ],
    [
      'count the pieces that bear on {focus}: {attackers} of yours against {defenders}. That is enough for {key}.',
      '{focus}に利いている駒を数えると{attackers}対{defenders}です。{key}から「数の攻め」で突破できます。',
    ],
  ],
  reinforcement: [
    [
      '{key} adds an attacker against the {target}, which makes it {attackers} against {defenders}.',
      '{key}が「数の攻め」です。{target}への利きを足して、{attackers}対{defenders}にします。',
    ],
    [
      'attack and defence were level on {focus}, until {key} made it {attackers} against {defenders}.',
      '{focus}の利きは同数でしたが、{key}と足せば{attackers}対{defenders}で攻めが勝ります。',
    ],
  ],
};
