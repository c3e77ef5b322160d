import { attacksFrom, fileOf, pieceAt, rankOf, type PlacedPiece } from '@atamakin/shogi';
import { isMajor } from '../../board';
import { guardsOf, isRook, pieceBehind, pieceOn } from '../board';
import { gainOn, valueOn, VALUES } from '../material';
import type { DoubleAttack, Play } from './technique';

/** A fork, skewer or pin by a piece that cannot be taken at a profit. */
export function findDoubleAttack(play: Play): DoubleAttack | undefined {
  // A move that already takes a piece needs no technique to recommend it.
  if (valueOn(play.position, play.move.to) > VALUES.pawn) return undefined;
  const attacked = attackedPieces(play);
  if (attacked.length === 0) return undefined;
  if (gainOn(play.after, play.move.to) > 0) return undefined;
  return findFork(play, attacked) ?? findSkewer(play, attacked);
}

/** The most valuable first, and no pawns. */
function attackedPieces({ after, move }: Play): PlacedPiece[] {
  return attacksFrom(after, move.to)
    .filter((square) => pieceAt(after, square)?.color === 'gote')
    .map((square) => pieceOn(after, square))
    .filter(({ role }) => role !== 'pawn' && role !== 'promotedPawn')
    .sort((first, second) => VALUES[second.role] - VALUES[first.role]);
}

/** A guard that is under attack itself does not count: it may have to run. */
function isWorthTaking(
  { after, piece }: Play,
  target: PlacedPiece,
  attacked: PlacedPiece[],
): boolean {
  const mustRun = ({ role, square }: PlacedPiece): boolean =>
    role !== 'king' && attacked.some((other) => other.square === square);
  return VALUES[target.role] > VALUES[piece.role] || guardsOf(after, target.square).every(mustRun);
}

function doubleAttack(
  motif: DoubleAttack['motif'],
  first: PlacedPiece,
  second: PlacedPiece,
): DoubleAttack {
  return { family: 'doubleAttack', motif, targets: [first, second] };
}

function findFork(play: Play, attacked: PlacedPiece[]): DoubleAttack | undefined {
  const [first, second] = attacked.filter((target) => isWorthTaking(play, target, attacked));
  if (!second) return undefined;
  const motif = forkName(play.piece, [first, second]);
  return motif && doubleAttack(motif, first, second);
}

function forkName(
  { role, square }: PlacedPiece,
  targets: PlacedPiece[],
): DoubleAttack['motif'] | undefined {
  const ranks = targets.map((target) => rankOf(target.square) - rankOf(square));
  const files = targets.map((target) => fileOf(target.square) - fileOf(square));
  if (role === 'knight') return 'knightFork';
  if (role === 'silver' && ranks.every((rank) => rank === 1)) return 'silverFork';
  if (targets[0].role === 'king' && isRook(targets[1].role)) return 'kingRookFork';
  if (role === 'bishop') return 'bishopFork';
  if (role === 'rook' && ranks.includes(0) && files.includes(0)) return 'crossRook';
  return undefined;
}

function findSkewer({ after, piece }: Play, attacked: PlacedPiece[]): DoubleAttack | undefined {
  if (piece.role !== 'lance' && !isMajor(piece.role)) return undefined;
  for (const front of attacked) {
    const back = pieceBehind(after, piece.square, front.square);
    if (!back || VALUES[front.role] <= VALUES[piece.role]) continue;
    if (piece.role === 'lance' && VALUES[back.role] >= VALUES.silver) {
      return doubleAttack('lanceSkewer', front, back);
    }
    if (back.role === 'king') return doubleAttack('pin', front, back);
  }
  return undefined;
}
