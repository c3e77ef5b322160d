import { describe, expect, test } from 'vitest';
import { explainWrongMove, parseSfen, parseUsi } from '../../src';
import { DISTANT_BLOCK, FUTILE_BLOCK, LANCE_DROPS } from '../support/problems';

const explain = (sfen, usi, ...limits) =>
  explainWrongMove(parseSfen(sfen), parseUsi(usi), ...limits);

describe('explainWrongMove', () => {
  test('says that a quiet move is not a check', () => {
    expect(explain(LANCE_DROPS, 'L*5e', 3)).toEqual({ kind: 'notCheck' });
  });

  test('shows the king taking an unguarded piece', () => {
    expect(explain(LANCE_DROPS, '2c2b', 3)).toEqual({ kind: 'escapes', reply: parseUsi('1a2b') });
  });

  test('shows a distant block when nothing else defends', () => {
    expect(explain(DISTANT_BLOCK, '7g7e', 1)).toEqual({ kind: 'escapes', reply: parseUsi('P*5e') });
  });

  test('gives the line of a move that also mates in time', () => {
    expect(explain(LANCE_DROPS, 'L*1d', 3)).toEqual({
      kind: 'alsoMates',
      line: ['L*1d', '1a2a', '1d1b+'].map(parseUsi),
    });
  });

  test('does not offer a futile interposition as an escape', () => {
    expect(explain(FUTILE_BLOCK, 'R*3b', 1).kind).toBe('alsoMates');
  });

  test('answers unknown when its nodes run out', () => {
    expect(explain(LANCE_DROPS, 'L*1d', 3, 1)).toEqual({ kind: 'unknown' });
  });
});
