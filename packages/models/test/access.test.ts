import { describe, expect, test } from 'vitest';
import { isEntitled, mayOpen, type Entitlement, type Gate } from '../src';

describe('mayOpen', () => {
  const open: Gate[] = [
    { kind: 'problem', premium: true, number: 5 },
    { kind: 'problem', premium: false, number: 6 },
    { kind: 'drill', premium: false },
    { kind: 'column', premium: false },
  ];
  const locked: Gate[] = [
    { kind: 'problem', premium: true, number: 6 },
    { kind: 'drill', premium: true },
    { kind: 'column', premium: true },
  ];

  test.each(open)('lets a free user open %j', (gate) => {
    expect(mayOpen(gate, false)).toBe(true);
  });

  test.each(locked)('keeps a free user from %j', (gate) => {
    expect(mayOpen(gate, false)).toBe(false);
  });

  test.each(locked)('lets a subscriber open %j', (gate) => {
    expect(mayOpen(gate, true)).toBe(true);
  });
});

describe('isEntitled', () => {
  const now = new Date('2030-01-01T00:00:00.000Z');

  test.each([
    [true, { active: true, expiresAt: '2030-01-01T00:00:00.001Z' }],
    [false, { active: true, expiresAt: '2030-01-01T00:00:00.000Z' }],
    [false, { active: false, expiresAt: '2031-01-01T00:00:00.000Z' }],
    [false, null],
  ])('is %s for %j', (expected, entitlement) => {
    expect(isEntitled(entitlement as Entitlement | null, now)).toBe(expected);
  });
});
