import { describe, expect, test } from 'vitest';
import { motifsOf } from '../../../src/compose/tsume/analysis/motifs';
import * as problems from './problems';

describe('motifsOf', () => {
  test.each([
    ['headGold', problems.HEAD_GOLD],
    ['bellyGold', problems.BELLY_GOLD],
    ['tailGold', problems.TAIL_GOLD],
    ['knightMate', problems.KNIGHT_MATE],
    ['oneGapDragon', problems.ONE_GAP_DRAGON],
    ['promotion', problems.PROMOTION],
    ['pin', problems.PIN],
    ['sacrifice', problems.DECOY],
    ['decoy', problems.DECOY],
    ['deflection', problems.DEFLECTION],
    ['escapeBlock', problems.ESCAPE_BLOCK],
    ['clearance', problems.CLEARANCE],
    ['nonPromotion', problems.NON_PROMOTION],
    ['doubleCheck', problems.DOUBLE_CHECK],
    ['discoveredCheck', problems.DISCOVERED_CHECK],
    ['distantDrop', problems.DISTANT_DROP],
  ])('finds %s', (motif, study) => {
    expect(motifsOf(study)).toContain(motif);
  });

  test.each([
    ['decoy', 'a guard takes the sacrifice', problems.DEFLECTION],
    ['deflection', 'the king takes the sacrifice', problems.DECOY],
    ['escapeBlock', 'the captor lands on a square that was covered anyway', problems.DEFLECTION],
    ['clearance', 'the move that would be freed is never played', problems.NO_CLEARANCE],
    ['oneGapDragon', 'a bishop pins', problems.PIN],
    ['discoveredCheck', 'both pieces check', problems.DOUBLE_CHECK],
    ['doubleCheck', 'only the piece behind checks', problems.DISCOVERED_CHECK],
    ['nonPromotion', 'a silver moves outside the promotion zone', problems.ESCAPE_BLOCK],
    ['headGold', 'a silver stands on the head', problems.SUPPORTED_SILVER],
  ])('sees no %s when %s', (motif, _, study) => {
    expect(motifsOf(study)).not.toContain(motif);
  });

  test('calls a mate with no other technique a supported one', () => {
    expect(motifsOf(problems.SUPPORTED_SILVER)).toEqual(['foothold']);
  });

  test('puts the most telling technique first', () => {
    expect(motifsOf(problems.PIN)).toEqual(['pin', 'decoy', 'sacrifice', 'headGold']);
  });
});
