// Keys under which two solutions feel the same to a solver, wherever on the board they are played.
import {
  fileOf,
  movedRole,
  placedPieces,
  rankOf,
  ROLE_LETTERS,
  squareName,
  type Position,
} from '@atamakin/shogi';
import { isAttack, type Step } from '../../../soundness/steps';
import { DEFENDER, distance, kingOf } from '../../board';
import { pinAfter, uncoveredChecker } from './features';

/** Spells each move's square relative to the king, the same for a line and its mirror image. */
function spell(steps: Step[], label: (step: Step) => string): string {
  const king = kingOf(steps[0].before);
  const [plain, mirrored] = [1, -1].map((side) =>
    steps
      .map(
        (step) =>
          `${label(step)}${side * (fileOf(step.move.to) - fileOf(king))},${rankOf(step.move.to) - rankOf(king)}`,
      )
      .join(' '),
  );
  return plain < mirrored ? plain : mirrored;
}

function pieceLabel(step: Step): string {
  const { before, move } = step;
  const letters = ROLE_LETTERS[movedRole(before, move)] + (move.kind === 'drop' ? '*' : '');
  if (!isAttack(step)) return letters;
  return (
    letters +
    (uncoveredChecker(step) === undefined ? '' : 'uncovers') +
    (pinAfter(step) ? 'pins' : '')
  );
}

/** The same pieces going to the same squares, with the same pins and discovered checks. */
export function lineKey(steps: Step[]): string {
  return spell(steps, pieceLabel);
}

/**
 * The length and the last three moves. Board moves are told apart by their squares alone, so a
 * gold in place of a tokin does not make a new ending.
 */
export function endingKey(steps: Step[]): string {
  const ending = spell(steps.slice(-3), ({ move }) => {
    if (move.kind === 'drop') return `${ROLE_LETTERS[move.role]}*`;
    return `${Math.abs(fileOf(move.to) - fileOf(move.from))},${rankOf(move.to) - rankOf(move.from)}>`;
  });
  return `${steps.length} ${ending}`;
}

/** The same squares in the same order, whatever the pieces. */
export function routeKey(steps: Step[]): string {
  return spell(steps, () => '');
}

/** The king's square and the defenders beside it: what makes two diagrams look related. */
export function settingKey(start: Position): string {
  return placedPieces(start)
    .filter(({ color, square }) => color === DEFENDER && distance(square, kingOf(start)) <= 1)
    .map(({ role, square }) => ROLE_LETTERS[role] + squareName(square))
    .join('');
}

/** The same squares played around the same defenders: one problem with its pieces exchanged. */
export function recastKey(steps: Step[]): string {
  return `${routeKey(steps)} ${settingKey(steps[0].before)}`;
}

/** The keys under which the search counts what it has found. */
export function censusKeys(steps: Step[]): string[] {
  return [endingKey(steps), lineKey(steps), recastKey(steps), settingKey(steps[0].before)];
}
