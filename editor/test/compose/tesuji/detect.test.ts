import { parseSfen, parseSquare, parseUsi } from '@atamakin/shogi';
import { expect, test } from 'vitest';
import { detectTechnique, playOf, sceneAfter } from '../../../src/compose/tesuji/techniques/detect';

const detect = (sfen: string, move: string) =>
  detectTechnique(playOf({ position: parseSfen(sfen) }, parseUsi(move)));

test.each([
  ['silverFork', '1k7/4r1g2/9/9/9/9/9/9/1K7 b S 1', 'S*4a'],
  ['knightFork', '1k7/4g1g2/9/9/9/9/9/9/4K4 b N 1', 'N*4d'],
  ['bishopFork', '8k/1r7/9/5s3/9/9/9/9/4K4 b B 1', 'B*7a'],
  ['kingRookFork', '6k2/1r7/9/9/9/9/9/9/4K4 b B 1', 'B*6d'],
  ['crossRook', '4k2n1/9/9/9/3s3p1/9/9/7R1/4K4 b - 1', '2h2e'],
  ['lanceSkewer', '1k7/6r2/6b2/9/9/9/9/9/4K4 b L 1', 'L*3f'],
  ['pin', '9/1k7/9/3r5/9/9/9/9/4K4 b B 1', 'B*4f'],
  ['strikingPawn', '1k7/4g4/9/9/9/9/9/9/4K4 b P 1', 'P*5c'],
  ['focalPawn', '4k2n1/6gb1/9/9/9/9/9/7R1/4K4 b P 1', 'P*3c'],
  ['danglingPawn', '4k4/6g2/9/9/9/9/9/7R1/4K4 b P 1', 'P*2d'],
  ['numbersAttack', '4k4/6g2/7p1/7P1/9/9/9/7R1/4K4 b - 1', '2d2c+'],
])('names a %s', (motif, sfen, move) => {
  expect(detect(sfen, move)?.motif).toBe(motif);
});

test.each([
  ['a fork that a pawn takes', '1k7/4g1g2/5p3/9/9/9/9/9/4K4 b N 1', 'N*4d'],
  ['a bishop’s attack on a rook and a guarded silver', '8k/1r7/5p3/5s3/9/9/9/9/4K4 b B 1', 'B*7a'],
  ['a lance with only a pawn behind its target', '1k7/6p2/6b2/9/9/9/9/9/4K4 b L 1', 'L*3f'],
  ['a dangling pawn with nothing behind it', '4k4/6g2/9/9/9/9/9/9/4K4 b P 1', 'P*2d'],
  [
    'an attack with as many defenders as attackers',
    '4k4/6gs1/7p1/7P1/9/9/9/7R1/4K4 b - 1',
    '2d2c+',
  ],
  ['a pawn dropped on a pawn with no sacrifice before', '4k4/9/9/7p1/9/9/9/9/4K4 b P 1', 'P*2e'],
])('finds no technique in %s', (_, sfen, move) => {
  expect(detect(sfen, move)).toBeUndefined();
});

test('names a joining pawn after a pawn has taken a pawn', () => {
  const scene = sceneAfter(parseSfen('4k4/9/7p1/7P1/9/9/9/7R1/4K4 w P 1'), parseUsi('2c2d'));

  expect(detectTechnique(playOf(scene, parseUsi('P*2e')))?.motif).toBe('joiningPawn');
});

test('counts a rook behind a lance as an attacker', () => {
  expect(detect('4k4/6g2/7p1/9/9/9/9/7R1/4K4 b L 1', 'L*2f')).toMatchObject({
    square: parseSquare('2c'),
    attackers: 2,
    defenders: 1,
  });
});
