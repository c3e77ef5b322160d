// Sound problems, each named for what it shows.
import { studyOf } from '../../../src/compose/tsume/analysis/study';

export const study = (sfen: string, moves: string) => studyOf({ sfen, solution: moves.split(' ') });

export const HEAD_GOLD = study('4k4/9/4P4/9/9/9/9/9/9 b G2r2b3g4s4n4l17p 1', 'G*5b');
export const BELLY_GOLD = study(
  '6g2/6gk1/6Npp/5+B3/9/9/9/9/9 b G2rbg4s3n4l16p 1',
  '3c2a+ 2b2a G*1a',
);
export const TAIL_GOLD = study(
  '5g1n1/7kl/5+B1pp/9/9/9/9/9/9 b 2G2rbg4s3n3l16p 1',
  'G*3c 2a3c G*2a',
);
export const SUPPORTED_SILVER = study('7k1/9/7S1/9/9/9/9/9/9 b S2r2b4g2s4n4l18p 1', 'S*2b');
export const KNIGHT_MATE = study('7gk/9/8S/9/9/9/9/9/9 b N2r2b3g3s3n4l18p 1', 'N*2c');
export const ONE_GAP_DRAGON = study('6+Rsk/9/8G/9/9/9/9/9/9 b r2b3g3s4n4l18p 1', '1c2b');
export const PROMOTION = study('6gB1/4Sk3/9/9/9/9/9/9/9 b 2rb3g3s4n4l18p 1', '2a4c+');
export const PIN = study('4l1k2/6gs1/5P1B1/9/9/9/9/9/9 b RGrb2g3s4n3l17p 1', 'R*4a 3a4a G*4b');
export const DECOY = study('9/7kp/5+P1p1/9/9/9/9/9/9 b BG2rb3g4s4n4l15p 1', 'B*3a 2b3a G*3b');
export const DEFLECTION = study('7sk/6s2/8G/9/9/9/9/9/9 b BG2rb2g2s4n4l18p 1', 'B*2b 2a2b G*1b');
export const VACATED_SQUARE = study(
  '4sk3/3+P1pgs1/9/9/9/9/9/9/9 b RGr2b2g2s4n4l16p 1',
  'G*5b 5a5b R*5a',
);
export const ESCAPE_BLOCK = study('9/8l/6s1k/8p/7RS/9/9/9/9 b Sr2b4gs4n3l17p 1', 'S*2b 3c2b 1e2d');
export const CLEARANCE = study('9/7+Rl/9/7Sk/6S2/8+b/9/9/9 b rb4g2s4n3l18p 1', '2d1c+ 1b1c 2b2d');
export const NO_CLEARANCE = study(
  '4kg3/3Ps4/4+Pp3/3L5/9/9/9/9/9 b N2r2b3g3s3n3l15p 1',
  '6b6a+ 5b6a N*6c',
);
export const NON_PROMOTION = study('7rk/7g1/8S/9/8N/9/9/9/9 b Sr2b3g2s3n4l18p 1', '1e2c 2b2c S*1b');
export const DOUBLE_CHECK = study(
  '9/6ssp/6s1k/5+R1P1/6B2/9/9/9/9 b Grb3gs4n4l16p 1',
  '2d2c+ 1c2c G*1d',
);
export const DISCOVERED_CHECK = study(
  '6g2/6srk/8N/8+R/9/9/9/9/9 b G2b2g3s3n4l18p 1',
  '1c2a+ 1b2a G*1a',
);
export const OPENED_LINE = study(
  '9/6Sg1/9/6+Rpk/8p/9/9/9/9 b BNrb3g3s3n4l16p 1',
  'B*2c 1d1c N*2e 2d2e 3d1d',
);
export const DISTANT_DROP = study(
  '5s3/6S1k/6p1g/9/9/9/9/9/9 b 2R2b3g2s4n4l17p 1',
  'R*1a 1b1a R*3a 1a1b 3a2a+',
);
export const PAWN_DROP_TRAP = study(
  '6+B1n/8k/6s2/6+P2/7L1/9/9/9/9 b NP2rb4g3s2n3l16p 1',
  'N*2d 3c2d P*1c 2d1c 3a2a',
);
export const EXCHANGE = study(
  '4rk3/5sP2/5G2+P/9/9/9/9/9/9 b Gr2b2g3s4n4l16p 1',
  'G*3a 4b3a 3b3a+ 4a3a S*3b',
);
