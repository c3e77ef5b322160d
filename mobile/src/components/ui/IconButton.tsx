import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { colors } from '@/configs/theme';
import { Touchable } from './Touchable';

interface Props {
  icon: LucideIcon;
  /** Read by screen readers, since the button shows no text. */
  label: string;
  onPress: () => void;
  color?: string;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  color = colors.ink,
  disabled = false,
  className,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={clsx('h-11 w-11 items-center justify-center rounded-full', className)}
    >
      <Icon size={24} color={disabled ? colors.edge : color} />
    </Touchable>
  );
}
