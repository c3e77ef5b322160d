import { parseUsi } from '@atamakin/shogi';
import { judgeMove, playReply, startSolving } from '@/practice/solving/judge';
import { readPuzzle } from '@/practice/solving/puzzle';

export function tsume(sfen, line, altFirstMoves = []) {
  const solution = line.split(' ');
  return { sfen, solution, mateLength: solution.length, altFirstMoves };
}

function tesuji(sfen, line, altFirstMoves = []) {
  return { ...tsume(sfen, line, altFirstMoves), mateLength: null };
}

export const ROOK_SACRIFICE = tsume(
  '6skn/5+R2l/9/9/9/9/9/9/9 b RS2b4g2s3n3l18p 1',
  'R*2b 3a2b S*3b',
);
/** P*1b would be a pawn-drop mate. */
export const HEAD_GOLD = tsume('8k/9/7+R1/9/9/9/9/9/9 b GPr2b3g4s4n4l17p 1', 'G*1b');
export const GOTE_HEAD_GOLD = tsume('9/9/9/9/9/9/1+r7/9/K8 w R2B3G4S4N4L17Pgp 1', 'G*9h');
/** On the last move S*2a, S*2c and S*1c all mate. */
export const TWO_SILVERS = tsume('8k/9/6+P2/9/9/9/9/9/9 b 2S2r2b4g2s4n4l17p 1', 'S*2b 1a1b S*2c');
/** 2c2b mates with or without promotion. */
export const EITHER_FACE = tsume('7nk/8p/7S1/9/9/9/9/9/7L1 b 2r2b4g3s3n3l17p 1', '2c2b+');
/** After L*1d the scripted last move is impossible. */
export const FAR_LANCE = tsume('6p1k/9/7+P1/9/9/9/9/9/9 b L2r2b4g4s4n3l16p 1', 'L*1c 1a2a 1c1b+', [
  'L*1d',
]);
/** Mate in 1 by convention, and in 3 if futile blocks are counted. */
export const FUTILE_BLOCK = tsume('6Bnl/8k/7p1/7b1/9/9/9/9/9 b Rr4g4s3n3l17p 1', 'R*3b');
export const SILVER_FORK = tesuji(
  'ln2g1rnl/1k7/ppp3ppp/9/9/9/PPP3PPP/1K5R1/LN5NL b S 1',
  'S*4b 3a3b 4b5a+',
  ['S*2b'],
);

/** The state after the learner's moves, with each reply played. */
export function solve(row, ...usiMoves) {
  return usiMoves.reduce(
    (state, usi) => playReply(judgeMove(state, parseUsi(usi))),
    startSolving(readPuzzle(row)),
  );
}
