import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors, tones, type Tone } from '@/configs/theme';

interface Props {
  done: number;
  total: number;
  /** White is for a bar on a coloured card. */
  tone: Tone | 'white';
}

/** Hidden from screen readers: the text beside it gives the numbers. */
export function ProgressBar({ done, total, tone }: Props): ReactElement {
  const percent = total === 0 ? 0 : (100 * done) / total;
  const fill = tone === 'white' ? colors.white : tones[tone].solid;
  const track = tone === 'white' ? 'bg-white/25' : 'bg-line';
  return (
    <View aria-hidden className={`h-1.5 overflow-hidden rounded-full ${track}`}>
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, minWidth: done > 0 ? 6 : 0, backgroundColor: fill }}
      />
    </View>
  );
}
