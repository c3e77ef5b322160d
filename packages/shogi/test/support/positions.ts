import fc from 'fast-check';
import {
  COLORS,
  createPosition,
  HAND_ROLES,
  handCount,
  INITIAL_SFEN,
  legalMoves,
  opposite,
  parseSfen,
  parseUsi,
  pieceAt,
  playMove,
  ROLES,
  squareAt,
  toSfen,
  whyIllegalPosition,
  withHandCount,
  withPiece,
  withRemainingPieces,
} from '../../src';

export const SEED = 20270107;

export function after(sfen, line) {
  return line.split(' ').map(parseUsi).reduce(playMove, parseSfen(sfen));
}

/** The SFEN at the end of a game of random moves. */
const gameSfen = fc.array(fc.nat(), { maxLength: 160, size: 'max' }).map((choices) => {
  let position = parseSfen(INITIAL_SFEN);
  for (const choice of choices) {
    const moves = legalMoves(position);
    if (moves.length > 0) position = playMove(position, moves[choice % moves.length]);
  }
  return toSfen(position);
});

const nearCorner = (reach) =>
  fc.record({ file: fc.integer({ min: 1, max: reach }), rank: fc.integer({ min: 1, max: reach }) });

const scatteredPiece = fc.record({
  place: nearCorner(6),
  role: fc.constantFrom(...ROLES),
  attacks: fc.constantFrom(true, true, false),
});

/** A legal position with pieces crowded round the waiting side's king, so rich in pins and mates. */
export const siegeSfen = fc
  .noBias(
    fc.record({
      turn: fc.constantFrom(...COLORS),
      king: nearCorner(3),
      pieces: fc.array(scatteredPiece, { minLength: 3, maxLength: 14 }),
      hand: fc.array(fc.constantFrom('pawn', ...HAND_ROLES), { maxLength: 2 }),
      defenderHoldsRest: fc.boolean(),
    }),
  )
  .map(({ turn, king, pieces, hand, defenderHoldsRest }) => {
    const squareOf = ({ file, rank }) => squareAt(file, turn === 'sente' ? rank : 10 - rank);
    const defender = opposite(turn);
    let position = createPosition({
      turn,
      pieces: [{ square: squareOf(king), color: defender, role: 'king' }],
    });
    const keepIfLegal = (edited) => {
      if (!whyIllegalPosition(edited)) position = edited;
    };
    for (const { place, role, attacks } of pieces) {
      if (pieceAt(position, squareOf(place))) continue;
      keepIfLegal(withPiece(position, squareOf(place), { color: attacks ? turn : defender, role }));
    }
    for (const role of hand)
      keepIfLegal(withHandCount(position, turn, role, handCount(position, turn, role) + 1));
    return toSfen(defenderHoldsRest ? withRemainingPieces(position) : position);
  });

export const anySfen = fc.oneof(gameSfen, siegeSfen, siegeSfen);
