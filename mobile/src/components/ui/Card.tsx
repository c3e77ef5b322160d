import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View, type PressableProps, type ViewProps } from 'react-native';
import { Touchable } from './Touchable';

const CARD = 'rounded-card border border-line bg-white p-4';

export function Card({ className, ...props }: ViewProps): ReactElement {
  return <View className={clsx(CARD, className)} {...props} />;
}

export function TouchableCard({ className, ...props }: PressableProps): ReactElement {
  return <Touchable className={clsx(CARD, className)} {...props} />;
}
