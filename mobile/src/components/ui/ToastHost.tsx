import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import type { Tone } from '@/configs/theme';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  tone: Tone;
  message?: string;
}

function ToastCard({ icon, tone, message }: Props): ReactElement {
  return (
    <View className="w-[92%] flex-row items-center gap-3 rounded-card border border-edge bg-white p-3">
      <IconDisc icon={icon} tone={tone} size={42} />
      <Text variant="label" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

const cards: ToastConfig = {
  success: ({ text1 }) => <ToastCard icon={Check} tone="correct" message={text1} />,
  error: ({ text1 }) => <ToastCard icon={CircleAlert} tone="wrong" message={text1} />,
  info: ({ text1 }) => <ToastCard icon={Info} tone="info" message={text1} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={cards} topOffset={insets.top + 8} visibilityTime={3000} />;
}
