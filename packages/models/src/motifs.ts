export interface LocalizedText {
  en: string;
  ja: string;
}

/** The techniques that `Problem.motifs` may name. The app passes over any other name. */
export const MOTIF_NAMES = {
  foothold: { en: 'Supported mate', ja: '拠点を使う詰み' },
  headGold: { en: 'Gold on the head', ja: '頭金' },
  bellyGold: { en: 'Belly gold', ja: '腹金' },
  tailGold: { en: 'Gold from behind', ja: '尻金' },
  oneGapDragon: { en: 'One-gap dragon', ja: '一間龍' },
  knightMate: { en: 'Knight mate', ja: '吊るし桂' },
  distantDrop: { en: 'Distant drop', ja: '離し打ち' },
  discoveredCheck: { en: 'Discovered check', ja: '開き王手' },
  doubleCheck: { en: 'Double check', ja: '両王手' },
  sacrifice: { en: 'Sacrifice', ja: '捨て駒' },
  decoy: { en: 'Luring the king', ja: '玉の誘い出し' },
  deflection: { en: 'Deflection', ja: '守備駒の移動' },
  escapeBlock: { en: 'Blocking the escape', ja: '退路封鎖' },
  clearance: { en: 'Clearance', ja: '邪魔駒消去' },
  pin: { en: 'Pin', ja: '釘付け' },
  promotion: { en: 'Promotion', ja: '成り' },
  nonPromotion: { en: 'Non-promotion', ja: '不成' },
  danglingPawn: { en: 'Dangling pawn', ja: '垂れ歩' },
  strikingPawn: { en: 'Striking pawn', ja: '叩きの歩' },
  joiningPawn: { en: 'Joining pawn', ja: '継ぎ歩' },
  focalPawn: { en: 'Focal pawn', ja: '焦点の歩' },
  bottomPawn: { en: 'Bottom pawn', ja: '底歩' },
  numbersAttack: { en: 'Attacking with numbers', ja: '数の攻め' },
  silverFork: { en: 'Silver fork', ja: '割り打ちの銀' },
  knightFork: { en: 'Knight fork', ja: 'ふんどしの桂' },
  bishopFork: { en: 'Bishop fork', ja: '角の両取り' },
  lanceSkewer: { en: 'Lance skewer', ja: '田楽刺し' },
  crossRook: { en: 'Cross rook', ja: '十字飛車' },
  kingRookFork: { en: 'King-and-rook fork', ja: '王手飛車' },
} satisfies Record<string, LocalizedText>;

export type Motif = keyof typeof MOTIF_NAMES;

export function isMotif(name: string): name is Motif {
  return Object.hasOwn(MOTIF_NAMES, name);
}
