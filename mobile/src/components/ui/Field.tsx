import { clsx } from 'clsx';
import type { ReactElement, ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { colors, fontSizes } from '@/configs/theme';
import { Text } from './Text';

interface Props extends TextInputProps {
  label: string;
  /** Shown beneath the field until there is an error. */
  help?: string;
  error?: string;
  /** A button inside the field's right edge. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({ label, help, error, trailing, ...props }: Props): ReactElement {
  const beneath = error ?? help;
  return (
    <View className="gap-1.5">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <View
        className={clsx(
          'flex-row items-center rounded-row border bg-white',
          error ? 'border-wrong' : 'border-edge',
        )}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          className={clsx(
            'min-w-0 flex-1 rounded-row px-4 py-3 text-ink',
            props.multiline ? 'max-h-40 min-h-24' : 'min-h-14',
          )}
          // A size without a line height: iOS draws a one-line field off centre with one.
          style={{ fontSize: fontSizes.body.size }}
          {...props}
        />
        {trailing}
      </View>
      {beneath !== undefined && (
        <Text variant="small" color={error ? 'wrong' : 'muted'} aria-live="polite">
          {beneath}
        </Text>
      )}
    </View>
  );
}
