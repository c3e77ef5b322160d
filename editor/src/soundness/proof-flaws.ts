// What only the solver can see, asked at one of the attacker's turns.
import { findMate, findMatingMoves, isSameMove, toUsi, type Move } from '@atamakin/shogi';
import { flaw, type Flaw } from './flaw';
import type { Step } from './steps';

interface Answers {
  hasShorterMate: boolean;
  /** Whether the scripted move forces mate in the moves left. */
  isForced: boolean;
  /** The other moves that do. */
  others: Move[];
}

function answersAt(
  { before, move, left }: Step,
  strict: boolean,
  nodeBudget: number,
): Answers | undefined {
  const shorter = findMate(before, { maxLength: left - 2, strict, nodeBudget });
  const inTime = findMatingMoves(before, { maxLength: left, strict, nodeBudget });
  if (shorter.status === 'unknown' || inTime.status === 'unknown') return undefined;
  const moves = inTime.status === 'mate' ? inTime.moves : [];
  const others = moves.filter((other) => !isSameMove(other, move));
  return {
    hasShorterMate: shorter.status === 'mate',
    isForced: others.length < moves.length,
    others,
  };
}

function unproved({ number }: Step, nodeBudget: number): Flaw {
  return flaw('unproved', `The solver could not settle move ${number} within ${nodeBudget} nodes.`);
}

/** Whether two moves differ at most in the choice to promote. */
export function isSameRoute(first: Move, second: Move): boolean {
  return (
    first.kind === 'board' &&
    second.kind === 'board' &&
    first.from === second.from &&
    first.to === second.to
  );
}

/** Whether the scripted move is the one quickest mate, with and without futile interpositions. */
export function* answerFlaws(step: Step, nodeBudget: number): Generator<Flaw> {
  const { number, left } = step;
  const byBook = answersAt(step, false, nodeBudget);
  const strict = byBook && answersAt(step, true, nodeBudget);
  if (!byBook || !strict) {
    yield unproved(step, nodeBudget);
  } else if (!byBook.isForced) {
    yield flaw(
      'notForced',
      `Move ${number}, ${toUsi(step.move)}, does not force mate within ${left}.`,
    );
  } else if (strict.hasShorterMate || (byBook.hasShorterMate && !strict.isForced)) {
    yield number === 1
      ? flaw('shorterMate', `There is a mate in fewer than ${left} moves.`)
      : flaw('notLongestDefence', `Move ${number - 1} is not a longest defence.`);
  } else {
    if (byBook.hasShorterMate || !strict.isForced) {
      yield flaw(
        'futileInterposition',
        `From move ${number}, the length depends on whether futile interpositions count.`,
      );
    }
    yield* choiceFlaws(step, byBook.hasShorterMate ? strict.others : byBook.others);
  }
}

function* choiceFlaws({ move, number, left }: Step, others: Move[]): Generator<Flaw> {
  const twins = others.filter((other) => isSameRoute(other, move)).map(toUsi);
  const rivals = others.filter((other) => !isSameRoute(other, move)).map(toUsi);
  if (twins.length > 0) {
    yield flaw(
      'promotionChoice',
      `Move ${number}, ${toUsi(move)}, mates with or without promotion.`,
      twins,
    );
  }
  if (rivals.length > 0) {
    const message = `Move ${number} has more than one answer: ${[toUsi(move), ...rivals].join(', ')}.`;
    yield flaw(left === 1 ? 'lastMoveChoice' : 'secondAnswer', message, rivals);
  }
}

/** The quickest mate by another move that takes up to `margin` moves more than the script. */
export function slowerMateFlaw(step: Step, margin: number, nodeBudget: number): Flaw | undefined {
  const { before, move, number, left } = step;
  let inTime: Move[] | undefined;
  for (let maxLength = left; maxLength <= left + margin; maxLength += 2) {
    const result = findMatingMoves(before, { maxLength, nodeBudget });
    if (result.status === 'unknown') return unproved(step, nodeBudget);
    const moves = result.status === 'mate' ? result.moves : [];
    const known = (inTime ??= moves);
    const slower = moves.filter((other) => !known.some((quick) => isSameMove(quick, other)));
    if (slower.length === 0) continue;
    const kind = slower.every((other) => isSameRoute(other, move))
      ? 'promotionChoice'
      : 'slowerMate';
    return flaw(
      kind,
      `At move ${number}, ${slower.map(toUsi).join(' or ')} also mates, ${maxLength - left} moves later.`,
    );
  }
  return undefined;
}
