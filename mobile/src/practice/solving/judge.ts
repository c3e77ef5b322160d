import {
  findMateWith,
  isLegalMove,
  isSameMove,
  MAX_MATE_LENGTH,
  stepsOf,
  toUsi,
  type Move,
  type Position,
  type Step,
} from '@atamakin/shogi';
import type { Puzzle } from './puzzle';

/** Bounds the only search that a verdict waits for: proving that a move off the script mates. */
const PROOF_NODE_BUDGET = 50_000;

export type Verdict = 'correct' | 'wrong';

/** `replying`: the learner's move was right, and the opponent's answer is still to be played. */
export type Phase = 'toMove' | 'replying' | Verdict;

export interface SolvingState {
  readonly puzzle: Puzzle;
  /** Flash asks for the first move alone. */
  readonly firstMoveOnly: boolean;
  readonly phase: Phase;
  readonly position: Position;
  /** Both sides' moves so far, a wrong last one included. */
  readonly played: readonly Step[];
  /** How the line goes on from the last right move. */
  readonly ahead: readonly Step[];
  /** A listed alternative was played, so from then on any move that mates in time is right. */
  readonly offScript: boolean;
}

export function startSolving(puzzle: Puzzle, firstMoveOnly: boolean = false): SolvingState {
  return {
    puzzle,
    firstMoveOnly,
    phase: 'toMove',
    position: puzzle.start,
    played: [],
    ahead: puzzle.solution,
    offScript: false,
  };
}

/** Judges the learner's move. An illegal move, or one out of turn, gives back the same state. */
export function judgeMove(state: SolvingState, move: Move): SolvingState {
  if (state.phase !== 'toMove' || !isLegalMove(state.position, move)) return state;
  if (isSameMove(move, state.ahead[0].move)) return accept(state, state.ahead);

  const otherLine = otherRightLine(state, move);
  if (otherLine) return accept({ ...state, offScript: true }, stepsOf(state.position, otherLine));

  const [miss] = stepsOf(state.position, [move]);
  return { ...withStep(state, miss), phase: 'wrong' };
}

/** Plays the opponent's answer. In any other phase it gives back the same state. */
export function playReply(state: SolvingState): SolvingState {
  if (state.phase !== 'replying') return state;
  const [reply, ...ahead] = state.ahead;
  return { ...withStep(state, reply), ahead, phase: 'toMove' };
}

export function verdictOf({ phase }: SolvingState): Verdict | undefined {
  return phase === 'correct' || phase === 'wrong' ? phase : undefined;
}

/** How many moves a mate may still take once this many have been played. */
export function movesLeftAfter(puzzle: Puzzle, movesPlayed: number): number {
  return Math.min(puzzle.solution.length - movesPlayed, MAX_MATE_LENGTH);
}

function withStep(state: SolvingState, step: Step): SolvingState {
  return { ...state, position: step.after, played: [...state.played, step] };
}

function accept(state: SolvingState, [step, ...ahead]: readonly Step[]): SolvingState {
  // A tesuji line may close with the opponent's move, which leaves the learner nothing to find.
  const isDone = state.firstMoveOnly || ahead.length < 2;
  return { ...withStep(state, step), ahead, phase: isDone ? 'correct' : 'replying' };
}

/** The line that starts with a move which is right although it is not the expected one. */
function otherRightLine(state: SolvingState, move: Move): Move[] | undefined {
  const { puzzle, position, played, offScript } = state;
  const isListed = puzzle.alternatives.includes(toUsi(move));
  const onEditorsWord = isListed && played.length === 0 ? [move] : undefined;
  if (puzzle.kind === 'tesuji') return onEditorsWord;
  if (!isListed && !offScript) return undefined;

  const maxLength = movesLeftAfter(puzzle, played.length);
  const proof = findMateWith(position, move, { maxLength, nodeBudget: PROOF_NODE_BUDGET });
  if (proof.status === 'unknown') return onEditorsWord;
  return proof.status === 'mate' ? proof.line : undefined;
}
