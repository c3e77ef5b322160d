import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** A stack whose screens draw their own headers. */
export function PlainStack({ children }: { children?: ReactNode }): ReactElement {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return <Stack screenOptions={{ headerShown: false, animation }}>{children}</Stack>;
}
