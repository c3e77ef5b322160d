import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tones, type Tone } from '@/configs/theme';

interface Props {
  icon: LucideIcon;
  tone: Tone;
  size?: number;
}

export function IconDisc({ icon: Icon, tone, size = 48 }: Props): ReactElement {
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: tones[tone].tint }}
    >
      <Icon size={size / 2} color={tones[tone].solid} />
    </View>
  );
}
