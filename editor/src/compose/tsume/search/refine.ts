// Turns a diagram and a line into a problem that is likely to be sound, or gives up.
import {
  findMate,
  HAND_ROLES,
  handCount,
  withHandCount,
  withRemainingPieces,
  type Move,
  type Position,
} from '@atamakin/shogi';
import { numberedStepsOf } from '../../../soundness/steps';
import { withoutPiece } from '../../../soundness/tsume-flaws';
import { ATTACKER } from '../../board';
import type { Random } from '../../random';
import { diagramCharm, isGood } from '../analysis/quality';
import { repaired, touchedUp } from './edits';
import { isBetter, quickSearch, screen, type Grade } from './screen';
import { kingIn, positionOf, sketchOf, type Sketch } from './sketch';

/** A position and the line that is meant to solve it. */
export interface Draft {
  start: Position;
  line: Move[];
}

/** How many edits in a row may fail to help before the diagram is given up. */
const PATIENCE: Partial<Record<Grade, number>> = { notForced: 8, secondAnswer: 16, slowerMate: 20 };

const POLISH_TRIES = 150;

/** The quickest mate if it has this length, with any piece that it does not use out of the hand. */
export function draftOf(position: Position, length: number): Draft | undefined {
  const mate = findMate(position, quickSearch(length));
  if (mate.status !== 'mate' || mate.length !== length) return undefined;
  const end = numberedStepsOf(position, mate.line)[length - 1].after;
  const trimmed = HAND_ROLES.reduce((start, role) => {
    const used = handCount(position, ATTACKER, role) - handCount(end, ATTACKER, role);
    return withHandCount(start, ATTACKER, role, Math.max(used, 0));
  }, position);
  return { start: withRemainingPieces(trimmed), line: mate.line };
}

/** Tries single edits, keeping each that brings the line closer to being the only solution. */
function repair({ start, line }: Draft, random: Random): Position | undefined {
  let best = { position: start, sketch: sketchOf(start), verdict: screen(start, line) };
  let failures = 0;
  while (failures < (PATIENCE[best.verdict.grade] ?? 0)) {
    const sketch = repaired(best.sketch, best.verdict, random);
    const position = positionOf(sketch, line.length);
    const verdict = position && screen(position, line);
    if (verdict && isBetter(verdict, best.verdict)) {
      best = { position, sketch, verdict };
      failures = 0;
    } else {
      failures += 1;
    }
  }
  return best.verdict.grade === 'plausible' ? best.position : undefined;
}

/**
 * Takes off needless pieces until none is left, and then pairs that only cancel each other out.
 * Undefined if a piece's need cannot be settled.
 */
function prune(start: Position, line: Move[]): Position | undefined {
  const squares = sketchOf(start)
    .pieces.slice(1)
    .map(({ square }) => square);
  const pairs = squares.flatMap((first, index) =>
    squares.slice(index + 1).map((second) => [first, second]),
  );
  for (const removed of [...squares.map((square) => [square]), ...pairs]) {
    const lighter = removed.reduce(withoutPiece, start);
    const { grade } = screen(lighter, line);
    if (grade === 'plausible') return prune(lighter, line);
    if (grade === 'unsettled' && removed.length === 1) return undefined;
  }
  return start;
}

/** Looks for a lighter, more natural diagram with the same solution. */
function polish(start: Position, line: Move[], random: Random): Position {
  const charmOf = (sketch: Sketch): number => diagramCharm(sketch.pieces, kingIn(sketch));
  const sketch = sketchOf(start);
  const charmToBeat = isGood(numberedStepsOf(start, line)) ? charmOf(sketch) : -Infinity;
  for (let attempt = 0; attempt < POLISH_TRIES; attempt++) {
    const edited = touchedUp(sketch, random);
    const position = charmOf(edited) > charmToBeat && positionOf(edited, line.length);
    const lean = position && screen(position, line).grade === 'plausible' && prune(position, line);
    if (lean && isGood(numberedStepsOf(lean, line)) && charmOf(sketchOf(lean)) > charmToBeat)
      return polish(lean, line, random);
  }
  return start;
}

export function refine(draft: Draft, random: Random): Draft | undefined {
  const { line } = draft;
  const plausible = repair(draft, random);
  const lean = plausible && prune(plausible, line);
  // Mates in 1 differ mostly in their material, which polishing would make all alike.
  return lean && { start: line.length === 1 ? lean : polish(lean, line, random), line };
}
