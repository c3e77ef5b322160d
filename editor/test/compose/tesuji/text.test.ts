import { expect, test } from 'vitest';
import { writeProblem } from '../../../src/compose/tesuji/text/problem';
import {
  BREAK_IN,
  BREAK_IN_SCORES,
  DANGLING_PAWN,
  DANGLING_SCORES,
  KING_ROOK_FORK,
  KING_ROOK_SCORES,
  STRIKING_PAWN,
  STRIKING_SCORES,
  studyOf,
} from './support';

test('tells the line in order in English', async () => {
  const { explanation } = writeProblem(await studyOf(KING_ROOK_FORK, KING_ROOK_SCORES));

  expect(explanation).toMatch(/B\*6d.*K-2b.*Bx8b\+/);
});

test('writes a recapture with 同 in Japanese', async () => {
  const { translations } = writeProblem(await studyOf(BREAK_IN, BREAK_IN_SCORES));

  expect(translations.ja?.explanation).toMatch(/▲２三歩成.*△同金▲同飛成/);
});

test('says what is won and what it costs', async () => {
  const { explanation } = writeProblem(await studyOf(STRIKING_PAWN, STRIKING_SCORES));

  expect(explanation).toMatch(/a silver for a pawn|give up a pawn and get a silver/);
});

test('shows why the follow-up fails without its preparation', async () => {
  const { explanation } = writeProblem(
    await studyOf(STRIKING_PAWN, { ...STRIKING_SCORES, '3b2b': 20 }),
  );

  expect(explanation).toMatch(/\n\n.*Rx2b\+.*Gx2b/);
});

test('points out that the opponent has no pawn to defend with', async () => {
  const { explanation } = writeProblem(await studyOf(DANGLING_PAWN, DANGLING_SCORES));

  expect(explanation).toContain('no pawn in hand');
});

test('keeps quiet about pawns when the opponent can drop one', async () => {
  const lead = { ...DANGLING_PAWN, sfen: DANGLING_PAWN.sfen.replace(' P ', ' Pp ') };

  expect(writeProblem(await studyOf(lead, DANGLING_SCORES)).explanation).not.toContain('no pawn');
});

test('names an accepted alternative', async () => {
  const { explanation } = writeProblem(
    await studyOf(DANGLING_PAWN, { ...DANGLING_SCORES, 'P*2c': 300 }),
  );

  expect(explanation).toContain('P*2c would do about as well.');
});

test('admits it when the opponent does better not to take', async () => {
  const { explanation } = writeProblem(
    await studyOf(BREAK_IN, { ...BREAK_IN_SCORES, '3b4b': 400 }),
  );

  expect(explanation).toMatch(/does better|can hardly take/);
});
