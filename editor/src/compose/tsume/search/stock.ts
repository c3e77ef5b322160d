import { shapeKey, type Tsume } from '../../../soundness';
import { bestBy } from '../../best-by';
import type { Random } from '../../random';
import { censusKeys, endingKey, routeKey, settingKey } from '../analysis/likeness';
import { motifsOf } from '../analysis/motifs';
import { charmOf, isGood } from '../analysis/quality';
import { studyOf } from '../analysis/study';
import { addTo, type Tally } from '../tally';

interface Entry {
  tsume: Tsume;
  charm: number;
  ending: string;
  timesBred: number;
}

const TOURNAMENT_SIZE = 4;
const GOOD_PARENT_BONUS = 2;

/** The sound problems of one length found so far, without mirrors or shifts of each other. */
export class Stock {
  readonly problems: Tsume[] = [];
  readonly census: Tally = new Map();
  /** Problems that share a route, a setting or their motifs. Each stands in three families. */
  private readonly families = new Map<string, Entry[]>();
  private readonly shapes = new Set<string>();

  add(tsume: Tsume): void {
    const study = studyOf(tsume);
    const { start, steps } = study;
    const shape = shapeKey(start);
    if (this.shapes.has(shape)) return;
    this.shapes.add(shape);
    this.problems.push(tsume);
    if (isGood(steps)) addTo(this.census, censusKeys(steps));

    const motifs = motifsOf(study);
    const charm = charmOf(study, motifs) + (isGood(steps) ? GOOD_PARENT_BONUS : 0);
    const entry = { tsume, charm, ending: endingKey(steps), timesBred: 0 };
    for (const key of [routeKey(steps), settingKey(start), motifs.join()]) {
      const family = this.families.get(key) ?? [];
      family.push(entry);
      this.families.set(key, family);
    }
  }

  /**
   * A small family is drawn from as often as a large one, and rare endings and unused parents are
   * favoured: charm alone would breed one family over and over.
   */
  pickParents(count: number, random: Random): Tsume[] {
    const families = [...this.families.values()];
    if (families.length === 0) return [];
    return Array.from({ length: count }, () => {
      const rivals = Array.from({ length: TOURNAMENT_SIZE }, () =>
        random.pick(random.pick(families)),
      );
      const winner = bestBy(rivals, (rival) => this.promiseOf(rival)) ?? rivals[0];
      winner.timesBred += 1;
      return winner.tsume;
    });
  }

  private promiseOf({ charm, ending, timesBred }: Entry): number {
    return charm / 2 - Math.log2(this.census.get(ending) ?? 1) - Math.log2(1 + timesBred);
  }
}
