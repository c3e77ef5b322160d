import { importCSA, Move } from 'tsshogi';
import type { ProblemRecord } from './record';

const BOARD_ROW = /^P[1-9]( \* ?|[+-][A-Z]{2}){9}$/;
const PIECE_LIST = /^P[I+-]((00|[1-9]{2})[A-Z]{2})*$/;
const TURN = /^[+-]$/;
const MOVE = /^[+-](00|[1-9]{2})[1-9]{2}[A-Z]{2}$/;
const PROBLEM_ENDINGS = ['%TSUMI', '%TORYO', '%CHUDAN'];
/** A plain ' starts a note for programs, such as the file's encoding. */
const COMMENT_START = "'*";

export function isCsa(lines: string[]): boolean {
  return lines.some(
    (line) => /^P[1-9](\s\*|[+-][A-Z]{2}[\s+-])/.test(line) || PIECE_LIST.test(line),
  );
}

/** The records of a file, which lines of a single slash keep apart. */
export function splitCsa(lines: string[]): string[][] {
  const records = lines.join('\n').split(/^\/$/m);
  return records.filter((text) => text.trim() !== '').map((text) => text.split('\n'));
}

export function readCsa(lines: string[]): ProblemRecord {
  const statements = lines
    .map((line) => line.normalize('NFKC'))
    .filter((line) => !/^['N$]/.test(line))
    .flatMap((line) => line.split(',').map((statement) => statement.trim()));
  const ending = statements.find((statement) => statement.startsWith('%'));
  if (ending && !PROBLEM_ENDINGS.includes(ending)) {
    throw new Error(`It ends in ${ending}, so it is not a problem.`);
  }
  const play = statements.filter((statement) => /^[P+-]/.test(statement));
  requireReadable(play);

  const record = importCSA(play.join('\n'));
  if (record instanceof Error) throw record;
  return {
    sfen: record.initialPosition.sfen,
    moves: record.moves.flatMap(({ move }) => (move instanceof Move ? move.usi : [])),
    comments: lines
      .filter((line) => line.startsWith(COMMENT_START))
      .map((line) => line.slice(COMMENT_START.length)),
  };
}

/** tsshogi skips what it cannot read, which would change the problem, so that is refused first. */
function requireReadable(statements: string[]): void {
  const unreadable = statements.find((statement) =>
    [BOARD_ROW, PIECE_LIST, TURN, MOVE].every((form) => !form.test(statement)),
  );
  if (unreadable) throw new Error(`"${unreadable}" cannot be read as CSA.`);
  const ranks = statements.filter((statement) => BOARD_ROW.test(statement)).map((row) => row[1]);
  if (ranks.length > 0 && ranks.join('') !== '123456789') {
    throw new Error('The board needs the rows P1 to P9, once each and in order.');
  }
  if (statements.filter((statement) => TURN.test(statement)).length !== 1) {
    throw new Error('A record needs one line with + or -, which says who moves first.');
  }
}
