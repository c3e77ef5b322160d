import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from '@/components/ui/Gradient';

/** The frame of the signed-out screens: the gradient from edge to edge, clear of the keyboard. */
export function GradientScreen({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    // Android draws edge to edge and does not resize for the keyboard, so it pads as iOS does.
    <KeyboardAvoidingView behavior="padding" className="flex-1">
      <Gradient name="signature" />
      <View className="flex-1" style={{ paddingTop: insets.top }}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}
