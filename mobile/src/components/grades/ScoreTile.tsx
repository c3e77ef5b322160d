import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { FIXED_SPACE_FONT_SCALE, tones, type Tone } from '@/configs/theme';

interface Props {
  label: string;
  value: string;
  tone: Tone;
}

export function ScoreTile({ label, value, tone }: Props): ReactElement {
  return (
    <View
      accessible
      aria-label={`${label}, ${value}`}
      className="flex-1 rounded-card p-0.5"
      style={{ backgroundColor: tones[tone].solid }}
    >
      <View className="grow justify-center px-1 py-1.5">
        <Text
          variant="badge"
          color="white"
          maxFontSizeMultiplier={FIXED_SPACE_FONT_SCALE}
          className="text-center"
        >
          {label}
        </Text>
      </View>
      <View className="rounded-[14px] bg-white px-1 py-3">
        <Text
          variant="section"
          color="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={FIXED_SPACE_FONT_SCALE}
          className="text-center"
        >
          {value}
        </Text>
      </View>
    </View>
  );
}
