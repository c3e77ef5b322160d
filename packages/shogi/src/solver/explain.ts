import type { Move } from '../move';
import type { Position } from '../position';
import { isCheck, playMove } from '../rules';
import { findDefence } from './defence';

/** Small enough that a phone answers without a wait that the learner can feel. */
const EXPLANATION_NODE_BUDGET = 6000;

export type MoveExplanation =
  | { readonly kind: 'notCheck' }
  /** After the reply there is no mate within the moves left. There may be a longer one. */
  | { readonly kind: 'escapes'; readonly reply: Move }
  /** The line starts with the move itself. */
  | { readonly kind: 'alsoMates'; readonly line: Move[] }
  | { readonly kind: 'unknown' };

/**
 * Why a legal move that is not a tsume's listed answer fails, or that it does not fail.
 * `movesLeft` includes the move: it is 3 for the first move of a mate in 3, and 1 for the last.
 */
export function explainWrongMove(
  position: Position,
  move: Move,
  movesLeft: number,
  nodeBudget: number = EXPLANATION_NODE_BUDGET,
): MoveExplanation {
  const next = playMove(position, move);
  if (!isCheck(next)) return { kind: 'notCheck' };
  const defence = findDefence(next, { maxLength: movesLeft - 1, nodeBudget });
  switch (defence.status) {
    case 'escapes':
      return { kind: 'escapes', reply: defence.reply };
    case 'mated':
      return { kind: 'alsoMates', line: [move] };
    case 'delays':
      return { kind: 'alsoMates', line: [move, ...defence.line] };
    case 'unknown':
      return { kind: 'unknown' };
  }
}
