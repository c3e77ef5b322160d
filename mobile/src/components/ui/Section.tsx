import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface Props {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: Props): ReactElement {
  return (
    <View className="gap-3">
      <Text role="heading" variant="section" color="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}
