import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './Button';

interface Props {
  confirm: ComponentProps<typeof Button>;
  cancelLabel?: string;
  onCancel: () => void;
}

/** The pair of buttons at the foot of a dialog. */
export function DialogActions({ confirm, cancelLabel, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-3">
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="light"
        size="compact"
        onPress={onCancel}
        className="flex-1"
      />
      <Button size="compact" className="flex-1" {...confirm} />
    </View>
  );
}
