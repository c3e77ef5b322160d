import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { buildCollection } from '../../library/collection';
import { readCollectionFile, writeCollectionFile } from '../../library/collection-file';
import { collectionPath } from '../../library/paths';
import type { ComposeOptions } from '../options';
import { search } from './search/search';
import { candidateOf } from './selection/candidate';
import { CATALOGUE, type Brief } from './selection/catalogue';
import { select, type Selection } from './selection/select';
import { writeProblem } from './text/problem';

/** Filling the whole catalogue takes about 190. */
const ROUNDS = 250;

function readPublished(brief: Brief): Selection {
  const path = collectionPath(brief.name);
  const problems = existsSync(path) ? readCollectionFile(path).problems : [];
  return { brief, problems: problems.map(candidateOf) };
}

function vacanciesOf({ brief, problems }: Selection): number {
  return Object.values(brief.counts).reduce((total, count) => total + count) - problems.length;
}

function publish(selection: Selection): void {
  const { name, heading } = selection.brief;
  const drafts = selection.problems.map(({ study }) => writeProblem(study));
  writeCollectionFile(collectionPath(name), buildCollection(name, heading, drafts));
  const vacancies = vacanciesOf(selection);
  console.error(
    `${heading.title}: ${drafts.length} problems${vacancies > 0 ? `, ${vacancies} short` : ''}`,
  );
}

/** Learners' records point at published problems, so those stay and only vacancies are filled. */
export async function composeTsume({ seed, workers, workDir }: ComposeOptions): Promise<void> {
  const published = CATALOGUE.map(readPublished);
  const isFull = published.every((selection) => vacanciesOf(selection) <= 0);
  if (isFull) console.error('Every collection is full, so only the text is written afresh.');
  const workPath = join(workDir, `tsume-${seed}.jsonl`);
  const found = isFull ? [] : await search({ seed, rounds: ROUNDS, workers, workPath });
  select(published, found.map(candidateOf)).forEach(publish);
}
