import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Compact buttons at the foot of the board. It is tighter than `Footer`, to spare the board. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-row gap-2 px-4 pt-1" style={{ paddingBottom: insets.bottom + 6 }}>
      {children}
    </View>
  );
}
