import { describe, expect, test } from 'vitest';
import {
  createPosition,
  handOf,
  INITIAL_SFEN,
  isCheck,
  kingSquare,
  parseSfen,
  parseSquare,
  pieceAt,
  toSfen,
  withPiece,
  withRemainingPieces,
  withTurn,
} from '../src';
import { after } from './support/positions';

const TSUME = '8k/9/7+P1/9/9/9/9/9/9 b G 1';

describe('reading a position', () => {
  test('gives the same piece object before and after a move', () => {
    const before = pieceAt(parseSfen(INITIAL_SFEN), parseSquare('7g'));

    expect(pieceAt(after(INITIAL_SFEN, '7g7f'), parseSquare('7f'))).toBe(before);
  });

  test('lists only the roles that a hand holds', () => {
    expect(handOf(parseSfen(TSUME), 'sente')).toStrictEqual({ gold: 1 });
  });

  test('has no king square for an attacker without a king', () => {
    expect(kingSquare(parseSfen(TSUME), 'sente')).toBeUndefined();
  });

  test('has no king square after a king is captured in an illegal position', () => {
    expect(kingSquare(after('8k/8G/9/9/9/9/9/9/9 b - 1', '1b1a'), 'gote')).toBeUndefined();
  });

  test('follows a king that moves', () => {
    expect(kingSquare(after(INITIAL_SFEN, '5i4h'), 'sente')).toBe(parseSquare('4h'));
  });
});

describe('building a position', () => {
  test('places the given pieces and hands', () => {
    const position = createPosition({
      pieces: [
        { square: parseSquare('1a'), color: 'gote', role: 'king' },
        { square: parseSquare('2c'), color: 'sente', role: 'promotedPawn' },
      ],
      hands: { sente: { gold: 1 } },
    });

    expect(position).toEqual(parseSfen(TSUME));
  });

  test('gives the defender every piece that is not in play', () => {
    expect(toSfen(withRemainingPieces(parseSfen(TSUME)))).toBe(
      '8k/9/7+P1/9/9/9/9/9/9 b G2r2b3g4s4n4l17p 1',
    );
  });

  test('leaves the edited position as it was', () => {
    const position = parseSfen(TSUME);

    withPiece(position, parseSquare('2c'), undefined);

    expect(toSfen(position)).toBe(TSUME);
  });

  test('forgets a king that is taken off the board', () => {
    const position = withPiece(parseSfen(TSUME), parseSquare('1a'), undefined);

    expect(kingSquare(position, 'gote')).toBeUndefined();
  });

  test('judges check for the side that is handed the turn', () => {
    expect(isCheck(withTurn(parseSfen('8k/8G/9/9/9/9/9/9/9 b - 1'), 'gote'))).toBe(true);
  });
});
