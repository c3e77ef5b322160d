/**
 * KIF and KI2, the formats of Kakinoki's programs. tsshogi passes over a hand or a piece that is
 * not spelt exactly as those programs write it, so each line is first respelt or refused.
 */
import { parseSfen, toSfen, withRemainingPieces } from '@atamakin/shogi';
import { importKI2, importKIF } from 'tsshogi';
import { mainLineOf, type ProblemRecord } from './record';

const RANKS = '一二三四五六七八九';
const WIDE_DIGITS = '０１２３４５６７８９';

const BOARD_ROW = /^\|((?:・|v?[玉王飛龍竜角馬金銀全桂圭香杏歩と]){9})\|(.)$/;
const HAND_HEADING = /^[^:]{0,4}持ち?駒/;
const HAND = /^([先後上下]手)の?持ち?駒 ?:(.*)$/;
const HELD_PIECES = /[飛角金銀桂香歩](?:十[一二三四五六七八]?|[一二三四五六七八九]|1[0-8]|[1-9])?/g;
const NOTHING = /^(なし|無し|ナシ)$/;
const THE_REST = /残り?駒?(全部|全て|すべて)/;

export function isKakinoki(lines: string[]): boolean {
  return lines.some((line) => /^([|｜]|手合割|手数-|[▲☗])/.test(line));
}

export function readKakinoki(lines: string[]): ProblemRecord {
  const plain = lines.filter((line) => !/^(#|まで)/.test(line)).map(plainCharacters);
  const respelt = plain.map(respell);
  requireOneBoard(respelt);

  const isKi2 = respelt.some((line) => /^[▲△▼▽☗☖]/.test(line));
  const record = mainLineOf((isKi2 ? importKI2 : importKIF)(respelt.join('\n')));

  const restLine = plain.find((line) => HAND.test(line) && THE_REST.test(line));
  if (restLine === undefined) return record;
  const holder = /^[先下]/.test(restLine) ? 'sente' : 'gote';
  return { ...record, sfen: toSfen(withRemainingPieces(parseSfen(record.sfen), holder)) };
}

function isComment(line: string): boolean {
  return line.startsWith('*');
}

function plainCharacters(line: string): string {
  return isComment(line) ? line : line.normalize('NFKC').replace(/\s+/g, ' ');
}

function respell(line: string): string {
  if (isComment(line)) return line;
  if (line.startsWith('|')) return respellBoardRow(line);
  if (HAND_HEADING.test(line)) return respellHand(line);
  if (line === '9 8 7 6 5 4 3 2 1') return '';
  return /^\d+ /.test(line) ? respellNumberedMove(line) : line;
}

function respellBoardRow(line: string): string {
  const row = BOARD_ROW.exec(line.replaceAll(' ', ''));
  if (row === null) throw new Error(`The board row "${line}" is not nine squares and a rank.`);
  const [, squares, rank] = row;
  return `|${squares.replace(/v?./g, (square) => square.padStart(2))}|${rank}`;
}

function respellHand(line: string): string {
  const hand = HAND.exec(line);
  const listed =
    hand?.[2]
      .replace(/[ ,、・]/g, '')
      .replace(NOTHING, '')
      .replace(THE_REST, '') ?? '';
  const pieces = listed.match(HELD_PIECES) ?? [];
  if (hand === null || pieces.join('') !== listed) {
    throw new Error(`The hand "${line}" cannot be read. Write it like 先手の持駒：金二 歩.`);
  }
  return `${hand[1]}の持駒：${pieces.join(' ')}`;
}

function respellNumberedMove(line: string): string {
  return line
    .replace(/\d(?=[一二三四五六七八九])/, (file) => WIDE_DIGITS[Number(file)])
    .replace('同 ', '同')
    .replace('不成', '');
}

function requireOneBoard(lines: string[]): void {
  const ranks = lines.filter((line) => line.startsWith('|')).map((row) => row.at(-1));
  if (ranks.length === 0) {
    throw new Error('It has no board diagram, so it is a game from the opening, not a problem.');
  }
  if (ranks.join('') !== RANKS) {
    throw new Error(
      `A file holds one board, with the rows 一 to 九 in order. This has ${ranks.length} rows.`,
    );
  }
}
