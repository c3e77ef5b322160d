import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { Tone } from '@/configs/theme';
import type { DailyOutcome } from '@/practice/daily/streak';

export const OUTCOME_LOOKS: Record<DailyOutcome, { icon: LucideIcon; tone: Tone }> = {
  solved: { icon: Check, tone: 'correct' },
  missed: { icon: X, tone: 'wrong' },
  open: { icon: Minus, tone: 'neutral' },
};
