import type { DrillMode, DrillOrder } from '@atamakin/models';

export const TIME_ATTACK_CHOICES = {
  answerSec: [10, 20, 30, 60],
  order: ['sequential', 'random', 'unsolvedFirst'],
  count: [10, 20, 'all'],
} as const;

export const FLASH_CHOICES = { displaySec: [1, 2, 3, 5], answerSec: [5, 10, 15] } as const;

export const FLASH_DRAW = { order: 'random', count: 10 } as const;

export interface DrillSetup {
  mode: DrillMode;
  order: DrillOrder;
  count: number | 'all';
  answerSec: number;
  /** How long Flash shows the position before it hides it. Null in Time attack. */
  displaySec: number | null;
}
