import { pieceAt, rankOf } from '@atamakin/shogi';
import { isMajor } from '../../board';
import { LAST_RANK_OF_ENEMY_CAMP, pieceOn, squareAhead } from '../board';
import { capturesOn, forceOn, gainOn } from '../material';
import type { DanglingPawn, Offer, Play, Technique } from './technique';

export function findPawnTechnique(play: Play): Technique | undefined {
  if (play.move.kind !== 'drop' || play.move.role !== 'pawn') return undefined;
  return findDanglingPawn(play) ?? findPawnOffer(play);
}

/** A safe pawn that attacks nothing and is ready to promote on a square that the solver holds. */
function findDanglingPawn({ after, move }: Play): DanglingPawn | undefined {
  const ahead = squareAhead(move.to);
  if (rankOf(ahead) > LAST_RANK_OF_ENEMY_CAMP || pieceAt(after, ahead)) return undefined;
  if (gainOn(after, move.to) > 0) return undefined;
  if (forceOn(after, ahead, 'sente') <= forceOn(after, ahead, 'gote')) return undefined;
  return { family: 'danglingPawn', motif: 'danglingPawn' };
}

function findPawnOffer(play: Play): Offer | undefined {
  const takers = capturesOn(play.after, play.move.to).map(({ from }) => pieceOn(play.after, from));
  const struck = takers.find(({ square }) => square === squareAhead(play.move.to));
  if (struck?.role === 'pawn') {
    const followsSacrifice = struck.square === play.pawnTakenOn;
    return followsSacrifice
      ? { family: 'offer', motif: 'joiningPawn', takers: [struck] }
      : undefined;
  }
  const majors = takers.filter(({ role }) => isMajor(role)).length;
  const isFocus = takers.length >= 3 || majors >= 2 || (takers.length === 2 && !struck);
  if (isFocus) return { family: 'offer', motif: 'focalPawn', takers };
  return struck && { family: 'offer', motif: 'strikingPawn', takers };
}
