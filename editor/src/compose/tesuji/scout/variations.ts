// Changes that turn a game's position into one that the same players could have reached.
import {
  COLORS,
  fileOf,
  handCount,
  isCheck,
  kingSquare,
  legalMoves,
  movedRole,
  pieceAt,
  placedPieces,
  playMove,
  rankOf,
  squareAt,
  unpromotedRole,
  withHandCount,
  withPiece,
  withTurn,
  type HandRole,
  type PlacedPiece,
  type Position,
  type Role,
} from '@atamakin/shogi';
import { isMajor } from '../../board';
import type { Random } from '../../random';
import { asSente, squareAhead } from '../board';
import { capturesOn, gainOf } from '../material';
import { sceneAfter } from '../techniques/detect';
import type { Scene } from '../techniques/technique';

/** Pieces within this many files of their king are its castle, which a trade leaves standing. */
const CASTLE_WIDTH = 1;
const MIDDLE = 5;
const LAST_CARELESS_RANK: Partial<Record<Role, number>> = {
  king: 2,
  gold: 3,
  silver: 5,
  bishop: 5,
  rook: 6,
};

/**
 * The position had the players traded a piece of this role, so that sente has one to drop. Often
 * gote has dropped its own straight back.
 */
export function afterTrade(position: Position, role: HandRole, random: Random): Position {
  const traded = role === 'pawn' ? pawnTrade(position, random) : pieceTrade(position, role, random);
  const isDroppedBack = random.chance(0.6);
  return traded
    .filter(({ color }) => color === 'sente' || !isDroppedBack)
    .reduce(intoHand, position);
}

/** The pawns of one file on which sente's has advanced. */
function pawnTrade(position: Position, random: Random): PlacedPiece[] {
  const file = random.pick([random.between(1, 9), ...rookFiles(position)]);
  const pawns = placedPieces(position).filter(
    ({ role, square }) => role === 'pawn' && fileOf(square) === file,
  );
  const hasAdvanced = pawns.some(
    ({ color, square }) => color === 'sente' && rankOf(square) <= MIDDLE + 1,
  );
  return hasAdvanced ? pawns : [];
}

function rookFiles(position: Position): number[] {
  return placedPieces(position)
    .filter(({ color, role }) => color === 'sente' && role === 'rook')
    .map(({ square }) => fileOf(square));
}

function pieceTrade(position: Position, role: HandRole, random: Random): PlacedPiece[] {
  const spares = COLORS.map((color) => {
    const king = kingSquare(position, color) ?? 0;
    const isSpare = ({ square }: PlacedPiece): boolean =>
      isMajor(role) || Math.abs(fileOf(square) - fileOf(king)) > CASTLE_WIDTH;
    return placedPieces(position).filter(
      (piece) => piece.color === color && piece.role === role && isSpare(piece),
    );
  });
  return spares.every((pieces) => pieces.length > 0) ? spares.map(random.pick) : [];
}

export function intoHand(position: Position, { color, role, square }: PlacedPiece): Position {
  const held = unpromotedRole(role);
  if (held === 'king') return position;
  return withHandCount(
    withPiece(position, square, undefined),
    color,
    held,
    handCount(position, color, held) + 1,
  );
}

/** The scene after sente gives up a pawn on its rook's file, as a joining pawn begins. */
export function afterPawnSacrifice(position: Position, random: Random): Scene {
  const files = rookFiles(position);
  const sacrifices = legalMoves(position).filter((move) => {
    if (!files.includes(fileOf(move.to))) return false;
    const ahead = pieceAt(position, squareAhead(move.to));
    return movedRole(position, move) === 'pawn' && ahead?.color === 'gote' && ahead.role === 'pawn';
  });
  if (sacrifices.length === 0) return { position };
  const sacrifice = random.pick(sacrifices);
  const offered = playMove(position, sacrifice);
  const [capture] = capturesOn(offered, sacrifice.to);
  return capture ? sceneAfter(offered, capture) : { position };
}

/** The position had each rook promoted, and taken the knight and lance furthest from the king. */
export function afterRookInvasions(position: Position, random: Random): Position {
  const turned = (board: Position): Position => asSente(withTurn(board, 'gote'));
  return turned(invaded(turned(invaded(position, random)), random));
}

function invaded(position: Position, random: Random): Position {
  const pieces = placedPieces(position);
  const rook = pieces.find(({ color, role }) => color === 'sente' && role === 'rook');
  const isKingOnLeft = fileOf(kingSquare(position, 'gote') ?? 0) > MIDDLE;
  const farFiles = isKingOnLeft ? [1, 2, 3] : [9, 8, 7];
  const spoils = pieces.filter(
    ({ color, role, square }) =>
      color === 'gote' &&
      (role === 'knight' || role === 'lance') &&
      rankOf(square) <= 2 &&
      farFiles.includes(fileOf(square)),
  );
  const looted = spoils.reduce(
    (board, piece) => intoHand(board, { ...piece, color: 'sente' }),
    position,
  );
  const landing = squareAt(random.pick(farFiles), random.between(1, 2));
  if (!rook || pieceAt(looted, landing)) return position;
  const lifted = withPiece(looted, rook.square, undefined);
  return withPiece(lifted, landing, { color: 'sente', role: 'dragon' });
}

/** The position had gote lost its last pawn or two in hand, so that it has no cheap defence. */
export function withGoteOutOfPawns(position: Position): Position {
  const lost = handCount(position, 'gote', 'pawn');
  if (lost > 2) return position;
  const held = handCount(position, 'sente', 'pawn') + lost;
  return withHandCount(withHandCount(position, 'gote', 'pawn', 0), 'sente', 'pawn', held);
}

/** Gote moves a piece, not far up the board and at no immediate loss. */
export function afterCarelessMove(position: Position, random: Random): Position {
  const before = withTurn(position, 'gote');
  const moves = legalMoves(before).filter((move) => {
    const lastRank = LAST_CARELESS_RANK[movedRole(before, move)] ?? 0;
    const isOffTheEdge = fileOf(move.to) !== 1 && fileOf(move.to) !== 9;
    return move.kind === 'board' && !move.promote && rankOf(move.to) <= lastRank && isOffTheEdge;
  });
  if (moves.length === 0) return position;
  const move = random.pick(moves);
  const isQuiet = !pieceAt(before, move.to) && gainOf(before, move) === 0;
  return isQuiet ? withTurn(playMove(before, move), 'sente') : position;
}

export function isAnyKingInCheck(position: Position): boolean {
  return COLORS.some((color) => isCheck(withTurn(position, color)));
}
