import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tones, type Tone } from '@/configs/theme';
import { Text } from './Text';

interface Props {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone, icon: Icon }: Props): ReactElement {
  return (
    <View
      className="max-w-full shrink flex-row items-center gap-1 rounded-badge px-2 py-1"
      style={{ backgroundColor: tones[tone].tint }}
    >
      {Icon && <Icon size={13} color={tones[tone].solid} strokeWidth={2.5} />}
      <Text variant="badge" color={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
