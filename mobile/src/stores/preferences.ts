import type { DrillOrder } from '@atamakin/models';

export type PieceStyle = 'kanji' | 'letters';

/** A user's choices that stay on this phone. The settings that follow them are in `useSettings`. */
export interface Preferences {
  pieceStyle: PieceStyle;
  /** Open the next problem after a correct answer, without the Result sheet. */
  autoAdvance: boolean;
  introSeen: boolean;
  timeAttack: { answerSec: number; order: DrillOrder; count: number | 'all' };
  flash: { displaySec: number; answerSec: number };
}

export const DEFAULT_PREFERENCES: Preferences = {
  pieceStyle: 'kanji',
  autoAdvance: false,
  introSeen: false,
  timeAttack: { answerSec: 30, order: 'sequential', count: 10 },
  flash: { displaySec: 3, answerSec: 10 },
};
