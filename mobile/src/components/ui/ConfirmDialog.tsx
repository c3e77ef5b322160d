import type { ReactElement } from 'react';
import { Dialog } from './Dialog';
import { DialogActions } from './DialogActions';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before an action that cannot be taken back. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  return (
    <Dialog title={title} onClose={onCancel}>
      <Text>{message}</Text>
      <DialogActions
        confirm={{ label: confirmLabel, variant: 'danger', onPress: onConfirm }}
        cancelLabel={cancelLabel}
        onCancel={onCancel}
      />
    </Dialog>
  );
}
