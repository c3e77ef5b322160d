import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors } from '@/configs/theme';

const MIN_TEXT_WIDTH = 140;

/** Stands in for a diagram whose position cannot be read. */
export function MissingDiagram({ width }: { width: number }): ReactElement {
  const { t } = useTranslation();
  const message = t('board.diagram.unavailable');
  return (
    <View
      accessible
      role="img"
      aria-label={message}
      className="min-h-20 items-center justify-center gap-1 rounded-badge bg-well p-3"
      style={{ width }}
    >
      <CircleAlert size={22} color={colors.muted} />
      {width >= MIN_TEXT_WIDTH && (
        <Text variant="small" color="neutral" className="text-center">
          {message}
        </Text>
      )}
    </View>
  );
}
