import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tones, type Tone } from '@/configs/theme';
import { Button } from './Button';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  /** Amber for empty or offline, red for an error. */
  tone?: Tone;
  title: string;
  message?: string;
  action: { label: string; onPress: () => void };
}

/** What a screen shows in place of its content, always with something to do next. */
export function StateCard({ icon, tone = 'amber', title, message, action }: Props): ReactElement {
  const border = { borderColor: tones[tone].tint };
  return (
    <View className="items-center gap-3 rounded-feature border-2 bg-white p-6" style={border}>
      <View className="rounded-full border-2 p-1.5" style={border}>
        <IconDisc icon={icon} tone={tone} size={72} />
      </View>
      <Text role="heading" variant="section" color="heading" className="text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="small" color="muted" className="text-center">
          {message}
        </Text>
      )}
      <Button {...action} className="mt-2 self-stretch" />
    </View>
  );
}
