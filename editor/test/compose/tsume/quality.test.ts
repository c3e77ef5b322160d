import { describe, expect, test } from 'vitest';
import { difficultyOf } from '../../../src/compose/tsume/analysis/difficulty';
import { charmOf, isGood } from '../../../src/compose/tsume/analysis/quality';
import { DECOY, EXCHANGE, HEAD_GOLD, ONE_GAP_DRAGON, study } from './problems';

describe('isGood', () => {
  test('accepts a sacrifice against two guards', () => {
    expect(isGood(DECOY.steps)).toBe(true);
  });

  test('asks neither a sacrifice nor guards of a mate in 1', () => {
    expect(isGood(HEAD_GOLD.steps)).toBe(true);
  });

  test.each([
    ['has no sacrifice', study('7k1/9/6pSp/9/9/9/9/9/9 b 2G 1', 'G*3b 2a1a G*2b')],
    ['only exchanges pieces', EXCHANGE],
    ['starts with a capture', study('7sk/6sp1/8G/5B3/9/9/9/9/9 b G 1', '4d2b+ 2a2b G*1b')],
    ['has one guard', study('7sk/9/8G/9/9/9/9/9/9 b BG 1', 'B*2b 2a2b G*1b')],
    ['offers fewer than four checks', study('7nk/7sl/9/9/9/9/9/9/9 b N 1', 'N*2c')],
    ['spreads over seven ranks', study('4k4/9/4P4/9/9/9/4L4/9/9 b G 1', 'G*5b')],
  ])('refuses a problem that %s', (_, { steps }) => {
    expect(isGood(steps)).toBe(false);
  });
});

test('a guard on its home square has more charm than one that no game would leave there', () => {
  const atHome = study('7nk/9/7G1/9/9/9/9/9/9 b G 1', 'G*1b');
  const astray = study('7+rk/9/7G1/9/9/9/9/9/9 b G 1', 'G*1b');

  expect(charmOf(atHome, [])).toBeGreaterThan(charmOf(astray, []));
});

test('a mate that rests on a pin is rated harder than a gold on the head', () => {
  expect(difficultyOf(ONE_GAP_DRAGON)).toBeGreaterThan(difficultyOf(HEAD_GOLD));
});
