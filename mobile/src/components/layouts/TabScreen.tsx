import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from '@/components/ui/Gradient';
import { Text } from '@/components/ui/Text';
import { FIXED_SPACE_FONT_SCALE, sizes } from '@/configs/theme';

/** Padding for a tab's scrolling content. Its foot clears the tile that jumps out of the bar. */
export const TAB_CONTENT_PADDING = { padding: sizes.gutter, paddingBottom: 2 * sizes.gutter };

interface Props {
  title: string;
  /** Buttons at the right of the header strip. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of a tab: a gradient header strip above the page. */
export function TabScreen({ title, actions, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page">
      <View style={{ paddingTop: insets.top }}>
        <Gradient name="signature" horizontal />
        <View className="min-h-16 flex-row items-center gap-2 px-4 py-2">
          <Text
            role="heading"
            variant="title"
            color="heading"
            numberOfLines={1}
            adjustsFontSizeToFit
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
