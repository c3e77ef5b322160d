import { legalMoves, rankOf, withTurn } from '@atamakin/shogi';
import { guardsOf, LAST_RANK_OF_ENEMY_CAMP, squareAhead } from '../board';
import { gainOn, hangingCount } from '../material';
import { isDirectReply } from '../study/links';
import { detectShape, detectTechnique } from '../techniques/detect';
import type { Play, Technique, TesujiMotif } from '../techniques/technique';
import { PROMOTION_VALUE, winsAgainst, winsAtOnce, winsByDoubleAttack } from './forecast';
import { HUNTS } from './hunts';

/** A second chance or threat of this many pawns would distract from the lesson. */
const DISTRACTION = 3;

/** Whether the move shows the motif, seems to win, and is the only thing going on. */
export function isPromising(play: Play, motif: TesujiMotif): boolean {
  const technique = motif === 'numbersAttack' ? detectTechnique(play) : detectShape(play);
  if (technique?.motif !== motif || hangingCount(play.position, play.move.to) > 0) return false;
  return isInstructive(play, technique) && seemsToWin(play, technique) && isCalmOtherwise(play);
}

function isInstructive({ move, after }: Play, technique: Technique): boolean {
  switch (technique.motif) {
    case 'danglingPawn':
      // A tokin counts for most where it comes to grips with a defender.
      return guardsOf(after, squareAhead(move.to)).length > 0;
    case 'strikingPawn':
      // A guarded pawn merely chases the piece, where a striking pawn is given up.
      return gainOn(after, move.to) > 0;
    case 'numbersAttack':
      // Games are full of plain trades in front of the camp, and one is much like the next.
      return technique.square !== move.to || rankOf(move.to) <= LAST_RANK_OF_ENEMY_CAMP;
    default:
      return true;
  }
}

function seemsToWin(play: Play, technique: Technique): boolean {
  const { leastGain } = HUNTS[technique.motif];
  if (leastGain === 0) return true;
  const replies = legalMoves(play.after).filter((reply) => isDirectReply(play, technique, reply));
  const ways = technique.family === 'offer' ? [winsAtOnce, winsByDoubleAttack] : [winsAtOnce];
  return replies.length > 0 && winsAgainst(play, replies, leastGain, ways);
}

function isCalmOtherwise({ position, move }: Play): boolean {
  const passed = withTurn(position, 'gote');
  if (legalMoves(passed).some((threat) => winsAtOnce(passed, threat, DISTRACTION))) return false;
  return legalMoves(position)
    .filter((other) => other.to !== move.to)
    .every(
      (other) =>
        !winsAtOnce(position, other, PROMOTION_VALUE) &&
        !winsByDoubleAttack(position, other, DISTRACTION),
    );
}
