import { isCheck, movedRole, placedPieces, rankOf, withTurn, type Square } from '@atamakin/shogi';
import { LAST_RANK_OF_ENEMY_CAMP } from '../board';
import { forceOn, gainOf, gainOn, valueOn, VALUES } from '../material';
import type { Numbers, Play } from './technique';

/** The opponent's camp and the rank in front of it. */
function isFrontLine(square: Square): boolean {
  return rankOf(square) <= LAST_RANK_OF_ENEMY_CAMP + 1;
}

export function findNumbers(play: Play): Numbers | undefined {
  return findBreakIn(play) ?? findReinforcement(play);
}

function outnumbering(square: Square, attackers: number, defenders: number): Numbers | undefined {
  if (defenders === 0 || attackers !== defenders + 1) return undefined;
  return { family: 'numbers', motif: 'numbersAttack', square, attackers, defenders };
}

/** A move onto a guarded square that is sound only because the solver has the last capture. */
function findBreakIn({ position, move, after }: Play): Numbers | undefined {
  const taken = valueOn(position, move.to);
  if (!isFrontLine(move.to) || taken > VALUES[movedRole(position, move)]) return undefined;
  if (taken === 0 && rankOf(move.to) > LAST_RANK_OF_ENEMY_CAMP) return undefined;
  if (gainOf(position, move) < 0) return undefined;
  return outnumbering(
    move.to,
    forceOn(after, move.to, 'sente') + 1,
    forceOn(after, move.to, 'gote'),
  );
}

/** A quiet move that tips the count on a square where the sides were level. */
function findReinforcement({ position, move, after }: Play): Numbers | undefined {
  if (valueOn(position, move.to) > 0 || isCheck(after)) return undefined;
  for (const { color, square } of placedPieces(after)) {
    if (color !== 'gote' || !isFrontLine(square)) continue;
    const attackers = forceOn(after, square, 'sente');
    if (attackers < 2 || attackers <= forceOn(position, square, 'sente')) continue;
    const numbers = outnumbering(square, attackers, forceOn(after, square, 'gote'));
    const nowPays = gainOn(position, square) === 0 && gainOn(withTurn(after, 'sente'), square) > 0;
    if (numbers && nowPays) return numbers;
  }
  return undefined;
}
