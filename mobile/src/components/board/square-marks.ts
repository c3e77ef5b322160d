import { isCheck, kingSquare, legalTargets, type Move, type Square } from '@atamakin/shogi';
import type { Sight, Spot } from '@/practice/solving/move-input';

export type Mark = 'lastFrom' | 'lastTo' | 'check' | 'hint' | 'selected';

interface Marked {
  lastMove?: Move;
  hint?: Spot;
  selected?: Spot;
}

/** The mark of each square and hand piece that has one. A hidden board marks the selection alone. */
export function marksOf(
  { position, hidden }: Sight,
  { lastMove, hint, selected }: Marked,
): Map<Spot, Mark> {
  const marks = new Map<Spot, Mark>();
  if (!hidden) {
    const king = kingSquare(position, position.turn);
    if (lastMove?.kind === 'board') marks.set(lastMove.from, 'lastFrom');
    if (lastMove) marks.set(lastMove.to, 'lastTo');
    if (king !== undefined && isCheck(position)) marks.set(king, 'check');
    if (hint !== undefined) marks.set(hint, 'hint');
  }
  if (selected !== undefined) marks.set(selected, 'selected');
  return marks;
}

export function targetsOf({ position, hidden }: Sight, selected: Spot | undefined): Square[] {
  return hidden || selected === undefined ? [] : legalTargets(position, selected);
}
