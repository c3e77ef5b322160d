import {
  isLegalMove,
  isSameMove,
  toSfen,
  type HandRole,
  type Move,
  type Position,
} from '@atamakin/shogi';
import { bestBy } from '../../best-by';
import type { Random } from '../../random';
import type { Search } from '../engines/engines';
import { bestMove, type Referees } from '../engines/referees';
import { differsOnlyInPromotion, isQuietMotif } from '../study/standards';
import { playOf } from '../techniques/detect';
import { wander, type Habit } from './habits';
import { keyOf, type Lead } from './lead';
import { isPromising } from './promise';
import { afterCarelessMove, afterTrade, isAnyKingInCheck } from './variations';

/** Quick searches, the cheapest first, that spare the judges most of the hopeless positions. */
const HURDLES: Search[] = [
  { engine: 'fairy', depth: 5 },
  { engine: 'gps', depth: 2 },
  { engine: 'fairy', depth: 8 },
];
/** A margin usually shrinks in a deeper search. A quiet motif may list its nearest rivals. */
const WANTED_MARGIN = { sharp: 360, quiet: 110 };
/** How many changes in a row may fail to help before a lead is given up. */
const PATIENCE = 16;
/** A change is kept only if it gains this share of the margin, so that few are made. */
const LEAST_STEP = 0.1;
const TRIES_A_CHANGE = 12;
const TRADES: HandRole[] = ['pawn', 'pawn', 'knight', 'silver', 'bishop'];

/** Changes the best lead little by little, and yields it each time its answer stands out more. */
export async function* sharpen(
  referees: Referees,
  leads: Lead[],
  habits: Habit[],
  random: Random,
): AsyncGenerator<Lead> {
  const starts: { lead: Lead; progress: number }[] = [];
  for (const lead of leads) starts.push({ lead, progress: await progressOf(referees, lead) });
  let best = bestBy(starts, ({ progress }) => progress);
  if (!best || best.progress <= -1) return;
  if (best.progress >= HURDLES.length) yield best.lead;
  for (let failures = 0; failures < PATIENCE; failures++) {
    const lead = changed(best.lead, habits, random);
    if (!lead) continue;
    const progress = await progressOf(referees, lead);
    if (progress < best.progress + LEAST_STEP) continue;
    best = { lead, progress };
    failures = 0;
    if (progress >= HURDLES.length) yield lead;
  }
}

/** How many hurdles lie behind the lead, plus its share of the wanted margin at the one it reached. */
async function progressOf(referees: Referees, lead: Lead): Promise<number> {
  let progress = 0;
  for (const [cleared, search] of HURDLES.entries()) {
    progress = cleared + (await shareOfMargin(referees, search, lead));
    if (progress < cleared + 1) break;
  }
  return progress;
}

/** -1 at worst, which is also what an answer gets that leaves the solver behind. */
async function shareOfMargin(referees: Referees, search: Search, lead: Lead): Promise<number> {
  const { position, move } = keyOf(lead);
  const isAnswer = (other: Move): boolean => isSameMove(other, move);
  const answer = await bestMove(referees, search, position, isAnswer);
  if (!answer || answer.score < 0) return -1;
  const rival = await bestMove(
    referees,
    search,
    position,
    (other) => !isAnswer(other) && !differsOnlyInPromotion(other, move),
  );
  const wanted = WANTED_MARGIN[isQuietMotif(lead.motif) ? 'quiet' : 'sharp'];
  return rival ? Math.max((answer.score - rival.score) / wanted, -1) : -1;
}

function changed(lead: Lead, habits: Habit[], random: Random): Lead | undefined {
  const key = keyOf(lead);
  for (let tries = 0; tries < TRIES_A_CHANGE; tries++) {
    const position = { ...afterAnyChange(key.position, habits, random), moveNumber: 1 };
    const sfen = toSfen(position);
    if (sfen === lead.sfen || isAnyKingInCheck(position) || !isLegalMove(position, key.move))
      continue;
    if (isPromising(playOf({ ...key, position }, key.move), lead.motif)) return { ...lead, sfen };
  }
  return undefined;
}

function afterAnyChange(position: Position, habits: Habit[], random: Random): Position {
  if (random.chance(0.3)) return afterCarelessMove(position, random);
  if (random.chance(0.2)) return afterTrade(position, random.pick(TRADES), random);
  return wander(position, habits, random);
}
