export { isLegalMove, whyIllegalMove, whyIllegalPosition } from './legality';
export type { IllegalMoveReason, IllegalPositionReason } from './legality';
export * from './move';
export * from './movement';
export * from './notation';
export * from './piece';
export {
  createPosition,
  handCount,
  handOf,
  kingSquare,
  pieceAt,
  placedPieces,
  remainingPieces,
  withHandCount,
  withPiece,
  withRemainingPieces,
  withTurn,
} from './position';
export type { Hand, PlacedPiece, Position, Setup } from './position';
export * from './rules';
export * from './sfen';
export * from './solver/attack';
export * from './solver/defence';
export * from './solver/explain';
export { DEFAULT_NODE_BUDGET, MAX_MATE_LENGTH } from './solver/run-search';
export type { SearchOptions } from './solver/run-search';
export { fileOf, isOnBoard, parseSquare, rankOf, squareAt, squareName, SQUARES } from './square';
export type { Square } from './square';
export { stepsOf, type Step } from './steps';
export * from './usi';
