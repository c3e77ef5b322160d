import { describe, expect, test } from 'vitest';
import type { Study } from '../../../src/compose/tsume/analysis/study';
import { THEMES } from '../../../src/compose/tsume/analysis/themes';
import { arrange } from '../../../src/compose/tsume/selection/arrange';
import { candidateOf, type Candidate } from '../../../src/compose/tsume/selection/candidate';
import { CATALOGUE, type Brief } from '../../../src/compose/tsume/selection/catalogue';
import { select } from '../../../src/compose/tsume/selection/select';
import {
  CLEARANCE,
  DECOY,
  DEFLECTION,
  EXCHANGE,
  HEAD_GOLD,
  PIN,
  study,
  TAIL_GOLD,
} from './problems';

const candidate = (problem: Study, fields: Partial<Candidate> = {}) => ({
  ...candidateOf(problem),
  charm: 3,
  traits: [],
  ...fields,
});
const asking = (wishes: Partial<Brief>, published: Study[] = []) => ({
  brief: { ...CATALOGUE[0], ...wishes },
  problems: published.map(candidateOf),
});
const studiesOf = (problems: Candidate[]) => problems.map((problem) => problem.study);

describe('select', () => {
  test('prefers the more charming problem', () => {
    const candidates = [candidate(DECOY, { charm: 1 }), candidate(PIN, { charm: 5 })];

    const [{ problems }] = select([asking({ counts: { 3: 1 } })], candidates);

    expect(studiesOf(problems)).toEqual([PIN]);
  });

  test('prefers the harder problem for a collection that leans that way', () => {
    const easy = candidate(DECOY, { charm: 3, difficulty: 20 });
    const hard = candidate(PIN, { charm: 3, difficulty: 30 });

    const [{ problems }] = select([asking({ counts: { 3: 1 }, leaning: 1 })], [easy, hard]);

    expect(problems).toEqual([hard]);
  });

  test('takes only problems that suit the theme', () => {
    const golds = asking({ counts: { 3: 2 }, theme: THEMES.gold });

    const [{ problems }] = select([golds], [DECOY, TAIL_GOLD].map(candidateOf));

    expect(studiesOf(problems)).toEqual([TAIL_GOLD]);
  });

  test('stays short rather than take a dull problem', () => {
    const [{ problems }] = select([asking({ counts: { 5: 1 } })], [candidate(EXCHANGE)]);

    expect(problems).toEqual([]);
  });

  test('stays short rather than take a charmless problem', () => {
    const [{ problems }] = select(
      [asking({ counts: { 3: 1 } })],
      [candidate(DECOY, { charm: -2 })],
    );

    expect(problems).toEqual([]);
  });

  test('keeps a published problem, however charming a new one is', () => {
    const [{ problems }] = select(
      [asking({ counts: { 3: 1 } }, [DECOY])],
      [candidate(PIN, { charm: 99 })],
    );

    expect(studiesOf(problems)).toEqual([DECOY]);
  });

  test('takes a three-move line twice at most', () => {
    const sameLine = ['9/7kl/5+P1l1', '9/7ks/5G1n1', '9/7kg/5S1s1'].map((ranks) =>
      candidate(study(`${ranks}/9/9/9/9/9/9 b BG 1`, 'B*3a 2b3a G*3b')),
    );

    const [{ problems }] = select([asking({ counts: { 3: 3 } })], sameLine);

    expect(problems).toHaveLength(2);
  });

  test('shares the best problems between collections', () => {
    const volume = () => asking({ counts: { 3: 2 } });
    const candidates = [DECOY, PIN, DEFLECTION, CLEARANCE].map((problem, charm) =>
      candidate(problem, { charm, difficulty: charm }),
    );

    const volumes = select([volume(), volume()], candidates);

    expect(volumes.map(({ problems }) => problems.map(({ charm }) => charm))).toEqual([
      [1, 3],
      [0, 2],
    ]);
  });

  test.each([
    ['itself', DECOY],
    ['its mirror image', study('9/pk7/1p1+P5/9/9/9/9/9/9 b BG2rb3g4s4n4l15p 1', 'B*7a 8b7a G*7b')],
    [
      'its squares played with other pieces',
      study('9/7kp/5G1p1/9/9/9/9/9/9 b GS 1', 'S*3a 2b3a G*3b'),
    ],
    [
      'its diagram with one piece changed',
      study('9/7kp/5+P1p1/9/9/9/9/9/9 b RG 1', 'R*2a 2b2a G*3b'),
    ],
    [
      'two moves put before it',
      study('8k/8p/5+P1p1/9/9/9/9/9/9 b BGS2rb3g3s4n4l15p 1', 'S*2b 1a2b B*3a 2b3a G*3b'),
    ],
  ])("counts as a problem's near-copy %s", (_, copy) => {
    const collections = [asking({ counts: { 3: 1 } }, [DECOY]), asking({ counts: { 3: 1, 5: 1 } })];

    const [, { problems }] = select(collections, [candidate(copy)]);

    expect(problems).toEqual([]);
  });
});

describe('arrange', () => {
  test('climbs from easy to hard', () => {
    const rest = [candidate(PIN, { difficulty: 30 }), candidate(DECOY, { difficulty: 20 })];

    expect(studiesOf(arrange([], rest))).toEqual([DECOY, PIN]);
  });

  test('puts a shorter mate before an easier one', () => {
    const rest = [candidate(DECOY, { difficulty: 10 }), candidate(HEAD_GOLD, { difficulty: 20 })];

    expect(studiesOf(arrange([], rest))).toEqual([HEAD_GOLD, DECOY]);
  });

  test('leaves the opening in front', () => {
    const order = arrange(
      [candidate(PIN, { difficulty: 30 })],
      [candidate(DECOY, { difficulty: 20 })],
    );

    expect(studiesOf(order)).toEqual([PIN, DECOY]);
  });

  test('keeps two problems with one ending apart', () => {
    const rest = [
      candidate(DECOY, { difficulty: 1, ending: 'rare' }),
      candidate(PIN, { difficulty: 2, ending: 'common' }),
      candidate(CLEARANCE, { difficulty: 3, ending: 'common' }),
    ];

    expect(arrange([], rest).map(({ ending }) => ending)).toEqual(['common', 'rare', 'common']);
  });
});
