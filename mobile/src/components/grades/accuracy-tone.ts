import type { Tone } from '@/configs/theme';

export function accuracyTone(percent: number): Tone {
  if (percent >= 80) return 'correct';
  return percent >= 50 ? 'amber' : 'wrong';
}
