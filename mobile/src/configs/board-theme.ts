/** The colours and timings of the board. All others are in theme.ts. */

export const woodColors = {
  /** Kaya, from the left edge to the right. */
  kaya: ['#E2B261', '#EDC67C', '#E8BD70', '#EFCA83', '#E1B05F'],
  grain: '#A8691F',
  line: '#4A2F10',
  coordinate: '#4A2F10',
  stand: '#80552D',
  standSide: '#5E3C1C',
} as const;

export const pieceColors = {
  face: '#FDF0CD',
  bevel: '#FFFBEE',
  side: '#B98A45',
  outline: '#6B4718',
  ink: '#1C1309',
  promotedInk: '#B3170F',
} as const;

/** A letter reads upright on either side's piece, so the opponent's lettered pieces are tinted. */
export const tintedPieceColors = {
  ...pieceColors,
  face: '#CFE3E6',
  bevel: '#EEF7F8',
  side: '#6F9499',
  outline: '#2C4C50',
} as const;

export const markColors = {
  selected: 'rgba(45, 160, 160, 0.55)',
  selectedEdge: '#17595C',
  target: 'rgba(23, 89, 92, 0.7)',
  capture: 'rgba(45, 160, 160, 0.3)',
  lastFrom: 'rgba(214, 106, 20, 0.22)',
  lastTo: 'rgba(214, 106, 20, 0.5)',
  check: 'rgba(220, 38, 38, 0.6)',
  hint: 'rgba(124, 58, 237, 0.35)',
  hintEdge: '#6D28D9',
  pressed: 'rgba(74, 47, 16, 0.16)',
  aim: 'rgba(23, 89, 92, 0.25)',
  selectedInHand: '#8FD6D2',
  hintInHand: '#C4B5FD',
} as const;

export const boardTimings = {
  slideMs: 150,
  /** Long enough to see one's own move land before the opponent answers. */
  replyMs: 350,
  refusalMs: 3000,
} as const;

/** The font's PostScript name, by which both platforms find it from SVG text. */
export const PIECE_FONT = 'NotoSerifCJKjp-Bold';
