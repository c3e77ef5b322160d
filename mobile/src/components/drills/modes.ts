import type { DrillMode } from '@atamakin/models';
import Timer from 'lucide-react-native/icons/timer';
import Zap from 'lucide-react-native/icons/zap';

export const MODE_LOOKS = {
  timeAttack: { icon: Timer, tone: 'cyan' },
  flash: { icon: Zap, tone: 'violet' },
} as const;

export function setupLink(mode: DrillMode, collectionId: string): string {
  return `/${mode === 'flash' ? 'flash' : 'time-attack'}/${collectionId}`;
}
