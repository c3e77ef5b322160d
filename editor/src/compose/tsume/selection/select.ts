import { LIMITS } from '@atamakin/models';
import { bestBy } from '../../best-by';
import { isGood } from '../analysis/quality';
import { addTo, countOf, type Tally } from '../tally';
import { arrange } from './arrange';
import type { Candidate } from './candidate';
import type { Brief } from './catalogue';

export interface Selection {
  brief: Brief;
  problems: Candidate[];
}

/** A collection's problems of one length, while they are being chosen. */
interface Section {
  brief: Brief;
  vacancies: number;
  /** The problems that suit the section, each with its worth there in points of charm. */
  offers: { candidate: Candidate; worth: number }[];
  chosen: Candidate[];
  traits: Tally;
}

/** The charm of a point of difficulty, a theme in every check, and a trait half as common. */
const LEANING_WEIGHT = 0.2;
const THEME_WEIGHT = 6;
const REPETITION_WEIGHT = 0.6;

/** Below this a diagram is crowded or unnatural. A mate in 1 has no sacrifice to lift it. */
const LEAST_CHARM = -1;
const LEAST_ONE_MOVE_CHARM = -2.5;

function isWorthPublishing({ study, length, charm }: Candidate): boolean {
  return isGood(study.steps) && charm >= (length === 1 ? LEAST_ONE_MOVE_CHARM : LEAST_CHARM);
}

function offersTo({ theme, leaning = 0 }: Brief, candidates: Candidate[]): Section['offers'] {
  return candidates.flatMap((candidate) => {
    const { study, charm, difficulty } = candidate;
    const fit = theme ? theme(study) : 1;
    const worth = charm + fit * THEME_WEIGHT + leaning * difficulty * LEANING_WEIGHT;
    return fit > 0 ? { candidate, worth } : [];
  });
}

function sectionsOf({ brief, problems }: Selection, candidates: Candidate[]): Section[] {
  return Object.entries(brief.counts).map(([moves, count]) => {
    const hasLength = ({ length }: Candidate): boolean => length === Number(moves);
    const published = problems.filter(hasLength);
    const traits: Tally = new Map();
    for (const problem of published) addTo(traits, problem.traits);
    const offers = offersTo(brief, candidates.filter(hasLength));
    return { brief, vacancies: count - published.length, offers, chosen: [], traits };
  });
}

/**
 * Sections pick in turn, so that none is left with the dregs. Themed ones pick faster, since fewer
 * problems suit them.
 */
function turnsOf(sections: Section[]): Section[] {
  return sections
    .flatMap((section) =>
      Array.from({ length: section.vacancies }, (_, index) => ({
        section,
        time: index / section.vacancies / (section.brief.theme ? 8 : 1),
      })),
    )
    .sort((first, second) => first.time - second.time)
    .map(({ section }) => section);
}

function repetitionIn(section: Section, { traits }: Candidate): number {
  return traits.reduce((total, trait) => total + Math.log2(1 + countOf(section.traits, trait)), 0);
}

/**
 * Fills the vacancies of the published collections from the good candidates. A collection stays
 * short rather than take a near-copy of any problem, and its free problems keep their places.
 */
export function select(published: Selection[], candidates: Candidate[]): Selection[] {
  const claimed: Tally = new Map();
  const claim = ({ claims }: Candidate): void =>
    addTo(
      claimed,
      claims.map(({ key }) => key),
    );
  const isFresh = ({ claims }: Candidate): boolean =>
    claims.every(({ key, limit }) => countOf(claimed, key) < limit);
  published.flatMap(({ problems }) => problems).forEach(claim);

  const good = candidates.filter(isWorthPublishing);
  const sections = published.map((selection) => sectionsOf(selection, good));
  for (const section of turnsOf(sections.flat())) {
    section.offers = section.offers.filter(({ candidate }) => isFresh(candidate));
    const best = bestBy(
      section.offers,
      ({ candidate, worth }) => worth - repetitionIn(section, candidate) * REPETITION_WEIGHT,
    )?.candidate;
    if (!best) continue;
    claim(best);
    section.chosen.push(best);
    addTo(section.traits, best.traits);
  }

  return published.map(({ brief, problems }, index) => {
    const free = problems.slice(0, LIMITS.freeProblems);
    const added = sections[index].flatMap(({ chosen }) => chosen);
    return { brief, problems: arrange(free, [...problems.slice(free.length), ...added]) };
  });
}
