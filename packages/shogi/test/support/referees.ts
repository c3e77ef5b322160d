// Slow, obvious second opinions.
import { Position as TsshogiPosition } from 'tsshogi';
import {
  boardMove,
  dropMove,
  HAND_ROLES,
  isCheck,
  legalMoves,
  placedPieces,
  playMove,
  SQUARES,
  toSfen,
  toUsi,
} from '../../src';

export const sortedUsi = (moves) => moves.map(toUsi).sort();

/** Every piece of the side to move, and every drop, to every square. */
export function conceivableMoves(position) {
  const own = placedPieces(position).filter(({ color }) => color === position.turn);
  return SQUARES.flatMap((to) => [
    ...HAND_ROLES.map((role) => dropMove(role, to)),
    ...own.flatMap(({ square }) => [boardMove(square, to), boardMove(square, to, true)]),
  ]);
}

export function movesByTsshogi(position) {
  const referee = TsshogiPosition.newBySFEN(toSfen(position));
  return conceivableMoves(position).filter((move) => {
    const theirs = referee.createMoveByUSI(toUsi(move));
    return move.from !== move.to && theirs !== null && referee.isValidMove(theirs);
  });
}

export function plainChecks(position) {
  return legalMoves(position).filter((move) => isCheck(playMove(position, move)));
}

function forcesMate(position, check, length) {
  const checked = playMove(position, check);
  return legalMoves(checked).every((reply) => canMate(playMove(checked, reply), length - 2));
}

function canMate(position, length) {
  return length > 0 && plainChecks(position).some((check) => forcesMate(position, check, length));
}

export function plainMatingMoves(position, length) {
  return plainChecks(position).filter((check) => forcesMate(position, check, length));
}

/** The strict length of the shortest mate, or undefined. */
export function plainMateLength(position, maxLength) {
  return [1, 3, 5].find((length) => length <= maxLength && canMate(position, length));
}

export function perft(position, depth) {
  const moves = legalMoves(position);
  if (depth === 1) return moves.length;
  return moves.reduce((sum, move) => sum + perft(playMove(position, move), depth - 1), 0);
}
