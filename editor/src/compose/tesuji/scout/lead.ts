import { parseSfen, parseUsi, type Square } from '@atamakin/shogi';
import { playOf } from '../techniques/detect';
import type { Play, TesujiMotif } from '../techniques/technique';

/** A position in which a technique seems to win, in a form that can be saved. */
export interface Lead {
  sfen: string;
  pawnTakenOn?: Square;
  answer: string;
  motif: TesujiMotif;
}

export function keyOf({ sfen, pawnTakenOn, answer }: Lead): Play {
  return playOf({ position: parseSfen(sfen), pawnTakenOn }, parseUsi(answer));
}
