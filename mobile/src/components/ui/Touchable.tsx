import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** Anything tappable that is not a ledge button: it fades while pressed. */
export function Touchable({ className, ...props }: PressableProps): ReactElement {
  return <Pressable role="button" className={clsx('active:opacity-70', className)} {...props} />;
}
