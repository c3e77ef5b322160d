import type { LocalizedText } from '@atamakin/models';
import {
  attackersOf,
  fileOf,
  handCount,
  isCheck,
  movedRole,
  pieceAt,
  placedPieces,
  withPiece,
} from '@atamakin/shogi';
import { pieceName, prose, roleName, type Say } from '../../words';
import { guardsOf, squareAhead } from '../board';
import { profitOf } from '../study/balance';
import type { Study } from '../study/study';
import { factsOf, ideaOf } from './idea';
import { gainClause, mainLineOf } from './main-line';
import { anyOf, playName, replyName, roleList } from './names';
import { IDEAS } from './phrases/ideas';
import { BACKINGS, BALANCES, NO_PAWN, SIDELINES } from './phrases/lines';
import { FAULTS, TEMPTATIONS } from './phrases/temptations';

/** Undefined when the study has nothing to say on the point. */
type Sentence = LocalizedText | undefined;

/** What the answer does, how it pays, and why the most tempting other move falls short. */
export function explanationOf(say: Say, study: Study): LocalizedText {
  const answer = [
    say(IDEAS[ideaOf(study)], factsOf(study)),
    backing(say, study),
    missingPawn(say, study),
    ...mainLineOf(say, study.story),
    balance(say, study),
  ];
  const asides = [
    otherReply(say, study),
    refusal(say, study),
    temptation(say, study),
    alternatives(say, study),
  ];
  return prose(
    [answer, asides].map((sentences) => sentences.filter((sentence) => sentence !== undefined)),
  );
}

function backing(say: Say, study: Study): Sentence {
  if (study.technique.family !== 'danglingPawn') return undefined;
  const { after, move } = study.key;
  const ahead = squareAhead(move.to);
  const guard = guardsOf(after, ahead).at(0);
  if (!guard) return undefined;
  const [backer] = attackersOf(withPiece(after, move.to, undefined), ahead, 'sente');
  return say(BACKINGS, {
    ...factsOf(study),
    backer: pieceName(after, backer),
    guard: pieceName(after, guard.square),
  });
}

function missingPawn(say: Say, { key, technique }: Study): Sentence {
  if (technique.motif !== 'lanceSkewer' && technique.motif !== 'danglingPawn') return undefined;
  const isDoubled = placedPieces(key.after).some(
    ({ color, role, square }) =>
      color === 'gote' && role === 'pawn' && fileOf(square) === fileOf(key.move.to),
  );
  if (handCount(key.after, 'gote', 'pawn') === 0) return say(NO_PAWN.noneInHand, {});
  return isDoubled ? say(NO_PAWN.doubled, {}) : undefined;
}

function balance(say: Say, study: Study): Sentence {
  const { won, lost } = study.balance;
  if (profitOf(study.balance) <= 0 || won.every((role) => role === 'pawn')) return undefined;
  const facts = { won: roleList(won, 'a '), lost: roleList(lost, 'a ') };
  return say(lost.length === 0 ? BALANCES.free : BALANCES.trade, facts);
}

function otherReply(say: Say, study: Study): Sentence {
  if (!study.otherReply?.sequel) return undefined;
  const { reply, sequel } = study.otherReply;
  return say(SIDELINES.otherReply, {
    reply: replyName(study.key, reply),
    gain: gainClause(say, sequel, reply),
  });
}

function refusal(say: Say, study: Study): Sentence {
  if (!study.refusal) return undefined;
  const { reply, sequel } = study.refusal;
  const facts = { ...factsOf(study), reply: replyName(study.key, reply) };
  if (!sequel) return say(SIDELINES.quietRefusal, facts);
  return say(SIDELINES.refusal, { ...facts, gain: gainClause(say, sequel, reply) });
}

function temptation(say: Say, study: Study): Sentence {
  if (!study.temptation) return undefined;
  const { play, reply, fault, isPremature } = study.temptation;
  const prize = pieceAt(play.position, play.move.to);
  const isForcing =
    prize !== undefined ||
    play.move.kind === 'drop' ||
    isCheck(play.after) ||
    reply.to === play.move.to;
  const usual = isForcing ? TEMPTATIONS.forcing : TEMPTATIONS.quiet;
  return say(isPremature ? TEMPTATIONS.premature : usual, {
    move: playName(play),
    fault: say(FAULTS[fault], {
      key: playName(study.key),
      role: roleName(movedRole(play.position, play.move)),
      reply: replyName(play, reply),
      replier: roleName(movedRole(play.after, reply)),
      ...(prize && { prize: roleName(prize.role) }),
    }),
  });
}

function alternatives(say: Say, { key, verdict }: Study): Sentence {
  const names = verdict.alternatives.map((move) => playName({ position: key.position, move }));
  return names.length > 0 ? say(SIDELINES.alternative, { moves: anyOf(names) }) : undefined;
}
