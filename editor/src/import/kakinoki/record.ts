// KIF and KI2, the formats of Kakinoki's programs. They differ only in how they write moves.
import type { Color } from '@atamakin/shogi';
import type { ProblemRecord } from '../record';
import { readDiagram } from './diagram';
import { playWrittenMoves, writtenMainLine } from './moves';

const COMMENT = /^[*＊]/;
const VARIATION = /^変化\s*[:：]/;
const TURN = /^([先後上下]手番|手番 ?: ?[先後上下]手)/;

export function isKakinoki(lines: string[]): boolean {
  return lines.some((line) => /^([|｜]|手合割|手数-|[▲☗])/.test(line));
}

export function readKakinoki(lines: string[]): ProblemRecord {
  const main = withoutVariations(lines);
  const plain = main
    .filter((line) => !COMMENT.test(line) && !line.startsWith('#'))
    .map((line) => line.normalize('NFKC').replace(/\s+/g, ' '));
  if (lastBoardRow(plain) === -1) {
    throw new Error('It has no board diagram, so it is a game from the opening, not a problem.');
  }

  const written = writtenMainLine(plain.slice(lastBoardRow(plain)));
  const sfen = readDiagram(plain, statedTurn(plain) ?? written[0]?.color ?? 'sente');
  return {
    sfen,
    moves: playWrittenMoves(sfen, written),
    comments: main.filter((line) => COMMENT.test(line)).map((line) => line.slice(1)),
  };
}

function lastBoardRow(lines: string[]): number {
  return lines.findLastIndex((line) => /^[|｜]/.test(line));
}

/** Some programs also write a 変化 line above the board, where it starts no variation. */
function withoutVariations(lines: string[]): string[] {
  const boardEnd = lastBoardRow(lines);
  const end = lines.findIndex((line, index) => index > boardEnd && VARIATION.test(line));
  return end === -1 ? lines : lines.slice(0, end);
}

function statedTurn(lines: string[]): Color | undefined {
  const line = lines.find((candidate) => TURN.test(candidate));
  if (line === undefined) return undefined;
  return /[先下]/.test(line) ? 'sente' : 'gote';
}
