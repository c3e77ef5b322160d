// How near a line is to being sound, by searches cheap enough to run after every edit.
import {
  findMate,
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
import { isAttack, numberedStepsOf, type Step } from '../../../soundness/steps';

/** From least to most promising. A `plausible` line still has to pass the full proof. */
const GRADES = [
  'hopeless',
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

/** A diagram with more is hardly ever repaired. */
const MOST_TROUBLES = 2;
const HOPELESS: Verdict = { grade: 'hopeless', troubles: [] };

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
  for (const { after, left } of attacks) {
    const troubles: Square[] = [];
    for (const reply of legalMoves(after)) {
      const { status } = findMate(playMove(after, reply), quickSearch(left - 2));
      if (status === 'unknown') return { grade: 'unsettled', troubles: [] };
      if (status === 'none') troubles.push(reply.to);
      if (troubles.length > MOST_TROUBLES) return HOPELESS;
    }
    if (troubles.length > 0) return { grade: 'notForced', troubles };
  }
  return undefined;
}

function findRivals(attacks: Step[], margin: number, grade: Grade): Verdict | undefined {
  const troubles: Square[] = [];
  for (const { before, move, left } of attacks) {
    const result = findMatingMoves(before, quickSearch(left + margin, 4_000 + margin * 6_000));
    if (result.status !== 'mate') return { grade: 'unsettled', troubles: [] };
    troubles.push(...result.moves.filter((other) => !isSameMove(other, move)).map(({ to }) => to));
    if (troubles.length > MOST_TROUBLES) return HOPELESS;
  }
  return troubles.length > 0 ? { grade, troubles } : undefined;
}

export function screen(start: Position, line: Move[]): Verdict {
  if (legalityFlaw(start, line)) return HOPELESS;
  const steps = numberedStepsOf(start, line);
  const [replayFlaw] = replayFlaws(steps);
  if (replayFlaw) return HOPELESS;

  const lastFirst = steps.filter(isAttack).reverse();
  return (
    findEscapes(lastFirst) ??
    findRivals(lastFirst, 0, 'secondAnswer') ??
    findRivals(lastFirst.slice(1), 2, 'slowerMate') ?? { grade: 'plausible', troubles: [] }
  );
}
