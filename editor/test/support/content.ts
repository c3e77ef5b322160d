import { buildCollection } from '../../src/library/collection';

export const MATE_IN_1 = {
  sfen: '6gn1/7k1/6p2/8+R/9/9/9/9/9 b Sr2b3g3s3n4l17p 1',
  solution: ['S*2c'],
};

/** The problem in the fixture files. */
export const DEFLECTION = {
  sfen: '6lks/9/7S1/9/9/9/9/9/9 b BG2rb3g2s4n3l18p 1',
  solution: ['B*1b', '1a1b', 'G*2b'],
};

/** 2c2b mates without promoting too. */
export const PROMOTION_CHOICE = {
  sfen: '7nk/8p/7S1/9/9/9/9/9/7L1 b 2r2b4g3s3n3l17p 1',
  solution: ['2c2b+'],
};

/** The lance mates from further down the file too. */
export const TWO_FIRST_MOVES = {
  sfen: '6p1k/9/7+P1/9/9/9/9/9/9 b L2r2b4g4s4n3l16p 1',
  solution: ['L*1c', '1a2a', '1c1b+'],
};

export const KNIGHT_FORK = {
  sfen: '4k4/9/3g1g3/9/9/9/9/9/4K4 b N 1',
  solution: ['N*5e'],
  mateLength: null,
  instruction: 'Find the best move',
};

/** Up to 72 problems whose positions and so whose ids all differ. */
export function distinctProblems(count) {
  return Array.from({ length: count }, (_, index) => ({
    sfen: `4k4/9/4P4/9/9/9/9/9/9 b ${(index % 4) + 1}G${Math.floor(index / 4) + 1}p 1`,
    solution: ['G*5b'],
  }));
}

export function aCollection(problems, heading = {}) {
  const { title = 'Book' } = heading;
  return buildCollection(
    title,
    { kind: 'tsume', origin: 'original', title, premium: true, sortOrder: 0, ...heading },
    problems.map((problem) => ({
      instruction: `Mate in ${problem.solution.length}`,
      explanation: '',
      ...problem,
    })),
  );
}

export function aColumn(fields = {}) {
  return {
    id: '5f0c1d52-7a0e-4c55-9d0b-3c1b6f1e8a01',
    title: 'Gold on the head',
    body: 'A gold in front of the king.',
    premium: false,
    publishedAt: '2026-01-05T00:00:00.000Z',
    motifs: [],
    translations: {},
    ...fields,
  };
}
