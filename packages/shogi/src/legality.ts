// Names the rule that a move or a position breaks.
import { canTakeKing, reaches } from './core/attacks';
import { boardAfter, locateKings, type Board } from './core/board';
import { isPawnDropMate } from './core/evasions';
import { encodeMove } from './core/move-code';
import { EMPTY, KINDS, SIDES } from './core/piece-code';
import { isDeadOn, mayPromote, sharesFileWithPawn } from './core/placement';
import type { BoardMove, Drop, Move } from './move';
import { HAND_ROLES, type HandRole } from './piece';
import { kingSquare, pieceAt, remainingPieces, type Position } from './position';
import { SQUARES, type Square } from './square';

export type IllegalMoveReason =
  /** The side to move has no such piece on that square or in hand. */
  | 'noPiece'
  /** The piece does not move that way, or something is in its path. */
  | 'unreachable'
  /** A move onto one's own piece, or a drop onto any piece. */
  | 'occupied'
  | 'cannotPromote'
  /** 行き所のない駒: the piece could never move again. */
  | 'deadPiece'
  /** 二歩 */
  | 'twoPawns'
  /** 打ち歩詰め */
  | 'pawnDropMate'
  /** The move leaves or puts the mover's king in check. */
  | 'kingInCheck';

export type IllegalPositionReason =
  | { readonly kind: 'twoPawns' | 'deadPiece'; readonly square: Square }
  | { readonly kind: 'tooManyPieces'; readonly role: HandRole | 'king' }
  | { readonly kind: 'waitingSideInCheck' };

/** Undefined for a legal move. */
export function whyIllegalMove({ board }: Position, move: Move): IllegalMoveReason | undefined {
  const outcome = tryMove(board, move);
  return typeof outcome === 'string' ? outcome : undefined;
}

export function isLegalMove(position: Position, move: Move): boolean {
  return whyIllegalMove(position, move) === undefined;
}

/** The board after the move, or the rule that forbids it. */
export function tryMove(board: Board, move: Move): Board | IllegalMoveReason {
  const reason = move.kind === 'drop' ? whyNotDropped(board, move) : whyNotMoved(board, move);
  if (reason) return reason;
  const next = boardAfter(board, encodeMove(move));
  // A king can be taken only in an illegal position, but play must stay coherent even there.
  if (move.to === board.enemyKing) locateKings(next);
  if (canTakeKing(next)) return 'kingInCheck';
  const dropsPawn = move.kind === 'drop' && move.role === 'pawn';
  return dropsPawn && isPawnDropMate(board, move.to) ? 'pawnDropMate' : next;
}

function whyNotMoved(
  { cells, side }: Board,
  { from, to, promote }: BoardMove,
): IllegalMoveReason | undefined {
  const piece = cells[from];
  if (!(piece & side)) return 'noPiece';
  if (!reaches(cells, piece, from, to)) return 'unreachable';
  if (cells[to] & side) return 'occupied';
  if (promote) return mayPromote(piece, from, to) ? undefined : 'cannotPromote';
  return isDeadOn(piece, to) ? 'deadPiece' : undefined;
}

function whyNotDropped(
  { cells, hands, side }: Board,
  { role, to }: Drop,
): IllegalMoveReason | undefined {
  const piece = side | KINDS[role];
  if (hands[piece] === 0) return 'noPiece';
  if (cells[to] !== EMPTY) return 'occupied';
  if (isDeadOn(piece, to)) return 'deadPiece';
  return role === 'pawn' && sharesFileWithPawn(cells, side, to) ? 'twoPawns' : undefined;
}

/** Undefined for a legal position. Either king may be absent. */
export function whyIllegalPosition(position: Position): IllegalPositionReason | undefined {
  const { cells } = position.board;
  for (const square of SQUARES) {
    const piece = pieceAt(position, square);
    if (!piece) continue;
    if (isDeadOn(cells[square], square)) return { kind: 'deadPiece', square };
    if (piece.role === 'pawn' && sharesFileWithPawn(cells, SIDES[piece.color], square)) {
      return { kind: 'twoPawns', square };
    }
    if (piece.role === 'king' && square !== kingSquare(position, piece.color)) {
      return { kind: 'tooManyPieces', role: 'king' };
    }
  }
  const remaining = remainingPieces(position);
  const role = HAND_ROLES.find((held) => remaining[held] < 0);
  if (role) return { kind: 'tooManyPieces', role };
  return canTakeKing(position.board) ? { kind: 'waitingSideInCheck' } : undefined;
}
