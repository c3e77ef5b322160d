import type { LocalizedText, Motif } from '@atamakin/models';
import type { Phrases } from '../../../words';

export const MATES = {
  double: [
    [
      '{move} mates by double check: no single move answers both the {landed} and the {uncovered}.',
      '{move}が{uncovered}との両王手で、二つの王手を同時に防ぐ手はありません。',
    ],
    [
      '{move} is check from the {landed} and the {uncovered} at once, and the king has nowhere to go.',
      '{move}で{landed}と{uncovered}の両王手になり、玉に逃げ場はありません。',
    ],
    [
      'the double check {move} is mate, since taking or blocking one checker leaves the other.',
      '{move}の両王手で詰みです。片方を防いでも、もう片方の王手が残ります。',
    ],
  ],
  pin: [
    [
      '{move} is mate, because the {pinned} is pinned by the {pinner} and cannot capture.',
      '{move}で詰みです。{pinned}は{pinner}に釘付けにされていて、取れません。',
    ],
    [
      'the {pinned} seems to cover {square}, yet {move} mates: taking would expose the king to the {pinner}.',
      '{square}には{pinned}が利いていますが、{move}で詰みます。取ると{pinner}の利きが玉に通るからです。',
    ],
    [
      '{move} mates under the nose of the {pinned}, which has to keep shielding its king from the {pinner}.',
      '{move}が決め手です。{pinned}は{pinner}の利きをさえぎっているため、取りに行けません。',
    ],
  ],
  oneGapDragon: [
    [
      '{move} completes a one-gap dragon: the {pinned} is pinned between dragon and king, and cannot capture.',
      '{move}で一間龍の詰みです。龍と玉に挟まれた{pinned}は動けません。',
    ],
    [
      '{move} is mate. The dragon, one gap from the king, pins the {pinned}.',
      '{move}で詰みです。一間龍の形なので、{pinned}では取れません。',
    ],
  ],
  knight: [
    [
      "{move} is mate: nothing can take the knight, and a knight's check cannot be blocked.",
      '{move}で詰みです。この桂は取れず、桂の王手には合駒も利きません。',
    ],
    [
      'the knight mates with {move}, as the king has no square left.',
      '玉はどこにも動けないので、{move}の吊るし桂で詰みます。',
    ],
    ["{move} mates from beyond the king's reach.", '{move}と、玉の届かない所から桂で仕留めます。'],
  ],
  namedGold: [
    [
      '{move} mates with {pattern}, backed by the {supporter}.',
      '{supporter}を支えに、{move}の{pattern}で詰みます。',
    ],
    [
      'with the {supporter} covering {square}, {move} is mate: {pattern}.',
      '{square}には{supporter}が利いているので、{move}の{pattern}までです。',
    ],
    [
      '{move} finishes with {pattern}, which the {supporter} protects.',
      '{move}が{pattern}の詰みです。{supporter}が利いていて、玉では取れません。',
    ],
  ],
  promoted: [
    [
      '{move} makes a {landed} and mates, protected by the {supporter}.',
      '{move}と{landed}を作って詰みです。{supporter}が支えています。',
    ],
    [
      '{move} is mate, with the {supporter} backing the new {landed}.',
      '{supporter}の利きを頼りに、{move}で詰みます。',
    ],
    [
      'the {piece} promotes and mates with {move}, supported by the {supporter}.',
      '{move}で詰みです。できた{landed}には{supporter}のひもが付いています。',
    ],
  ],
  supported: [
    [
      '{move} is mate, protected by the {supporter}.',
      '{move}で詰みです。この{landed}には{supporter}のひもが付いています。',
    ],
    [
      'the {supporter} holds {square}, so {move} mates.',
      '{square}には{supporter}が利いているので、{move}で詰みます。',
    ],
    [
      '{move} mates: the king cannot take it because of the {supporter}.',
      '{move}までの詰みです。{supporter}がいるため、玉は{landed}を取れません。',
    ],
    [
      'backed by the {supporter}, {move} delivers mate.',
      '{supporter}を拠点に{move}とすれば詰みです。',
    ],
  ],
  plain: [['{move} is mate.', '{move}で詰みです。']],
} satisfies Record<string, Phrases>;

export const GOLD_PATTERNS: Partial<Record<Motif, LocalizedText>> = {
  headGold: { en: 'a gold on the head', ja: '頭金' },
  bellyGold: { en: 'a belly gold', ja: '腹金' },
  tailGold: { en: 'a gold from behind', ja: '尻金' },
};

export const NETS = {
  byMater: [
    [
      'from there the {coverer} also covers {flights}.',
      '王手をかけた{coverer}は、{flights}の逃げ道も押さえています。',
    ],
    [
      'the mating {coverer} also denies the king {flights}.',
      '{flights}にも、王手をかけた{coverer}が利いています。',
    ],
  ],
  bySupporter: [
    ['that {coverer} covers {flights} as well.', '支えの{coverer}は{flights}にも利いています。'],
  ],
  byHelper: [
    ['the {helper} takes away {flights}.', '{flights}へは、{helper}が利いていて逃げられません。'],
    ['the {helper} keeps the king off {flights}.', '{flights}の逃げ道は{helper}が押さえています。'],
  ],
} satisfies Record<string, Phrases>;
