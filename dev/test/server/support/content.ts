import { randomUUID } from 'node:crypto';
import type { CollectionFile } from '@atamakin/editor/library/collection';
import { addDays } from '@atamakin/models';
import type { Content } from '../../../server/memory/content';

export const TODAY = '2030-06-15';
export const NOW = `${TODAY}T12:00:00.000Z`;

/** The server never reads a position, so every problem has the same one. */
function collection(title: string, size: number, fields: Partial<CollectionFile>): CollectionFile {
  const id = randomUUID();
  const problems = Array.from({ length: size }, (_, index) => ({
    id: randomUUID(),
    collectionId: id,
    number: index + 1,
    sfen: '4k4/9/4P4/9/9/9/9/9/9 b G 1',
    mateLength: 1,
    instruction: 'Mate in 1',
    solution: ['G*5b'],
    altFirstMoves: [],
    hint: null,
    explanation: 'The pawn guards the gold.',
    motifs: ['headGold'],
    translations: { ja: { explanation: '頭金です。' } },
  }));
  return {
    id,
    title,
    kind: 'tsume',
    origin: 'original',
    theme: null,
    premium: true,
    listed: true,
    sortOrder: 0,
    translations: {},
    problemCount: size,
    problems,
    ...fields,
  };
}

function column(title: string, premium: boolean, daysFromToday: number) {
  return {
    id: randomUUID(),
    title,
    body: `The body of ${title}`,
    premium,
    publishedAt: `${addDays(TODAY, daysFromToday)}T00:00:00.000Z`,
    motifs: [],
    translations: { ja: { title: '題', body: '本文' } },
  };
}

export const handbook = collection('Handbook', 501, { origin: 'licensed', sortOrder: 2 });
export const sampler = collection('Sampler', 3, { premium: false, sortOrder: 1 });
export const pool = collection('Pool', 6, { listed: false, premium: false });

export const freeColumn = column('Free', false, -2);
export const premiumColumn = column('Premium', true, -1);
export const futureColumn = column('Future', false, 1);

const [past, first, today, last, future] = [-9, -8, 0, 2, 3].map((days, index) => ({
  date: addDays(TODAY, days),
  level: 'beginner' as const,
  problemId: pool.problems[index].id,
}));

/** `first` and `last` are the ends of the window; `past` and `future` lie just outside it. */
export const dailies = { past, first, today, last, future };

export const CONTENT: Content = {
  collections: [handbook, sampler, pool],
  columns: [freeColumn, premiumColumn, futureColumn],
  dailies: Object.values(dailies),
};
