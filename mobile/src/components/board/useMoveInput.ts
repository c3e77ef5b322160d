import type { Move } from '@atamakin/shogi';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { boardTimings } from '@/configs/board-theme';
import {
  canPick,
  isInHand,
  readMove,
  readTap,
  type Intent,
  type Sight,
  type Spot,
} from '@/practice/solving/move-input';

const NONE: Intent = { kind: 'none' };

export interface MoveInput {
  /** What the last touch came to. */
  intent: Intent;
  selected?: Spot;
  /** The piece that is under the finger. */
  lifted?: Spot;
  /** The last move that a drag made. Its piece is already there, so it does not slide. */
  carried?: Move;
  /** Keeps its identity, so that it re-renders no square. */
  tap: (spot: Spot) => void;
  lift: (spot: Spot | undefined) => void;
  release: (from: Spot | undefined, to: Spot | undefined) => void;
  play: (move: Move) => void;
  cancel: () => void;
}

function selectionOf(intent: Intent): Spot | undefined {
  if (intent.kind === 'askPromotion') return intent.move.from;
  return intent.kind === 'select' ? intent.origin : undefined;
}

/** The move that the learner is in the middle of making. Only legal moves reach `onMove`. */
export function useMoveInput(sight: Sight, onMove: ((move: Move) => void) | undefined): MoveInput {
  const [intent, setIntent] = useState(NONE);
  const [isDragging, setDragging] = useState(false);
  const [carried, setCarried] = useState<Move>();
  const selected = selectionOf(intent);
  const isLocked = onMove === undefined;
  const takesTouches = !isLocked && intent.kind !== 'askPromotion';

  // A half-made move ends with the turn that it belongs to, so no prompt outlives a timeout.
  const [turn, setTurn] = useState({ sight, isLocked });
  if (turn.sight !== sight || turn.isLocked !== isLocked) {
    setTurn({ sight, isLocked });
    setIntent(NONE);
  }

  useEffect(() => {
    if (intent.kind !== 'refuse') return;
    const timer = setTimeout(() => setIntent(NONE), boardTimings.refusalMs);
    return () => clearTimeout(timer);
  }, [intent]);

  function follow(next: Intent): void {
    setIntent(next);
    if (next.kind === 'refuse') void notificationAsync(NotificationFeedbackType.Warning);
    if (next.kind === 'play') onMove?.(next.move);
  }

  const tap = useLatestCallback((spot: Spot): void => {
    if (takesTouches) follow(readTap(sight, selected, spot));
  });

  function canCarry(spot: Spot): boolean {
    return takesTouches && !sight.hidden && canPick(sight, spot);
  }

  function lift(spot: Spot | undefined): void {
    if (spot === undefined || !canCarry(spot)) return;
    setDragging(true);
    follow({ kind: 'select', origin: spot });
  }

  // A quick flick ends before its start has rendered, so this reads nothing that `lift` sets.
  function release(from: Spot | undefined, to: Spot | undefined): void {
    setDragging(false);
    if (from === undefined) return;
    if (!canCarry(from)) {
      // A finger that slips within a square starts a drag, which cancels the square's own press.
      if (from === to) tap(to);
    } else if (to !== undefined && to !== from && !isInHand(to)) {
      const next = readMove(sight, from, to);
      if (next.kind === 'play') setCarried(next.move);
      follow(next);
    }
  }

  return {
    intent,
    selected,
    lifted: isDragging ? selected : undefined,
    carried,
    tap,
    lift,
    release,
    play: (move) => follow({ kind: 'play', move }),
    cancel: () => follow(NONE),
  };
}
