import type { LocalizedText } from '@atamakin/models';
import { isCheck, movedRole, pieceAt, type Move } from '@atamakin/shogi';
import { moveNames, roleName, squareNames, type Say } from '../../words';
import { dutyLeft, type Step } from '../study/links';
import type { Story } from '../study/story';
import { detectTechnique } from '../techniques/detect';
import type { DoubleAttack, Play } from '../techniques/technique';
import { targetFacts } from './idea';
import { playName, replyName } from './names';
import { EXCHANGES, GAINS, REPLIES } from './phrases/lines';

/** A sentence for each reply and the move that answers it. Trades on one square share a sentence. */
export function mainLineOf(say: Say, { steps, finish }: Story): LocalizedText[] {
  const turns = steps.map((step, index) => ({ step, next: steps.at(index + 1)?.play ?? finish }));
  const first = steps.at(0);
  if (first?.technique.family === 'numbers') {
    const moves = turns.flatMap(({ step, next }) => [
      { before: step.play.after, move: step.reply },
      { before: next.position, move: next.move },
    ]);
    const line = moveNames(moves, first.play.move);
    const { square } = first.technique;
    const phrases = square === first.play.move.to ? EXCHANGES.breakIn : EXCHANGES.reinforcement;
    return [say(phrases, { line, focus: squareNames(square) })];
  }
  return turns.map(({ step, next }) =>
    say(REPLIES[replyKind(step, next)], {
      reply: replyName(step.play, step.reply),
      replier: roleName(movedRole(step.play.after, step.reply)),
      square: squareNames(next.move.to),
      gain: gainClause(say, next, step.reply),
    }),
  );
}

function replyKind(step: Step, next: Play): keyof typeof REPLIES {
  const { play, technique, reply } = step;
  const duty = technique.family === 'offer' && dutyLeft(step, next);
  if (duty) return duty;
  if (reply.to === play.move.to) return 'takes';
  if (isCheck(play.after)) return movedRole(play.after, reply) === 'king' ? 'runs' : 'blocks';
  return technique.family === 'danglingPawn' || pieceAt(play.after, reply.to) ? 'other' : 'runs';
}

/** Such as "Bx8b+ takes the rook". `previous` is the opponent's move before the play. */
export function gainClause(say: Say, play: Play, previous: Move): LocalizedText {
  const facts = { move: playName(play, previous), piece: roleName(play.piece.role) };
  const prize = pieceAt(play.position, play.move.to)?.role;
  if (prize && prize !== 'pawn') return say(GAINS.capture, { ...facts, prize: roleName(prize) });
  const technique = detectTechnique(play);
  if (technique?.family === 'doubleAttack')
    return say(GAINS[attackKind(technique)], { ...facts, ...targetFacts(play.after, technique) });
  if (technique?.family === 'offer' || technique?.family === 'danglingPawn')
    return say(GAINS[technique.family], facts);
  return say(
    play.move.kind === 'board' && play.move.promote ? GAINS.promotion : GAINS.other,
    facts,
  );
}

function attackKind({ motif, targets }: DoubleAttack): keyof typeof GAINS {
  if (motif === 'lanceSkewer' || motif === 'pin') return 'skewer';
  return targets[0].role === 'king' ? 'checkingFork' : 'fork';
}
