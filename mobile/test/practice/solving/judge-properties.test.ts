import {
  boardMove,
  checkingMoves,
  dropMove,
  HAND_ROLES,
  isLegalMove,
  isMateByConvention,
  legalMoves,
  SQUARES,
  toSfen,
  toUsi,
} from '@atamakin/shogi';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { judgeMove, playReply } from '@/practice/solving/judge';
import { readPuzzle } from '@/practice/solving/puzzle';
import {
  EITHER_FACE,
  FAR_LANCE,
  FUTILE_BLOCK,
  GOTE_HEAD_GOLD,
  ROOK_SACRIFICE,
  solve,
  TWO_SILVERS,
} from './puzzles';

const SEEDED = { seed: 20270107, numRuns: 300 };

/** Lists every check along the line, as a careless editor might. */
function withEveryCheckListed(row) {
  const checks = readPuzzle(row).solution.flatMap(({ before }) => checkingMoves(before));
  return { ...row, altFirstMoves: checks.map(toUsi) };
}

function playChecks(row, choices) {
  return choices.reduce((state, choice) => {
    if (state.phase !== 'toMove') return state;
    const checks = checkingMoves(state.position);
    return playReply(judgeMove(state, checks[choice % checks.length]));
  }, solve(row));
}

const rows = fc.constantFrom(
  ROOK_SACRIFICE,
  GOTE_HEAD_GOLD,
  TWO_SILVERS,
  EITHER_FACE,
  FAR_LANCE,
  FUTILE_BLOCK,
);
const squares = fc.constantFrom(...SQUARES);
const anyMove = fc.oneof(
  fc.tuple(squares, squares, fc.boolean()).map((parts) => boardMove(...parts)),
  fc.tuple(fc.constantFrom(...HAND_ROLES), squares).map((parts) => dropMove(...parts)),
);
const games = fc
  .tuple(rows.map(withEveryCheckListed), fc.tuple(fc.nat(), fc.nat()))
  .map(([row, choices]) => playChecks(row, choices));

test('a move changes the state if and only if it is legal', () => {
  const property = fc.property(rows, anyMove, (row, move) => {
    const start = solve(row);

    expect(judgeMove(start, move) !== start).toBe(isLegalMove(start.position, move));
  });
  fc.assert(property, SEEDED);
});

test('judging leaves the state that it was given as it was', () => {
  const property = fc.property(rows, fc.nat(), (row, choice) => {
    const start = solve(row);
    const moves = legalMoves(start.position);

    judgeMove(start, moves[choice % moves.length]);

    expect(start).toEqual(solve(row));
  });
  fc.assert(property, SEEDED);
});

test('a tsume ends as correct if and only if the defender is mated', () => {
  const property = fc.property(games, ({ phase, position }) => {
    expect(phase, toSfen(position)).toBe(isMateByConvention(position) ? 'correct' : 'wrong');
  });
  fc.assert(property, SEEDED);
});

test('no game runs longer than its problem', () => {
  const property = fc.property(games, ({ played, puzzle }) => {
    expect(played.length).toBeLessThanOrEqual(puzzle.solution.length);
  });
  fc.assert(property, SEEDED);
});
