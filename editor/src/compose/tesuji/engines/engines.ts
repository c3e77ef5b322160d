import { legalMoves, toSfen, toUsi, type Position } from '@atamakin/shogi';
import { playUsi } from '../board';
import { MATE_SCORE, parseOpinion, type Opinion } from './opinion';
import { setOption, startUsiProcess } from './usi-process';

export interface Search {
  engine: 'fairy' | 'gps';
  /** The two engines count depth differently. */
  depth: number;
}

export interface Engines {
  /** The best line that starts with none of the `excluded` moves. */
  search(search: Search, position: Position, excluded?: string[]): Promise<Opinion>;
  /** Legal moves in the order that a player would think of them, with no look ahead. */
  naturalMoves(position: Position): Promise<string[]>;
  /** Empties Fairy-Stockfish's tables, so that its next opinion depends on no earlier search. */
  forget(): Promise<void>;
  stop(): void;
}

/** GPSShogi has no `go depth`: it stops at its LimitDepth option, long before this hour is up. */
const GPS_GO = 'go byoyomi 3600000';

const FEW_MOVES = 8;

const FAIRY_OPTIONS = [
  setOption('UCI_Variant', 'shogi'),
  setOption('Contempt', 0),
  setOption('Hash', 4),
];

/** GPSShogi saves its options between runs, so none of these can be left to its default. */
const GPS_OPTIONS = [
  setOption('BookDepth', 0),
  setOption('MultiPVWidth', 0),
  setOption('UsiOutputPawnValue', 100),
];

/** One process of each engine. They take turns, so a pair keeps one core busy. */
export async function startEngines(): Promise<Engines> {
  const fairy = await startUsiProcess('fairy-stockfish', []);
  const gps = await startUsiProcess('gpsusi', ['--num-cpus', '1']).catch((error: unknown) => {
    fairy.stop();
    throw error;
  });
  await fairy.ask([...FAIRY_OPTIONS, 'isready'], 'readyok');
  await gps.ask([...GPS_OPTIONS, 'isready'], 'readyok');

  async function search(
    { engine, depth }: Search,
    position: Position,
    excluded: string[] = [],
  ): Promise<Opinion> {
    const allowed = legalMoves(position)
      .map(toUsi)
      .filter((move) => !excluded.includes(move));
    if (allowed.length === 0) return { score: -MATE_SCORE, line: [] };
    if (engine === 'fairy') {
      const go = `go depth ${depth} searchmoves ${allowed.join(' ')}`;
      return parseOpinion(await fairy.ask([setUp(position), go], 'bestmove'));
    }
    const ignore = excluded.length > 0 ? [`ignore_moves ${excluded.join(' ')}`] : [];
    const commands = [setOption('LimitDepth', depth), setUp(position), ...ignore, GPS_GO];
    const opinion = parseOpinion(await gps.ask(commands, 'bestmove'));
    // GPSShogi resigns when every move left to it looks too unlikely to search.
    const isStumped =
      opinion.line.length === 0 && excluded.length > 0 && allowed.length <= FEW_MOVES;
    return isStumped ? searchEach({ engine, depth }, position, allowed) : opinion;
  }

  async function searchEach(how: Search, position: Position, moves: string[]): Promise<Opinion> {
    const opinions: Opinion[] = [];
    for (const move of moves) {
      const { score, line } = await search(how, playUsi(position, move));
      opinions.push({ score: -score, line: [move, ...line] });
    }
    return opinions.sort((first, second) => second.score - first.score)[0];
  }

  async function naturalMoves(position: Position): Promise<string[]> {
    const output = await gps.ask([setUp(position), 'genmove_probability'], 'genmove_probability');
    const legal = new Set(legalMoves(position).map(toUsi));
    return output[output.length - 1].split(' ').filter((word) => legal.has(word));
  }

  async function forget(): Promise<void> {
    await fairy.ask(['usinewgame', 'isready'], 'readyok');
  }

  return {
    search,
    naturalMoves,
    forget,
    stop: () => [fairy, gps].forEach((engine) => engine.stop()),
  };
}

function setUp(position: Position): string {
  return `position sfen ${toSfen({ ...position, moveNumber: 1 })}`;
}
