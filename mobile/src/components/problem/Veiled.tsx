import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  when: boolean;
  className?: string;
  children: ReactNode;
}

/** Hides its children from sight, touch and screen readers. They keep their room, so nothing moves. */
export function Veiled({ when, className, children }: Props): ReactElement {
  return (
    <View
      aria-hidden={when}
      pointerEvents={when ? 'none' : 'auto'}
      className={className}
      style={{ opacity: when ? 0 : 1 }}
    >
      {children}
    </View>
  );
}
