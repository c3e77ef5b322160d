import { addDays } from '@atamakin/models';

export const TODAY = '2027-03-10';

export function idOf(group, number) {
  return `${String(group).padStart(8, '0')}-0000-4000-8000-${String(number).padStart(12, '0')}`;
}

function collection(group, problemCount, fields) {
  const id = idOf(group, 0);
  const problems = Array.from({ length: problemCount }, (_, index) => ({
    id: idOf(group, index + 1),
    collectionId: id,
    number: index + 1,
    sfen: '4k4/9/4P4/9/9/9/9/9/9 b G2r2b3g4s4n4l17p 1',
    mateLength: 1,
    instruction: 'Mate in 1',
    solution: ['G*5b'],
    altFirstMoves: [],
    hint: null,
    explanation: 'The pawn guards the gold.',
    motifs: ['headGold'],
    translations: {},
  }));
  const text = { title: `Collection ${group}`, theme: null, translations: {} };
  const kind = { kind: 'tsume', origin: 'original', listed: true, premium: false };
  return { id, ...text, ...kind, sortOrder: group, problemCount, problems, ...fields };
}

function column(number, premium) {
  const text = { title: `Column ${number}`, body: 'Keep the gold for last.', translations: {} };
  return {
    id: idOf(9, number),
    ...text,
    premium,
    publishedAt: '2027-01-01T00:00:00.000Z',
    motifs: [],
  };
}

export const FREE = collection(1, 3);
export const PREMIUM = collection(2, 8, { premium: true });
export const POOL = collection(3, 501, { premium: true, listed: false });
export const FREE_COLUMN = column(1, false);
export const PREMIUM_COLUMN = column(2, true);

export const [PROBLEM] = FREE.problems;
export const LOCKED_PROBLEM = PREMIUM.problems[5];
export const [TODAYS_DAILY, OLD_DAILY] = POOL.problems;
export const UNKNOWN_ID = idOf(8, 1);

export const CONTENT = {
  collections: [FREE, PREMIUM, POOL],
  columns: [FREE_COLUMN, PREMIUM_COLUMN],
  dailies: [
    { date: TODAY, level: 'beginner', problemId: TODAYS_DAILY.id },
    { date: addDays(TODAY, -30), level: 'beginner', problemId: OLD_DAILY.id },
  ],
};
