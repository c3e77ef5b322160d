import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const CONTENT_FOLDER = fileURLToPath(new URL('../../../content', import.meta.url));

export const COLLECTIONS_FOLDER = join(CONTENT_FOLDER, 'collections');
export const COLUMNS_FOLDER = join(CONTENT_FOLDER, 'columns');

export function collectionPath(name: string): string {
  return join(COLLECTIONS_FOLDER, `${name}.json`);
}
