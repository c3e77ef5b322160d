import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { tones, type Tone } from '@/configs/theme';
import { Text } from './Text';

interface Props {
  message: string;
  tone: Tone;
  icon?: LucideIcon;
}

/** The outcome of an action, shown in place and read out when it appears. */
export function Notice({ message, tone, icon: Icon = CircleAlert }: Props): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View
      accessible
      role="alert"
      className="flex-row items-center gap-2 rounded-row p-3"
      style={{ backgroundColor: tones[tone].tint }}
    >
      <Icon size={20} color={tones[tone].solid} />
      <Text variant="label" color={tone} className="flex-1">
        {message}
      </Text>
    </View>
  );
}
