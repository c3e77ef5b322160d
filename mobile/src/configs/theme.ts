/** Every colour and size. tailwind.config.js turns them into class names. */

export const colors = {
  transparent: 'transparent',
  white: '#FFFFFF',
  black: '#000000',
  page: '#F8FAFC',
  well: '#F3F4F6',
  line: '#E5E7EB',
  edge: '#D1D5DB',
  heading: '#111827',
  ink: '#1F2937',
  muted: '#6B7280',
  primaryLedge: '#325B5D',
  wrongLedge: '#7F1D1D',
} as const;

/** Each `solid` has a contrast of at least 4.5:1 with white and with its own `tint`. */
export const tones = {
  primary: { solid: '#41777A', tint: '#EEF7F6' },
  neutral: { solid: '#4B5563', tint: '#F3F4F6' },
  blue: { solid: '#2563EB', tint: '#EFF6FF' },
  cyan: { solid: '#0E7490', tint: '#E3F9FC' },
  violet: { solid: '#7C3AED', tint: '#F1EDFE' },
  amber: { solid: '#996206', tint: '#FEF3C7' },
  streak: { solid: '#B94F05', tint: '#FFF7ED' },
  info: { solid: '#0369A1', tint: '#E0F2FE' },
  correct: { solid: '#15803D', tint: '#DCFCE7' },
  wrong: { solid: '#B91C1C', tint: '#FEE2E2' },
  noted: { solid: '#4338CA', tint: '#E0E7FF' },
} as const;
export type Tone = keyof typeof tones;

export const gradients = {
  /** Text on it is `ink` or `heading`: white and `muted` are too faint. */
  signature: ['#79B4C4', '#85C3C3', '#9BC7B9'],
  primary: [tones.primary.solid, colors.primaryLedge],
  premium: [tones.amber.solid, '#754B05'],
} as const;

export const fontSizes = {
  display: { size: 42, line: 48 },
  title: { size: 28, line: 36 },
  section: { size: 20, line: 28 },
  body: { size: 16, line: 24 },
  small: { size: 14, line: 20 },
  tab: { size: 13, line: 18 },
  badge: { size: 12, line: 16 },
} as const;

export const radii = { badge: 8, row: 12, card: 16, sheet: 20, feature: 24 } as const;

export const sizes = { gutter: 16, touchTarget: 44 } as const;

/** Text in bars and cells of a fixed size grows this far. All other text follows the phone. */
export const FIXED_SPACE_FONT_SCALE = 1.3;
