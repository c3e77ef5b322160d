import type { Move } from '@atamakin/shogi';
import { bestMove, type Referees } from '../engines/referees';
import { keyOf, type Lead } from '../scout/lead';
import { detectTechnique } from '../techniques/detect';
import type { Play, Technique } from '../techniques/technique';
import { balanceOf, profitOf, type Balance } from './balance';
import { isDirectReply, promotesSafely, type Step } from './links';
import { findOtherReply, findRefusal, type Sideline } from './sidelines';
import { firstMoveStandard, laterMoveStandard, NARRATOR } from './standards';
import { findStory, movesOf, type Story } from './story';
import { findTemptation, type Temptation } from './temptation';
import { judge, type Verdict } from './verdict';

/** A sound problem, with every fact that its text may use. */
export interface Study {
  key: Play;
  technique: Technique;
  verdict: Verdict;
  story: Story;
  balance: Balance;
  /** As much of the story as a learner can fairly be asked to play. */
  solution: Move[];
  otherReply?: Sideline;
  /** Given when the story takes the piece on offer but the best defence does not. */
  refusal?: Sideline;
  temptation?: Temptation;
  /** How many moves look more natural than the answer. */
  surprise: number;
}

/** A scripted reply may be this many centipawns worse than the best defence. */
const REPLY_TOLERANCE = 250;

/** Undefined unless the lead makes a sound problem. The cheapest trials come first. */
export async function studyLead(referees: Referees, lead: Lead): Promise<Study | undefined> {
  const key = keyOf(lead);
  const { position } = key;
  const technique = detectTechnique(key);
  if (technique?.motif !== lead.motif) return undefined;

  const story = await findStory(referees, key, technique);
  if (!story) return undefined;
  const balance = balanceOf(position, story.finish);
  if (!showsGain(story, balance)) return undefined;
  const first = story.steps.at(0);
  const isRefused = first !== undefined && !(await isFairReply(referees, first));
  if (isRefused && (technique.family === 'doubleAttack' || first.reply.to !== key.move.to))
    return undefined;

  const verdict = await judge(referees, position, key.move, firstMoveStandard(technique.motif));
  if (!verdict) return undefined;
  const answer = {
    key,
    technique,
    alternatives: verdict.alternatives,
    followUp: movesOf(story).at(2),
    profit: profitOf(balance),
  };
  return {
    key,
    technique,
    verdict,
    story,
    balance,
    solution: await solutionOf(referees, story),
    otherReply: first && (await findOtherReply(referees, first)),
    refusal: isRefused ? await findRefusal(referees, key) : undefined,
    temptation: await findTemptation(referees, answer),
    surprise: (await referees.naturalMoves(position)).indexOf(lead.answer),
  };
}

/** Material, or else a promotion or a well-placed pawn that cost no more than pawns. */
function showsGain({ finish }: Story, balance: Balance): boolean {
  if (profitOf(balance) > 0) return true;
  const isCheap = balance.lost.every((role) => role === 'pawn');
  return isCheap && (promotesSafely(finish) || finish.move.kind === 'drop');
}

async function isFairReply(referees: Referees, { play, technique }: Step): Promise<boolean> {
  const best = await bestMove(referees, NARRATOR, play.after);
  const direct = await bestMove(referees, NARRATOR, play.after, (move) =>
    isDirectReply(play, technique, move),
  );
  return best !== undefined && direct !== undefined && best.score - direct.score <= REPLY_TOLERANCE;
}

/**
 * Cuts the story before a solver's move that is not clearly the best, or before a weak reply. Taking
 * the piece on offer is played even when weak, since that is the line which shows the technique.
 */
async function solutionOf(referees: Referees, story: Story): Promise<Move[]> {
  let length = 1;
  for (const [index, step] of story.steps.slice(0, 2).entries()) {
    const next = story.steps.at(index + 1)?.play ?? story.finish;
    const takes = step.reply.to === step.play.move.to;
    if (!takes && !(await isFairReply(referees, step))) break;
    if (!(await judge(referees, next.position, next.move, laterMoveStandard(next)))) break;
    length += 2;
  }
  return movesOf(story).slice(0, length);
}
