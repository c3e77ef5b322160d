import { join } from 'node:path';
import { buildCollection } from '../../library/collection';
import { writeCollectionFile } from '../../library/collection-file';
import { collectionPath } from '../../library/paths';
import type { ComposeOptions } from '../verb';
import { search } from './search/search';
import { candidateOf } from './selection/candidate';
import { CATALOGUE, type Brief } from './selection/catalogue';
import { select, type Selection } from './selection/select';
import { SHOP_WINDOWS } from './selection/shop-windows';
import { writeProblem } from './text/problem';

/** Enough to fill every collection with plenty left over. */
const ROUNDS = 200;

function openingOf(brief: Brief): Selection {
  const problems = (SHOP_WINDOWS[brief.name] ?? []).map(([sfen, moves]) =>
    candidateOf({ sfen, solution: moves.split(' ') }),
  );
  return { brief, problems };
}

export async function composeTsume({ seed, workers, workDir }: ComposeOptions): Promise<void> {
  const workPath = join(workDir, `tsume-${seed}.jsonl`);
  const found = await search({ seed, rounds: ROUNDS, workers, workPath });
  for (const { brief, problems } of select(CATALOGUE.map(openingOf), found.map(candidateOf))) {
    const { name, heading, counts } = brief;
    const drafts = problems.map(({ study }) => writeProblem(study));
    writeCollectionFile(collectionPath(name), buildCollection(name, heading, drafts));
    const wanted = Object.values(counts).reduce((total, count) => total + count);
    console.error(`${heading.title}: ${drafts.length} of ${wanted} problems`);
  }
}
