import { isGood } from '../analysis/quality';
import { bestBy } from '../best-by';
import { Tally } from '../tally';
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
  eligible: Candidate[];
  chosen: Candidate[];
  traits: Tally;
}

/** Both in points of charm: for a point of difficulty, and for a trait being seen twice as often. */
const LEANING_WEIGHT = 0.25;
const REPETITION_WEIGHT = 0.6;

function sectionsOf({ brief, problems }: Selection, candidates: Candidate[]): Section[] {
  return Object.entries(brief.counts).map(([moves, count]) => {
    const hasLength = ({ length }: Candidate): boolean => length === Number(moves);
    return {
      brief,
      vacancies: count - problems.filter(hasLength).length,
      eligible: candidates.filter(hasLength).filter(({ study }) => brief.theme?.(study) ?? true),
      chosen: [],
      traits: new Tally(),
    };
  });
}

/**
 * Sections pick in turn, so that none is left with the dregs. Themed ones fill up first, since few
 * problems suit them.
 */
function turnsOf(sections: Section[]): Section[] {
  return sections
    .flatMap((section) =>
      Array.from({ length: section.vacancies }, (_, index) => ({
        section,
        time: index / section.vacancies - (section.brief.theme ? 1 : 0),
      })),
    )
    .sort((first, second) => first.time - second.time)
    .map(({ section }) => section);
}

function appealOf({ charm, difficulty, traits }: Candidate, section: Section): number {
  const repetition = traits.reduce(
    (total, trait) => total + Math.log2(1 + section.traits.of(trait)),
    0,
  );
  const { leaning = 0 } = section.brief;
  return charm + leaning * difficulty * LEANING_WEIGHT - repetition * REPETITION_WEIGHT;
}

/**
 * Fills each collection, after the problems that it opens with, from the good candidates. It stays
 * short rather than take a near-copy of any problem in any of the collections.
 */
export function select(openings: Selection[], candidates: Candidate[]): Selection[] {
  const claimed = new Tally();
  const claim = ({ claims }: Candidate): void => claimed.add(claims.map(({ key }) => key));
  const isFresh = ({ claims }: Candidate): boolean =>
    claims.every(({ key, limit }) => claimed.of(key) < limit);
  openings.flatMap(({ problems }) => problems).forEach(claim);

  const good = candidates.filter(({ study }) => isGood(study.steps));
  const sections = openings.flatMap((opening) => sectionsOf(opening, good));
  for (const section of turnsOf(sections)) {
    section.eligible = section.eligible.filter(isFresh);
    const best = bestBy(section.eligible, (candidate) => appealOf(candidate, section));
    if (!best) continue;
    claim(best);
    section.chosen.push(best);
    section.traits.add(best.traits);
  }

  return openings.map(({ brief, problems }) => {
    const chosen = sections
      .filter((section) => section.brief === brief)
      .flatMap((section) => section.chosen);
    return { brief, problems: arrange(problems, chosen) };
  });
}
