import {
  findMate,
  parseSfen,
  toSfen,
  toUsi,
  withRemainingPieces,
  type MateResult,
  type Position,
} from '@atamakin/shogi';
import { legalityFlaw } from '../soundness';

export interface SolveOptions {
  max: number;
  strict?: boolean;
  nodes?: number;
}

export interface Answer {
  /** `<length> <usi moves>`, `none` or `unknown`. */
  text: string;
  /** Set when the length depends on pieces that a book would give the defender. */
  remark?: string;
}

/** Solves the position exactly as written. Throws if the text is not a legal position. */
export function answerFor(sfen: string, options: SolveOptions): Answer {
  const position = parseSfen(sfen.normalize('NFKC'));
  const illegal = legalityFlaw(position, []);
  if (illegal) throw new Error(illegal.message);

  const result = search(position, options);
  const text = textOf(result);
  const asInABook = withRemainingPieces(position);
  if (result.status !== 'mate' || toSfen(asInABook) === toSfen(position)) return { text };

  const bookResult = search(asInABook, options);
  if (bookResult.status === 'mate' && bookResult.length === result.length) return { text };
  const remark = `If the defender holds all other pieces, as in a book, it is "${textOf(bookResult)}".`;
  return { text, remark };
}

function search(position: Position, { max, strict, nodes }: SolveOptions): MateResult {
  return findMate(position, { maxLength: max, strict, nodeBudget: nodes });
}

function textOf(result: MateResult): string {
  if (result.status !== 'mate') return result.status;
  return [result.length, ...result.line.map(toUsi)].join(' ');
}
