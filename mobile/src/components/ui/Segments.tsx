import { clsx } from 'clsx';
import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FIXED_SPACE_FONT_SCALE } from '@/configs/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A strip of two to four choices, one of them selected. */
export function Segments<Value>({ choices, value, onChange }: Props<Value>): ReactElement {
  function choose(chosen: Value): void {
    void selectionAsync();
    onChange(chosen);
  }

  return (
    <View role="radiogroup" className="flex-row rounded-card border border-line bg-white p-0.5">
      {choices.map((choice) => (
        <Touchable
          key={choice.label}
          role="radio"
          aria-checked={choice.value === value}
          onPress={() => choose(choice.value)}
          className={clsx(
            'min-h-11 flex-1 items-center justify-center rounded-row px-1',
            choice.value === value ? 'bg-primary' : 'bg-white',
          )}
        >
          <Text
            variant="label"
            color={choice.value === value ? 'white' : 'muted'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={FIXED_SPACE_FONT_SCALE}
            className="text-center"
          >
            {choice.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
