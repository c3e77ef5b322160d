/** What an engine thinks of a position. */
export interface Opinion {
  /** Centipawns for the side to move. */
  score: number;
  /** The expected play in USI, best move first. Empty when the engine resigns. */
  line: string[];
}

export const MATE_SCORE = 30_000;

const INFO_LINE = / score (cp|mate) (-?\d+).* pv (.+)$/;

/** Reads the output of one search, which ends in its `bestmove` line. */
export function parseOpinion(output: string[]): Opinion {
  const best = output.at(-1)?.split(' ')[1];
  if (best === 'win') return { score: MATE_SCORE, line: [] };
  if (best === 'resign') return { score: -MATE_SCORE, line: [] };
  for (const text of output.toReversed()) {
    const info = INFO_LINE.exec(text);
    if (!info) continue;
    const [, unit, amount, moves] = info;
    const line = moves.trim().split(' ');
    const mate = amount.startsWith('-') ? -MATE_SCORE : MATE_SCORE;
    if (line[0] === best) return { score: unit === 'cp' ? Number(amount) : mate, line };
  }
  return { score: -MATE_SCORE, line: [] };
}
