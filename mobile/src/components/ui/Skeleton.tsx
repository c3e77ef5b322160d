import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

interface Props {
  /** The height of each block, top to bottom. */
  heights: number[];
}

export function Skeleton({ heights }: Props): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulsing = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.3, { duration: 1000 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={pulsing}>
      <View className="gap-3">
        {heights.map((height, index) => (
          <View key={index} className="rounded-card bg-line" style={{ height }} />
        ))}
      </View>
    </Animated.View>
  );
}
