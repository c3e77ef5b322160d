// Makes a problem two moves longer by taking back a reply and the check before it.
import {
  boardMove,
  dropMove,
  isCheck,
  isLegalMove,
  isPromoted,
  playMove,
  unpromotedRole,
  type Move,
  type PlacedPiece,
  type Position,
  type Role,
} from '@atamakin/shogi';
import { ATTACKER, DEFENDER } from '../../board';
import type { Random } from '../../random';
import { addDefender } from './edits';
import { pickOrigin } from './placement';
import { positionOf, type Sketch } from './sketch';

const TRIES = 30;
const OFFERED_ROLES: Role[] = [
  'gold',
  'gold',
  'silver',
  'silver',
  'knight',
  'knight',
  'knight',
  'lance',
  'pawn',
  'bishop',
  'rook',
  'horse',
  'dragon',
  'promotedPawn',
  'promotedSilver',
  'promotedKnight',
  'promotedLance',
];

interface Retraction {
  sketch: Sketch;
  move: Move;
}

function takeBackMove(sketch: Sketch, piece: PlacedPiece, random: Random): Retraction | undefined {
  const promote =
    piece.color === ATTACKER &&
    isPromoted(piece.role) &&
    (isRarelyDiagrammed(piece.role) || random.chance(0.5));
  const mover = { ...piece, role: promote ? unpromotedRole(piece.role) : piece.role };
  const from = pickOrigin(mover, random);
  if (from === undefined) return undefined;
  const pieces = sketch.pieces.map((other) =>
    other === piece ? { ...mover, square: from } : other,
  );
  return { sketch: { ...sketch, pieces }, move: boardMove(from, piece.square, promote) };
}

/** Books set a gold or a tokin where one of these would do. */
function isRarelyDiagrammed(role: Role): boolean {
  return ['promotedSilver', 'promotedKnight', 'promotedLance'].includes(role);
}

function takeBackCheck(sketch: Sketch, piece: PlacedPiece, random: Random): Retraction | undefined {
  const { role, square } = piece;
  if (role === 'king' || isPromoted(role) || random.chance(0.35))
    return takeBackMove(sketch, piece, random);
  const pieces = sketch.pieces.filter((other) => other !== piece);
  return { sketch: { pieces, hand: [...sketch.hand, role] }, move: dropMove(role, square) };
}

type TwoMoves = [check?: Retraction, reply?: Retraction];

/** Often a second of a piece that the attack already uses, which gives a problem its theme. */
function pickOffered({ pieces, hand }: Sketch, random: Random): Role {
  const onBoard = pieces.filter(({ color }) => color === ATTACKER).map(({ role }) => role);
  return random.pick(random.chance(0.3) ? [...onBoard, ...hand, ...hand] : OFFERED_ROLES);
}

/** The captor may be a new piece, which mattered only until it was drawn away. */
function takeBackSacrifice(later: Sketch, random: Random): TwoMoves {
  const sketch = random.chance(0.4) ? addDefender(later, random) : later;
  const [newcomer] = sketch.pieces.slice(later.pieces.length);
  const captor = newcomer ?? random.pick(sketch.pieces.filter(({ color }) => color === DEFENDER));
  const reply = takeBackMove(sketch, captor, random);
  if (!reply) return [];
  const offered: PlacedPiece = { ...captor, color: ATTACKER, role: pickOffered(later, random) };
  const pieces = [...reply.sketch.pieces, offered];
  return [takeBackCheck({ ...sketch, pieces }, offered, random), reply];
}

/** The king ran from a piece that is still on the board. */
function takeBackChase(sketch: Sketch, random: Random): TwoMoves {
  const reply = takeBackMove(sketch, sketch.pieces[0], random);
  const checker = random.pick(sketch.pieces);
  if (!reply || checker.color !== ATTACKER) return [];
  return [takeBackCheck(reply.sketch, checker, random), reply];
}

/** A position, and a check and reply that lead from it to the sketch. Other replies may escape. */
export function retract(
  sketch: Sketch,
  length: number,
  random: Random,
): { start: Position; moves: Move[] } | undefined {
  for (let attempt = 0; attempt < TRIES; attempt++) {
    const takeBackTwo = random.chance(0.75) ? takeBackSacrifice : takeBackChase;
    const [check, reply] = takeBackTwo(sketch, random);
    if (!check || !reply) continue;
    const start = positionOf(check.sketch, length);
    if (!start || !isLegalMove(start, check.move)) continue;
    const checked = playMove(start, check.move);
    if (isCheck(checked) && isLegalMove(checked, reply.move))
      return { start, moves: [check.move, reply.move] };
  }
  return undefined;
}
