import { bestBy } from '../../best-by';
import type { Candidate } from './candidate';

/** How many of the easiest problems left may be the next, and how many back a solver remembers. */
const CHOICE = 12;
const MEMORY = 4;
/** A trait shared with the problem just before counts as much as coming this many places early. */
const LIKENESS_WEIGHT = 4;

function likenessTo(recent: Candidate[], { traits }: Candidate): number {
  return recent.reduce((total, earlier, index) => {
    const shared = traits.filter((trait) => earlier.traits.includes(trait));
    return total + shared.length / (recent.length - index);
  }, 0);
}

/** The last place where the problem has no neighbour with its ending, or else the very end. */
function placeFor({ ending }: Candidate, order: Candidate[], earliest: number): number {
  for (let place = order.length; place >= earliest; place--) {
    if (order[place - 1]?.ending !== ending && order[place]?.ending !== ending) return place;
  }
  return order.length;
}

/** Ties go by the position, so that arranging a collection again changes nothing. */
function easiestFirst(a: Candidate, b: Candidate): number {
  return (
    a.length - b.length || a.difficulty - b.difficulty || (a.study.sfen < b.study.sfen ? -1 : 1)
  );
}

/** The opening as it is, then the rest from short and easy to long and hard, with likes apart. */
export function arrange(opening: Candidate[], rest: Candidate[]): Candidate[] {
  const waiting = rest.toSorted(easiestFirst);
  const order = [...opening];
  while (waiting.length > 0) {
    const [easiest] = waiting;
    const recent = order.slice(-MEMORY);
    const choices = waiting.slice(0, CHOICE).filter(({ length }) => length === easiest.length);
    const fitOf = (choice: Candidate): number =>
      -choices.indexOf(choice) - likenessTo(recent, choice) * LIKENESS_WEIGHT;
    const next = bestBy(choices, fitOf) ?? easiest;
    waiting.splice(waiting.indexOf(next), 1);
    order.splice(placeFor(next, order, opening.length), 0, next);
  }
  return order;
}
