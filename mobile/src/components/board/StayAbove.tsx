import type { ReactElement, ReactNode } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

const CLEARANCE = 6;
const SMALLEST_SCALE = 0.5;

interface Props {
  /** The top edge of a sheet, measured as `top` is. */
  edge?: SharedValue<number>;
  top: number;
  height: number;
  children: ReactNode;
}

/** As a sheet rises, its children move up and then shrink, so that the sheet covers none of them. */
export function StayAbove({ edge, top, height, children }: Props): ReactElement {
  const yielding = useAnimatedStyle(() => {
    const floor = (edge?.get() ?? Infinity) - CLEARANCE;
    const scale = Math.max(SMALLEST_SCALE, Math.min(1, (floor - CLEARANCE) / height));
    const newTop = Math.min(top, Math.max(CLEARANCE, floor - scale * height));
    const lostAbove = ((1 - scale) * height) / 2;
    return { transform: [{ translateY: newTop - top - lostAbove }, { scale }] };
  });
  return <Animated.View style={yielding}>{children}</Animated.View>;
}
