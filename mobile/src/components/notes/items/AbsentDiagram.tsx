import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { FIXED_SPACE_FONT_SCALE, tones } from '@/configs/theme';
import type { Absence } from './useNotedProblems';

const ICONS: Record<Absence, LucideIcon> = {
  locked: Lock,
  offline: WifiOff,
  loading: Hourglass,
  error: CircleAlert,
};

interface Props {
  absence: Absence;
  width: number;
}

/** Stands in for a thumbnail, and says why. */
export function AbsentDiagram({ absence, width }: Props): ReactElement {
  const { t } = useTranslation();
  const Icon = ICONS[absence];
  return (
    <View
      className="items-center justify-center gap-2 rounded-badge bg-well p-1"
      style={{ width, height: width }}
    >
      <Icon size={24} color={tones.neutral.solid} />
      <Text
        variant="badge"
        color="neutral"
        maxFontSizeMultiplier={FIXED_SPACE_FONT_SCALE}
        className="text-center"
      >
        {t(`notes.item.absent.${absence}`)}
      </Text>
    </View>
  );
}
