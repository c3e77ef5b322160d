import { findMate, parseSfen, toUsi } from '@atamakin/shogi';
import { legalityFlaw } from '../soundness';

export interface SolveOptions {
  max: number;
  strict?: boolean;
  nodes?: number;
}

/** `<length> <usi moves>`, `none` or `unknown`. Throws if the text is not a legal position. */
export function answerFor(sfen: string, { max, strict, nodes }: SolveOptions): string {
  const position = parseSfen(sfen.normalize('NFKC'));
  const illegal = legalityFlaw(position, []);
  if (illegal) throw new Error(illegal.message);

  const result = findMate(position, { maxLength: max, strict, nodeBudget: nodes });
  return result.status === 'mate'
    ? [result.length, ...result.line.map(toUsi)].join(' ')
    : result.status;
}
