import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors, tones, type Tone } from '@/configs/theme';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  /** What `children` show, in words for a screen reader. */
  summary: string;
  locked?: boolean;
  onPress: () => void;
  children?: ReactNode;
}

/** A list row: accent edge, icon disc, title, details, and a chevron or a lock. */
export function Row({
  icon,
  tone,
  title,
  summary,
  locked,
  onPress,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const spoken = locked ? [title, summary, t('common.locked')] : [title, summary];
  return (
    <Touchable
      aria-label={spoken.join(', ')}
      onPress={onPress}
      className="flex-row items-center gap-3 overflow-hidden rounded-row border border-line bg-white py-3 pl-4 pr-3"
    >
      <View
        className="absolute inset-y-0 left-0 w-1"
        style={{ backgroundColor: tones[tone].solid }}
      />
      <IconDisc icon={icon} tone={tone} />
      <View className="flex-1 gap-1">
        <Text variant="row" color="heading">
          {title}
        </Text>
        {children ?? (
          <Text variant="small" color="muted">
            {summary}
          </Text>
        )}
      </View>
      {locked ? (
        <IconDisc icon={Lock} tone="amber" size={30} />
      ) : (
        <ChevronRight size={22} color={colors.muted} />
      )}
    </Touchable>
  );
}
