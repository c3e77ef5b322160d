import { clsx } from 'clsx';
import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface Props<Value> {
  title: string;
  options: readonly Value[];
  labelOf: (option: Value) => string;
  value: Value;
  onChange: (option: Value) => void;
}

/** One question of a setup. Its options share a line, and wrap when the text is large. */
export function OptionGroup<Value extends string | number>({
  title,
  options,
  labelOf,
  value,
  onChange,
}: Props<Value>): ReactElement {
  function choose(option: Value): void {
    void selectionAsync();
    onChange(option);
  }

  return (
    <View className="gap-2">
      <Text role="heading" variant="button" color="heading">
        {title}
      </Text>
      <View role="radiogroup" aria-label={title} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => choose(option)}
            className={clsx(
              'min-h-12 grow items-center justify-center rounded-row border-2 px-2 py-1',
              option === value ? 'border-primaryLedge bg-white' : 'border-transparent bg-white/40',
            )}
          >
            <Text variant="label" color={option === value ? 'heading' : 'ink'}>
              {labelOf(option)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
