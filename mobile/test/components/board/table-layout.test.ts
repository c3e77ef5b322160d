import { HAND_ROLES, parseSfen, parseSquare, SQUARES } from '@atamakin/shogi';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { centreOf, cornerOf, rowsInPlay } from '@/components/board/grid';
import { layOutTable, placeCard, spotAt } from '@/components/board/table-layout';

/** What a 360 × 640 phone leaves between the instruction and the buttons. */
const SMALL_PHONE = { width: 360, height: 456 };
const layout = layOutTable(SMALL_PHONE, 'sente');
const card = { width: 264, height: 186, distance: 40 };
const spaces = fc.record({
  width: fc.integer({ min: 320, max: 800 }),
  height: fc.integer({ min: 300, max: 1100 }),
});
const sides = fc.constantFrom('sente', 'gote');

describe('on a small phone', () => {
  test('the board takes the full width', () => {
    expect(9 * layout.grid.cellWidth + 2 * layout.grid.margin).toBe(360);
  });

  test('a hand piece is large enough for a thumb', () => {
    expect(Math.min(layout.slotWidth, layout.standHeight)).toBeGreaterThanOrEqual(44);
  });

  test.each(['1a', '9a', '1i', '9i'])('a card beside %s stays on the screen', (name) => {
    const { left, width } = placeCard(layout, parseSquare(name), card);

    expect(Math.min(left, 360 - left - width)).toBeGreaterThanOrEqual(0);
  });

  test('a card below the middle row ends within the table', () => {
    const { top } = placeCard(layout, parseSquare('5e'), card);

    expect(top + card.height).toBeLessThanOrEqual(layout.height);
  });

  test('a card leaves the tapped square uncovered', () => {
    const square = parseSquare('5c');

    const { top } = placeCard(layout, square, card);

    expect(top).toBeGreaterThan(cornerOf(layout.grid, square).y + layout.grid.cellHeight);
  });
});

test('the table fits any space', () => {
  const property = fc.property(spaces, (space) => {
    expect(layOutTable(space, 'sente').height).toBeLessThanOrEqual(space.height);
  });
  fc.assert(property, { seed: 20270107 });
});

test("a touch on a square's centre finds that square, from either side", () => {
  const property = fc.property(
    spaces,
    sides,
    fc.constantFrom(...SQUARES),
    (space, bottom, square) => {
      const table = layOutTable(space, bottom);

      expect(spotAt(table, HAND_ROLES, centreOf(table.grid, square))).toBe(square);
    },
  );
  fc.assert(property, { seed: 20270107 });
});

test.each([
  ['8k/9/7+R1/9/9/9/9/9/9 b G 1', 'sente', 4],
  ['9/9/9/9/9/9/1+r7/9/K8 w g 1', 'gote', 4],
  ['4k4/9/9/9/9/9/9/9/4K4 b G 1', 'sente', 9],
])('in %s, %s has %i rows in play', (sfen, bottom, rows) => {
  expect(rowsInPlay([parseSfen(sfen)], bottom)).toBe(rows);
});

test('gote sees 1i at the top left', () => {
  const { grid } = layOutTable(SMALL_PHONE, 'gote');

  expect(cornerOf(grid, parseSquare('1i'))).toEqual(grid.corner);
});

test("a touch on the opponent's stand finds nothing", () => {
  expect(spotAt(layout, HAND_ROLES, { x: 60, y: 20 })).toBeUndefined();
});
