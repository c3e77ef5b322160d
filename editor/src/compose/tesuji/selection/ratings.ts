import { handOf, placedPieces, rankOf, type Position } from '@atamakin/shogi';
import { LAST_RANK_OF_ENEMY_CAMP } from '../board';
import { profitOf } from '../study/balance';
import { differsOnlyInPromotion } from '../study/standards';
import { movesOf } from '../study/story';
import type { Study } from '../study/study';
import type { TesujiMotif } from '../techniques/technique';

/** Shapes that the eye takes in at once come first, and moves that give something up last. */
const MOTIF_DIFFICULTY: Record<TesujiMotif, number> = {
  knightFork: 0,
  silverFork: 0.5,
  lanceSkewer: 0.5,
  kingRookFork: 1,
  numbersAttack: 1,
  bishopFork: 1.5,
  crossRook: 1.5,
  pin: 2,
  danglingPawn: 2,
  strikingPawn: 3,
  joiningPawn: 4,
  focalPawn: 4,
};

export function difficultyOf({ key, technique, story, surprise }: Study): number {
  const choices = Object.keys(handOf(key.position, 'sente')).length;
  return (
    MOTIF_DIFFICULTY[technique.motif] +
    Math.max(story.steps.length, 1) +
    Math.log2(surprise + 1) * 0.6 +
    choices * 0.7
  );
}

/** Highest when the learner plays the whole line, and it turns a level, tidy game into a clear gain. */
export function appealOf(study: Study): number {
  const { key, verdict, story, solution, balance, refusal, temptation } = study;
  const leadWithoutAnswer = verdict.score - verdict.margin;
  const rivals = verdict.alternatives.filter((move) => !differsOnlyInPromotion(move, key.move));
  return (
    clarityOf(study) +
    (solution.length === movesOf(story).length ? 2 : 0) +
    Math.min(verdict.margin, 800) / 400 +
    Math.min(profitOf(balance), 6) / 4 +
    (temptation && temptation.fault !== 'tooSlow' ? 0.5 : 0) -
    Math.max(leadWithoutAnswer - 1000, 0) / 500 -
    rivals.length * 1.5 -
    (refusal ? 0.5 : 0) -
    disorderOf(key.position)
  );
}

/** Above 0 for the textbook form of a technique, and below for one that barely shows it. */
function clarityOf({ key, technique, story }: Study): number {
  if (technique.family === 'doubleAttack') return story.steps[0].reply.to === key.move.to ? -2 : 0;
  if (technique.family !== 'numbers') return 0;
  const addsAttacker = technique.square !== key.move.to;
  if (addsAttacker) return 2;
  return rankOf(technique.square) <= LAST_RANK_OF_ENEMY_CAMP ? 0 : -2;
}

/** Kings that have left their two back ranks, and other pieces inside the opposing camp. */
function disorderOf(position: Position): number {
  return placedPieces(position).filter(({ color, role, square }) => {
    const advance = color === 'sente' ? 10 - rankOf(square) : rankOf(square);
    return advance > (role === 'king' ? 2 : 6);
  }).length;
}
