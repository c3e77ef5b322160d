/** Mate in 3 by a lance drop on 1c or below. */
export const LANCE_DROPS = '6p1k/9/7+P1/9/9/9/9/9/9 b L2r2b4g4s4n3l16p 1';

/** After R*3b the defender has only futile interpositions. */
export const FUTILE_BLOCK = '6Bnl/8k/7p1/7b1/9/9/9/9/9 b Rr4g4s3n3l17p 1';

/** 7g7e looks like mate, but P*5e is a real defence. */
export const DISTANT_BLOCK = '9/9/9/6rp1/6k2/3B2B2/2R3S2/9/9 b 4g3s4n4l17p 1';

export const MATE_IN_FIVE = {
  sfen: '5gkn1/4+R4/8s/9/9/9/9/9/9 b B2Grbg3s3n4l18p 1',
  solution: ['B*2b', '1c2b', 'G*3b', '4a3b', 'G*4a'],
};
