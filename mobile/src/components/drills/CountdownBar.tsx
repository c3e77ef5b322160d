import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { tones } from '@/configs/theme';

function colorAt(shareLeft: number): string {
  'worklet';
  if (shareLeft > 0.3) return tones.correct.solid;
  return shareLeft > 0.1 ? tones.amber.solid : tones.wrong.solid;
}

interface Props {
  deadline: number;
  /** Turns from green to amber to red as the time runs out. */
  warns: boolean;
}

/** Empties on the UI thread, from when it is mounted until the deadline. Nothing renders for it. */
export function CountdownBar({ deadline, warns }: Props): ReactElement {
  const shareLeft = useSharedValue(1);
  const emptying = useAnimatedStyle(() => ({
    backgroundColor: warns ? colorAt(shareLeft.get()) : tones.violet.solid,
    transform: [{ scaleX: shareLeft.get() }],
  }));

  useEffect(() => {
    const duration = Math.max(0, deadline - performance.now());
    // The bar is a clock. Under reduced motion it would jump to empty, and so tell a lie.
    shareLeft.set(
      withTiming(0, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );
  }, [deadline, shareLeft]);

  return (
    <View aria-hidden className="h-2 overflow-hidden rounded-full bg-line">
      <Animated.View
        testID="countdown-bar"
        style={[{ flex: 1, transformOrigin: 'left' }, emptying]}
      />
    </View>
  );
}
