import type { Move, PlacedPiece } from '@atamakin/shogi';
import { bestMove, type Referees } from '../engines/referees';
import { gainOf, valueOn, VALUES } from '../material';
import { findDoubleAttack } from '../techniques/double-attacks';
import type { Play } from '../techniques/technique';
import { paysOff, promotesSafely, type Step } from './links';
import { NARRATOR } from './standards';
import { answerTo } from './story';

/** Another reply to the answer. `sequel` is the solver's next move, if its gain is plain to see. */
export interface Sideline {
  reply: Move;
  sequel?: Play;
}

function isPlainGain(play: Play): boolean {
  const { position, move } = play;
  const takesPiece = valueOn(position, move.to) > VALUES.pawn && gainOf(position, move) > 0;
  return takesPiece || promotesSafely(play) || findDoubleAttack(play) !== undefined;
}

async function sidelineAmong(
  referees: Referees,
  play: Play,
  isAllowed: (reply: Move) => boolean,
): Promise<Sideline | undefined> {
  const reply = await bestMove(referees, NARRATOR, play.after, isAllowed);
  if (!reply) return undefined;
  const sequel = await answerTo(referees, play, reply.move);
  return { reply: reply.move, sequel: sequel && isPlainGain(sequel) ? sequel : undefined };
}

/** What happens if the other forked piece runs, or another piece takes the offer. */
export async function findOtherReply(
  referees: Referees,
  step: Step,
): Promise<Sideline | undefined> {
  const { play, technique, reply } = step;
  const movesAnother = (move: Move, pieces: PlacedPiece[]): boolean =>
    move.kind === 'board' &&
    reply.kind === 'board' &&
    move.from !== reply.from &&
    pieces.some(({ square }) => square === move.from);
  if (technique.family === 'doubleAttack') {
    const sideline = await sidelineAmong(referees, play, (move) =>
      movesAnother(move, technique.targets),
    );
    return sideline?.sequel && paysOff({ ...step, reply: sideline.reply }, sideline.sequel)
      ? sideline
      : undefined;
  }
  if (technique.family !== 'offer') return undefined;
  const sideline = await sidelineAmong(
    referees,
    play,
    (move) => move.to === play.move.to && movesAnother(move, technique.takers),
  );
  return sideline?.sequel && sideline;
}

/** The best way of not taking the piece that moved. */
export function findRefusal(referees: Referees, play: Play): Promise<Sideline | undefined> {
  return sidelineAmong(referees, play, (reply) => reply.to !== play.move.to);
}
