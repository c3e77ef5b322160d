import { toUsi } from '@atamakin/shogi';
import { withoutLookAlikes } from './selection/likeness';
import type { Study } from './study/study';
import type { TesujiMotif } from './techniques/technique';

export interface Want {
  motif: TesujiMotif;
  /** Answers, in USI, that enough problems of this motif already have. */
  worn: string[];
}

/** More than the collections hold, so that the dullest can be left out. */
const STOCK: [TesujiMotif, number][] = [
  ['silverFork', 32],
  ['knightFork', 40],
  ['lanceSkewer', 32],
  ['bishopFork', 36],
  ['kingRookFork', 32],
  ['crossRook', 24],
  ['pin', 12],
  ['strikingPawn', 44],
  ['danglingPawn', 36],
  ['focalPawn', 24],
  ['joiningPawn', 12],
  ['numbersAttack', 48],
];

const MOST_WITH_ONE_ANSWER = 6;

/** The techniques of which the studies hold too few. */
export function wantsAfter(studies: Pick<Study, 'key' | 'technique'>[]): Want[] {
  return STOCK.flatMap(([motif, stock]) => {
    const held = studies.filter(({ technique }) => technique.motif === motif);
    if (withoutLookAlikes(held).length >= stock) return [];
    const answers = held.map(({ key }) => toUsi(key.move));
    const isWorn = (answer: string): boolean =>
      answers.filter((other) => other === answer).length >= MOST_WITH_ONE_ANSWER;
    return [{ motif, worn: [...new Set(answers)].filter(isWorn) }];
  });
}
