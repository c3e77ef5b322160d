// What two problems of the library may not have in common.
import { fileOf, placedPieces, rankOf, type Position } from '@atamakin/shogi';
import { shapeKey } from '../../../soundness';
import { heldRoles, kingOf } from '../../board';
import { endingKey, lineKey, recastKey, settingKey } from '../analysis/likeness';
import type { Study } from '../analysis/study';

/** Something about a problem, and how many problems of the library may share it. */
export interface Claim {
  key: string;
  limit: number;
}

const SAME_ENDING_LIMIT = 3;
/** By length, and otherwise 1: there are only so many short lines. */
const SAME_LINE_LIMIT: Record<number, number | undefined> = { 1: 12, 3: 2 };

/** The diagram whole, and without each piece in turn: two that share a key differ by one piece. */
function onePieceApartKeys(start: Position): string[] {
  const king = kingOf(start);
  const [plain, mirrored] = [1, -1].map((side) => [
    ...placedPieces(start).map(
      ({ color, role, square }) =>
        `${color} ${role} ${side * (fileOf(square) - fileOf(king))} ${rankOf(square) - rankOf(king)}`,
    ),
    ...heldRoles(start),
  ]);
  const keyWithout = (index: number): string =>
    [plain, mirrored].map((pieces) => pieces.toSpliced(index, 1).sort().join()).sort()[0];
  return [keyWithout(plain.length), ...plain.map((_, index) => keyWithout(index))];
}

export function claimsOf({ start, steps, attacks }: Study): Claim[] {
  const claim = (kind: string, key: string, limit: number = 1): Claim => ({
    key: `${kind} ${key}`,
    limit,
  });
  const { length } = steps;
  const diagram = onePieceApartKeys(start).map((key) => claim(`diagram ${length}`, key));
  const line = claim('line', lineKey(steps), SAME_LINE_LIMIT[length]);
  if (length === 1) {
    return [
      ...diagram,
      claim('position', shapeKey(start)),
      line,
      claim('line in setting', lineKey(steps) + settingKey(start)),
    ];
  }
  return [
    ...diagram,
    // No problem is the tail of another.
    ...attacks.slice(0, -1).map(({ before }) => claim('position', shapeKey(before))),
    line,
    claim('recast', recastKey(steps)),
    claim('ending by squares', endingKey(steps), SAME_ENDING_LIMIT),
    claim(`ending by pieces ${length}`, lineKey(steps.slice(-3)), SAME_ENDING_LIMIT),
  ];
}
