import { buildCollection } from '../../library/collection';
import { writeCollectionFile } from '../../library/collection-file';
import { collectionPath } from '../../library/paths';
import type { ComposeOptions } from '../verb';
import { searchStudies } from './search';
import { fillShelves } from './selection/select';
import { headingOf } from './selection/shelves';
import { writeProblem } from './text/problem';

/** Composes every tesuji collection, and replaces its file under content/collections. */
export async function composeTesuji(options: ComposeOptions): Promise<void> {
  for (const { shelf, studies } of fillShelves(await searchStudies(options))) {
    const collection = buildCollection(shelf.name, headingOf(shelf), studies.map(writeProblem));
    writeCollectionFile(collectionPath(shelf.name), collection);
    console.error(`${shelf.name}: ${studies.length} of ${shelf.size} problems`);
  }
}
