import { emptyBoard, locateKings, type Board } from './core/board';
import { ALL_PIECES, encodePiece, GOTE, KING, SENTE, type PieceCode } from './core/piece-code';
import { COLORS, HAND_ROLES, PIECES_IN_SET, ROLE_LETTERS, type Piece } from './piece';
import { handCount, pieceAt, positionOf, type Position } from './position';
import { FILE_STRIDE, squareAt } from './square';

export const INITIAL_SFEN = 'lnsgkgsnl/1r5b1/ppppppppp/9/9/9/PPPPPPPPP/1B5R1/LNSGKGSNL b - 1';

const MAX_SFEN_LENGTH = 1000;

function lettersOf({ color, role }: Piece): string {
  return color === 'sente' ? ROLE_LETTERS[role] : ROLE_LETTERS[role].toLowerCase();
}

const CODE_BY_LETTERS = new Map<string, PieceCode>(
  ALL_PIECES.map((piece) => [lettersOf(piece), encodePiece(piece.color, piece.role)]),
);

function refuse(cause: string): never {
  throw new Error(`Invalid SFEN: ${cause}`);
}

/**
 * Reads a position, or throws an error that names what is wrong with the text. Stray whitespace,
 * a missing move number and a leading `sfen` or `position sfen` are fine. A well-written position
 * that breaks a rule of play is read too: `whyIllegalPosition` judges it.
 */
export function parseSfen(text: string): Position {
  if (text.length > MAX_SFEN_LENGTH) refuse(`it is longer than ${MAX_SFEN_LENGTH} characters`);
  const fields = text
    .trim()
    .replace(/^(position\s+)?sfen\s+/, '')
    .split(/\s+/);
  if (fields.length < 3) refuse('it needs a board, the side to move and the hands ("-" for none)');
  if (fields.length > 4) refuse(`unexpected "${fields[4]}" after the fourth field`);
  const [ranks, turn, hands, moveNumber = '1'] = fields;
  if (turn !== 'b' && turn !== 'w') refuse(`the side to move is "${turn}", not b or w`);
  if (!/^\d{1,9}$/.test(moveNumber)) refuse(`"${moveNumber}" is not a move number`);

  const board = emptyBoard(turn === 'b' ? SENTE : GOTE);
  readRanks(board, ranks.split('/'));
  if (hands !== '-') readHands(board, hands);
  return positionOf(board, Number(moveNumber));
}

function readRanks(board: Board, ranks: string[]): void {
  const { cells } = board;
  if (ranks.length !== 9) refuse(`the board needs 9 ranks and has ${ranks.length}`);
  for (let rank = 1; rank <= 9; rank++) readRank(cells, rank, ranks[rank - 1]);
  if (hasTwo(cells, SENTE | KING)) refuse('sente has more than one king');
  if (hasTwo(cells, GOTE | KING)) refuse('gote has more than one king');
  locateKings(board);
}

function hasTwo(cells: PieceCode[], piece: PieceCode): boolean {
  return cells.includes(piece, cells.indexOf(piece) + 1);
}

function readRank(cells: PieceCode[], rank: number, text: string): void {
  const first = squareAt(9, rank);
  let filled = 0;
  for (let index = 0; index < text.length; index++) {
    let letters = text[index];
    if (letters >= '1' && letters <= '9') {
      filled += Number(letters);
      continue;
    }
    if (letters === '+') letters += text.charAt(++index);
    const piece =
      CODE_BY_LETTERS.get(letters) ?? refuse(`"${letters}" on rank ${rank} is not a piece`);
    if (filled < 9) cells[first - filled * FILE_STRIDE] = piece;
    filled++;
  }
  if (filled !== 9) refuse(`rank ${rank} needs 9 squares and has ${filled}`);
}

function readHands({ hands }: Board, text: string): void {
  if (!/^(([1-9]\d?)?[RBGSNLP])+$/i.test(text))
    refuse(`the hands "${text}" are not counts and letters like S2Pb, or "-"`);
  for (const [, count, letter] of text.matchAll(/(\d*)(\D)/g)) {
    hands[CODE_BY_LETTERS.get(letter) ?? 0] += Number(count || 1);
  }
  for (const role of HAND_ROLES) {
    const held = hands[encodePiece('sente', role)] + hands[encodePiece('gote', role)];
    if (held > PIECES_IN_SET[role])
      refuse(`the hands hold ${held} ${role}s, but a set has ${PIECES_IN_SET[role]}`);
  }
}

export function toSfen(position: Position): string {
  const ranks = Array.from({ length: 9 }, (_, index) => writeRank(position, index + 1));
  const turn = position.turn === 'sente' ? 'b' : 'w';
  return `${ranks.join('/')} ${turn} ${writeHands(position)} ${position.moveNumber}`;
}

function writeRank(position: Position, rank: number): string {
  let text = '';
  let gap = 0;
  for (let file = 9; file >= 1; file--) {
    const piece = pieceAt(position, squareAt(file, rank));
    if (piece) text += `${gap || ''}${lettersOf(piece)}`;
    gap = piece ? 0 : gap + 1;
  }
  return `${text}${gap || ''}`;
}

function writeHands(position: Position): string {
  let text = '';
  for (const color of COLORS) {
    for (const role of HAND_ROLES) {
      const count = handCount(position, color, role);
      if (count > 0) text += `${count > 1 ? count : ''}${lettersOf({ color, role })}`;
    }
  }
  return text || '-';
}
