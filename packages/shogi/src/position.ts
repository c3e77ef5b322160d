import { copyBoard, emptyBoard, locateKings, passTurn, type Board } from './core/board';
import { NO_SQUARE } from './core/geometry';
import {
  EMPTY,
  encodePiece,
  GOTE,
  HAND_KIND,
  KINDS,
  PIECE_BY_CODE,
  SENTE,
  SIDES,
} from './core/piece-code';
import {
  COLORS,
  HAND_ROLES,
  opposite,
  PIECES_IN_SET,
  type Color,
  type HandRole,
  type Piece,
} from './piece';
import { SQUARES, type Square } from './square';

/** Never changes: every edit and every move gives a new position. */
export interface Position {
  readonly turn: Color;
  readonly moveNumber: number;
  /** Private to this package. Read it through `pieceAt`, `handCount` and their like. */
  readonly board: Board;
}

export interface PlacedPiece extends Piece {
  readonly square: Square;
}

/** Counts by role. A missing role counts as none. */
export type Hand = Readonly<Partial<Record<HandRole, number>>>;

export interface Setup {
  readonly pieces: readonly PlacedPiece[];
  readonly hands?: Readonly<Partial<Record<Color, Hand>>>;
  /** Sente unless given. */
  readonly turn?: Color;
}

export function positionOf(board: Board, moveNumber: number): Position {
  return { turn: board.side === SENTE ? 'sente' : 'gote', moveNumber, board };
}

/** Builds any arrangement, legal or not: `whyIllegalPosition` judges it. */
export function createPosition({ pieces, hands, turn = 'sente' }: Setup): Position {
  const board = emptyBoard(SIDES[turn]);
  for (const { square, color, role } of pieces) board.cells[square] = encodePiece(color, role);
  for (const color of COLORS) {
    const hand = hands?.[color];
    if (!hand) continue;
    for (const role of HAND_ROLES) board.hands[encodePiece(color, role)] = hand[role] ?? 0;
  }
  locateKings(board);
  return positionOf(board, 1);
}

/** Equal pieces are the same object, in every position. */
export function pieceAt(position: Position, square: Square): Piece | undefined {
  return PIECE_BY_CODE[position.board.cells[square]];
}

/** The pieces on the board, in the order of `SQUARES`. */
export function placedPieces(position: Position): PlacedPiece[] {
  const pieces: PlacedPiece[] = [];
  for (const square of SQUARES) {
    const piece = pieceAt(position, square);
    if (piece) pieces.push({ square, color: piece.color, role: piece.role });
  }
  return pieces;
}

export function handCount(position: Position, color: Color, role: HandRole): number {
  return position.board.hands[encodePiece(color, role)];
}

/** Only the roles that are held, strongest first. */
export function handOf(position: Position, color: Color): Hand {
  const hand: Partial<Record<HandRole, number>> = {};
  for (const role of HAND_ROLES) {
    const count = handCount(position, color, role);
    if (count > 0) hand[role] = count;
  }
  return hand;
}

/** Undefined for a side with no king, as a tsume's attacker usually is. */
export function kingSquare({ turn, board }: Position, color: Color): Square | undefined {
  const square = color === turn ? board.ownKing : board.enemyKing;
  return square === NO_SQUARE ? undefined : square;
}

/** How many of each piece are neither on the board nor in a hand. Negative if too many are. */
export function remainingPieces({ board }: Position): Record<HandRole, number> {
  const onBoard = new Array<number>(HAND_KIND + 1).fill(0);
  for (const square of SQUARES) onBoard[board.cells[square] & HAND_KIND]++;
  const remaining = { ...PIECES_IN_SET };
  for (const role of HAND_ROLES) {
    const kind = KINDS[role];
    remaining[role] -= onBoard[kind] + board.hands[SENTE | kind] + board.hands[GOTE | kind];
  }
  return remaining;
}

function edited(position: Position, edit: (board: Board) => void): Position {
  const board = copyBoard(position.board);
  edit(board);
  return positionOf(board, position.moveNumber);
}

/** Puts the piece on the square, or empties the square when given undefined. */
export function withPiece(position: Position, square: Square, piece: Piece | undefined): Position {
  return edited(position, (board) => {
    board.cells[square] = piece ? encodePiece(piece.color, piece.role) : EMPTY;
    locateKings(board);
  });
}

export function withHandCount(
  position: Position,
  color: Color,
  role: HandRole,
  count: number,
): Position {
  return edited(position, (board) => {
    board.hands[encodePiece(color, role)] = count;
  });
}

export function withTurn(position: Position, turn: Color): Position {
  return turn === position.turn ? position : edited(position, passTurn);
}

/** Adds every piece that is not in play to the defender's hand, as a tsume assumes. */
export function withRemainingPieces(
  position: Position,
  defender: Color = opposite(position.turn),
): Position {
  const remaining = remainingPieces(position);
  return edited(position, (board) => {
    for (const role of HAND_ROLES) {
      board.hands[encodePiece(defender, role)] += Math.max(remaining[role], 0);
    }
  });
}
