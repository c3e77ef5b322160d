import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

const textClasses = cva('', {
  variants: {
    variant: {
      display: 'text-display font-black',
      title: 'text-title font-bold',
      section: 'text-section font-bold',
      button: 'text-body font-bold',
      row: 'text-body font-semibold',
      body: 'text-body',
      label: 'text-small font-semibold',
      small: 'text-small',
      tab: 'text-tab font-semibold',
      badge: 'text-badge font-semibold',
    },
    color: {
      heading: 'text-heading',
      ink: 'text-ink',
      muted: 'text-muted',
      white: 'text-white',
      primary: 'text-primary',
      neutral: 'text-neutral',
      blue: 'text-blue',
      cyan: 'text-cyan',
      violet: 'text-violet',
      amber: 'text-amber',
      streak: 'text-streak',
      info: 'text-info',
      correct: 'text-correct',
      wrong: 'text-wrong',
      noted: 'text-noted',
    },
  },
  defaultVariants: { variant: 'body', color: 'ink' },
});

type Props = TextProps & VariantProps<typeof textClasses>;

export function Text({ variant, color, className, ...props }: Props): ReactElement {
  return <NativeText className={textClasses({ variant, color, className })} {...props} />;
}
