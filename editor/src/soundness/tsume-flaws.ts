import {
  DEFAULT_NODE_BUDGET,
  MAX_MATE_LENGTH,
  parseSfen,
  parseUsi,
  placedPieces,
  squareName,
  withPiece,
  withRemainingPieces,
  type Move,
  type Position,
  type Square,
} from '@atamakin/shogi';
import { messageOf } from '../input-error';
import { flaw, type Flaw, type FlawKind } from './flaw';
import { answerFlaws, slowerMateFlaw } from './proof-flaws';
import { legalityFlaw, replayFlaws, setupFlaws } from './replay-flaws';
import { isAttack, numberedStepsOf } from './steps';

export interface Tsume {
  sfen: string;
  /** USI moves, attacker and defender in turn. */
  solution: string[];
}

/** How many moves past the solution another mate still counts as a second solution. */
const SLOWER_MATE_MARGIN = 4;
const MATE_IN_3_MARGIN = 8;
const LONGEST_SOLUTION = MAX_MATE_LENGTH - SLOWER_MATE_MARGIN;

/**
 * Everything that keeps a tsume from being sound; empty if it is sound. The cheapest tests run
 * first, and none runs on a line that an earlier one has shown not to be the solution.
 */
export function tsumeFlaws(
  { sfen, solution, mateLength = solution.length }: Tsume & { mateLength?: number | null },
  nodeBudget: number = DEFAULT_NODE_BUDGET,
): Flaw[] {
  let start: Position;
  let line: Move[];
  try {
    start = parseSfen(sfen);
    line = solution.map(parseUsi);
  } catch (error) {
    return [flaw('unreadable', `${messageOf(error)}.`)];
  }
  if (line.length % 2 === 0 || line.length > LONGEST_SOLUTION) {
    return [
      flaw(
        'wrongLength',
        `A solution has an odd number of moves up to ${LONGEST_SOLUTION}, not ${line.length}.`,
      ),
    ];
  }
  if (mateLength !== line.length) {
    return [
      flaw(
        'wrongLength',
        `mateLength is ${mateLength}, but the solution's length is ${line.length}.`,
      ),
    ];
  }
  const flaws = [...lineFlaws(start, line, nodeBudget)];
  return flaws.length > 0 ? flaws : [...needlessPieceFlaws(start, line, nodeBudget)];
}

/** After one of these the script is not the mate that it claims, so deeper tests mean nothing. */
const DISPROOFS = new Set<FlawKind>([
  'illegalPosition',
  'defenderHand',
  'notCheck',
  'notCheckmate',
  'notForced',
  'shorterMate',
  'notLongestDefence',
  'unproved',
]);

/** Every flaw but needless pieces. It is lazy, so taking only the first skips the deep searches. */
function* lineFlaws(start: Position, line: readonly Move[], nodeBudget: number): Generator<Flaw> {
  const illegal = legalityFlaw(start, line);
  for (const found of illegal ? [illegal] : legalLineFlaws(start, line, nodeBudget)) {
    yield found;
    if (DISPROOFS.has(found.kind)) return;
  }
}

function* legalLineFlaws(
  start: Position,
  line: readonly Move[],
  nodeBudget: number,
): Generator<Flaw> {
  const steps = numberedStepsOf(start, line);
  const attacks = steps.filter(isAttack);
  yield* setupFlaws(start);
  yield* replayFlaws(steps);
  for (const step of attacks) yield* answerFlaws(step, nodeBudget);
  const margin = line.length === 3 ? MATE_IN_3_MARGIN : SLOWER_MATE_MARGIN;
  for (const step of attacks.slice(0, -1).reverse()) {
    const slower = slowerMateFlaw(step, margin, nodeBudget);
    if (slower) yield slower;
  }
}

/** The position with this piece taken off the board and given to the defender's hand. */
export function withoutPiece(position: Position, square: Square): Position {
  return withRemainingPieces(withPiece(position, square, undefined));
}

/** A piece is needed if the line, which is flawless with it, has any flaw without it. */
function* needlessPieceFlaws(
  start: Position,
  line: readonly Move[],
  nodeBudget: number,
): Generator<Flaw> {
  for (const { square } of placedPieces(start)) {
    const [first] = lineFlaws(withoutPiece(start, square), line, nodeBudget);
    const name = squareName(square);
    if (!first)
      yield flaw('needlessPiece', `The problem is just as sound without the piece on ${name}.`);
    else if (first.kind === 'unproved') {
      yield flaw('unproved', `The solver could not settle whether the piece on ${name} is needed.`);
    }
  }
}
