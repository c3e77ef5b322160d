import { existsSync } from 'node:fs';
import { buildCollection } from '../../library/collection';
import { writeCollectionFile } from '../../library/collection-file';
import { collectionPath } from '../../library/paths';
import type { ComposeOptions } from '../options';
import { searchStudies } from './search';
import { fillShelves } from './selection/select';
import { headingOf, STARTER, THEMES, VOLUMES } from './selection/shelves';
import { writeProblem } from './text/problem';

/** Learners' records point at published problems, so only missing collections are written. */
export async function composeTesuji(options: ComposeOptions): Promise<void> {
  const shelves = [STARTER, ...VOLUMES, ...THEMES];
  const missing = shelves.filter(({ name }) => !existsSync(collectionPath(name)));
  if (missing.length === 0) {
    console.error('Every tesuji collection has a file. Delete one to compose it afresh.');
    return;
  }
  const filled = fillShelves(await searchStudies(options));
  for (const { shelf, studies } of filled.filter((each) => missing.includes(each.shelf))) {
    const collection = buildCollection(shelf.name, headingOf(shelf), studies.map(writeProblem));
    writeCollectionFile(collectionPath(shelf.name), collection);
    console.error(`${shelf.name}: ${studies.length} of ${shelf.size} problems`);
  }
}
