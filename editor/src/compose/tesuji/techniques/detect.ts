import { movedRole, pieceAt, playMove, type Move, type Position } from '@atamakin/shogi';
import { asSente, pieceOn, turnedSquare } from '../board';
import { findDoubleAttack } from './double-attacks';
import { findNumbers } from './numbers';
import { findPawnTechnique } from './pawns';
import type { Play, Scene, Technique } from './technique';

/** The scene that a move by either side leaves for the other, who is shown as sente. */
export function sceneAfter(position: Position, move: Move): Scene {
  const next = asSente(playMove(position, move));
  const isPawnTrade =
    movedRole(position, move) === 'pawn' && pieceAt(position, move.to)?.role === 'pawn';
  if (!isPawnTrade) return { position: next };
  return {
    position: next,
    pawnTakenOn: position.turn === 'gote' ? move.to : turnedSquare(move.to),
  };
}

export function playOf({ position, pawnTakenOn }: Scene, move: Move): Play {
  const after = playMove(position, move);
  return { position, pawnTakenOn, move, after, piece: pieceOn(after, move.to) };
}

/** The technique that the move looks like. Whether it works is for the engines to say. */
export function detectTechnique(play: Play): Technique | undefined {
  return detectShape(play) ?? findNumbers(play);
}

/** Every technique but attacking with numbers, which takes far longer to rule out. */
export function detectShape(play: Play): Technique | undefined {
  return findPawnTechnique(play) ?? findDoubleAttack(play);
}
