import { importCSA } from 'tsshogi';
import { mainLineOf, type ProblemRecord } from './record';

const BOARD_ROW = /^P[1-9]( \* ?|[+-][A-Z]{2}){9}$/;
const PIECE_LIST = /^P[I+-](\d\d[A-Z]{2})*$/;
const TURN = /^[+-]$/;
const MOVE = /^[+-]\d{4}[A-Z]{2}$/;
const POSITION_START = /^P[1-9I+-]/;

export function isCsa(lines: string[]): boolean {
  return lines.some((line) => BOARD_ROW.test(line) || PIECE_LIST.test(line));
}

/** The records of a file, which lines of a single slash keep apart. */
export function splitCsa(lines: string[]): string[][] {
  const records = lines.join('\n').split(/^\/$/m);
  return records.filter((text) => text.trim() !== '').map((text) => text.split('\n'));
}

/** tsshogi skips what it cannot read, which would change the problem, so that is refused first. */
export function readCsa(lines: string[]): ProblemRecord {
  const statements = lines
    .filter((line) => !/^['N$]/.test(line))
    .flatMap((line) => line.split(','))
    .filter((statement) => POSITION_START.test(statement) || /^[+-]/.test(statement));

  const unreadable = statements.find((statement) =>
    [BOARD_ROW, PIECE_LIST, TURN, MOVE].every((form) => !form.test(statement)),
  );
  if (unreadable) throw new Error(`"${unreadable}" cannot be read as CSA.`);
  const ranks = statements.filter((statement) => BOARD_ROW.test(statement)).map((row) => row[1]);
  if (ranks.length > 0 && ranks.join('') !== '123456789') {
    throw new Error('The board needs the rows P1 to P9, once each and in order.');
  }
  if (!statements.some((statement) => TURN.test(statement))) {
    throw new Error('The line with + or -, which says who moves first, is missing.');
  }
  return mainLineOf(importCSA(lines.join('\n')));
}
