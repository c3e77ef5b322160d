import { parseSfen } from '@atamakin/shogi';
import { expect, test } from 'vitest';
import { MATE_SCORE, parseOpinion } from '../../../src/compose/tesuji/engines/opinion';
import { bestMove } from '../../../src/compose/tesuji/engines/referees';
import { startUsiProcess } from '../../../src/compose/tesuji/engines/usi-process';
import { NARRATOR } from '../../../src/compose/tesuji/study/standards';

test('reads the last line that starts with the best move', () => {
  const output = [
    'info depth 1 score cp 20 pv 7g7f',
    'info depth 2 score cp -35 nodes 90 pv 7g7f 3c3d',
    'info depth 2 score cp -80 pv 2g2f',
    'bestmove 7g7f',
  ];

  expect(parseOpinion(output)).toEqual({ score: -35, line: ['7g7f', '3c3d'] });
});

test('reads being mated as the lowest score', () => {
  expect(parseOpinion(['info score mate -2 pv 5i5h', 'bestmove 5i5h']).score).toBe(-MATE_SCORE);
});

test('reads a resignation as no line, also when the engine prints it as one', () => {
  expect(parseOpinion(['info score cp -1148897 pv resign', 'bestmove resign']).line).toEqual([]);
});

test('counts an engine’s illegal choice as no choice', async () => {
  const referees = {
    naturalMoves: async () => [],
    search: async () => ({ score: 0, line: ['P*2d'] }),
  };

  expect(
    await bestMove(referees, NARRATOR, parseSfen('4k4/9/9/9/9/9/7P1/9/4K4 b P 1')),
  ).toBeUndefined();
});

test('says what to install when an engine is missing', async () => {
  await expect(startUsiProcess('no-such-engine', [])).rejects.toThrow(
    /Cannot start "no-such-engine".*Fairy-Stockfish and GPSShogi/,
  );
});
