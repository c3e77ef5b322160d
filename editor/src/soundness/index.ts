export type { Flaw, FlawKind, Severity } from './flaw';
export { legalityFlaw } from './replay-flaws';
export { shapeKey } from './shape';
export { tsumeFlaws, type Tsume } from './tsume-flaws';
