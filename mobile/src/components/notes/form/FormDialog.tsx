import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui/Dialog';
import { DialogActions } from '@/components/ui/DialogActions';
import { Text } from '@/components/ui/Text';

interface Props {
  title: string;
  confirm: ComponentProps<typeof DialogActions>['confirm'];
  hasChanges: boolean;
  onClose: () => void;
  /** Takes Cancel's place on a form's second step. */
  onBack?: () => void;
  children: ReactNode;
}

/**
 * A dialog that asks before it drops changes. The question takes the form's place in the same
 * dialog, so that iOS never has two modals to dismiss at once.
 */
export function FormDialog({
  title,
  confirm,
  hasChanges,
  onClose,
  onBack,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const keepEditing = (): void => setAsking(false);

  function cancel(): void {
    if (onBack) onBack();
    else if (hasChanges) setAsking(true);
    else onClose();
  }

  if (asking) {
    return (
      <Dialog title={t('notes.form.discardTitle')} onClose={keepEditing}>
        <Text>{t('notes.form.discardMessage')}</Text>
        <DialogActions
          confirm={{ label: t('notes.form.discard'), variant: 'danger', onPress: onClose }}
          cancelLabel={t('notes.form.keepEditing')}
          onCancel={keepEditing}
        />
      </Dialog>
    );
  }
  return (
    <Dialog title={title} onClose={cancel}>
      {children}
      <DialogActions confirm={confirm} cancelLabel={onBack && t('common.back')} onCancel={cancel} />
    </Dialog>
  );
}
