import type { Move } from '@atamakin/shogi';
import { bestMove, type Referees } from '../engines/referees';
import { detectTechnique, playOf, sceneAfter } from '../techniques/detect';
import type { Play, Technique } from '../techniques/technique';
import { isDirectReply, leadsTo, paysOff, type Step } from './links';
import { NARRATOR } from './standards';

/** The line that shows what a technique gains. With no steps, the answer is its own point. */
export interface Story {
  steps: Step[];
  finish: Play;
}

const MOST_STEPS = 3;
/** In centipawns. */
const PAY_OFF_TOLERANCE = 150;

export function movesOf({ steps, finish }: Story): Move[] {
  return [...steps.flatMap(({ play, reply }) => [play.move, reply]), finish.move];
}

/** The solver's best move after the reply. */
export async function answerTo(
  referees: Referees,
  play: Play,
  reply: Move,
): Promise<Play | undefined> {
  const scene = sceneAfter(play.after, reply);
  const best = await bestMove(referees, NARRATOR, scene.position);
  return best && playOf(scene, best.move);
}

/** Plays the best direct replies until the technique pays. Undefined if the play drifts away. */
export async function findStory(
  referees: Referees,
  play: Play,
  technique: Technique,
  earlier: Step[] = [],
): Promise<Story | undefined> {
  // A dangling pawn is a lasting asset, so it needs no follow-up to prove it.
  const unfinished =
    technique.family === 'danglingPawn' ? { steps: earlier, finish: play } : undefined;
  if (earlier.length === MOST_STEPS) return unfinished;
  const reply = await bestMove(referees, NARRATOR, play.after, (move) =>
    isDirectReply(play, technique, move),
  );
  const next = reply && (await answerTo(referees, play, reply.move));
  if (!reply || !next) return unfinished;

  const step = { play, technique, reply: reply.move };
  const steps = [...earlier, step];
  const sequel = detectTechnique(next);
  const longer =
    sequel && leadsTo(step, next, sequel) && (await findStory(referees, next, sequel, steps));
  if (longer) return longer;
  const finish = paysOff(step, next) ? next : await nearBestPayOff(referees, step);
  return finish ? { steps, finish } : unfinished;
}

/** An engine that sees no hurry often puts off collecting what the step has won. */
async function nearBestPayOff(referees: Referees, step: Step): Promise<Play | undefined> {
  const scene = sceneAfter(step.play.after, step.reply);
  const best = await bestMove(referees, NARRATOR, scene.position);
  const payOff = await bestMove(referees, NARRATOR, scene.position, (move) =>
    paysOff(step, playOf(scene, move)),
  );
  const isSound = best && payOff && best.score - payOff.score <= PAY_OFF_TOLERANCE;
  return isSound ? playOf(scene, payOff.move) : undefined;
}
