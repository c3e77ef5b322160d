import { cva } from 'class-variance-authority';
import { clsx } from 'clsx';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { colors, FIXED_SPACE_FONT_SCALE, tones } from '@/configs/theme';
import { Text } from './Text';

const LEDGE = 5;

const faceClasses = cva('flex-row items-center justify-center gap-2 rounded-row', {
  variants: {
    variant: { primary: 'bg-primary', light: 'border border-edge bg-white', danger: 'bg-wrong' },
    size: { regular: 'min-h-14 px-4 py-2', compact: 'min-h-11 px-2 py-1' },
  },
});

const ledgeClasses = cva('absolute inset-x-0 bottom-0 rounded-row', {
  variants: { variant: { primary: 'bg-primaryLedge', light: 'bg-edge', danger: 'bg-wrongLedge' } },
});

interface Props {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'light' | 'danger';
  /** Compact buttons share a row, or sit beside the board. */
  size?: 'regular' | 'compact';
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

/** The app's button. It stands on a darker ledge and sinks onto it when pressed. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon: Icon,
  busy = false,
  disabled = false,
  className,
}: Props): ReactElement {
  const depth = useSharedValue(0);
  const sinking = useAnimatedStyle(() => ({ transform: [{ translateY: depth.get() }] }));
  const iconColor = variant === 'light' ? tones.primary.solid : colors.white;

  function press(): void {
    void impactAsync(ImpactFeedbackStyle.Light);
    onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={press}
      onPressIn={() => depth.set(withTiming(LEDGE, { duration: 100 }))}
      onPressOut={() => depth.set(withTiming(0, { duration: 150 }))}
      needsOffscreenAlphaCompositing={disabled}
      className={clsx(disabled ? 'opacity-50' : 'opacity-100', className)}
      style={{ paddingBottom: LEDGE }}
    >
      <View className={ledgeClasses({ variant })} style={{ top: LEDGE }} />
      <Animated.View style={[{ flexGrow: 1 }, sinking]}>
        <View className={faceClasses({ variant, size, className: 'grow' })}>
          {busy && <ActivityIndicator color={iconColor} />}
          {!busy && Icon && <Icon size={size === 'compact' ? 18 : 20} color={iconColor} />}
          <Text
            variant={size === 'compact' ? 'label' : 'button'}
            color={variant === 'light' ? 'primary' : 'white'}
            maxFontSizeMultiplier={size === 'compact' ? FIXED_SPACE_FONT_SCALE : undefined}
            className="shrink text-center"
          >
            {label}
          </Text>
        </View>
      </Animated.View>
    </Pressable>
  );
}
