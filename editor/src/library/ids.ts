import { v5 as uuidFromName } from 'uuid';

/** Learners' records point at the ids made from this value, so it never changes. */
const CONTENT_NAMESPACE = 'b3d5f0c4-91a7-4e26-8c5b-7a40e2d96f13';

/** `name` is the collection's file name without `.json`. */
export function collectionIdOf(name: string): string {
  return uuidFromName(`collection/${name}`, CONTENT_NAMESPACE);
}

/** The id follows the position, so a renumbered problem keeps its attempts and notes. */
export function problemIdOf(collectionId: string, sfen: string): string {
  const [board, turn, hands] = sfen.split(' ');
  return uuidFromName(`problem/${collectionId}/${board} ${turn} ${hands}`, CONTENT_NAMESPACE);
}

/** `name` is the column's file name without its language and `.md`. */
export function columnIdOf(name: string): string {
  return uuidFromName(`column/${name}`, CONTENT_NAMESPACE);
}
