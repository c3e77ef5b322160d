// What the Result says about a finished problem. None of it is needed for the verdict.
import {
  explainWrongMove,
  isCheckmate,
  isMateByConvention,
  stepsOf,
  type Step,
} from '@atamakin/shogi';
import { movesLeftAfter, type SolvingState } from './judge';

export type Miss =
  | { readonly kind: 'notCheck' }
  /** After the reply there is no mate within the problem's length. There may be a longer one. */
  | { readonly kind: 'escapes'; readonly reply: Step }
  | { readonly kind: 'alsoMates' }
  /** A tesuji, or a tsume too deep to search in a moment. */
  | { readonly kind: 'notTheAnswer' };

/** Why the last move of a state in the `wrong` phase fails. */
export function explainMiss({ puzzle, played }: SolvingState): Miss {
  if (puzzle.kind === 'tesuji') return { kind: 'notTheAnswer' };
  const rightMoves = played.length - 1;
  const { before, move, after } = played[rightMoves];
  const found = explainWrongMove(before, move, movesLeftAfter(puzzle, rightMoves));
  if (found.kind === 'escapes') return { kind: 'escapes', reply: stepsOf(after, [found.reply])[0] };
  return { kind: found.kind === 'unknown' ? 'notTheAnswer' : found.kind };
}

/** The line to replay: the learner's own if it was right, and otherwise the editor's. */
export function answerLine({ phase, puzzle, played, ahead }: SolvingState): readonly Step[] {
  return phase === 'correct' ? [...played, ...ahead] : puzzle.solution;
}

/** Whether the answer ends in a mate that the defender could still put off with useless blocks. */
export function leavesFutileBlocks(state: SolvingState): boolean {
  const line = answerLine(state);
  const end = line[line.length - 1].after;
  return state.puzzle.kind === 'tsume' && !isCheckmate(end) && isMateByConvention(end);
}
