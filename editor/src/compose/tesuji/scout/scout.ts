import {
  handCount,
  legalMoves,
  movedRole,
  toSfen,
  toUsi,
  type Color,
  type Position,
} from '@atamakin/shogi';
import { randomFrom, type Random } from '../../random';
import { playOf } from '../techniques/detect';
import type { Scene, TesujiMotif } from '../techniques/technique';
import type { Want } from '../wants';
import type { Game } from './games';
import { settingOf, wander } from './habits';
import { HUNTS } from './hunts';
import type { Lead } from './lead';
import { PATTERNS } from './patterns';
import { isPromising } from './promise';
import { parsePattern, relocated, stamp } from './stamp';
import {
  afterCarelessMove,
  afterPawnSacrifice,
  afterRookInvasions,
  afterTrade,
  isAnyKingInCheck,
  withGoteOutOfPawns,
} from './variations';

export interface ScoutTask extends Want {
  game: Game;
  solver: Color;
  seed: string;
}

const MOST_LEADS = 12;
const MOST_LEADS_AN_ANSWER = 4;

/** Varies the game's positions at random, and lists those in which the technique seems to win. */
export function scoutGame({ game, solver, motif, worn, seed }: ScoutTask): Lead[] {
  const random = randomFrom(`scout/${seed}/${motif}`);
  const { positions, habits } = settingOf(game, solver);
  const { movers, tries } = HUNTS[motif];
  const leads: Lead[] = [];
  for (let tried = 0; tried < tries && leads.length < MOST_LEADS; tried++) {
    const scene = setScene(wander(random.pick(positions), habits, random), motif, random);
    if (!scene) continue;
    for (const move of legalMoves(scene.position)) {
      if (!movers.includes(movedRole(scene.position, move))) continue;
      const answer = toUsi(move);
      const alike = leads.filter((lead) => lead.answer === answer).length;
      if (worn.includes(answer) || alike >= MOST_LEADS_AN_ANSWER) continue;
      if (isPromising(playOf(scene, move), motif))
        leads.push({ sfen: toSfen(scene.position), pawnTakenOn: scene.pawnTakenOn, answer, motif });
    }
  }
  return leads;
}

/** Undefined if a pattern does not fit, or a change leaves a king in check. */
function setScene(start: Position, motif: TesujiMotif, random: Random): Scene | undefined {
  const { trades, invasions, outOfPawns } = HUNTS[motif];
  const patterns = PATTERNS[motif] ?? [];
  const role = random.pick(trades);
  const changes: [chance: number, change: (position: Position) => Position | undefined][] = [
    [
      handCount(start, 'sente', role) === 0 ? 1 : 0,
      (position) => afterTrade(position, role, random),
    ],
    [0.5, (position) => afterTrade(position, 'pawn', random)],
    [invasions, (position) => afterRookInvasions(position, random)],
    [0.5, (position) => afterCarelessMove(position, random)],
    [
      patterns.length > 0 ? 0.8 : 0,
      (position) => stamp(position, relocated(parsePattern(random.pick(patterns)), random)),
    ],
    [outOfPawns, withGoteOutOfPawns],
  ];
  let position = { ...start, moveNumber: 1 };
  for (const [chance, change] of changes) {
    const changed = random.chance(chance) ? change(position) : position;
    if (!changed || isAnyKingInCheck(changed)) return undefined;
    position = { ...changed, moveNumber: 1 };
  }
  return motif === 'joiningPawn' ? afterPawnSacrifice(position, random) : { position };
}
