import { parseSfen, parseSquare, parseUsi } from '@atamakin/shogi';
import { describe, expect, test } from 'vitest';
import { readTap } from '@/practice/solving/move-input';

/** Sente's silver on 5h is pinned by the rook on 5a. */
const position = parseSfen('4r3k/P8/7+R1/2S6/9/9/9/4S4/4K4 b NP 1');

function spot(name) {
  return name?.length === 2 ? parseSquare(name) : name;
}

const tap = (selected, tapped) =>
  readTap({ position, hidden: false }, spot(selected), spot(tapped));
const tapHidden = (selected, tapped) =>
  readTap({ position, hidden: true }, spot(selected), spot(tapped));

describe('on a board in view', () => {
  test('a tap selects an own piece', () => {
    expect(tap(undefined, '7d')).toEqual({ kind: 'select', origin: spot('7d') });
  });

  test.each(['5e', '1a'])('a first tap on %s selects nothing', (square) => {
    expect(tap(undefined, square)).toEqual({ kind: 'none' });
  });

  test('a second tap on the piece puts it down', () => {
    expect(tap('7d', '7d')).toEqual({ kind: 'none' });
  });

  test.each(['2c', 'knight'])('a tap on %s changes the selection', (other) => {
    expect(tap('7d', other)).toEqual({ kind: 'select', origin: spot(other) });
  });

  test('a hand piece and a square make a drop', () => {
    expect(tap('knight', '4e')).toEqual({ kind: 'play', move: parseUsi('N*4e') });
  });

  test('an optional promotion is asked about', () => {
    expect(tap('7d', '7c')).toEqual({ kind: 'askPromotion', move: parseUsi('7d7c') });
  });

  test('a forced promotion is automatic', () => {
    expect(tap('9b', '9a')).toEqual({ kind: 'play', move: parseUsi('9b9a+') });
  });

  test.each([
    ['pawn', '1b', 'pawnDropMate'],
    ['pawn', '9e', 'twoPawns'],
    ['knight', '4b', 'deadPiece'],
    ['knight', '5a', 'occupied'],
    ['5h', '4g', 'kingInCheck'],
    ['7d', '7b', 'unreachable'],
  ])('%s to %s is refused as %s', (origin, to, reason) => {
    expect(tap(origin, to)).toMatchObject({ kind: 'refuse', reason });
  });
});

describe('on a hidden board', () => {
  test.each(['7d', '5e', '1a', 'gold'])('%s can be selected, whatever is there', (origin) => {
    expect(tapHidden(undefined, origin)).toEqual({ kind: 'select', origin: spot(origin) });
  });

  test.each([
    ['an empty square', '4e', '4d'],
    ["the opponent's piece", '1a', '2a'],
    ['a piece not held', 'gold', '4d'],
    ['a pinned piece', '5h', '4g'],
    ['one own piece to another', '5h', '5i'],
  ])('a move from %s is refused with no rule named', (_, origin, to) => {
    expect(tapHidden(origin, to)).toEqual({ kind: 'refuse', reason: 'hidden', to: spot(to) });
  });
});
