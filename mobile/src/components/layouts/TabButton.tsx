import type { LucideIcon } from 'lucide-react-native';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, tones, type Tone } from '@/configs/theme';

const JUMP = 16;

interface Props {
  icon: LucideIcon;
  tone: Tone;
  label: string;
  selected: boolean;
  onPress: () => void;
}

/** When selected, its icon jumps out of the bar on a coloured tile. */
export function TabButton({ icon: Icon, tone, label, selected, onPress }: Props): ReactElement {
  const lift = useSharedValue(selected ? 1 : 0);
  const tilt = useSharedValue(0);
  const jumping = useAnimatedStyle(() => ({
    transform: [
      { translateY: -JUMP * lift.get() },
      { scale: 1 + 0.2 * lift.get() },
      { rotate: `${tilt.get()}deg` },
    ],
  }));

  useEffect(() => {
    lift.set(withSpring(selected ? 1 : 0, { stiffness: 266, damping: 22, mass: 1 }));
    if (selected) {
      tilt.set(withSequence(withTiming(10, { duration: 200 }), withTiming(0, { duration: 200 })));
    }
  }, [selected, lift, tilt]);

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={selected}
      onPress={onPress}
      className="flex-1 items-center"
    >
      <Animated.View style={jumping}>
        <View
          className="h-11 w-11 items-center justify-center rounded-card"
          style={{ backgroundColor: selected ? tones[tone].solid : colors.white }}
        >
          <Icon size={24} strokeWidth={2.2} color={selected ? colors.white : colors.muted} />
        </View>
      </Animated.View>
      <Text
        variant="tab"
        color={selected ? tone : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        className="-mt-1"
      >
        {label}
      </Text>
    </Touchable>
  );
}
