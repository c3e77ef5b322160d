/** A small library that stays the same when the shipped one changes. */

const MATES_IN_1 = [
  ['6kn1/4+R1gs1/9/9/9/9/9/9/9 b Gr2b2g3s3n4l18p 1', 'G*4a'],
  ['6gn1/7k1/6p2/8+R/9/9/9/9/9 b Sr2b3g3s3n4l17p 1', 'S*2c'],
  ['6gn1/7k1/9/6S1+R/9/9/9/9/9 b r2b3g3s3n4l18p 1', '3d2c+'],
  // P*1b would be a pawn-drop mate.
  ['8k/9/7+R1/9/9/9/9/9/9 b GPr2b3g4s4n4l17p 1', 'G*1b'],
  ['4+R4/6ks1/4+P1pp1/9/9/9/9/9/9 b r2b4g3s4n4l15p 1', '5c4b'],
  ['6gn1/7k1/6pp1/9/8+R/9/9/9/9 b R2b3g4s3n4l16p 1', 'R*1b'],
  ['9/7kl/5Bp1p/9/9/9/9/9/9 b Rrb4g4s4n3l16p 1', 'R*2a'],
];

const MATES_IN_3 = [
  ['6skn/5+R2l/9/9/9/9/9/9/9 b RS2b4g2s3n3l18p 1', 'R*2b 3a2b S*3b'],
  ['6+Bsk/8l/5g3/9/9/9/9/9/9 b BG2r2g3s4n3l18p 1', 'B*2b 2a2b G*2a'],
  ['5gkn1/7s1/5+R3/9/9/9/9/9/9 b GSr2b2g2s3n4l18p 1', 'S*3b 4a3b G*4a'],
];

const SILVER_FORK = ['ln2g1rnl/1k7/ppp3ppp/9/9/9/PPP3PPP/1K5R1/LN5NL b S 1', 'S*4b'];

let made = 0;
function newId() {
  made += 1;
  return `00000000-0000-4000-8000-${String(made).padStart(12, '0')}`;
}

/** `lines` are `[sfen, 'usi usi…', fields?]`. A collection is free tsume unless `fields` say otherwise. */
export function makeCollection(title, lines, fields = {}) {
  const id = newId();
  const problems = lines.map(([sfen, moves, own], index) => {
    const solution = moves.split(' ');
    const mateLength = fields.kind === 'tesuji' ? null : solution.length;
    return {
      id: newId(),
      collectionId: id,
      number: index + 1,
      sfen,
      mateLength,
      instruction: mateLength ? `Mate in ${mateLength}` : 'Find the best move',
      solution,
      altFirstMoves: [],
      hint: 'Look at the escape squares.',
      explanation: 'Every escape is covered.',
      motifs: ['sacrifice'],
      translations: {},
      ...own,
    };
  });
  return {
    id,
    kind: 'tsume',
    origin: 'original',
    title,
    theme: null,
    premium: false,
    sortOrder: made,
    listed: true,
    translations: {},
    problemCount: problems.length,
    problems,
    ...fields,
  };
}

export function makeColumn(title, body, fields = {}) {
  const publishedAt = '2026-12-01T00:00:00.000Z';
  return {
    id: newId(),
    title,
    body,
    premium: false,
    publishedAt,
    motifs: [],
    translations: {},
    ...fields,
  };
}

export const freeThree = makeCollection('First mates', MATES_IN_1.slice(0, 3), {
  translations: { ja: { title: 'はじめての詰将棋' } },
});
export const mateIn1 = makeCollection('One-move mates', MATES_IN_1, { premium: true });
export const mateIn3 = makeCollection('Three-move mates', MATES_IN_3, { premium: true });
export const forks = makeCollection('Forks', [SILVER_FORK], {
  kind: 'tesuji',
  theme: 'Forks',
  premium: true,
});

/** Every beginner daily is solved by G*4a, and every advanced one by R*2b and S*3b. */
const dailyPools = [
  makeCollection('Beginner pool', Array(12).fill(MATES_IN_1[0]), {
    listed: false,
    theme: 'beginner',
  }),
  makeCollection('Advanced pool', Array(12).fill(MATES_IN_3[0]), {
    listed: false,
    theme: 'advanced',
  }),
];

export const freeColumn = makeColumn('Giving a piece away', 'A sacrifice opens a line.', {
  motifs: ['sacrifice'],
});
export const premiumColumn = makeColumn('The one-gap dragon', 'The dragon pins the guard.', {
  premium: true,
});

export const sampleLibrary = {
  collections: [freeThree, mateIn1, mateIn3, forks, ...dailyPools],
  columns: [freeColumn, premiumColumn],
};
