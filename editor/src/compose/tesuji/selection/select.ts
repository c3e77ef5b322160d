import { bestBy } from '../../best-by';
import type { Study } from '../study/study';
import { withoutLookAlikes } from './likeness';
import { appealOf, difficultyOf } from './ratings';
import { STARTER, THEMES, VOLUMES, type MotifShelf, type Shelf } from './shelves';

export interface FilledShelf {
  shelf: Shelf;
  studies: Study[];
}

const LEAST_APPEAL = -0.5;
/** The problems that anyone may try before subscribing. */
const WINDOW_SIZE = 5;
/** How far ahead to look for a problem that is unlike the one before it. */
const LOOK_AHEAD = 8;

/** Shares the studies out, each at most once. A shelf stays short if too few suit it. */
export function fillShelves(studies: Study[]): FilledShelf[] {
  const worthy = studies.filter((study) => appealOf(study) >= LEAST_APPEAL);
  const stock = new Set(withoutLookAlikes(highestFirst(worthy, appealOf)));

  function fill(shelf: MotifShelf, scoreOf: (study: Study) => number): FilledShelf {
    const suited = [...stock].filter(({ technique }) => shelf.motifs.includes(technique.motif));
    const chosen = motifsInTurn(highestFirst(suited, scoreOf)).slice(0, shelf.size);
    for (const study of chosen) stock.delete(study);
    return { shelf, studies: arranged(chosen) };
  }

  const starter = fill(STARTER, welcomeOf);
  const themes = THEMES.map((shelf) => fill(shelf, appealOf));
  return [starter, ...fillVolumes([...stock]), ...themes];
}

/** Both volumes teach every motif: the first with its easier half, the second with the rest. */
function fillVolumes(stock: Study[]): FilledShelf[] {
  const [first, second] = VOLUMES;
  const chosen = easiestFirst(motifsInTurn(stock).slice(0, first.size + second.size));
  const easeWithinMotif = (study: Study): number => {
    const kin = kinOf(study, chosen);
    return -(kin.indexOf(study) + 0.5) / kin.length;
  };
  const ranked = highestFirst(chosen, easeWithinMotif);
  const half = Math.ceil(ranked.length / 2);
  return [
    { shelf: first, studies: arranged(ranked.slice(0, half)) },
    { shelf: second, studies: arranged(ranked.slice(half)) },
  ];
}

/** The most welcoming problems of different motifs, and then the rest from easy to hard. */
function arranged(studies: Study[]): Study[] {
  const order = easiestFirst(motifsInTurn(highestFirst(studies, welcomeOf)).slice(0, WINDOW_SIZE));
  const rest = easiestFirst(studies.filter((study) => !order.includes(study)));
  while (rest.length > 0) {
    const last = order[order.length - 1];
    const next = bestBy(rest.slice(0, LOOK_AHEAD), (study) => contrastOf(study, last)) ?? rest[0];
    order.push(...rest.splice(rest.indexOf(next), 1));
  }
  return order;
}

function contrastOf(study: Study, other: Study): number {
  return (
    Number(study.technique.motif !== other.technique.motif) +
    Number(study.key.move.to !== other.key.move.to)
  );
}

function welcomeOf(study: Study): number {
  return appealOf(study) - difficultyOf(study);
}

/** The first study of each motif, then the second of each, and so on. */
function motifsInTurn(studies: Study[]): Study[] {
  return highestFirst(studies, (study) => -kinOf(study, studies).indexOf(study));
}

function kinOf({ technique }: Study, studies: Study[]): Study[] {
  return studies.filter((other) => other.technique.motif === technique.motif);
}

function easiestFirst(studies: Study[]): Study[] {
  return highestFirst(studies, (study) => -difficultyOf(study));
}

function highestFirst(studies: Study[], scoreOf: (study: Study) => number): Study[] {
  return studies.toSorted((first, second) => scoreOf(second) - scoreOf(first));
}
