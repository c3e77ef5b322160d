// Small random changes to a diagram. The result may be illegal: `positionOf` judges it.
import {
  COLORS,
  fileOf,
  isOnBoard,
  MOVEMENTS,
  rankOf,
  squareAt,
  type PlacedPiece,
  type Role,
  type Square,
} from '@atamakin/shogi';
import { ATTACKER, DEFENDER, distance } from '../../board';
import type { Random } from '../../random';
import { HOME_DEFENDERS } from '../analysis/naturalness';
import {
  BOARD_ODDS,
  HAND_ODDS,
  pieceNear,
  squareNear,
  withAdded,
  withPieceOn,
  withWatchOver,
} from './placement';
import type { Verdict } from './screen';
import { kingIn, type Sketch } from './sketch';

type Edit = (sketch: Sketch, random: Random) => Sketch;

const addAttacker: Edit = (sketch, random) =>
  withAdded(sketch, pieceNear(kingIn(sketch), ATTACKER, random));

export const addDefender: Edit = (sketch, random) => {
  const king = kingIn(sketch);
  const homes = random.chance(0.5)
    ? HOME_DEFENDERS.filter(({ square }) => distance(square, king) <= 2)
    : [];
  const defender = homes.length > 0 ? random.pick(homes) : pieceNear(king, DEFENDER, random);
  return withAdded(sketch, defender);
};

/** Aims a ranging piece at the king through one other piece: a pin, or a check to uncover. */
const addLine: Edit = (sketch, random) => {
  const king = kingIn(sketch);
  const role = random.pick<Role>(['rook', 'bishop', 'lance', 'dragon', 'horse']);
  const { right, forward } = random.pick(MOVEMENTS[role].slides);
  const reach = random.pick([2, 2, 3, 3, 4]);
  if (!isOnBoard(fileOf(king) + right * reach, rankOf(king) + forward * reach)) return sketch;
  const along = (steps: number): Square =>
    squareAt(fileOf(king) + right * steps, rankOf(king) + forward * steps);

  const color = random.pick(COLORS);
  const screen = {
    color,
    role: random.weighted(BOARD_ODDS[color]),
    square: along(random.between(1, reach - 1)),
  };
  return withAdded(withAdded(sketch, screen), { color: ATTACKER, role, square: along(reach) });
};

/** Makes an edit that swaps one piece, never the king, for whatever `replace` returns. */
function editOfOnePiece(replace: (piece: PlacedPiece, random: Random) => PlacedPiece[]): Edit {
  return (sketch, random) => {
    const { pieces } = sketch;
    if (pieces.length === 1) return sketch;
    const index = random.between(1, pieces.length - 1);
    return { ...sketch, pieces: pieces.toSpliced(index, 1, ...replace(pieces[index], random)) };
  };
}

const removePiece = editOfOnePiece(() => []);
const nudgePiece = editOfOnePiece((piece, random) => [
  { ...piece, square: squareNear(piece.square, random.between(1, 2), random) },
]);
const changeRole = editOfOnePiece((piece, random) => [
  { ...piece, role: random.weighted(BOARD_ODDS[piece.color]) },
]);
const replacePiece = editOfOnePiece(({ square, color }, random) => [
  pieceNear(square, color, random),
]);

const nudgeKing: Edit = (sketch, random) => ({
  ...sketch,
  pieces: sketch.pieces.with(0, {
    ...sketch.pieces[0],
    square: squareNear(kingIn(sketch), 1, random),
  }),
});

const addToHand: Edit = (sketch, random) => ({
  ...sketch,
  hand: [...sketch.hand, random.weighted(HAND_ODDS)],
});

const removeFromHand: Edit = (sketch, random) => ({
  ...sketch,
  hand: sketch.hand.toSpliced(random.between(0, Math.max(sketch.hand.length - 1, 0)), 1),
});

const changeHand: Edit = (sketch, random) => addToHand(removeFromHand(sketch, random), random);

/** Moves the whole diagram a step, and may flip it, so that the edges do different work. */
const slide: Edit = (sketch, random) => {
  const king = kingIn(sketch);
  const target = squareNear(king, 1, random);
  const side = random.pick([1, -1]);
  const pieces = sketch.pieces.flatMap((piece) => {
    const file = fileOf(target) + side * (fileOf(piece.square) - fileOf(king));
    const rank = rankOf(target) + rankOf(piece.square) - rankOf(king);
    return isOnBoard(file, rank) ? { ...piece, square: squareAt(file, rank) } : [];
  });
  return { ...sketch, pieces };
};

/** Edits after which the same solution may still be playable. */
const REPAIRS: [Edit, number][] = [
  [addDefender, 5],
  [addAttacker, 2],
  [removePiece, 1],
  [nudgePiece, 2],
  [changeRole, 3],
  [replacePiece, 2],
];

const TOUCH_UPS: [Edit, number][] = [
  [changeRole, 3],
  [nudgePiece, 1],
  [replacePiece, 4],
  [(sketch, random) => addDefender(removePiece(sketch, random), random), 3],
  [(sketch, random) => replacePiece(removePiece(sketch, random), random), 3],
  [(sketch, random) => addDefender(replacePiece(sketch, random), random), 3],
];

const MUTATIONS: [Edit, number][] = [
  [addDefender, 3],
  [addAttacker, 2],
  [removePiece, 2],
  [nudgePiece, 3],
  [changeRole, 3],
  [replacePiece, 2],
  [addLine, 2],
  [nudgeKing, 1],
  [addToHand, 1],
  [removeFromHand, 0.5],
  [changeHand, 2],
  [slide, 1.5],
];

/** Mostly fills a troublesome square with a defender, or has the side that needs it watch it. */
export function repaired(sketch: Sketch, { grade, troubles }: Verdict, random: Random): Sketch {
  const square = random.pick(troubles);
  const aimed = random.chance(0.6)
    ? withPieceOn(sketch, DEFENDER, square, random)
    : withWatchOver(sketch, grade === 'notForced' ? ATTACKER : DEFENDER, square, random);
  return aimed !== sketch && random.chance(0.8) ? aimed : random.weighted(REPAIRS)(sketch, random);
}

export function touchedUp(sketch: Sketch, random: Random): Sketch {
  return random.weighted(TOUCH_UPS)(sketch, random);
}

export function mutated(sketch: Sketch, editCount: number, random: Random): Sketch {
  return editCount === 0
    ? sketch
    : mutated(random.weighted(MUTATIONS)(sketch, random), editCount - 1, random);
}

/** A king near its corner with a few pieces of each side scattered around it. */
export function scattered(random: Random): Sketch {
  const square = squareAt(
    random.pick([1, 1, 1, 2, 2, 2, 3, 3, 4, 5]),
    random.pick([1, 1, 2, 2, 2, 3, 3, 4]),
  );
  const edits = [
    ...Array<Edit>(random.between(1, 4)).fill(addDefender),
    random.pick([addAttacker, addLine]),
    ...Array<Edit>(random.between(0, 2)).fill(addAttacker),
    ...Array<Edit>(random.between(0, 2)).fill(addToHand),
  ];
  const bareKing: Sketch = { pieces: [{ color: DEFENDER, role: 'king', square }], hand: [] };
  return edits.reduce((sketch, edit) => edit(sketch, random), bareKing);
}
