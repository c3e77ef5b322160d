/**
 * The board and the hands. tsshogi passes over a hand or a piece that is not spelt exactly as
 * Kakinoki's programs write it, so hands are read here, and each row is first respelt or refused.
 */
import {
  createPosition,
  opposite,
  parseSfen,
  placedPieces,
  toSfen,
  withRemainingPieces,
  type Color,
  type Hand,
  type HandRole,
} from '@atamakin/shogi';
import { importKIF, stringToNumber } from 'tsshogi';

const RANKS = '一二三四五六七八九';
const ROLES: Record<string, HandRole> = {
  飛: 'rook',
  角: 'bishop',
  金: 'gold',
  銀: 'silver',
  桂: 'knight',
  香: 'lance',
  歩: 'pawn',
};

const BOARD_ROW = /^\|((?:・|v?[玉王飛龍竜角馬金銀全桂圭香杏歩と]){9})\|(.)$/;
const HAND_HEADING = /^[^:]{0,4}持ち?駒/;
const HAND = /^(?:([先後上下]手|[攻詰]め?方|玉方|受け?方)の?)?持ち?駒 ?:?(.*)$/;
const HELD_PIECES = /([飛角金銀桂香歩])(十[一二三四五六七八]?|[一二三四五六七八九]|1[0-8]|[1-9])?/g;
const NOTHING = /^(なし|無し|ナシ)$/;
const THE_REST = /残り?駒?(全部|全て|すべて)/;

interface WrittenHand {
  color: Color;
  pieces: Hand;
  holdsTheRest: boolean;
}

/** The SFEN of the diagram among these lines, which are in NFKC. */
export function readDiagram(lines: string[], turn: Color): string {
  const rows = lines.filter((line) => line.startsWith('|')).map(respellRow);
  if (rows.map((row) => row.at(-1)).join('') !== RANKS) {
    throw new Error(
      `A file holds one board, with the rows 一 to 九 in order. This has ${rows.length} rows.`,
    );
  }
  const record = importKIF(rows.join('\n'));
  if (record instanceof Error) throw record;

  const hands = lines.filter((line) => HAND_HEADING.test(line)).map((line) => readHand(line, turn));
  if (new Set(hands.map(({ color }) => color)).size < hands.length) {
    throw new Error('One side has two hands. Call them 先手の持駒 and 後手の持駒.');
  }
  const position = createPosition({
    pieces: placedPieces(parseSfen(record.initialPosition.sfen)),
    hands: Object.fromEntries(hands.map(({ color, pieces }) => [color, pieces])),
    turn,
  });
  const rest = hands.find((hand) => hand.holdsTheRest);
  return toSfen(rest ? withRemainingPieces(position, rest.color) : position);
}

function respellRow(line: string): string {
  const row = BOARD_ROW.exec(line.replaceAll(' ', ''));
  if (row === null) throw new Error(`The board row "${line}" is not nine squares and a rank.`);
  const [, squares, rank] = row;
  return `|${squares.replace(/v?./g, (square) => square.padStart(2))}|${rank}`;
}

function readHand(line: string, turn: Color): WrittenHand {
  const hand = HAND.exec(line);
  const [, holder = '', text = ''] = hand ?? [];
  const listed = text
    .replace(/[ ,、・]/g, '')
    .replace(NOTHING, '')
    .replace(THE_REST, '');
  if (hand === null || listed.replace(HELD_PIECES, '') !== '') {
    throw new Error(`The hand "${line}" cannot be read. Write it like 先手の持駒：金二 歩.`);
  }
  const pieces: Partial<Record<HandRole, number>> = {};
  for (const [, name, count = '1'] of listed.matchAll(HELD_PIECES)) {
    const role = ROLES[name];
    pieces[role] = (pieces[role] ?? 0) + (Number(count) || stringToNumber(count));
  }
  return { color: colorOf(holder, turn), pieces, holdsTheRest: THE_REST.test(text) };
}

/** A book names the sides by their parts, and its plain 持駒 is the attacker's. */
function colorOf(holder: string, attacker: Color): Color {
  if (/[先下]/.test(holder)) return 'sente';
  if (/[後上]/.test(holder)) return 'gote';
  return /[玉受]/.test(holder) ? opposite(attacker) : attacker;
}
