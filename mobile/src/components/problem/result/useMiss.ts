import type { Step } from '@atamakin/shogi';
import { useEffect } from 'react';
import { boardTimings } from '@/configs/board-theme';
import { explainMiss, type Miss } from '@/practice/solving/explain';
import type { SolvingState } from '@/practice/solving/judge';
import { useStateFor } from '../useStateFor';

/** Why a wrong move fails and, a moment later, the defender's escape to play on the board. */
export function useMiss(state: SolvingState): { miss?: Miss; escape?: Step } {
  const [miss, setMiss] = useStateFor<Miss>(state);
  const [escape, setEscape] = useStateFor<Step>(state);

  // The search gets a task of its own, so the verdict is on screen before it starts.
  useEffect(() => {
    if (state.phase !== 'wrong') return;
    const timer = setTimeout(() => setMiss(explainMiss(state)), 0);
    return () => clearTimeout(timer);
  }, [state, setMiss]);

  useEffect(() => {
    if (miss?.kind !== 'escapes') return;
    const timer = setTimeout(() => setEscape(miss.reply), boardTimings.replyMs);
    return () => clearTimeout(timer);
  }, [miss, setEscape]);

  return { miss, escape };
}
