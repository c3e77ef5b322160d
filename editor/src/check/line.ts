import { parseSfen, parseUsi } from '@atamakin/shogi';
import { messageOf } from '../input-error';
import { legalityFlaw } from '../soundness';

/** Why the position cannot be set up or the moves played on it; undefined if they can. */
export function whyUnplayable(sfen: string, moves: string[]): string | undefined {
  try {
    return legalityFlaw(parseSfen(sfen), moves.map(parseUsi))?.message;
  } catch (error) {
    return `${messageOf(error)}.`;
  }
}
