import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, tones } from '@/configs/theme';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, for thumbs and for screen readers. */
export function SwitchRow({ label, value, onChange }: Props): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="min-h-12 flex-row items-center gap-3"
    >
      <Text className="flex-1">{label}</Text>
      <View aria-hidden pointerEvents="none">
        <Switch
          value={value}
          thumbColor={colors.white}
          trackColor={{ false: colors.edge, true: tones.primary.solid }}
        />
      </View>
    </Touchable>
  );
}
