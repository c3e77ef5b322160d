import { pieceAt, placedPieces, SQUARES, type Position } from '@atamakin/shogi';
import { distance } from '../../board';
import type { Study } from '../study/study';

type Keyed = Pick<Study, 'key' | 'technique'>;

/** Two positions that differ on fewer squares are one game a few moves apart. */
const LEAST_DIFFERENCE = { sameMotif: 18, otherMotif: 10 };

function differenceOf(first: Position, second: Position): number {
  return SQUARES.filter((square) => pieceAt(first, square) !== pieceAt(second, square)).length;
}

/** The answer, the pieces that it works on and those around it, whatever else is on the board. */
function patternOf({ key, technique }: Keyed): string {
  const around = placedPieces(key.position).filter(
    ({ role, square }) => role !== 'pawn' && distance(square, key.move.to) <= 2,
  );
  return JSON.stringify([key.move, technique, around]);
}

function isNearCopy(study: Keyed, other: Keyed): boolean {
  const kinship = study.technique.motif === other.technique.motif ? 'sameMotif' : 'otherMotif';
  return differenceOf(study.key.position, other.key.position) < LEAST_DIFFERENCE[kinship];
}

/** Leaves out each study that is too like the ones before it. */
export function withoutLookAlikes<Item extends Keyed>(studies: Item[]): Item[] {
  const kept: Item[] = [];
  const patterns = new Set<string>();
  for (const study of studies) {
    if (patterns.has(patternOf(study)) || kept.some((other) => isNearCopy(study, other))) continue;
    patterns.add(patternOf(study));
    kept.push(study);
  }
  return kept;
}
