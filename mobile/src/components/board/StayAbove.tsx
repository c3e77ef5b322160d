import type { ReactElement, ReactNode } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

const CLEARANCE = 6;
const SMALLEST_SCALE = 0.5;

interface Props {
  /** The top edge of a sheet, measured as `top` is. */
  edge?: SharedValue<number>;
  top: number;
  height: number;
  /** How much of that height, from the top, the sheet must not cover. */
  keptHeight: number;
  children: ReactNode;
}

/** As a sheet rises, its children move up and then shrink, to keep what matters in view. */
export function StayAbove({ edge, top, height, keptHeight, children }: Props): ReactElement {
  const yielding = useAnimatedStyle(() => {
    const floor = (edge?.get() ?? Infinity) - CLEARANCE;
    const scale = Math.max(SMALLEST_SCALE, Math.min(1, (floor - CLEARANCE) / keptHeight));
    const newTop = Math.min(top, Math.max(CLEARANCE, floor - scale * height));
    const lostAbove = ((1 - scale) * height) / 2;
    return { transform: [{ translateY: newTop - top - lostAbove }, { scale }] };
  });
  return <Animated.View style={yielding}>{children}</Animated.View>;
}
