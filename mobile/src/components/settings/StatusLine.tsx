import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/configs/theme';

interface Props {
  icon: LucideIcon;
  tone: Tone;
  name: string;
  status: string;
}

/** The head of a settings card: what it is about, and how that stands. */
export function StatusLine({ icon, tone, name, status }: Props): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-3">
      <IconDisc icon={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="small" color="muted">
          {name}
        </Text>
        <Text variant="row" color="heading">
          {status}
        </Text>
      </View>
    </View>
  );
}
