// A hint points at the idea. It never gives the square that the key move goes to.
import type { Phrases } from '../../../words';

export const HINTS = {
  pawnDropMate: [
    [
      'Dropping the pawn now would be an illegal mate. First change the position, so that the defender will have a reply to it.',
      '今すぐ歩を打つと打ち歩詰めです。玉方に応手が残る形に変えましょう。',
    ],
    [
      'The pawn has to wait, since it may not give mate by a drop. Start with another piece.',
      '打ち歩詰めの形です。歩は後回しにして、ほかの駒から使いましょう。',
    ],
  ],
  clearance: [
    ['One of your own pieces is in the way.', '味方の駒が一枚、邪魔をしています。'],
    [
      'Imagine the board without your {standing}. What could you play then?',
      '{standing}がいなかったら、どんな手があるでしょう。',
    ],
    [
      'You would mate sooner with one piece fewer. Which one?',
      '盤上の攻め駒が一枚少なければ、もっと早く詰みます。どの駒でしょう。',
    ],
  ],
  decoy: [
    [
      'The king is safe enough on {king}. Tempt it onto a worse square.',
      '{king}の玉は、そのままでは捕まりません。都合のよい場所へ誘いましょう。',
    ],
    [
      'Where would your {nextPiece} like the king to stand? Pay to bring it there.',
      '{nextPiece}を働かせるには、玉がどこにいればよいでしょう。',
    ],
    [
      'Let the king take something, and have the {nextPiece} ready.',
      '玉に駒を取らせてから、{nextPiece}を使います。',
    ],
    [
      'Picture the finish with your {lastPiece}. The king will have to be drawn into it.',
      '{lastPiece}で詰ます形を思い描き、そこへ玉を誘い込みましょう。',
    ],
    ['Do not chase the king off {king}. Invite it.', '{king}の玉は、追うのではなく呼び込みます。'],
    [
      'There is no quick mate while the king stays on {king}. Offer it a gift.',
      '玉が{king}にいるままでは詰みません。まずは玉に駒を取らせましょう。',
    ],
  ],
  blocksEscape: [
    [
      'See where the king runs after the obvious check, and get a defender to stand there.',
      '平凡な王手で玉がどこへ逃げるかを確かめ、そこを守り駒で埋めさせましょう。',
    ],
    [
      "The {guard} could be made to get in its own king's way.",
      '{guard}を、玉の邪魔になる場所へ動かせないでしょうか。',
    ],
    [
      'Shut the exit first, even if it costs a piece. The {lastPiece} can wait.',
      '駒を捨ててでも、先に逃げ道をふさぎましょう。とどめは{lastPiece}です。',
    ],
  ],
  dropsGuard: [
    [
      'The {guard} holds the defence together. Make it move.',
      '守りの要は{guard}です。動かす手を探しましょう。',
    ],
    [
      'Which check would work if the {guard} were looking elsewhere?',
      '{guard}の利きがそれたら、どんな王手が決まるでしょう。',
    ],
    [
      'Your {laterPiece} needs a square that the defending {captor} is guarding.',
      '{laterPiece}を使いたいマスを、相手の{captor}が守っています。',
    ],
    ['Give the {guard} something to take.', '{guard}に、あえて駒を取らせてみましょう。'],
  ],
  vacatesSquare: [
    [
      'A defender is standing on the square that your {laterPiece} wants.',
      '{laterPiece}を使いたいマスに、守り駒がいます。',
    ],
    [
      'If the defending {captor} moved, it would leave a useful hole.',
      '相手の{captor}が動けば、そのあとに隙ができます。',
    ],
  ],
  opensLine: [
    [
      'The {guard} is blocking a line that you need.',
      '{guard}が、通したい利き筋をさえぎっています。',
    ],
    [
      'Get a defender to step aside, and a long line opens.',
      '守り駒を一枚どかすと、遠くまで利きが通ります。',
    ],
  ],
  misplacesGuard: [
    [
      'The {guard} would defend less well from another square.',
      '{guard}は、場所が変われば守りの力が落ちます。',
    ],
    [
      'Offer a piece where the {captor} can take it.',
      '相手の{captor}が利いている所へ、あえて駒を捨てます。',
    ],
  ],
  doubleCheck: [
    [
      'Against two checks at once, the guards can do nothing.',
      '二つの王手を同時にかければ、守り駒は役に立ちません。',
    ],
    [
      'The {uncovered} is aiming at the king from behind a friend. Let both of them check.',
      '{uncovered}が味方の陰から玉をにらんでいます。二枚で同時に王手しましょう。',
    ],
    [
      'One check is not enough here. Bring the {uncovered} in too.',
      '王手が一つでは足りません。{uncovered}も参加させましょう。',
    ],
  ],
  discoveredCheck: [
    [
      'Open the line of the {uncovered}, and think hard about where the front piece goes.',
      '{uncovered}の利きを通しましょう。どく駒の行き先が問題です。',
    ],
    [
      'The piece that moves need not be the piece that checks.',
      '動かす駒と、王手をかける駒が同じとは限りません。',
    ],
  ],
  nonPromotion: [
    [
      'Promotion is a choice, and not always the best one.',
      '成れるからといって、成るのが最善とは限りません。',
    ],
    [
      'Think about which squares your {piece} would lose by promoting.',
      '{piece}が成ると、どの利きがなくなるでしょう。',
    ],
  ],
  pin: [
    ['Is the {pinned} really free to capture?', '{pinned}は、本当に動けるでしょうか。'],
    [
      'One defender is tied down by your {pinner}.',
      '{pinner}のにらみで、動けない守り駒があります。',
    ],
    [
      'A square that looks guarded is not. Follow the line of the {pinner}.',
      '守られて見えるマスに隙があります。{pinner}の利きをたどりましょう。',
    ],
  ],
  distantDrop: [
    [
      'Check from a distance, and choose the distance with care.',
      '離して打つ王手です。どれだけ離すかをよく考えましょう。',
    ],
    [
      'Right next to the king is too close for the first move.',
      '初手は、玉に近づけすぎないことが大切です。',
    ],
  ],
  offer: [
    [
      'Do not reject a check just because the piece can be taken.',
      '取られる王手だからといって、読みから外さないでください。',
    ],
    [
      'Start boldly, and keep the {lastPiece} for the last move.',
      '初手は大胆に。とどめは{lastPiece}です。',
    ],
  ],
  laterSacrifice: [
    [
      'The first move is a plain one. The {offered} is given up later.',
      '初手は素直な王手です。そのあとに{offered}の捨て駒があります。',
    ],
    [
      'Move the king off {king} first, then look for a sacrifice.',
      'まず玉を{king}から動かし、それから捨て駒を探しましょう。',
    ],
    [
      'Prepare the ground, give up a {offered}, and let a {lastPiece} finish.',
      '下準備をしてから{offered}を捨て、最後は{lastPiece}で決めます。',
    ],
  ],
  flights: [
    [
      'The king is ready to run to {flights}. Your check has to cover that too.',
      '玉には{flights}の逃げ道があります。そこも押さえる王手を探しましょう。',
    ],
    [
      'Which check also takes {flights} away from the king?',
      '{flights}にも同時に利く王手はどれでしょう。',
    ],
    ['Keep an eye on {flights} as you check.', '{flights}へ逃がさないように王手しましょう。'],
  ],
  foothold: [
    ['Use a square that your {supporter} protects.', '{supporter}が利いているマスを使いましょう。'],
    ['The {supporter} stays put and lends its support.', '{supporter}は動かさず、支えに使います。'],
  ],
  boxedIn: [
    [
      'The king has nowhere to go. Find a check that cannot be taken.',
      '玉に逃げ場はありません。取られない王手を探しましょう。',
    ],
    [
      'You need not stand next to the king to mate it.',
      '玉の隣に行かなくても、詰ますことはできます。',
    ],
  ],
} satisfies Record<string, Phrases>;
