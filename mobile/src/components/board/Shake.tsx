import { useEffect, type ReactElement, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const SWINGS = [10, -10, 10, 0];
const SWING_MS = 50;

interface Props {
  /** Each new value shakes the children once, unless the phone asks for reduced motion. */
  cause?: object;
  children: ReactNode;
}

export function Shake({ cause, children }: Props): ReactElement {
  const offset = useSharedValue(0);
  const shaking = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (!cause) return;
    offset.set(withSequence(...SWINGS.map((swing) => withTiming(swing, { duration: SWING_MS }))));
  }, [cause, offset]);

  return <Animated.View style={shaking}>{children}</Animated.View>;
}
