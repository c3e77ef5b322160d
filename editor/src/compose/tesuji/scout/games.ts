import { INITIAL_SFEN, isLegalMove, parseSfen, parseUsi, type Position } from '@atamakin/shogi';
import type { Random } from '../../random';
import { playUsi } from '../board';
import type { Engines, Search } from '../engines/engines';
import type { Opinion } from '../engines/opinion';
import { OPENINGS } from './openings';

const PLAYER: Search = { engine: 'gps', depth: 2 };
const MOST_MOVES = 40;
const NATURAL_MOVES_KEPT = 12;
/** A game that one side leads by this much holds no more fair problems. */
const DECIDED = 700;
const WHIM = { chance: 0.4, among: 5, mostCost: 150 };

interface Turn {
  position: Position;
  opinion: Opinion;
}

export interface Game {
  opening: string[];
  /** The play after the opening, in USI, with the moves that looked most natural at each turn. */
  turns: { played: string; natural: string[] }[];
}

/** Plays on from one of the openings, with a sound move on a whim now and then for variety. */
export async function playGame(engines: Engines, random: Random): Promise<Game> {
  const opening = random.pick(OPENINGS).moves;
  const start = playUsi(parseSfen(INITIAL_SFEN), ...opening);
  let turn: Turn = { position: start, opinion: await engines.search(PLAYER, start) };
  const turns: Game['turns'] = [];
  while (turns.length < MOST_MOVES && Math.abs(turn.opinion.score) < DECIDED) {
    const [best] = turn.opinion.line;
    if (!isLegalMove(turn.position, parseUsi(best))) break;
    const natural = await engines.naturalMoves(turn.position);
    let move = random.chance(WHIM.chance) ? random.pick(natural.slice(0, WHIM.among)) : best;
    let next = await turnAfter(engines, turn, move);
    if (move !== best && turn.opinion.score + next.opinion.score > WHIM.mostCost) {
      move = best;
      next = await turnAfter(engines, turn, move);
    }
    turns.push({ played: move, natural: natural.slice(0, NATURAL_MOVES_KEPT) });
    turn = next;
  }
  return { opening, turns };
}

async function turnAfter(engines: Engines, turn: Turn, move: string): Promise<Turn> {
  const position = playUsi(turn.position, move);
  return { position, opinion: await engines.search(PLAYER, position) };
}
