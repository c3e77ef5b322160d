import type { LocalizedText } from '@atamakin/models';
import {
  COLOR_MARKS,
  japaneseSquareName,
  ROLE_KANJI,
  squareName,
  toJapanese,
  toWestern,
  type Move,
  type Position,
  type Role,
  type Square,
} from '@atamakin/shogi';
import { roleAt } from './board';
import { randomFrom } from './random';

/** Ways to say one thing, each in English and Japanese. `{name}` stands for a fact. */
export type Phrases = readonly (readonly [en: string, ja: string])[];

export type Facts = Record<string, LocalizedText>;

/** Picks one of the phrases and fills it in. Throws if it names a fact that is not given. */
export type Say = (phrases: Phrases, facts: Facts) => LocalizedText;

function fill(template: string, facts: Facts, language: keyof LocalizedText): string {
  return template.replace(/\{(\w+)\}/g, (_, name: string) => {
    if (!(name in facts)) throw new Error(`"${template}" needs the fact "${name}"`);
    return facts[name][language];
  });
}

/** The same seed always words a text the same way, and repeats no phrase while another is left. */
export function speaker(seed: string): Say {
  const random = randomFrom(seed);
  const used = new Set<string>();
  return (phrases, facts) => {
    const unused = phrases.filter(([en]) => !used.has(en));
    const [en, ja] = random.pick(unused.length > 0 ? unused : phrases);
    used.add(en);
    return { en: fill(en, facts, 'en'), ja: fill(ja, facts, 'ja') };
  };
}

/** Joins sentences into paragraphs, leaving out any that has none. */
export function prose(paragraphs: LocalizedText[][]): LocalizedText {
  const join = (write: (sentence: LocalizedText) => string, gap: string): string =>
    paragraphs
      .filter((sentences) => sentences.length > 0)
      .map((sentences) => sentences.map(write).join(gap))
      .join('\n\n');
  return {
    en: join(({ en }) => en[0].toUpperCase() + en.slice(1), ' '),
    ja: join(({ ja }) => ja, ''),
  };
}

/** Where prose differs from the role's own name and its character in notation. */
const PROSE_NAMES: Partial<Record<Role, Partial<LocalizedText>>> = {
  rook: { ja: '飛車' },
  promotedSilver: { en: 'promoted silver' },
  promotedKnight: { en: 'promoted knight' },
  promotedLance: { en: 'promoted lance' },
  promotedPawn: { en: 'tokin', ja: 'と金' },
};

export function roleName(role: Role): LocalizedText {
  return { en: role, ja: ROLE_KANJI[role], ...PROSE_NAMES[role] };
}

const ENGLISH_LIST = new Intl.ListFormat('en-GB');

export function squareNames(...squares: Square[]): LocalizedText {
  return {
    en: ENGLISH_LIST.format(squares.map(squareName)),
    ja: squares.map(japaneseSquareName).join(squares.length > 2 ? '、' : 'と'),
  };
}

/** Such as "silver on 3c" and "３三の銀". */
export function pieceName(position: Position, square: Square): LocalizedText {
  const role = roleName(roleAt(position, square));
  const place = squareNames(square);
  return { en: `${role.en} on ${place.en}`, ja: `${place.ja}の${role.ja}` };
}

/** Moves that follow one another. Give the move before the first, if any, to get 同. */
export function moveNames(
  steps: { before: Position; move: Move }[],
  previous?: Move,
): LocalizedText {
  return {
    en: steps.map(({ before, move }) => toWestern(before, move)).join(' '),
    ja: steps
      .map(
        ({ before, move }, index) =>
          COLOR_MARKS[before.turn] + toJapanese(before, move, steps[index - 1]?.move ?? previous),
      )
      .join(''),
  };
}
