/**
 * The moves. tsshogi's file readers skip a line or the end of a move that they do not expect, which
 * would change the answer, so every move is picked out here and any text left over is refused.
 */
import type { Color } from '@atamakin/shogi';
import { Color as Side, parseMoves, Position, stringToPieceType, type Move } from 'tsshogi';

const MOVE = new RegExp(
  [
    '(?<mark>[▲△▼▽☗☖])?',
    '(?:(?<square>[1-9][1-9一二三四五六七八九])同?|同)',
    '(?<piece>成[銀桂香]|[玉王飛龍竜角馬金銀全桂圭香杏歩と])',
    '(?<direction>[左直右]?[引寄上]?)',
    '(?:不成|[成な]らず|生|(?<action>[成打]))?',
    '(?<origin>\\([1-9][1-9]\\))?',
  ].join(''),
  'g',
);
const MOVE_START = new RegExp(`^([▲△▼▽☗☖]|${MOVE.source})`);
/** What may stand before the moves of a line: a move's number, or a heading such as 正解. */
const LABEL = /^(\d+(手目|[ .:)])|(正解|解答|作意|詰?手順)(手順)?[ :])[ :]*/;
const FILE_NUMBERS = /^9 ?8 ?7 ?6 ?5 ?4 ?3 ?2 ?1$/;
/** Clocks, the mark of a variation, punctuation, and the words that close a problem. */
const FILLER = /\(\d+:[\d:/]+\)|[+,、。→]|まで.*|詰み?|投了|中断/g;
const GAME_ENDING = /千日手|持将棋|入玉|反則|切れ|不戦|不詰/;

export interface WrittenMove {
  /** As tsshogi reads it. */
  text: string;
  piece: string;
  /** The side that its mark names, if it has one. */
  color: Color | undefined;
}

/** ▼ is left out, because people use it for either side. */
const MARK_COLORS: Record<string, Color> = {
  '▲': 'sente',
  '☗': 'sente',
  '△': 'gote',
  '▽': 'gote',
  '☖': 'gote',
};

/** The moves among these lines, which are in NFKC. */
export function writtenMainLine(lines: string[]): WrittenMove[] {
  return lines
    .filter((line) => !FILE_NUMBERS.test(line))
    .filter((line) => LABEL.test(line) || MOVE_START.test(line.replaceAll(' ', '')))
    .flatMap(writtenMovesIn);
}

function writtenMovesIn(line: string): WrittenMove[] {
  const text = line.replace(LABEL, '').replaceAll(' ', '');
  const leftOver = text.replace(MOVE, '').replace(FILLER, '');
  if (GAME_ENDING.test(leftOver))
    throw new Error(`It ends in ${leftOver}, so it is not a problem.`);
  if (leftOver !== '') {
    throw new Error(`In "${line}", "${leftOver}" is not a move. A comment starts with *.`);
  }
  return [...text.matchAll(MOVE)].map(({ groups = {} }) => {
    const { mark, square = '同', piece, direction, action = '', origin = '' } = groups;
    return { text: square + piece + direction + action + origin, piece, color: MARK_COLORS[mark] };
  });
}

/** The moves in USI. Whether they are legal is judged later, by our own rules. */
export function playWrittenMoves(sfen: string, written: WrittenMove[]): string[] {
  const position = new Position();
  position.resetBySFEN(sfen);
  const played: Move[] = [];
  for (const { text, piece, color } of written) {
    const name = `Move ${played.length + 1}, ${text},`;
    const turn = position.color === Side.BLACK ? 'sente' : 'gote';
    if (color && color !== turn) throw new Error(`${name} is marked ${color}'s on ${turn}'s turn.`);

    const [[move]] = parseMoves(position, text, played.at(-1));
    if (move?.pieceType !== stringToPieceType(piece)) {
      throw new Error(`${name} fits none of ${turn}'s pieces, or more than one.`);
    }
    position.doMove(move, { ignoreValidation: true });
    played.push(move);
  }
  return played.map((move) => move.usi);
}
