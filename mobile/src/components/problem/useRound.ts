import type { Step } from '@atamakin/shogi';
import { useEffect, useRef } from 'react';
import type { BoardProps } from '@/components/board/Board';
import { useSolving } from '@/components/board/useSolving';
import { answerLine, type Miss } from '@/practice/solving/explain';
import type { SolvingState } from '@/practice/solving/judge';
import type { Puzzle } from '@/practice/solving/puzzle';
import type { Outcome } from './outcome';
import { useMiss } from './result/useMiss';
import { useStateFor } from './useStateFor';

export interface Round {
  state: SolvingState;
  /** The game as it stands, the defender's escape from a miss, or a step of the replay. */
  board: BoardProps;
  outcome?: Outcome;
  miss?: Miss;
  /** How many moves of the answer are on the board. Undefined while the answer is a secret. */
  shown?: number;
  show: (count: number) => void;
  giveUp: () => void;
}

/** One untimed try at a puzzle, from its first move to the replay. The clock runs once `isInView`. */
export function useRound(
  puzzle: Puzzle,
  isInView: boolean,
  onOutcome: (outcome: Outcome) => void,
): Round {
  const shownAt = useRef(0);
  const [outcome, setOutcome] = useStateFor<Outcome>(puzzle);
  const [replayed, setReplayed] = useStateFor<number>(puzzle);

  useEffect(() => {
    if (isInView) shownAt.current = performance.now();
  }, [puzzle, isInView]);

  function end(result: Outcome['result']): void {
    const ended = { result, timeMs: performance.now() - shownAt.current };
    setOutcome(ended);
    onOutcome(ended);
  }

  const { state, board } = useSolving(puzzle, { onVerdict: end, paused: outcome !== undefined });
  const { miss, escape } = useMiss(state);

  function giveUp(): void {
    if (outcome) return;
    end('gaveUp');
    setReplayed(state.offScript ? 1 : state.played.length + 1);
  }

  function boardAfter(step: Step | undefined): BoardProps {
    return { bottom: board.bottom, position: step?.after ?? puzzle.start, lastMove: step?.move };
  }

  function boardInView(): BoardProps {
    if (replayed !== undefined) return boardAfter(answerLine(state)[replayed - 1]);
    return escape ? boardAfter(escape) : board;
  }

  const shown = replayed ?? (state.phase === 'correct' ? state.played.length : undefined);
  return { state, board: boardInView(), outcome, miss, shown, show: setReplayed, giveUp };
}
