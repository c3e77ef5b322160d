import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '@/configs/theme';

/** The scrolling content of a pushed screen, with gutters and the bottom inset. */
export function ScrollBody({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: 1,
        gap: sizes.gutter,
        padding: sizes.gutter,
        paddingBottom: insets.bottom + sizes.gutter,
      }}
    >
      {children}
    </ScrollView>
  );
}
