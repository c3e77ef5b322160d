import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from '@/components/ui/Gradient';
import { Text } from '@/components/ui/Text';
import { FIXED_SPACE_FONT_SCALE } from '@/configs/theme';
import { BackButton } from './BackButton';

interface Props {
  title: string;
  /** Buttons or a count at the right of the header. */
  actions?: ReactNode;
  /** Exercises stand on the signature gradient, and all else on the plain page. */
  background?: 'page' | 'gradient';
  onBack?: () => void;
  children: ReactNode;
}

/** The frame of a pushed screen. Its content keeps clear of the bottom inset by itself. */
export function StackScreen({
  title,
  actions,
  background = 'page',
  onBack,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page">
      {background === 'gradient' && <Gradient name="signature" />}
      <View className="border-b border-line bg-white" style={{ paddingTop: insets.top }}>
        <View className="min-h-12 flex-row items-center gap-1 pl-1 pr-3">
          <BackButton onPress={onBack} />
          <Text
            role="heading"
            variant="button"
            color="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={FIXED_SPACE_FONT_SCALE}
            className="flex-1"
          >
            {title}
          </Text>
          {actions}
        </View>
      </View>
      {children}
    </View>
  );
}
