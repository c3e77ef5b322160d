// Whether a move follows from the one before it. A line that wins for some other reason is no lesson.
import { isLegalMove, movedRole, type Move } from '@atamakin/shogi';
import { isMajor } from '../../board';
import { guardsOf, squareAhead } from '../board';
import { gainOf, gainOn, VALUES } from '../material';
import { playOf } from '../techniques/detect';
import { findDoubleAttack } from '../techniques/double-attacks';
import type { Play, Technique } from '../techniques/technique';

/** A technique and the reply to it. */
export interface Step {
  play: Play;
  technique: Technique;
  reply: Move;
}

/** The replies that meet the technique head on, as opposed to a counter-attack elsewhere. */
export function isDirectReply({ after, move }: Play, technique: Technique, reply: Move): boolean {
  const takes = reply.to === move.to;
  const from = reply.kind === 'board' ? reply.from : undefined;
  switch (technique.family) {
    case 'doubleAttack':
      if (technique.targets.some(({ role }) => role === 'king')) return true;
      return takes || technique.targets.some(({ square }) => square === from);
    case 'offer':
      if (technique.motif === 'joiningPawn' || gainOn(after, move.to) > 0) return takes;
      return technique.takers.some(({ square }) => square === from);
    case 'numbers':
      return takes || technique.square !== move.to;
    default:
      return true;
  }
}

function winsPiece({ position, move }: Play): boolean {
  return gainOf(position, move) > VALUES.pawn;
}

export function promotesSafely({ move, after }: Play): boolean {
  return move.kind === 'board' && move.promote && gainOn(after, move.to) === 0;
}

/** How the piece that replied had been stopping the move, if it had. */
export function dutyLeft({ play, reply }: Step, { move }: Play): 'guard' | 'block' | undefined {
  if (
    reply.kind === 'drop' ||
    move.kind === 'drop' ||
    move.to === reply.to ||
    move.from === play.move.to
  )
    return undefined;
  if (!isLegalMove(play.position, move)) return 'block';
  return guardsOf(play.position, move.to).some(({ square }) => square === reply.from)
    ? 'guard'
    : undefined;
}

/** Whether the next move collects what the step was played for. */
export function paysOff(step: Step, next: Play): boolean {
  const { play, technique, reply } = step;
  switch (technique.family) {
    case 'doubleAttack': {
      if (reply.to === play.move.to) return next.move.to === reply.to;
      const isSamePiece = next.move.kind === 'board' && next.move.from === play.move.to;
      return isSamePiece && technique.targets.some(({ square }) => square === next.move.to);
    }
    case 'offer': {
      const breaksIn = isMajor(movedRole(next.position, next.move)) && promotesSafely(next);
      return dutyLeft(step, next) !== undefined && (winsPiece(next) || breaksIn);
    }
    case 'numbers':
      return next.move.to === technique.square;
    default:
      return next.move.to === squareAhead(play.move.to) && next.piece.role === 'promotedPawn';
  }
}

/** Whether the next move is a further technique that the step prepared. */
export function leadsTo({ play, technique, reply }: Step, next: Play, sequel: Technique): boolean {
  if (technique.family === 'numbers')
    return (
      sequel.family === 'numbers' &&
      sequel.square === technique.square &&
      next.move.to === sequel.square
    );
  if (technique.family !== 'offer') return false;
  switch (sequel.family) {
    case 'doubleAttack':
      return !isLegalMove(play.position, next.move) || !findDoubleAttack(playOf(play, next.move));
    case 'offer':
      return sequel.takers.some(({ square }) => square === reply.to);
    default:
      return sequel.family === 'danglingPawn' && next.move.to === squareAhead(reply.to);
  }
}
