import { usePathname } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { colors, fontSizes, radii } from '@/configs/theme';
import { STORE_COMMANDS, type FakeBilling } from './fake-billing';

/** A chip over the Paywall. Each tap gives the fake store its next command. */
export function StoreControl({ billing }: { billing: FakeBilling }): ReactElement | null {
  const [index, setIndex] = useState(0);
  if (usePathname() !== '/paywall') return null;

  function giveNextCommand(): void {
    const next = (index + 1) % STORE_COMMANDS.length;
    billing.obey(STORE_COMMANDS[next]);
    setIndex(next);
  }

  return (
    <Pressable role="button" onPress={giveNextCommand} style={styles.chip}>
      <Text style={styles.label}>Fake store: {STORE_COMMANDS[index]}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + 8,
    right: 8,
    padding: 8,
    borderRadius: radii.badge,
    backgroundColor: colors.ink,
  },
  label: { color: colors.white, fontSize: fontSizes.badge.size },
});
