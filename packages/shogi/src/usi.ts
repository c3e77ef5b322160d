import { boardMove, dropMove, type Move } from './move';
import { HAND_ROLES, ROLE_LETTERS } from './piece';
import { parseSquare, squareName } from './square';

const BOARD_MOVE = /^([1-9][a-i])([1-9][a-i])(\+?)$/;
const DROP = /^([A-Z])\*([1-9][a-i])$/;

/** Reads a move such as `7g7f`, `8h2b+` or `G*5b`, without judging it. Throws on other text. */
export function parseUsi(text: string): Move {
  const usi = text.trim();
  const moved = BOARD_MOVE.exec(usi);
  if (moved && moved[1] !== moved[2]) {
    return boardMove(parseSquare(moved[1]), parseSquare(moved[2]), moved[3] === '+');
  }
  const dropped = DROP.exec(usi);
  const role = HAND_ROLES.find((held) => ROLE_LETTERS[held] === dropped?.[1]);
  if (dropped && role) return dropMove(role, parseSquare(dropped[2]));
  throw new Error(`Invalid USI move "${usi.slice(0, 20)}": write it like 7g7f, 8h2b+ or G*5b`);
}

export function toUsi(move: Move): string {
  if (move.kind === 'drop') return `${ROLE_LETTERS[move.role]}*${squareName(move.to)}`;
  return `${squareName(move.from)}${squareName(move.to)}${move.promote ? '+' : ''}`;
}
