import Color from 'color';
import { describe, expect, test } from 'vitest';
import { colors, gradients, tones } from '@/configs/theme';

function contrast(text, ground) {
  return Color(text).contrast(Color(ground));
}

describe('text has a contrast of 4.5:1', () => {
  test.each(Object.entries(tones))('in the %s tone on its tint', (_, { solid, tint }) => {
    expect(contrast(solid, tint)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.entries(tones))('in the %s tone on the page', (_, { solid }) => {
    expect(contrast(solid, colors.page)).toBeGreaterThanOrEqual(4.5);
  });

  test('in the muted colour on the page', () => {
    expect(contrast(colors.muted, colors.page)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(gradients.signature)('in ink on the signature gradient at %s', (stop) => {
    expect(contrast(colors.ink, stop)).toBeGreaterThanOrEqual(4.5);
  });

  test.each([...gradients.primary, ...gradients.premium])('in white on a card at %s', (stop) => {
    expect(contrast(colors.white, stop)).toBeGreaterThanOrEqual(4.5);
  });
});
