import type { Square } from '@atamakin/shogi';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors, tones } from '@/configs/theme';
import type { Verdict } from '@/practice/solving/judge';
import { cornerOf, type Grid } from './grid';

const SIZE = 22;

interface Props {
  grid: Grid;
  square: Square;
  verdict: Verdict;
}

/** A tick or a cross on the corner of the square where the deciding move landed. */
export function VerdictBadge({ grid, square, verdict }: Props): ReactElement {
  const { x, y } = cornerOf(grid, square);
  const Icon = verdict === 'correct' ? Check : X;
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="absolute items-center justify-center rounded-full border-2 border-white"
      style={{
        left: x + grid.cellWidth - 0.6 * SIZE,
        top: y - 0.4 * SIZE,
        width: SIZE,
        height: SIZE,
        backgroundColor: tones[verdict].solid,
      }}
    >
      <Icon size={12} color={colors.white} strokeWidth={4} />
    </View>
  );
}
