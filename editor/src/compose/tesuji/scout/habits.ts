import {
  INITIAL_SFEN,
  isCheck,
  isLegalMove,
  movedRole,
  opposite,
  parseSfen,
  parseUsi,
  pieceAt,
  playMove,
  withTurn,
  type Color,
  type Move,
  type Position,
  type Role,
} from '@atamakin/shogi';
import type { Random } from '../../random';
import { asSente, playUsi, turnedSquare } from '../board';
import { gainOf } from '../material';
import type { Game } from './games';

/** A move that looked natural for one player at some point of a game. */
export interface Habit {
  color: Color;
  role: Role;
  move: Move;
}

const MOST_TRIES = 14;

/** A game's positions after the opening and its players' habits, with the solver as sente. */
export interface Setting {
  positions: Position[];
  habits: Habit[];
}

/** Positions in check are left out, and the solver is given the move in all the others. */
export function settingOf({ opening, turns }: Game, solver: Color): Setting {
  const positions: Position[] = [];
  const habits: Habit[] = [];
  let position = playUsi(parseSfen(INITIAL_SFEN), ...opening);
  for (const { played, natural } of turns) {
    if (!isCheck(position)) {
      positions.push(asSente(withTurn(position, solver)));
      for (const move of natural.map(parseUsi))
        habits.push({ color: position.turn, role: movedRole(position, move), move });
    }
    position = playUsi(position, played);
  }
  return { positions, habits: solver === 'sente' ? habits : habits.map(turnedHabit) };
}

function turnedHabit({ color, role, move }: Habit): Habit {
  const to = turnedSquare(move.to);
  return {
    color: opposite(color),
    role,
    move: move.kind === 'drop' ? { ...move, to } : { ...move, from: turnedSquare(move.from), to },
  };
}

/** Plays a few of the habits, for either side, that take nothing and lose nothing on the spot. */
export function wander(start: Position, habits: Habit[], random: Random): Position {
  let position = start;
  for (let tries = random.between(1, MOST_TRIES); tries > 0; tries--) {
    const { color, role, move } = random.pick(habits);
    if (pieceAt(position, move.to)) continue;
    const before = withTurn(position, color);
    if (!isLegalMove(before, move) || movedRole(before, move) !== role) continue;
    const after = playMove(before, move);
    if (!isCheck(after) && gainOf(before, move) === 0) position = after;
  }
  return withTurn(position, start.turn);
}
