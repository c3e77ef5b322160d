import type { LocalizedText } from '@atamakin/models';
import type { CollectionHeading } from '../../../library/collection';
import type { TesujiMotif } from '../techniques/technique';

/** A collection that is to be filled. */
export interface Shelf {
  /** The file's name, which the ids of the collection and its problems are made from. */
  name: string;
  title: LocalizedText;
  theme?: LocalizedText;
  sortOrder: number;
  size: number;
}

export interface MotifShelf extends Shelf {
  motifs: TesujiMotif[];
}

export const STARTER: MotifShelf = {
  name: 'tesuji-starter',
  title: { en: 'First tesuji', ja: 'はじめての手筋' },
  sortOrder: 500,
  size: 5,
  motifs: ['knightFork', 'silverFork', 'lanceSkewer', 'kingRookFork', 'numbersAttack'],
};

export const VOLUMES: Shelf[] = [1, 2].map((volume) => ({
  name: `tesuji-beginner-vol-${volume}`,
  title: { en: `Beginner tesuji exercises, Vol. ${volume}`, ja: `初級 手筋問題集 第${volume}巻` },
  sortOrder: 500 + volume * 10,
  size: 100,
}));

export const THEMES: MotifShelf[] = [
  {
    name: 'tesuji-pawn-techniques',
    title: { en: 'Pawn techniques', ja: '歩の手筋' },
    theme: { en: 'Pawns', ja: '歩' },
    sortOrder: 530,
    size: 40,
    motifs: ['danglingPawn', 'strikingPawn', 'focalPawn', 'joiningPawn'],
  },
  {
    name: 'tesuji-attacking-with-numbers',
    title: { en: 'Attacking with numbers', ja: '数の攻め' },
    theme: { en: 'Breaking through', ja: '敵陣突破' },
    sortOrder: 540,
    size: 20,
    motifs: ['numbersAttack'],
  },
  {
    name: 'tesuji-forks-and-skewers',
    title: { en: 'Forks and skewers', ja: '両取りと田楽刺し' },
    theme: { en: 'Double attacks', ja: '両取り' },
    sortOrder: 550,
    size: 40,
    motifs: ['knightFork', 'lanceSkewer', 'silverFork', 'kingRookFork', 'bishopFork', 'crossRook'],
  },
];

export function headingOf(shelf: Shelf): CollectionHeading {
  const { title, theme, sortOrder } = shelf;
  return {
    kind: 'tesuji',
    origin: 'original',
    title: title.en,
    theme: theme?.en ?? null,
    premium: shelf !== STARTER,
    sortOrder,
    listed: true,
    translations: { ja: { title: title.ja, theme: theme?.ja } },
  };
}
