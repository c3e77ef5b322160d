import Check from 'lucide-react-native/icons/check';
import TimerOff from 'lucide-react-native/icons/timer-off';
import X from 'lucide-react-native/icons/x';

export const RESULT_LOOKS = {
  correct: { icon: Check, tone: 'correct' },
  wrong: { icon: X, tone: 'wrong' },
  timeout: { icon: TimerOff, tone: 'amber' },
  gaveUp: { icon: X, tone: 'neutral' },
} as const;
