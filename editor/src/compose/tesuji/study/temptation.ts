import {
  isCheck,
  isLegalMove,
  isSameMove,
  movedRole,
  parseUsi,
  withTurn,
  type Move,
  type Position,
} from '@atamakin/shogi';
import { bestMove, type Referees } from '../engines/referees';
import { gainOf, valueOn, VALUES } from '../material';
import { detectTechnique, playOf, sceneAfter } from '../techniques/detect';
import type { Play, Technique } from '../techniques/technique';
import { differsOnlyInPromotion, NARRATOR } from './standards';

/** Why a move falls short, the most instructive reason first. */
const FAULTS = [
  'losesPiece',
  'letsEscape',
  'losesChance',
  'onlyTrades',
  'allowsCapture',
  'winsLess',
  'tooSlow',
  'leadsNowhere',
] as const;
export type Fault = (typeof FAULTS)[number];

export interface Temptation {
  play: Play;
  reply: Move;
  fault: Fault;
  /** True when the move is the story's second one, played without its preparation. */
  isPremature: boolean;
}

export interface Answer {
  key: Play;
  technique: Technique;
  alternatives: Move[];
  followUp?: Move;
  /** What the answer wins, in pawns. */
  profit: number;
}

const NATURAL_MOVES = 6;
const MOST_TRIED = 3;

/** The natural wrong move that has the plainest fault. The verdict has already shown it is worse. */
export async function findTemptation(
  referees: Referees,
  answer: Answer,
): Promise<Temptation | undefined> {
  const temptations: Temptation[] = [];
  for (const move of await temptingMoves(referees, answer)) {
    const play = playOf(answer.key, move);
    const reply = await bestMove(referees, NARRATOR, play.after);
    if (!reply) continue;
    const fault = faultOf(answer, play, reply.move);
    const temptation = { play, reply: reply.move, fault, isPremature: move === answer.followUp };
    if (FAULTS.indexOf(fault) <= FAULTS.indexOf('losesChance')) return temptation;
    temptations.push(temptation);
  }
  return temptations
    .sort((first, second) => FAULTS.indexOf(first.fault) - FAULTS.indexOf(second.fault))
    .at(0);
}

async function temptingMoves(
  referees: Referees,
  { key, alternatives, followUp }: Answer,
): Promise<Move[]> {
  const natural = (await referees.naturalMoves(key.position)).slice(0, NATURAL_MOVES).map(parseUsi);
  const candidates =
    followUp && isLegalMove(key.position, followUp) ? [followUp, ...natural] : natural;
  const moves: Move[] = [];
  for (const move of candidates) {
    const known = [key.move, ...alternatives, ...moves];
    if (!known.some((other) => isSameMove(other, move) || differsOnlyInPromotion(other, move)))
      moves.push(move);
  }
  return moves.slice(0, MOST_TRIED);
}

function faultOf(answer: Answer, { position, move, after }: Play, reply: Move): Fault {
  const gain = gainOf(position, move);
  if (reply.to === move.to) {
    if (valueOn(position, move.to) === VALUES[movedRole(position, move)] && gain <= 0)
      return 'onlyTrades';
    return gain < 0 ? 'losesPiece' : 'leadsNowhere';
  }
  const targets = answer.technique.family === 'doubleAttack' ? answer.technique.targets : [];
  const flees =
    reply.kind === 'board' &&
    valueOn(after, reply.to) === 0 &&
    targets.some(({ square }) => square === reply.from);
  const next = sceneAfter(after, reply).position;
  const isSpoiled = !isCheck(next) && !isStillOn(answer, next);
  if (isSpoiled && flees) return 'letsEscape';
  if (isSpoiled && !isCheck(after) && isStillOn(answer, withTurn(after, 'sente')))
    return 'losesChance';
  if (reply.to !== move.to && gainOf(after, reply) > VALUES.pawn) return 'allowsCapture';
  return gain > 0 && gain === valueOn(position, move.to) && gain < answer.profit
    ? 'winsLess'
    : 'tooSlow';
}

function isStillOn({ key, technique }: Answer, position: Position): boolean {
  if (!isLegalMove(position, key.move)) return false;
  return detectTechnique(playOf({ ...key, position }, key.move))?.family === technique.family;
}
