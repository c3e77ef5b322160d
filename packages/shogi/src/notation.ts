// Move text for people. Each function takes the position before the move.
import type { BoardMove, Move } from './move';
import { ROLE_LETTERS, type Color, type Role } from './piece';
import { pieceAt, type Position } from './position';
import { attackersOf, promotionChoice } from './rules';
import { fileOf, rankOf, squareName, type Square } from './square';

/** The marks that go before a move to say whose it is. */
export const COLOR_MARKS: Readonly<Record<Color, string>> = { sente: '▲', gote: '△' };

export const ROLE_KANJI: Readonly<Record<Role, string>> = {
  king: '玉',
  rook: '飛',
  bishop: '角',
  gold: '金',
  silver: '銀',
  knight: '桂',
  lance: '香',
  pawn: '歩',
  dragon: '龍',
  horse: '馬',
  promotedSilver: '成銀',
  promotedKnight: '成桂',
  promotedLance: '成香',
  promotedPawn: 'と',
};

const FILE_NUMERALS = '１２３４５６７８９';
const RANK_NUMERALS = '一二三四五六七八九';

/** Such as `７六`. */
export function japaneseSquareName(square: Square): string {
  return FILE_NUMERALS[fileOf(square) - 1] + RANK_NUMERALS[rankOf(square) - 1];
}

/** The role that is moved or dropped, before any promotion. Throws if the origin is empty. */
export function movedRole(position: Position, move: Move): Role {
  if (move.kind === 'drop') return move.role;
  const piece = pieceAt(position, move.from);
  if (!piece) throw new Error(`There is no piece on ${squareName(move.from)}`);
  return piece.role;
}

/** Such as `７六歩`, `５三銀引不成` or `２二金打`. Give the previous move to get `同銀`. */
export function toJapanese(position: Position, move: Move, previous?: Move): string {
  const role = movedRole(position, move);
  const twins = twinsOf(position, move);
  const text = (previous?.to === move.to ? '同' : japaneseSquareName(move.to)) + ROLE_KANJI[role];
  if (move.kind === 'drop') return twins.length > 0 ? `${text}打` : text;
  const which = twins.length > 0 ? tellApart(position.turn, role, move, twins) : '';
  return text + which + promotionSuffix(position, move, '成', '不成');
}

/** Such as `P-7f`, `Bx2b+`, `S6b-5c=` or `G*5b`. */
export function toWestern(position: Position, move: Move): string {
  const letters = ROLE_LETTERS[movedRole(position, move)];
  if (move.kind === 'drop') return `${letters}*${squareName(move.to)}`;
  const origin = twinsOf(position, move).length > 0 ? squareName(move.from) : '';
  const action = pieceAt(position, move.to) ? 'x' : '-';
  return (
    letters + origin + action + squareName(move.to) + promotionSuffix(position, move, '+', '=')
  );
}

/** The mover's other pieces of the same role that reach the target. A pinned one counts too. */
function twinsOf(position: Position, move: Move): Square[] {
  const role = movedRole(position, move);
  return attackersOf(position, move.to, position.turn).filter(
    (square) =>
      pieceAt(position, square)?.role === role && (move.kind === 'drop' || square !== move.from),
  );
}

function promotionSuffix(
  position: Position,
  move: BoardMove,
  taken: string,
  declined: string,
): string {
  if (move.promote) return taken;
  return promotionChoice(position, move.from, move.to) === 'optional' ? declined : '';
}

/** The motion (上引寄) if that is enough, else the side it comes from (右左直), else both. */
function tellApart(color: Color, role: Role, { from, to }: BoardMove, twins: Square[]): string {
  const motion = motionOf(color, from, to);
  if (twins.every((twin) => motionOf(color, twin, to) !== motion)) return motion;
  // Dragons and horses are left or right of each other, and never 直.
  if (role === 'dragon' || role === 'horse') return sideOf(color, from, twins[0]);
  const side = sideOf(color, from, to);
  const isEnough = side === '直' || twins.every((twin) => sideOf(color, twin, to) !== side);
  return isEnough ? side : side + motion;
}

function motionOf(color: Color, from: Square, to: Square): string {
  const advance = (rankOf(from) - rankOf(to)) * (color === 'sente' ? 1 : -1);
  if (advance === 0) return '寄';
  return advance > 0 ? '上' : '引';
}

function sideOf(color: Color, square: Square, reference: Square): string {
  const leftward = (fileOf(square) - fileOf(reference)) * (color === 'sente' ? 1 : -1);
  if (leftward === 0) return '直';
  return leftward > 0 ? '左' : '右';
}
