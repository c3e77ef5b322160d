import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A screen's main actions, held above the bottom inset. */
export function Footer({ className, children }: ViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className={clsx('gap-2 px-4 pt-3', className)}
      style={{ paddingBottom: insets.bottom + 12 }}
    >
      {children}
    </View>
  );
}
