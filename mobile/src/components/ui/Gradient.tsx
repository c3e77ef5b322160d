import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { gradients } from '@/configs/theme';

interface Props {
  name: keyof typeof gradients;
  horizontal?: boolean;
}

/** Fills its parent, behind the siblings that follow it. */
export function Gradient({ name, horizontal = false }: Props): ReactElement {
  return (
    <LinearGradient
      colors={gradients[name]}
      start={{ x: 0, y: 0 }}
      end={horizontal ? { x: 1, y: 0 } : { x: 0, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
