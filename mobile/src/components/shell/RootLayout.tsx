import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PIECE_FONTS } from '@/components/board/fonts';
import { ToastHost } from '@/components/ui/ToastHost';
import { colors } from '@/configs/theme';
import { useAccount } from '@/hooks/useAccount';
import { PlainStack } from './PlainStack';

const navigationTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page },
};

/** Holds the splash until the fonts and the stored sign-in have loaded, then gates on sign-in. */
export function RootLayout(): ReactElement | null {
  const { status } = useAccount();
  const [fontsLoaded, fontsError] = useFonts(PIECE_FONTS);
  const ready = status !== 'starting' && (fontsLoaded || fontsError !== null);

  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  if (!ready) return null;
  return (
    <GestureHandlerRootView>
      <ThemeProvider value={navigationTheme}>
        <BottomSheetModalProvider>
          <PlainStack>
            <Stack.Protected guard={status === 'signedIn'}>
              <Stack.Screen name="(app)" />
            </Stack.Protected>
            <Stack.Protected guard={status === 'signedOut'}>
              <Stack.Screen name="(auth)" />
            </Stack.Protected>
          </PlainStack>
        </BottomSheetModalProvider>
      </ThemeProvider>
      <ToastHost />
      <StatusBar style="dark" />
    </GestureHandlerRootView>
  );
}
