import type { Verdict } from '@/practice/solving/judge';

/** How an untimed problem ended. */
export interface Outcome {
  result: Verdict | 'gaveUp';
  timeMs: number;
}

/** The way on from a problem. */
export interface Onward {
  label: string;
  go: () => void;
  /** It leads straight to another board, so it may be taken without asking. */
  opensBoard: boolean;
}
