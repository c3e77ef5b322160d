import type { Move } from '@atamakin/shogi';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { boardTimings } from '@/configs/board-theme';
import { useLanguage } from '@/hooks/useLanguage';
import {
  judgeMove,
  playReply,
  startSolving,
  verdictOf,
  type SolvingState,
  type Verdict,
} from '@/practice/solving/judge';
import type { Puzzle } from '@/practice/solving/puzzle';
import type { BoardProps } from './Board';
import { spokenMove } from './move-text';

const VERDICT_HAPTICS = {
  correct: NotificationFeedbackType.Success,
  wrong: NotificationFeedbackType.Error,
};

interface Options {
  /** Called once, within the touch that decides the problem. */
  onVerdict: (verdict: Verdict) => void;
  /** Flash asks for the first move alone. */
  firstMoveOnly?: boolean;
  /** Takes no move, plays no reply and closes an open promotion prompt. */
  paused?: boolean;
  /** Asked at each move. One that comes too late is not played. */
  isInTime?: () => boolean;
}

interface Solving {
  state: SolvingState;
  /** Spread these onto a `Board`. */
  board: BoardProps;
}

/** Plays one puzzle: judges the learner's moves and answers them. Another puzzle starts afresh. */
export function useSolving(
  puzzle: Puzzle,
  { onVerdict, firstMoveOnly = false, paused = false, isInTime }: Options,
): Solving {
  const { t } = useTranslation();
  const language = useLanguage();
  const [state, setState] = useState(() => startSolving(puzzle, firstMoveOnly));
  if (state.puzzle !== puzzle) setState(startSolving(puzzle, firstMoveOnly));

  // One announcement holds the move and its verdict, since a second would cut the first short.
  function advanceTo(next: SolvingState): void {
    const verdict = verdictOf(next);
    const move = spokenMove(next.played[next.played.length - 1], language);
    setState(next);
    AccessibilityInfo.announceForAccessibility(
      verdict ? `${t(`board.verdicts.${verdict}`)}. ${move}` : move,
    );
    if (!verdict) return;
    void notificationAsync(VERDICT_HAPTICS[verdict]);
    onVerdict(verdict);
  }

  function onMove(move: Move): void {
    if (isInTime?.() === false) return;
    const next = judgeMove(state, move);
    if (next !== state) advanceTo(next);
  }

  const reply = useLatestCallback(() => advanceTo(playReply(state)));

  // The timer goes with the state that set it, so a reply never lands on another problem.
  useEffect(() => {
    if (state.phase !== 'replying' || paused) return;
    const timer = setTimeout(reply, boardTimings.replyMs);
    return () => clearTimeout(timer);
  }, [state, paused, reply]);

  return {
    state,
    board: {
      position: state.position,
      bottom: puzzle.start.turn,
      lastMove: state.played.at(-1)?.move,
      verdict: verdictOf(state),
      onMove: state.phase === 'toMove' && !paused ? onMove : undefined,
    },
  };
}
