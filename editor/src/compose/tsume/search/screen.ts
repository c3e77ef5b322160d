// How near a line is to being sound, by searches cheap enough to run after every edit.
import {
  findMate,
  findMateWith,
  findMatingMoves,
  isSameMove,
  legalMoves,
  playMove,
  type Move,
  type Position,
  type SearchOptions,
  type Square,
} from '@atamakin/shogi';
import { legalityFlaw, replayFlaws } from '../../../soundness/replay-flaws';
import { isAttack, stepsOf, type Step } from '../../../soundness/steps';

/** From least to most promising. A `plausible` line still has to pass the full proof. */
const GRADES = [
  'unplayable',
  'unsettled',
  'notForced',
  'secondAnswer',
  'slowerMate',
  'plausible',
] as const;
export type Grade = (typeof GRADES)[number];

export interface Verdict {
  grade: Grade;
  /** Where each saving reply lands, or each rival check. */
  troubles: Square[];
}

/** A diagram that is costly to search is too loose to end up sound, so the budget is small. */
export function quickSearch(maxLength: number, nodeBudget: number = 2_000): SearchOptions {
  return { maxLength, strict: true, nodeBudget };
}

export function isBetter(verdict: Verdict, than: Verdict): boolean {
  return verdict.grade === than.grade
    ? verdict.troubles.length < than.troubles.length
    : GRADES.indexOf(verdict.grade) > GRADES.indexOf(than.grade);
}

function findEscapes(attacks: Step[]): Verdict | undefined {
  for (const { before, move, after, left } of attacks) {
    const mate = findMateWith(before, move, quickSearch(left));
    if (mate.status === 'unknown') return { grade: 'unsettled', troubles: [] };
    if (mate.status === 'mate') continue;
    const escapes = legalMoves(after).filter(
      (reply) => findMate(playMove(after, reply), quickSearch(left - 2)).status !== 'mate',
    );
    return { grade: 'notForced', troubles: escapes.map(({ to }) => to) };
  }
  return undefined;
}

function findRivals(attacks: Step[], margin: number, grade: Grade): Verdict | undefined {
  const troubles: Square[] = [];
  for (const { before, move, left } of attacks) {
    const result = findMatingMoves(before, quickSearch(left + margin, 4_000 + margin * 6_000));
    if (result.status !== 'mate') return { grade: 'unsettled', troubles: [] };
    troubles.push(...result.moves.filter((other) => !isSameMove(other, move)).map(({ to }) => to));
  }
  return troubles.length > 0 ? { grade, troubles } : undefined;
}

export function screen(start: Position, line: Move[]): Verdict {
  if (legalityFlaw(start, line)) return { grade: 'unplayable', troubles: [] };
  const steps = stepsOf(start, line);
  const [replayFlaw] = replayFlaws(steps);
  if (replayFlaw) return { grade: 'unplayable', troubles: [] };

  const lastFirst = steps.filter(isAttack).reverse();
  return (
    findEscapes(lastFirst) ??
    findRivals(lastFirst, 0, 'secondAnswer') ??
    findRivals(lastFirst.slice(1), 2, 'slowerMate') ?? { grade: 'plausible', troubles: [] }
  );
}
