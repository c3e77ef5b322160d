// One batch of the search: the unit of work that a worker thread takes.
import { findMate, parseSfen, parseUsi, toSfen, toUsi } from '@atamakin/shogi';
import { legalityFlaw, tsumeFlaws, type Tsume } from '../../../soundness';
import { numberedStepsOf } from '../../../soundness/steps';
import { randomFrom, type Random } from '../../random';
import { censusKeys, endingKey, lineKey, recastKey, settingKey } from '../analysis/likeness';
import { isGood, isGoodLine } from '../analysis/quality';
import { addTo, countOf, type Tally } from '../tally';
import { mutated, scattered } from './edits';
import { draftOf, refine, type Draft } from './refine';
import { retract } from './retract';
import { quickSearch } from './screen';
import { positionOf, sketchOf, type Sketch } from './sketch';

export interface Batch {
  /** Seeds the batch. */
  name: string;
  length: number;
  /** How many diagrams to try. */
  attempts: number;
  /** Problems of this length to vary, and problems two moves shorter to lengthen. */
  peers: Tsume[];
  shorter: Tsume[];
  /** The good problems of this length found so far. */
  census: Tally;
}

/** Plain problems are sometimes kept, since a sacrifice put before one can make it good. */
const PLAIN_LINE_CHANCE = 0.05;
const PLAIN_PROBLEM_CHANCE = 0.1;
/** By length. Random diagrams start new families, but hardly ever hold a sound longer mate. */
const SCATTER_CHANCE: Record<number, number> = { 1: 0.6, 3: 0.1 };
/** By length. The shorter the mate, the fewer lines there are to go round. */
const ENOUGH_OF_A_LINE: Record<number, number> = { 1: 15, 3: 1.5 };
const LENGTHEN_CHANCE = 0.7;
/** Far less than the check of the library allows, so that whatever is proved here passes there. */
const PROVING_NODES = 60_000;

function draftFrom(sketch: Sketch, length: number): Draft | undefined {
  const position = positionOf(sketch, length);
  return position && draftOf(position, length);
}

function lengthened({ sfen, solution }: Tsume, random: Random): Draft | undefined {
  const length = solution.length + 2;
  const earlier = retract(sketchOf(parseSfen(sfen)), length, random);
  if (!earlier) return undefined;
  const { start, moves } = earlier;
  const needsBothMoves = findMate(start, quickSearch(solution.length)).status === 'none';
  return needsBothMoves ? { start, line: [...moves, ...solution.map(parseUsi)] } : undefined;
}

/** An edit that leaves the solution as it was would only be pruned away, so it is dropped. */
function varied({ sfen, solution }: Tsume, random: Random): Draft | undefined {
  const sketch = mutated(sketchOf(parseSfen(sfen)), random.pick([1, 2, 2, 3, 3]), random);
  const draft = draftFrom(sketch, solution.length);
  return draft?.line.map(toUsi).join() === solution.join() ? undefined : draft;
}

function nextDraft({ length, peers, shorter }: Batch, random: Random): Draft | undefined {
  if (random.chance(SCATTER_CHANCE[length] ?? 0)) return draftFrom(scattered(random), length);
  const [parents, derive] = random.chance(LENGTHEN_CHANCE)
    ? [shorter, lengthened]
    : [peers, varied];
  return parents.length > 0 ? derive(random.pick(parents), random) : undefined;
}

/** Refining is the costly part, so it is spent mostly on good lines that are still rare. */
function isWorthRefining({ start, line }: Draft, census: Tally, random: Random): boolean {
  if (legalityFlaw(start, line)) return false;
  const steps = numberedStepsOf(start, line);
  if (!isGoodLine(steps) && !random.chance(PLAIN_LINE_CHANCE)) return false;
  const crowding = (key: string, enough: number): number => (countOf(census, key) / enough) ** 4;
  const sameLine = crowding(lineKey(steps), ENOUGH_OF_A_LINE[line.length] ?? 0.2);
  const similarLine =
    line.length === 1 ? 0 : crowding(recastKey(steps), 0.2) + crowding(endingKey(steps), 3);
  return random.chance(1 / (1 + sameLine + similarLine + crowding(settingKey(start), 15)));
}

/** The sound problems that the batch finds. The same batch always finds the same ones. */
export function breed(batch: Batch): Tsume[] {
  const random = randomFrom(batch.name);
  const found: Tsume[] = [];
  const census = new Map(batch.census);
  for (let attempt = 0; attempt < batch.attempts; attempt++) {
    const draft = nextDraft(batch, random);
    const refined = draft && isWorthRefining(draft, census, random) && refine(draft, random);
    if (!refined) continue;
    const steps = numberedStepsOf(refined.start, refined.line);
    if (!isGood(steps) && !random.chance(PLAIN_PROBLEM_CHANCE)) continue;
    const tsume = { sfen: toSfen(refined.start), solution: refined.line.map(toUsi) };
    if (tsumeFlaws(tsume, PROVING_NODES).length > 0) continue;
    found.push(tsume);
    if (isGood(steps)) addTo(census, censusKeys(steps));
  }
  return found;
}
