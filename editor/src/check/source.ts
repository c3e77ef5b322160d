import type { Library } from '../library/library';

/** Content to check, and the way to write back to where it came from. */
export interface Source {
  library: Library;
  /** Takes the new `altFirstMoves` by problem id, and changes nothing else. */
  saveAlternatives(movesById: Map<string, string[]>): Promise<void>;
}
