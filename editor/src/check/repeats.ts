import type { Problem } from '@atamakin/models';
import { parseSfen } from '@atamakin/shogi';
import type { CollectionFile } from '../library/collection';
import { shapeKey } from '../soundness';
import { bookConvention, type Finding } from './finding';
import { whyUnplayable } from './line';

/** A finding for each problem that is an earlier one again, perhaps mirrored or shifted. */
export function findRepeats(collections: CollectionFile[]): Map<Problem, Finding> {
  const firstWithShape = new Map<string, string>();
  const repeats = new Map<Problem, Finding>();
  for (const { title, problems } of collections) {
    for (const problem of problems.filter(({ sfen }) => !whyUnplayable(sfen, []))) {
      const shape = shapeKey(parseSfen(problem.sfen));
      const first = firstWithShape.get(shape);
      if (first) repeats.set(problem, bookConvention(`It repeats ${first}.`));
      else firstWithShape.set(shape, `problem ${problem.number} of ${title}`);
    }
  }
  return repeats;
}
