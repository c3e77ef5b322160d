import { Piscina } from 'piscina';
import { withProgress } from '../../../progress';
import type { Tsume } from '../../../soundness';
import { randomFrom } from '../../random';
import { openWorkFile } from '../../work-file';
import type { Batch } from './breed';
import { Stock } from './stock';

export interface SearchOptions {
  seed: number;
  rounds: number;
  workers: number;
  /** Keeps every finished batch, so that a later run with the same seed picks up from there. */
  workPath: string;
}

/** A round's work. Each length joins in once the one below it has enough problems to lengthen. */
const ROUND = [
  { length: 7, firstRound: 32, batches: 2, attempts: 600 },
  { length: 5, firstRound: 26, batches: 7, attempts: 1600 },
  { length: 3, firstRound: 20, batches: 4, attempts: 2000 },
  { length: 1, firstRound: 1, batches: 1, attempts: 2500 },
];
const PARENTS_PER_BATCH = 100;

function planRound(seed: number, round: number, stocks: Map<number, Stock>): Batch[] {
  const name = `seed ${seed} round ${round}`;
  const random = randomFrom(name);
  const parents = (length: number): Tsume[] =>
    stocks.get(length)?.pickParents(PARENTS_PER_BATCH, random) ?? [];
  return ROUND.filter(({ firstRound }) => round >= firstRound).flatMap(
    ({ length, batches, attempts }) =>
      Array.from({ length: batches }, (_, index) => ({
        name: `${name} length ${length} batch ${index}`,
        length,
        attempts,
        peers: parents(length),
        shorter: parents(length - 2),
        census: stocks.get(length)?.census ?? new Map(),
      })),
  );
}

/**
 * Breeds sound problems of every length. Each round draws only on the rounds before it, so the
 * result depends on neither the number of workers nor where an earlier run was stopped.
 */
export async function search({ seed, rounds, workers, workPath }: SearchOptions): Promise<Tsume[]> {
  const stocks = new Map(ROUND.map(({ length }) => [length, new Stock()]));
  const workFile = openWorkFile<Tsume[]>(workPath);
  const pool = new Piscina<Batch, Tsume[]>({
    filename: new URL('worker.mjs', import.meta.url).href,
    name: 'breed',
    minThreads: workers,
    maxThreads: workers,
  });
  const run = (batch: Batch): Promise<Tsume[]> =>
    workFile.remember(batch.name, () => pool.run(batch));

  await withProgress('Composing', rounds, async (advance) => {
    for (let round = 1; round <= rounds; round++) {
      const found = await Promise.all(planRound(seed, round, stocks).map(run));
      for (const tsume of found.flat()) stocks.get(tsume.solution.length)?.add(tsume);
      advance(1);
    }
  }).finally(() => pool.destroy());
  return [...stocks.values()].flatMap((stock) => stock.problems);
}
