import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseSfen, parseSquare, parseUsi, toSfen } from '@atamakin/shogi';
import { afterAll, describe, expect, test } from 'vitest';
import { randomFrom } from '../../../src/compose/random';
import { breed } from '../../../src/compose/tsume/search/breed';
import { refine } from '../../../src/compose/tsume/search/refine';
import { screen } from '../../../src/compose/tsume/search/screen';
import { search } from '../../../src/compose/tsume/search/search';
import { tsumeFlaws } from '../../../src/soundness';
import { DECOY, DEFLECTION, HEAD_GOLD, KNIGHT_MATE, PROMOTION, TAIL_GOLD } from './problems';

const draft = (sfen: string, moves: string) => ({
  start: parseSfen(sfen),
  line: moves.split(' ').map(parseUsi),
});

describe('screen', () => {
  test('says where the king escapes from a line that is not forced', () => {
    const { start, line } = draft(
      '9/7k1/5+P1p1/9/9/9/9/9/9 b BG2rb3g4s4n4l16p 1',
      'B*3a 2b3a G*3b',
    );

    expect(screen(start, line)).toEqual({ grade: 'notForced', troubles: [parseSquare('1b')] });
  });

  test('says where a second answer lands', () => {
    const { start, line } = draft('8k/9/7G1/9/9/9/9/9/9 b G2r2b2g4s4n4l18p 1', 'G*1b');

    expect(screen(start, line)).toEqual({ grade: 'secondAnswer', troubles: [parseSquare('2b')] });
  });
});

describe('refine', () => {
  test('takes off a needless piece', () => {
    const cluttered = draft('4k4/9/4P2p1/9/9/9/9/9/9 b G2r2b3g4s4n4l16p 1', 'G*5b');

    expect(refine(cluttered, randomFrom('prune'))?.start).toEqual(HEAD_GOLD.start);
  });

  test('stops a second answer', () => {
    const cooked = draft('8k/9/7G1/9/9/9/9/9/9 b G2r2b2g4s4n4l18p 1', 'G*1b');

    const { start } = refine(cooked, randomFrom('repair'))!;

    expect(tsumeFlaws({ sfen: toSfen(start), solution: ['G*1b'] })).toEqual([]);
  });
});

describe('a batch', () => {
  const batch = {
    name: 'a test',
    length: 3,
    attempts: 400,
    peers: [DECOY, DEFLECTION, TAIL_GOLD],
    shorter: [HEAD_GOLD, KNIGHT_MATE, PROMOTION],
    census: new Map(),
  };
  const found = breed(batch);

  test('finds problems of its length', () => {
    expect(new Set(found.map(({ solution }) => solution.length))).toEqual(new Set([3]));
  });

  test('finds only sound problems', () => {
    expect(found.flatMap((tsume) => tsumeFlaws(tsume))).toEqual([]);
  });

  test('finds the same problems every time', () => {
    expect(breed(batch)).toEqual(found);
  });
});

describe('search', () => {
  const folder = mkdtempSync(join(tmpdir(), 'atamakin-compose-'));
  const run = (file: string, options = {}) =>
    search({ seed: 1, rounds: 2, workers: 1, workPath: join(folder, file), ...options });
  const straightThrough = run('straight');
  afterAll(() => rmSync(folder, { recursive: true }));

  test('finds the same problems on more workers', async () => {
    expect(await run('parallel', { workers: 2 })).toEqual(await straightThrough);
  });

  test('finds other problems from another seed', async () => {
    expect(await run('reseeded', { seed: 2 })).not.toEqual(await straightThrough);
  });

  test('finds the same problems when it takes up a stopped run', async () => {
    await run('stopped', { rounds: 1 });

    expect(await run('stopped')).toEqual(await straightThrough);
  });

  test('does no finished batch again', async () => {
    await run('finished');
    const work = readFileSync(join(folder, 'finished'), 'utf8');

    await run('finished');

    expect(readFileSync(join(folder, 'finished'), 'utf8')).toBe(work);
  });
});
