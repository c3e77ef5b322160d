/** One problem as a file gives it, not yet judged. */
export interface ProblemRecord {
  sfen: string;
  /** The main line in USI. Empty when the file gives only the position. */
  moves: string[];
  comments: string[];
}
