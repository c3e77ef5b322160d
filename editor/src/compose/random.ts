import { createHash } from 'node:crypto';
import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

const RESOLUTION = 2 ** 30;

export interface Random {
  /** A whole number from `least` to `most`, both included. */
  between(least: number, most: number): number;
  chance(probability: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
  /** Picks an item with odds in proportion to the weight beside it. */
  weighted<Item>(entries: readonly (readonly [Item, number])[]): Item;
}

/** The same name always gives the same draws, and similar names give unrelated ones. */
export function randomFrom(name: string): Random {
  const generator = xoroshiro128plus(createHash('sha256').update(name).digest().readInt32BE());
  const between = (least: number, most: number): number =>
    unsafeUniformIntDistribution(least, most, generator);
  const fraction = (): number => between(0, RESOLUTION - 1) / RESOLUTION;
  return {
    between,
    chance: (probability) => fraction() < probability,
    pick: (items) => items[between(0, items.length - 1)],
    weighted(entries) {
      let rest = fraction() * entries.reduce((total, [, weight]) => total + weight, 0);
      return (entries.find(([, weight]) => (rest -= weight) < 0) ?? entries[0])[0];
    },
  };
}
