import type { ReactElement } from 'react';
import { FormDialog } from '../form/FormDialog';
import { NameField } from '../form/NameField';
import { useNameForm } from '../form/useNoteForms';

interface Props {
  title: string;
  confirmLabel: string;
  initialName?: string;
  onSave: (name: string) => void;
  onClose: () => void;
}

export function NameDialog({
  title,
  confirmLabel,
  initialName = '',
  onSave,
  onClose,
}: Props): ReactElement {
  const { control, handleSubmit, formState } = useNameForm(initialName);
  const submit = handleSubmit(({ name }) => {
    if (name !== initialName) onSave(name);
    onClose();
  });
  return (
    <FormDialog
      title={title}
      confirm={{ label: confirmLabel, onPress: submit }}
      hasChanges={formState.isDirty}
      onClose={onClose}
    >
      <NameField control={control} autoFocus onSubmit={submit} />
    </FormDialog>
  );
}
